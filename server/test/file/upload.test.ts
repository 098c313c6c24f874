import { beforeEach, expect, test } from 'vitest';

import { purgeUnattachedFiles } from '../../src/domains/file/service.ts';
import { sendCheckIn } from '../attendance/calls.ts';
import { buildPdfBytes, EXECUTABLE_BYTES, PNG_BYTES } from '../factories/file.ts';
import { createStaff } from '../factories/staff.ts';
import { setUpTestServer } from '../support/server.ts';

const TWENTY_MB = 20 * 1_048_576;
const server = setUpTestServer();
let api;

beforeEach(async () => {
  api = await server.signIn(await createStaff(server.database));
});

test('the type comes from the content, not the name', async () => {
  expect((await api.uploadFile(PNG_BYTES, 'scan.pdf')).body.mimeType).toBe('image/png');
});

test("the name field replaces the part's generated file name", async () => {
  const payload = new FormData();
  payload.append('file', new Blob([buildPdfBytes()]), '1f0c.pdf');
  payload.append('name', 'Đề cương Giải tích.pdf');
  expect((await api.post('/files', payload)).body.name).toBe('Đề cương Giải tích.pdf');
});

test('a file of exactly 20 MB is accepted', async () => {
  const response = await api.uploadFile(buildPdfBytes(TWENTY_MB), 'thesis.pdf');
  expect(response).toMatchObject({ status: 201, body: { sizeBytes: TWENTY_MB } });
});

test.each([
  ['one byte over 20 MB', 413, 'file_too_large', buildPdfBytes(TWENTY_MB + 1)],
  ['an executable named .pdf', 422, 'file_type_not_allowed', EXECUTABLE_BYTES],
  ['an empty file', 422, 'file_type_not_allowed', Buffer.alloc(0)],
])('%s is refused with %i %s and not stored', async (_description, status, code, content) => {
  expect(await api.uploadFile(content, 'thesis.pdf')).toMatchObject({ status, body: { code } });
  expect(await server.countStoredFiles()).toBe(0);
});

test.each([
  ['a JSON body', 'application/json', '{}'],
  ['no boundary', 'multipart/form-data', 'content'],
  [
    'a truncated body',
    'multipart/form-data; boundary=b',
    '--b\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n%PDF-',
  ],
])('an upload with %s gets 400', async (_description, contentType, payload) => {
  const response = await api.sendRequest({
    method: 'POST',
    url: '/files',
    headers: { 'content-type': contentType },
    payload,
  });
  expect(response).toMatchObject({ status: 400, body: { code: 'invalid_input' } });
});

test.each([
  ['2027-03-02 06:59', 1],
  ['2027-03-02 07:01', 0],
])(
  'at %s, an unattached upload from 1 March 07:00 leaves %i files',
  async (campusTime, expectedCount) => {
    await api.uploadFile(PNG_BYTES, 'selfie.png');
    server.setTime(campusTime);
    await purgeUnattachedFiles(server.context);
    expect(await server.countStoredFiles()).toBe(expectedCount);
  },
);

test('an attached upload is never purged', async () => {
  const upload = await api.uploadFile(PNG_BYTES, 'selfie.png');
  const record = await sendCheckIn(api);
  await api.put(`/attendance/${record.body.id}/photo`, { fileId: upload.body.id });
  server.setTime('2027-06-01 07:00');
  await purgeUnattachedFiles(server.context);
  expect(await server.countStoredFiles()).toBe(1);
});
