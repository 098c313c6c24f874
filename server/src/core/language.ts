import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

export const languageSchema = z.enum(['en', 'vi']);
export type Language = z.infer<typeof languageSchema>;

export function getRequestLanguage(request: FastifyRequest): Language {
  return request.headers['accept-language']?.toLowerCase().startsWith('vi') ? 'vi' : 'en';
}
