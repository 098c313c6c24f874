import { beforeEach, expect, test } from 'vitest';

import { buildPdfBytes, PNG_BYTES } from '../factories/file.ts';
import { createStaff } from '../factories/staff.ts';
import { setUpTestServer } from '../support/server.ts';

const server = setUpTestServer();
let api;
let colleagueApi;

beforeEach(async () => {
  api = await server.signIn(await createStaff(server.database));
  colleagueApi = await server.signIn(await createStaff(server.database));
});

async function setAvatar(content = PNG_BYTES, uploaderApi = api) {
  const upload = await uploaderApi.uploadFile(content, 'photo.png');
  return api.put('/profile/avatar', { fileId: upload.body.id });
}

test('a colleague can download a new avatar at once', async () => {
  const { avatarPath } = (await setAvatar()).body;
  expect((await colleagueApi.get(avatarPath)).bytes).toEqual(PNG_BYTES);
});

test('a replaced avatar gets a new path', async () => {
  const { avatarPath } = (await setAvatar()).body;
  expect((await setAvatar()).body.avatarPath).not.toBe(avatarPath);
});

test('replacing an avatar deletes the previous file', async () => {
  await setAvatar();
  await setAvatar();
  await server.runJobs();
  expect(await server.countStoredFiles()).toBe(1);
});

test('repeating the call keeps the file', async () => {
  const fileId = (await api.uploadFile(PNG_BYTES, 'photo.png')).body.id;
  await api.put('/profile/avatar', { fileId });
  await api.put('/profile/avatar', { fileId });
  await server.runJobs();
  expect(await server.countStoredFiles()).toBe(1);
});

test('removing an avatar deletes its file', async () => {
  await setAvatar();
  expect((await api.delete('/profile/avatar')).body.avatarPath).toBeNull();
  await server.runJobs();
  expect(await server.countStoredFiles()).toBe(0);
});

test('a PDF is refused', async () => {
  expect((await setAvatar(buildPdfBytes())).body.code).toBe('file_not_image');
});

test("a colleague's upload is refused", async () => {
  expect((await setAvatar(PNG_BYTES, colleagueApi)).body.code).toBe('file_unavailable');
});
