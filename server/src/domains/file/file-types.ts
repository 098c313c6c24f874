import { createReadStream } from 'node:fs';

import { fileTypeFromFile } from 'file-type';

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

/** Scans every entry-aligned offset, so a corrupt header or sector chain cannot mislead it. */
async function detectLegacyOfficeMimeType(filePath: string): Promise<string | undefined> {
  const chunks: AsyncIterable<Buffer> = createReadStream(filePath, {
    highWaterMark: 512 * DIRECTORY_ENTRY_SIZE_BYTES,
  });
  for await (const chunk of chunks) {
    for (let offset = 0; offset < chunk.length; offset += DIRECTORY_ENTRY_SIZE_BYTES) {
      if (chunk[offset + ENTRY_TYPE_OFFSET] !== STREAM_ENTRY_TYPE) continue;
      const paddedName = chunk.toString('utf16le', offset, offset + ENTRY_NAME_SIZE_BYTES);
      const mimeType = MIME_TYPES_BY_STREAM_NAME.get(paddedName.replace(/\0.*/s, ''));
      if (mimeType) return mimeType;
    }
  }
  return undefined;
}

/** Returns the MIME type that the content has, if it is a PDF, an Office file or an image. */
export async function detectAllowedMimeType(filePath: string): Promise<string | undefined> {
  // The detector throws on a corrupt container, which is not an allowed type either.
  const fileType = await fileTypeFromFile(filePath).catch(() => undefined);
  if (fileType?.ext === 'cfb') return detectLegacyOfficeMimeType(filePath);
  return fileType && ALLOWED_EXTENSIONS.has(fileType.ext) ? fileType.mime : undefined;
}
