import { create as createAxios, isAxiosError } from 'axios';

import { getLanguage } from '../i18n';
import type { Services } from '../services';
import { getErrorResponse } from './errors';
import { client } from './generated/client.gen';
import type { Session } from './session';

export const REQUEST_TIMEOUT_MS = 15_000;

declare module 'axios' {
  interface InternalAxiosRequestConfig {
    /** The account whose access token the request carries. */
    staffId?: string;
  }
}

/** Points the generated client at the server and adds the token refresh. */
export function configureApiClient({ apiUrl, httpAdapter }: Services, session: Session): void {
  const axiosOptions = { timeout: REQUEST_TIMEOUT_MS, adapter: httpAdapter };
  const axios = createAxios(axiosOptions);
  // Has no interceptors, so a request is retried at most once.
  const retryAxios = createAxios(axiosOptions);

  axios.interceptors.request.use((config) => {
    config.headers.set('Accept-Language', getLanguage());
    // Without this, axios labels an empty POST as a form, which the server refuses.
    if (config.data === undefined) config.headers.setContentType(false);
    if (config.headers.has('Authorization')) config.staffId = session.getTokens()?.staffId;
    return config;
  });

  axios.interceptors.response.use(undefined, async (error: unknown) => {
    const config = isAxiosError(error) ? error.config : undefined;
    const tokens = session.getTokens();
    const isTokenRefused = getErrorResponse(error)?.code === 'unauthenticated';
    if (!isTokenRefused || !tokens || config?.staffId !== tokens.staffId) throw error;

    const isAlreadyRefreshed =
      config.headers.get('Authorization') !== `Bearer ${tokens.accessToken}`;
    const accessToken = isAlreadyRefreshed
      ? tokens.accessToken
      : await session.refreshAccessToken();
    config.headers.set('Authorization', `Bearer ${accessToken}`);
    return retryAxios.request(config);
  });

  client.setConfig({ axios, baseURL: apiUrl, auth: () => session.getTokens()?.accessToken });
}
