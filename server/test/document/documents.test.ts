import { randomBytes, randomUUID } from 'node:crypto';

import { parse as parseContentDisposition } from 'content-disposition';
import { beforeEach, describe, expect, test } from 'vitest';

import { uploadDocument } from '../factories/document.ts';
import { buildPdfBytes } from '../factories/file.ts';
import { createHrAdmin, createStaff, createUnitHead } from '../factories/staff.ts';
import { createSemester, createTeachingSession } from '../factories/teaching.ts';
import { setUpTestServer } from '../support/server.ts';
import { parseCampusTime } from '../support/time.ts';

const VIETNAMESE_NAME = 'Đề cương Giải tích.pdf';
const server = setUpTestServer();
let lecturer;
let api;

beforeEach(async () => {
  lecturer = await createStaff(server.database);
  api = await server.signIn(lecturer);
});

async function listNames(query = {}) {
  const { body } = await api.get(`/documents?${new URLSearchParams(query)}`);
  return body.items.map(({ name }) => name);
}

async function getDownloadName({ path }) {
  const { headers } = await api.get(path);
  return parseContentDisposition(headers['content-disposition']).parameters.filename;
}

test('a download is byte-identical to its upload', async () => {
  const content = Buffer.concat([buildPdfBytes(), randomBytes(300_000)]);
  const { path } = await uploadDocument(api, { content });
  expect((await api.get(path)).bytes.equals(content)).toBe(true);
});

test.each(['NFC', 'NFD'])(
  'a Vietnamese name in %s is kept in the list and the download',
  async (form) => {
    const document = await uploadDocument(api, { name: VIETNAMESE_NAME.normalize(form) });
    expect(await listNames()).toEqual([VIETNAMESE_NAME]);
    expect(await getDownloadName(document)).toBe(VIETNAMESE_NAME);
  },
);

test.each(['Bài giảng "số 1".pdf', 'Marks 2026/27.pdf'])(
  'a document renamed to %s downloads under that name',
  async (name) => {
    const document = await uploadDocument(api);
    await api.patch(`/documents/${document.id}`, { name });
    expect(await getDownloadName(document)).toBe(name);
  },
);

test.each([
  [{ course: 'Algebra' }, 'Algebra'],
  [{ course: null }, null],
  [{ course: '' }, null],
  [{ name: 'Notes.pdf' }, 'Calculus I'],
  [{}, 'Calculus I'],
])('the patch %j leaves course %j', async (patch, expectedCourse) => {
  const { id } = await uploadDocument(api, { course: 'Calculus I' });
  const { body } = await api.patch(`/documents/${id}`, patch);
  expect(body.course).toBe(expectedCourse);
  expect((await api.get('/documents')).body.items).toEqual([body]);
});

test('a repeated idempotencyKey creates one document', async () => {
  const upload = await api.uploadFile(buildPdfBytes(), 'Notes.pdf');
  const body = { fileId: upload.body.id, idempotencyKey: 'key-1' };
  await Promise.all([api.post('/documents', body), api.post('/documents', body)]);
  expect(await listNames()).toEqual(['Notes.pdf']);
});

test('deleting a document deletes its content', async () => {
  const { id, path } = await uploadDocument(api);
  await api.delete(`/documents/${id}`);
  await server.runJobs();
  expect((await api.get(path)).status).toBe(404);
  expect(await server.countStoredFiles()).toBe(0);
});

test('concurrent deletions keep a file that another document uses', async () => {
  const fileId = (await api.uploadFile(buildPdfBytes(), 'Notes.pdf')).body.id;
  const deletedUrl = `/documents/${(await api.post('/documents', { fileId })).body.id}`;
  const { path } = (await api.post('/documents', { fileId })).body;
  await Promise.all([api.delete(deletedUrl), api.delete(deletedUrl)]);
  await server.runJobs();
  expect((await api.get(path)).status).toBe(200);
});

test('an unknown fileId gets 422', async () => {
  const response = await api.post('/documents', { fileId: randomUUID() });
  expect(response).toMatchObject({ status: 422, body: { code: 'file_unavailable' } });
});

describe('the list', () => {
  beforeEach(async () => {
    await uploadDocument(api, { name: 'Agenda.pdf' });
    await uploadDocument(api, { name: 'Exam.pdf', course: 'Giải tích' });
    await uploadDocument(api, { name: 'Đề cương.pdf', course: 'Giải tích' });
    await uploadDocument(api, { name: 'Notes.pdf', course: 'Đại số' });
  });

  test('pages by course and name in Vietnamese order, with no course last', async () => {
    const names = [];
    let cursor;
    do {
      const { body } = await api.get(`/documents?limit=1${cursor ? `&cursor=${cursor}` : ''}`);
      names.push(body.items[0].name);
      cursor = body.nextCursor;
    } while (cursor);
    expect(names).toEqual(['Notes.pdf', 'Đề cương.pdf', 'Exam.pdf', 'Agenda.pdf']);
  });

  test.each([
    [{ course: 'Đại số' }, ['Notes.pdf']],
    [{ course: '' }, ['Agenda.pdf']],
    [{ search: 'de cuong' }, ['Đề cương.pdf']],
    [{ search: 'giai exam' }, ['Exam.pdf']],
    [{ search: '%' }, []],
  ])('filtered by %j has %j', async (query, expectedNames) => {
    expect(await listNames(query)).toEqual(expectedNames);
  });

  test('of courses has those taught, those with documents, and no course', async () => {
    await createTeachingSession(server.database, {
      staffId: lecturer.id,
      semesterId: (await createSemester(server.database)).id,
      startsAt: parseCampusTime('2027-03-02 09:00'),
      course: 'Ethics',
    });
    expect((await api.get('/documents/courses')).body.items).toEqual([
      { course: 'Đại số', documentCount: 1, sizeBytes: 1024 },
      { course: 'Ethics', documentCount: 0, sizeBytes: 0 },
      { course: 'Giải tích', documentCount: 2, sizeBytes: 2048 },
      { course: null, documentCount: 1, sizeBytes: 1024 },
    ]);
  });
});

describe.each([
  ['a colleague', createStaff],
  ['the unit head', createUnitHead],
  ['an HR administrator', createHrAdmin],
])('%s', (_description, createMember) => {
  let otherApi;
  let document;

  beforeEach(async () => {
    otherApi = await server.signIn(
      await createMember(server.database, { unitId: lecturer.unitId }),
    );
    document = await uploadDocument(api, { course: 'Calculus I' });
  });

  test('does not see the document or its course listed', async () => {
    expect((await otherApi.get('/documents')).body.items).toEqual([]);
    expect((await otherApi.get('/documents/courses')).body.items).toMatchObject([{ course: null }]);
  });

  test('cannot download the document', async () => {
    expect((await otherApi.get(document.path)).status).toBe(403);
  });

  test('cannot rename the document', async () => {
    expect((await otherApi.patch(`/documents/${document.id}`, { name: 'a.pdf' })).status).toBe(403);
  });

  test('cannot delete the document', async () => {
    expect((await otherApi.delete(`/documents/${document.id}`)).status).toBe(403);
  });

  test("cannot attach the lecturer's upload", async () => {
    const fileId = (await api.uploadFile(buildPdfBytes(), 'Notes.pdf')).body.id;
    expect((await otherApi.post('/documents', { fileId })).body.code).toBe('file_unavailable');
  });
});
