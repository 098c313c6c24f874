import type { FastifyInstance, InjectOptions } from 'fastify';

export type ApiClient = ReturnType<typeof createApiClient>;

export function createApiClient(
  app: FastifyInstance,
  getHeaders: () => Record<string, string> = () => ({}),
) {
  async function sendRequest(options: InjectOptions) {
    const response = await app.inject({
      ...options,
      headers: { ...getHeaders(), ...options.headers },
    });
    const isJson = String(response.headers['content-type']).startsWith('application/json');
    return {
      status: response.statusCode,
      headers: response.headers,
      body: isJson && response.body ? response.json() : response.body,
      bytes: response.rawPayload,
    };
  }

  return {
    sendRequest,
    get: (url: string) => sendRequest({ method: 'GET', url }),
    post: (url: string, payload?: object) => sendRequest({ method: 'POST', url, payload }),
    put: (url: string, payload?: object) => sendRequest({ method: 'PUT', url, payload }),
    patch: (url: string, payload?: object) => sendRequest({ method: 'PATCH', url, payload }),
    delete: (url: string) => sendRequest({ method: 'DELETE', url }),
    uploadFile(content: Uint8Array, fileName: string, url = '/files') {
      const payload = new FormData();
      payload.append('file', new Blob([content]), fileName);
      return sendRequest({ method: 'POST', url, payload });
    },
  };
}
