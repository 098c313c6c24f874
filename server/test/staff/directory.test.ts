import { beforeEach, expect, test } from 'vitest';

import { createStaff } from '../factories/staff.ts';
import { setUpTestServer } from '../support/server.ts';

const server = setUpTestServer();
let api;

beforeEach(async () => {
  await createStaff(server.database, { fullName: 'Nguyễn Văn Đức' });
  await createStaff(server.database, { fullName: 'Đỗ Minh Châu' });
  await createStaff(server.database, { fullName: 'Former Employee', active: false });
  api = await server.signIn(await createStaff(server.database, { fullName: 'Dương Linh' }));
});

async function fetchNames(query) {
  const { body } = await api.get(`/directory/staff?${new URLSearchParams(query)}`);
  return body.items.map(({ fullName }) => fullName);
}

test('active staff are listed in Vietnamese alphabetical order', async () => {
  expect(await fetchNames({})).toEqual(['Dương Linh', 'Đỗ Minh Châu', 'Nguyễn Văn Đức']);
});

test.each(['nguyen duc', 'ĐỨC', 'Đức'.normalize('NFD')])(
  'the search "%s" ignores accents and case',
  async (search) => {
    expect(await fetchNames({ search })).toEqual(['Nguyễn Văn Đức']);
  },
);

test.each(['%', '_', '\\'])('the search "%s" is not a pattern', async (search) => {
  expect(await fetchNames({ search })).toEqual([]);
});

test('nextCursor continues after the last row', async () => {
  const { body } = await api.get('/directory/staff?limit=2');
  expect(await fetchNames({ cursor: body.nextCursor })).toEqual(['Nguyễn Văn Đức']);
});

test('a malformed cursor gets 400', async () => {
  expect((await api.get('/directory/staff?cursor=abc')).status).toBe(400);
});

test('a colleague has no private field', async () => {
  const { body } = await api.get('/directory/staff');
  expect(Object.keys(body.items[0]).sort()).toEqual([
    'avatarPath',
    'email',
    'fullName',
    'id',
    'title',
    'unitId',
    'unitName',
  ]);
});
