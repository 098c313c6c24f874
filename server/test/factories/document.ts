import type { ApiClient } from '../support/api-client.ts';
import { buildPdfBytes } from './file.ts';

export async function uploadDocument(
  api: ApiClient,
  { name = 'Syllabus.pdf', course = null as string | null, content = buildPdfBytes() } = {},
) {
  const upload = await api.uploadFile(content, name);
  return (await api.post('/documents', { fileId: upload.body.id, course })).body;
}
