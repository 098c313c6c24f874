import { z } from 'zod';

import type { Document } from '@/core/api/generated';

import { getAllowedExtension } from '../file/fileTypes';

/** Leaves room for the extension within the server's 255 characters. */
const MAX_BASE_NAME_LENGTH = 250;

export type DocumentMetadata = Pick<Document, 'name' | 'course'>;

// The form omits the extension, because iOS chooses a file's viewer by it.
export const documentFormSchema = z.object({
  baseName: z.string().trim().min(1).max(MAX_BASE_NAME_LENGTH),
  course: z.string().nullable(),
});

type DocumentFormValues = z.infer<typeof documentFormSchema>;

export function buildDocumentFormValues({ name, course }: DocumentMetadata): DocumentFormValues {
  return { baseName: name.slice(0, name.length - getAllowedExtension(name).length), course };
}

export function buildDocumentMetadata(
  { baseName, course }: DocumentFormValues,
  originalName: string,
): DocumentMetadata {
  const extension = getAllowedExtension(originalName);
  const hasExtension = baseName.toLowerCase().endsWith(extension.toLowerCase());
  return { name: hasExtension ? baseName : `${baseName}${extension}`, course };
}
