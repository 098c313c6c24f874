import { once } from 'node:events';
import { mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { request as createRequest } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PassThrough } from 'node:stream';

import { afterEach, beforeAll, beforeEach, expect, test, vi } from 'vitest';

import { issueTokens } from '../../src/domains/auth/authentication.ts';
import { createSession } from '../../src/domains/auth/session-service.ts';
import { uploadDocument } from '../factories/document.ts';
import { buildPdfBytes, EXECUTABLE_BYTES } from '../factories/file.ts';
import { createStaff } from '../factories/staff.ts';
import { setUpTestServer } from '../support/server.ts';

const MEGABYTE = 1_048_576;
const POLL_OPTIONS = { timeout: 20_000 };
const server = setUpTestServer();
let serverUrl;
let lecturer;
let headers;
let temporaryDirectory;

beforeAll(async () => {
  serverUrl = await server.app.listen({ host: '127.0.0.1', port: 0 });
});

beforeEach(async () => {
  lecturer = await createStaff(server.database);
  const session = await createSession(server.context, lecturer);
  const { accessToken } = issueTokens(server.app, server.context, session);
  headers = { authorization: `Bearer ${accessToken}` };
  temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'rostra-test-'));
  vi.stubEnv('TMPDIR', temporaryDirectory);
});

afterEach(async () => {
  server.app.server.closeAllConnections();
  vi.unstubAllEnvs();
  await rm(temporaryDirectory, { recursive: true });
});

function sendUpload(content: Buffer) {
  const body = new FormData();
  body.append('file', new Blob([content]), 'thesis.pdf');
  return fetch(`${serverUrl}/files`, { method: 'POST', headers, body });
}

/** Sends the start of a file part and leaves the request open. */
function startPartialUpload(sizeBytes: number) {
  const request = createRequest(`${serverUrl}/files`, {
    method: 'POST',
    headers: { ...headers, 'content-type': 'multipart/form-data; boundary=b' },
  });
  // Destroying the request emits ECONNRESET.
  request.on('error', () => {});
  request.write('--b\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n');
  request.write(buildPdfBytes(sizeBytes));
  return request;
}

async function getTemporaryFileSize() {
  const [directoryName] = await readdir(temporaryDirectory);
  return (await stat(path.join(temporaryDirectory, directoryName, 'content'))).size;
}

test.each([
  ['one byte over 20 MB', 413, () => buildPdfBytes(20 * MEGABYTE + 1)],
  ['25 MB', 413, () => buildPdfBytes(25 * MEGABYTE)],
  ['an executable', 422, () => EXECUTABLE_BYTES],
])('%s gets %i and leaves no file', async (_description, expectedStatus, buildContent) => {
  expect((await sendUpload(buildContent())).status).toBe(expectedStatus);
  expect(await readdir(temporaryDirectory)).toEqual([]);
  expect(await server.countStoredFiles()).toBe(0);
});

test('an upload without Content-Length gets 413 as soon as it passes 20 MB', async () => {
  const request = startPartialUpload(21 * MEGABYTE);
  const [response] = await once(request, 'response');
  request.destroy();
  expect(response.statusCode).toBe(413);
});

test('an accepted upload leaves no temporary file', async () => {
  expect((await sendUpload(buildPdfBytes())).status).toBe(201);
  expect(await readdir(temporaryDirectory)).toEqual([]);
});

test('an upload is written to disk as it arrives, and removed when it is interrupted', async () => {
  const request = startPartialUpload(2 * MEGABYTE);
  await expect.poll(getTemporaryFileSize, POLL_OPTIONS).toBeGreaterThan(MEGABYTE);
  request.destroy();
  await expect.poll(() => readdir(temporaryDirectory), POLL_OPTIONS).toEqual([]);
  expect(await server.countStoredFiles()).toBe(0);
});

test('an upload that is interrupted during authentication leaves no temporary directory', async () => {
  const response = await server.database.transaction(async (transaction) => {
    await transaction.execute('lock table sessions');
    const request = startPartialUpload(1024);
    const [, serverResponse] = await once(server.app.server, 'request');
    request.destroy();
    await once(serverResponse, 'close');
    return serverResponse;
  });
  await expect.poll(() => response.statusCode, POLL_OPTIONS).toBe(400);
  expect(await readdir(temporaryDirectory)).toEqual([]);
});

test('a download reaches the client before the file has been read to its end', async () => {
  const document = await uploadDocument(await server.signIn(lecturer));
  const content = new PassThrough();
  content.write('%PDF');
  vi.spyOn(server.context.fileStore, 'readFile').mockResolvedValue(content);
  const request = createRequest(`${serverUrl}${document.path}`, { headers }).end();
  const [response] = await once(request, 'response');
  const [firstChunk] = await once(response, 'data');
  response.destroy();
  expect(firstChunk.toString()).toBe('%PDF');
});
