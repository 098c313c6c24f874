import { describe, expect, test } from 'vitest';

import { buildPdfBytes } from '../factories/file.ts';
import { setUpTaskTest } from './setup.ts';

const { server, people, insertTask } = setUpTaskTest();

describe('comments', () => {
  async function createCommentsPath() {
    return `${(await insertTask()).path}/comments`;
  }

  test('comments page from the newest', async () => {
    const path = await createCommentsPath();
    const { api } = people.lecturer;
    for (const body of ['First', 'Second', 'Third']) await api.post(path, { body });
    const firstPage = (await api.get(`${path}?limit=2`)).body;
    const secondPage = (await api.get(`${path}?cursor=${firstPage.nextCursor}`)).body;
    expect(firstPage.items).toMatchObject([{ body: 'Third' }, { body: 'Second' }]);
    expect(secondPage.items).toMatchObject([{ body: 'First' }]);
  });

  test('a retry with the same idempotencyKey adds no second comment', async () => {
    const path = await createCommentsPath();
    const { api } = people.lecturer;
    await api.post(path, { body: 'Ready', idempotencyKey: 'key-1' });
    await api.post(path, { body: 'Ready', idempotencyKey: 'key-1' });
    expect((await api.get(path)).body.items).toHaveLength(1);
  });

  test('a colleague cannot comment', async () => {
    const response = await people.colleague.api.post(await createCommentsPath(), { body: 'Hi' });
    expect(response.status).toBe(403);
  });

  test("another unit's head cannot read the comments", async () => {
    expect((await people.otherHead.api.get(await createCommentsPath())).status).toBe(403);
  });
});

describe('attachments', () => {
  async function attachPdf({ api }, task) {
    const upload = await api.uploadFile(buildPdfBytes(), 'Đề cương.pdf');
    return api.post(`${task.path}/attachments`, { fileId: upload.body.id });
  }

  async function createAttachment(uploader) {
    const task = await insertTask();
    return { task, ...(await attachPdf(uploader, task)).body.attachments[0] };
  }

  test("the head downloads the assignee's attachment", async () => {
    const { path } = await createAttachment(people.lecturer);
    expect((await people.head.api.get(path)).bytes).toEqual(buildPdfBytes());
  });

  test("another unit's head cannot download it", async () => {
    const { path } = await createAttachment(people.lecturer);
    expect((await people.otherHead.api.get(path)).status).toBe(403);
  });

  test('a file is not served through another task', async () => {
    const { id } = await createAttachment(people.lecturer);
    const { path } = await insertTask();
    expect((await people.head.api.get(`${path}/attachments/${id}`)).status).toBe(404);
  });

  test('a colleague cannot attach', async () => {
    expect((await attachPdf(people.colleague, await insertTask())).status).toBe(403);
  });

  test('attaching a file twice lists it once', async () => {
    const { task, id } = await createAttachment(people.lecturer);
    const { body } = await people.lecturer.api.post(`${task.path}/attachments`, { fileId: id });
    expect(body.attachments).toHaveLength(1);
  });

  test.each([
    ['lecturer', 'lecturer', 204],
    ['head', 'lecturer', 204],
    ['lecturer', 'head', 403],
  ])('%s removing a file of %s gets %i', async (remover, uploader, expectedStatus) => {
    const { path } = await createAttachment(people[uploader]);
    expect((await people[remover].api.delete(path)).status).toBe(expectedStatus);
  });

  test.each([
    ['the attachment', (attachment) => attachment.path],
    ['its task', (attachment) => attachment.task.path],
  ])('deleting %s deletes the stored content', async (_target, getPath) => {
    await people.head.api.delete(getPath(await createAttachment(people.lecturer)));
    await server.runJobs();
    expect(await server.countStoredFiles()).toBe(0);
  });
});
