import { beforeEach, expect, test } from 'vitest';

import { buildPdfBytes, PNG_BYTES } from '../factories/file.ts';
import { createHrAdmin, createStaff, createUnitHead } from '../factories/staff.ts';
import { setUpTestServer } from '../support/server.ts';
import { sendCheckIn } from './calls.ts';

const server = setUpTestServer();
let lecturer;
let api;
let photoPath;

beforeEach(async () => {
  lecturer = await createStaff(server.database);
  api = await server.signIn(lecturer);
  photoPath = `/attendance/${(await sendCheckIn(api)).body.id}/photo`;
});

async function attachPhoto(client, content = PNG_BYTES) {
  const upload = await client.uploadFile(content, 'selfie.png');
  return client.put(photoPath, { fileId: upload.body.id });
}

test("the record's photoPath serves the uploaded bytes", async () => {
  const { body } = await attachPhoto(api);
  expect((await api.get(body.photoPath)).bytes).toEqual(PNG_BYTES);
});

test.each([
  ['the unit head', 200, () => createUnitHead(server.database, { unitId: lecturer.unitId })],
  ['HR', 200, () => createHrAdmin(server.database)],
  ['a colleague', 403, () => createStaff(server.database, { unitId: lecturer.unitId })],
  ["another unit's head", 403, () => createUnitHead(server.database)],
])('a selfie download by %s gets %i', async (_reader, expectedStatus, createReader) => {
  await attachPhoto(api);
  const readerApi = await server.signIn(await createReader());
  expect((await readerApi.get(photoPath)).status).toBe(expectedStatus);
});

test('a selfie cannot be replaced', async () => {
  await attachPhoto(api);
  expect((await attachPhoto(api)).body.code).toBe('photo_already_attached');
});

test('a PDF is refused as a selfie', async () => {
  expect((await attachPhoto(api, buildPdfBytes())).body.code).toBe('file_not_image');
});

test("a selfie cannot be attached to another person's record", async () => {
  const hrApi = await server.signIn(await createHrAdmin(server.database));
  expect((await attachPhoto(hrApi)).status).toBe(403);
});

test("another person's upload cannot be attached", async () => {
  const colleagueApi = await server.signIn(await createStaff(server.database));
  const upload = await colleagueApi.uploadFile(PNG_BYTES, 'selfie.png');
  expect((await api.put(photoPath, { fileId: upload.body.id })).body.code).toBe('file_unavailable');
});
