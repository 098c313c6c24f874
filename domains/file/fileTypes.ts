import { ApiError } from '@/core/api/errors';
import type { LocalFile } from '@/core/services';

export type FileCategory = 'pdf' | 'text' | 'spreadsheet' | 'presentation' | 'image';

const OOXML = 'application/vnd.openxmlformats-officedocument';
const OPEN_DOCUMENT = 'application/vnd.oasis.opendocument';

export const XLSX_MIME_TYPE = `${OOXML}.spreadsheetml.sheet`;

export const ALLOWED_MIME_TYPES = [
  'application/pdf',
  'image/*',
  'application/msword',
  'application/rtf',
  'application/vnd.ms-excel',
  'application/vnd.ms-excel.sheet.macroenabled.12',
  'application/vnd.ms-powerpoint',
  'application/vnd.ms-powerpoint.presentation.macroenabled.12',
  'application/vnd.ms-word.document.macroenabled.12',
  `${OOXML}.wordprocessingml.document`,
  XLSX_MIME_TYPE,
  `${OOXML}.presentationml.presentation`,
  `${OOXML}.presentationml.slideshow`,
  `${OPEN_DOCUMENT}.text`,
  `${OPEN_DOCUMENT}.spreadsheet`,
  `${OPEN_DOCUMENT}.presentation`,
];

const ALLOWED_EXTENSION =
  /\.(pdf|doc[xm]?|xls[xm]?|ppt[xm]?|ppsx|od[tsp]|rtf|jpe?g|jfif|png|gif|webp|hei[cf]|avif|bmp|tiff?)$/i;
const ANY_EXTENSION = /\.[a-z][a-z0-9]{1,4}$/i;

/** Saves an upload that would be refused. The server decides by content, also for a bare name. */
export function requireAllowedExtension({ name }: LocalFile): void {
  if (ANY_EXTENSION.test(name) && !ALLOWED_EXTENSION.test(name)) {
    throw new ApiError({
      code: 'file_type_not_allowed',
      message: `name ${name} has a refused extension`,
    });
  }
}

export function getFileCategory(mimeType: string): FileCategory {
  if (mimeType.startsWith('image/')) return 'image';
  if (mimeType === 'application/pdf') return 'pdf';
  if (/spreadsheet|excel/.test(mimeType)) return 'spreadsheet';
  return /presentation|powerpoint/.test(mimeType) ? 'presentation' : 'text';
}

/** Returns the extension with its dot, or the empty string when `name` has no allowed one. */
export function getAllowedExtension(name: string): string {
  return ALLOWED_EXTENSION.exec(name)?.[0] ?? '';
}
