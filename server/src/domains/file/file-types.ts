import { detectCfbf } from '@file-type/cfbf';
import { FileTypeParser } from 'file-type';

const ALLOWED_EXTENSIONS = new Set([
  'pdf',
  ...['doc', 'docx', 'xls', 'xlsx', 'xlsm', 'ppt', 'pptx', 'ppsx', 'odt', 'ods', 'odp', 'rtf'],
  ...['jpg', 'png', 'apng', 'gif', 'webp', 'heic', 'avif', 'bmp', 'tif'],
]);

/** Returns the MIME type that the content has, if it is a PDF, an Office file or an image. */
export async function detectAllowedMimeType(filePath: string): Promise<string | undefined> {
  const parser = new FileTypeParser({ customDetectors: [detectCfbf] });
  // The detectors throw on a corrupt container, which is not an allowed type either.
  const fileType = await parser.fromFile(filePath).catch(() => undefined);
  return fileType && ALLOWED_EXTENSIONS.has(fileType.ext) ? fileType.mime : undefined;
}
