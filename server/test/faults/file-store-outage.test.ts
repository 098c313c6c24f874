import { beforeEach, expect, test, vi } from 'vitest';

import { uploadDocument } from '../factories/document.ts';
import { buildPdfBytes } from '../factories/file.ts';
import { createStaff } from '../factories/staff.ts';
import { setUpTestServer } from '../support/server.ts';
import { queryRows } from './synchronization.ts';

const UNAVAILABLE = { status: 503, body: { code: 'service_unavailable' } };
const STORE_ERROR = new Error('ENOSPC: no space left on device');
const server = setUpTestServer();
let api;

beforeEach(async () => {
  server.context.logger.level = 'silent';
  server.app.log.level = 'silent';
  api = await server.signIn(await createStaff(server.database));
});

test('a refused write gets 503, and the retry stores one file', async () => {
  vi.spyOn(server.context.fileStore, 'writeFile').mockRejectedValueOnce(STORE_ERROR);
  expect(await api.uploadFile(buildPdfBytes(), 'Syllabus.pdf')).toMatchObject(UNAVAILABLE);

  const { body } = await api.uploadFile(buildPdfBytes(), 'Syllabus.pdf');
  await server.runJobs();
  expect(await queryRows(server, 'select id from files')).toEqual([{ id: body.id }]);
  expect(await server.countStoredFiles()).toBe(1);
});

test('a write that is stored but not confirmed leaves no row and no content', async () => {
  const { fileStore } = server.context;
  const { writeFile } = fileStore;
  vi.spyOn(fileStore, 'writeFile').mockImplementationOnce(async (...writeArguments) => {
    await writeFile(...writeArguments);
    throw new Error('Response timeout');
  });
  expect(await api.uploadFile(buildPdfBytes(), 'Syllabus.pdf')).toMatchObject(UNAVAILABLE);

  await server.runJobs();
  expect(await queryRows(server, 'select from files')).toEqual([]);
  expect(await server.countStoredFiles()).toBe(0);
});

test('a refused read gets 503', async () => {
  const { id } = await uploadDocument(api);
  vi.spyOn(server.context.fileStore, 'readFile').mockRejectedValueOnce(STORE_ERROR);
  expect(await api.get(`/documents/${id}/content`)).toMatchObject(UNAVAILABLE);
});

test('a refused deletion keeps the row and the job for a retry', async () => {
  const { id } = await uploadDocument(api);
  vi.spyOn(server.context.fileStore, 'deleteFile').mockRejectedValue(STORE_ERROR);
  await api.delete(`/documents/${id}`);
  await server.runJobs();
  expect(await queryRows(server, 'select from files')).toHaveLength(1);
  expect(
    await queryRows(server, 'select task_identifier from graphile_worker.jobs'),
  ).toContainEqual({ task_identifier: 'purgeFile' });
});
