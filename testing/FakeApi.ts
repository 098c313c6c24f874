import { AxiosError } from 'axios';

export const API_URL = 'https://rostra.test';

class ErrorReply {
  constructor(
    readonly status: number,
    readonly body: unknown,
  ) {}
}

export function buildErrorReply(status: number, code: string, details?: object) {
  return new ErrorReply(status, { code, message: code, details });
}

export function throwTimeout() {
  throw new AxiosError('timeout exceeded', AxiosError.ECONNABORTED);
}

/** Answers at the axios adapter, so the real client, interceptors and cache run above it. */
export class FakeApi {
  isReachable = true;
  private readonly replies = new Map();
  private readonly requests = [];

  /** `reply` is a response body, an error reply, or a function of the request that returns one. */
  setReply(route: string, reply) {
    this.replies.set(route, reply);
  }

  listRequests(route: string) {
    return this.requests.filter((request) => request.route === route);
  }

  adapter = async (config) => {
    if (!this.isReachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const url = new URL(config.url);
    const route = `${config.method.toUpperCase()} ${url.pathname}`;
    const request = {
      route,
      query: Object.fromEntries(url.searchParams),
      body: config.data && JSON.parse(config.data),
      headers: config.headers.toJSON(),
      timeoutMs: config.timeout,
    };
    this.requests.push(request);

    const handler = this.replies.has(route)
      ? this.replies.get(route)
      : buildErrorReply(404, 'not_found');
    const reply = typeof handler === 'function' ? await handler(request) : handler;
    if (!(reply instanceof ErrorReply)) return { status: 200, data: reply, headers: {}, config };
    const response = { status: reply.status, data: reply.body, headers: {}, config };
    throw new AxiosError('Request failed', AxiosError.ERR_BAD_RESPONSE, config, null, response);
  };
}
