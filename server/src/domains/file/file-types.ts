import { createReadStream } from 'node:fs';
import path from 'node:path';

import { fileTypeFromFile } from 'file-type';

const OOXML = 'application/vnd.openxmlformats-officedocument';
export const XLSX_MIME_TYPE = `${OOXML}.spreadsheetml.sheet`;

const ALLOWED_EXTENSIONS = new Set([
  'pdf',
  ...['docx', 'docm', 'xlsx', 'xlsm', 'pptx', 'pptm', 'ppsx', 'odt', 'ods', 'odp', 'rtf'],
  ...['jpg', 'png', 'apng', 'gif', 'webp', 'heic', 'avif', 'bmp', 'tif'],
]);

// A legacy Office file is a compound file ([MS-CFB]) whose directory names its main stream.
const DIRECTORY_ENTRY_SIZE_BYTES = 128;
const ENTRY_NAME_SIZE_BYTES = 64;
const ENTRY_TYPE_OFFSET = 66;
const STREAM_ENTRY_TYPE = 2;
const MIME_TYPES_BY_STREAM_NAME = new Map([
  ['WordDocument', 'application/msword'],
  ['Workbook', 'application/vnd.ms-excel'],
  ['Book', 'application/vnd.ms-excel'],
  ['PowerPoint Document', 'application/vnd.ms-powerpoint'],
]);

// A password-protected OOXML file is a compound file too. Only its name reveals its application.
const ENCRYPTED_STREAM_NAME = 'EncryptedPackage';
const ENCRYPTED_MIME_TYPES_BY_EXTENSION = new Map([
  ['.docx', `${OOXML}.wordprocessingml.document`],
  ['.xlsx', XLSX_MIME_TYPE],
  ['.pptx', `${OOXML}.presentationml.presentation`],
]);

/** Scans every entry-aligned offset, so it never follows an offset from a corrupt header. */
async function* readStreamNames(filePath: string): AsyncGenerator<string> {
  const chunks: AsyncIterable<Buffer> = createReadStream(filePath, {
    highWaterMark: 512 * DIRECTORY_ENTRY_SIZE_BYTES,
  });
  for await (const chunk of chunks) {
    for (let offset = 0; offset < chunk.length; offset += DIRECTORY_ENTRY_SIZE_BYTES) {
      if (chunk[offset + ENTRY_TYPE_OFFSET] !== STREAM_ENTRY_TYPE) continue;
      yield chunk.toString('utf16le', offset, offset + ENTRY_NAME_SIZE_BYTES).replace(/\0.*/s, '');
    }
  }
}

async function detectCompoundFileMimeType(
  filePath: string,
  name: string,
): Promise<string | undefined> {
  for await (const streamName of readStreamNames(filePath)) {
    const mimeType =
      streamName === ENCRYPTED_STREAM_NAME
        ? ENCRYPTED_MIME_TYPES_BY_EXTENSION.get(path.extname(name).toLowerCase())
        : MIME_TYPES_BY_STREAM_NAME.get(streamName);
    if (mimeType) return mimeType;
  }
  return undefined;
}

/** Returns the MIME type that the content has, if it is a PDF, an Office file or an image. */
export async function detectAllowedMimeType(
  filePath: string,
  name: string,
): Promise<string | undefined> {
  // The detector throws on a corrupt container, which is not an allowed type either.
  const fileType = await fileTypeFromFile(filePath).catch(() => undefined);
  if (fileType?.ext === 'cfb') return detectCompoundFileMimeType(filePath, name);
  return fileType && ALLOWED_EXTENSIONS.has(fileType.ext) ? fileType.mime : undefined;
}
