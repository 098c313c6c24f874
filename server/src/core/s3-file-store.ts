import { Readable } from 'node:stream';

import { AwsClient } from 'aws4fetch';

import type { FileStore } from './file-store.ts';

/** Covers the request and the response headers. A slow phone may take longer to read the body. */
const RESPONSE_TIMEOUT_MS = 45_000;

export interface S3Options {
  /** Path style (`https://host/bucket`) or virtual-hosted (`https://bucket.host`). */
  bucketUrl: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

async function requireSuccess(response: Response, description: string): Promise<void> {
  if (response.ok) return;
  // The rest of the body can repeat the signed request.
  const errorCode = /<Code>(\w+)/.exec(await response.text())?.[1] ?? 'no error code';
  throw new Error(`S3 ${description} failed with status ${response.status} (${errorCode})`);
}

export function createS3FileStore({ bucketUrl, ...signingOptions }: S3Options): FileStore {
  const client = new AwsClient({ ...signingOptions, service: 's3' });

  async function sendRequest(
    method: string,
    key: string,
    upload?: { content: Readable; sizeBytes: number },
  ): Promise<Response> {
    const { url, headers } = await client.sign(`${bucketUrl}/${key}`, { method });
    // S3 refuses chunked transfer encoding.
    if (upload) headers.set('content-length', String(upload.sizeBytes));
    const timeout = new AbortController();
    const timer = setTimeout(() => timeout.abort(), RESPONSE_TIMEOUT_MS);
    try {
      return await fetch(url, {
        method,
        headers,
        body: upload?.content,
        duplex: 'half',
        // Otherwise fetch keeps a copy of the whole body in memory, to follow a redirect.
        redirect: 'error',
        window: null,
        signal: timeout.signal,
      });
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    async writeFile(key, content, sizeBytes) {
      await requireSuccess(await sendRequest('PUT', key, { content, sizeBytes }), `PUT ${key}`);
    },
    async readFile(key) {
      const response = await sendRequest('GET', key);
      await requireSuccess(response, `GET ${key}`);
      return response.body ? Readable.fromWeb(response.body) : Readable.from([]);
    },
    async deleteFile(key) {
      const response = await sendRequest('DELETE', key);
      if (response.status !== 404) await requireSuccess(response, `DELETE ${key}`);
    },
  };
}
