import { createWriteStream } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { create as createContentDisposition } from 'content-disposition';
import type { FastifyReply, FastifyRequest } from 'fastify';

import { ApiError } from '../../core/errors.ts';
import { fileNameSchema, type StoredFile } from './schemas.ts';

const MAX_FILE_SIZE_BYTES = 20 * 1_048_576;
const MAX_MULTIPART_OVERHEAD_BYTES = 65_536;
const MULTIPART_LIMITS = { fileSize: MAX_FILE_SIZE_BYTES, files: 1, fields: 8, fieldSize: 2048 };

export interface Upload {
  temporaryPath: string;
  name: string;
  sizeBytes: number;
}

export interface Download {
  file: Omit<StoredFile, 'id'>;
  content: Readable;
}

function createFileTooLargeError(): ApiError {
  return new ApiError('file_too_large', `file exceeds ${MAX_FILE_SIZE_BYTES} bytes (20 MB)`);
}

async function saveUpload(request: FastifyRequest, temporaryPath: string): Promise<Upload> {
  // The parser would wait forever for the events of a request that has already closed.
  if (request.raw.destroyed) throw new ApiError('invalid_input', 'The client closed the request');
  let displayName: unknown;
  let savedFile: { fileName: string; sizeBytes: number } | undefined;
  for await (const part of request.parts({ limits: MULTIPART_LIMITS })) {
    if (part.type === 'file') {
      const output = createWriteStream(temporaryPath);
      // Otherwise the parser discards the excess and ends the part only when the client does.
      part.file.once('limit', () => output.destroy(createFileTooLargeError()));
      await pipeline(part.file, output);
      if (part.file.truncated) throw createFileTooLargeError();
      savedFile = { fileName: part.filename, sizeBytes: output.bytesWritten };
    } else if (part.fieldname === 'name') {
      displayName = part.value;
    }
  }
  if (!savedFile) {
    throw new ApiError('invalid_input', 'Multipart part "file" is missing', { field: 'file' });
  }
  const name = fileNameSchema.safeParse(displayName ?? savedFile.fileName);
  if (!name.success) {
    throw new ApiError('invalid_input', 'name must have 1 to 255 characters', { field: 'name' });
  }
  return { temporaryPath, name: name.data, sizeBytes: savedFile.sizeBytes };
}

/** The multipart parser reports a malformed body as a plain Error; disk failures have `syscall`. */
function convertParserError(error: unknown): unknown {
  const isParserError =
    error instanceof Error && !(error instanceof ApiError) && !('syscall' in error);
  return isParserError
    ? new ApiError('invalid_input', `Invalid multipart body: ${error.message}`)
    : error;
}

/** Streams the request's file to a temporary path that exists only while `consumeUpload` runs. */
export async function receiveUpload<Result>(
  request: FastifyRequest,
  consumeUpload: (upload: Upload) => Promise<Result>,
): Promise<Result> {
  const contentLength = Number(request.headers['content-length']);
  if (contentLength > MAX_FILE_SIZE_BYTES + MAX_MULTIPART_OVERHEAD_BYTES) {
    throw createFileTooLargeError();
  }
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'rostra-upload-'));
  try {
    const upload = await saveUpload(request, path.join(temporaryDirectory, 'content')).catch(
      (error: unknown) => {
        throw convertParserError(error);
      },
    );
    return await consumeUpload(upload);
  } finally {
    // Discards the rest of a refused body, for a client that reads the response only after sending.
    request.raw.unpipe().resume();
    await rm(temporaryDirectory, { recursive: true, force: true });
  }
}

export function sendDownload(reply: FastifyReply, { file, content }: Download): FastifyReply {
  return reply
    .type(file.mimeType)
    .header('content-length', file.sizeBytes)
    .header('content-disposition', createContentDisposition(file.name))
    .header('cache-control', 'private, no-store')
    .send(content);
}
