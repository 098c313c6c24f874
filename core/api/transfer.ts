import { AxiosError, CanceledError } from 'axios';

import { getLanguage } from '../i18n';
import type { Runtime } from '../runtime';
import type { LocalFile, TransferOptions } from '../services';
import { REQUEST_TIMEOUT_MS } from './client';
import { ApiError, isErrorResponse } from './errors';
import type { StoredFile } from './generated';

const MAX_FILE_SIZE_BYTES = 20 * 1_048_576;

type TransferControls = Partial<Pick<TransferOptions, 'signal' | 'onProgress'>>;

/** Adds authorization, cancellation, and a timeout that measures inactivity instead of duration. */
async function runTransfer<Result>(
  { services, session }: Runtime,
  path: string,
  { signal, onProgress }: TransferControls,
  startTransfer: (options: TransferOptions) => Promise<Result>,
): Promise<Result> {
  const accessToken = await session.getFreshAccessToken();
  const controller = new AbortController();
  const abortTransfer = (): void => controller.abort();
  if (signal?.aborted) abortTransfer();
  signal?.addEventListener('abort', abortTransfer);
  let inactivityTimer = setTimeout(abortTransfer, REQUEST_TIMEOUT_MS);
  try {
    return await startTransfer({
      url: `${services.apiUrl}${path}`,
      headers: { Authorization: `Bearer ${accessToken}`, 'Accept-Language': getLanguage() },
      signal: controller.signal,
      onProgress: (fraction) => {
        clearTimeout(inactivityTimer);
        inactivityTimer = setTimeout(abortTransfer, REQUEST_TIMEOUT_MS);
        onProgress?.(fraction);
      },
    });
  } catch (error) {
    if (signal?.aborted) throw new CanceledError();
    const code = controller.signal.aborted ? AxiosError.ECONNABORTED : AxiosError.ERR_NETWORK;
    throw new AxiosError(`Transfer of ${path} failed: ${String(error)}`, code);
  } finally {
    clearTimeout(inactivityTimer);
  }
}

export function requireAllowedFileSize({ sizeBytes }: LocalFile): void {
  if (sizeBytes > MAX_FILE_SIZE_BYTES) {
    throw new ApiError({
      code: 'file_too_large',
      message: `sizeBytes ${sizeBytes} exceeds ${MAX_FILE_SIZE_BYTES}`,
    });
  }
}

function parseUploadResponse({ status, body }: { status: number; body: string }): unknown {
  const isJsonObject = body.startsWith('{');
  const parsedBody: unknown = isJsonObject ? JSON.parse(body) : undefined;
  if (isJsonObject && status < 300) return parsedBody;
  if (isErrorResponse(parsedBody)) throw new ApiError(parsedBody);
  const code = status === 413 ? 'payload_too_large' : 'service_unavailable';
  throw new ApiError({ code, message: `A proxy answered the upload with status ${status}` });
}

/** Posts `file` as multipart. `Result` is the generated response type of the route at `path`. */
export async function uploadFile<Result = StoredFile>(
  runtime: Runtime,
  file: LocalFile,
  { path = '/files', ...controls }: TransferControls & { path?: string } = {},
): Promise<Result> {
  requireAllowedFileSize(file);
  const response = await runTransfer(runtime, path, controls, (options) =>
    runtime.services.files.uploadFile(file, options),
  );
  return parseUploadResponse(response) as Result;
}

/** Resolves with the URI of the local copy. */
export function downloadFile(runtime: Runtime, path: string, name: string): Promise<string> {
  return runTransfer(runtime, path, {}, (options) =>
    runtime.services.files.downloadFile(name, options),
  );
}
