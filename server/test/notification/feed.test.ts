import { beforeEach, expect, test } from 'vitest';

import { createNotification } from '../factories/notification.ts';
import { createStaff } from '../factories/staff.ts';
import { setUpTestServer } from '../support/server.ts';

const server = setUpTestServer();
let lecturer;
let api;

beforeEach(async () => {
  lecturer = await createStaff(server.database);
  api = await server.signIn(lecturer);
  await createNotification(server.context, lecturer, { taskTitle: 'First' });
  await createNotification(server.context, lecturer, { taskTitle: 'Second' });
});

const fetchFeed = async (query = '') => (await api.get(`/notifications${query}`)).body;

test('the feed pages from the newest to the oldest', async () => {
  const { nextCursor } = await fetchFeed('?limit=1');
  expect(await fetchFeed(`?cursor=${nextCursor}`)).toMatchObject({
    items: [{ title: 'New task: First' }],
    nextCursor: null,
  });
});

test("the text is in the reader's language and the campus time zone", async () => {
  const { body } = await api.sendRequest({
    url: '/notifications',
    headers: { 'accept-language': 'vi' },
  });
  expect(body.items[0].body).toBe('Nguyễn Văn Đức giao cho bạn · Hạn 8 thg 3, 00:30');
});

test('nobody is notified of their own action', async () => {
  await createNotification(server.context, lecturer, { senderId: lecturer.id });
  expect((await fetchFeed()).items).toHaveLength(2);
});

test("marking one read lowers Home's unread count", async () => {
  const { items } = await fetchFeed();
  await api.post(`/notifications/${items[0].id}/read`);
  expect((await api.get('/home')).body.unreadNotificationCount).toBe(1);
});

test('marking all read leaves none unread', async () => {
  await api.post('/notifications/read-all');
  expect((await fetchFeed()).unreadCount).toBe(0);
});

test("a colleague cannot mark another person's notifications read", async () => {
  const colleagueApi = await server.signIn(await createStaff(server.database));
  const { items } = await fetchFeed();
  await colleagueApi.post(`/notifications/${items[0].id}/read`);
  await colleagueApi.post('/notifications/read-all');
  expect((await fetchFeed()).unreadCount).toBe(2);
});
