import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { auditEntries } from '../../src/database/schema/audit.ts';
import { createStaff } from '../factories/staff.ts';
import { setUpTestServer } from '../support/server.ts';
import { parseCampusTime } from '../support/time.ts';
import { setUpTeaching } from './setup.ts';

const server = setUpTestServer();
const teaching = setUpTeaching(server);
const { createSession } = teaching;

const getQuotasUrl = () => `/semesters/${teaching.semesterId}/quotas`;
const setQuota = (body, staffId = teaching.lecturer.id, api = teaching.hrApi) =>
  api.put(`${getQuotasUrl()}/${staffId}`, body);
const fetchWorkload = async () =>
  (await teaching.lecturerApi.get(`/semesters/${teaching.semesterId}/overview`)).body.workload;

async function createSessionPerFigure() {
  await createSession('2027-02-23 07:30', { cancelled: true });
  await createSession('2027-02-24 07:30', { heldOverride: false });
  return {
    done: await createSession('2027-02-22 07:30'),
    upcoming: await createSession('2027-03-08 07:30', {
      endsAt: parseCampusTime('2027-03-08 09:00'),
    }),
    toMakeUp: await createSession('2027-03-09 18:00', {
      endsAt: parseCampusTime('2027-03-09 21:00'),
      cancelled: true,
      makeUpStatus: 'pending',
    }),
  };
}

test('the overview shows the three figures against the quota', async () => {
  await createSessionPerFigure();
  await setQuota({ quota: 135 });
  expect(await fetchWorkload()).toEqual({
    unit: 'hours',
    quota: 135,
    done: 2,
    upcoming: 1.5,
    toMakeUp: 3,
  });
});

test('in periods, a session counts those that it spans, or else its duration', async () => {
  await createSessionPerFigure();
  await teaching.hrApi.patch('/university', {
    quotaUnit: 'periods',
    periods: [
      { number: 1, start: '07:30', end: '08:15' },
      { number: 2, start: '08:15', end: '09:00' },
      { number: 3, start: '09:00', end: '09:45' },
    ],
  });
  expect(await fetchWorkload()).toMatchObject({
    unit: 'periods',
    done: 3,
    upcoming: 2,
    toMakeUp: 4,
  });
});

test('each figure lists its own sessions', async () => {
  for (const [figure, { id }] of Object.entries(await createSessionPerFigure())) {
    const { body } = await teaching.lecturerApi.get(`/schedule/sessions?figure=${figure}`);
    expect(body.items).toMatchObject([{ id }]);
  }
});

test('null removes a quota, and both writes are audited', async () => {
  await setQuota({ quota: 135 });
  await setQuota({ quota: null });
  expect((await fetchWorkload()).quota).toBeNull();
  expect(await server.database.select().from(auditEntries)).toMatchObject([
    { entityType: 'teaching_quota', action: 'created' },
    { entityType: 'teaching_quota', action: 'deleted' },
  ]);
});

test("scope unit sets the quota of the unit's members only", async () => {
  const colleague = await createStaff(server.database, { unitId: teaching.lecturer.unitId });
  await setQuota({ quota: 90, scope: 'unit' });
  const { items } = (await teaching.hrApi.get(getQuotasUrl())).body;
  const holderIds = items.filter(({ workload }) => workload.quota === 90).map(({ id }) => id);
  expect(holderIds.sort()).toEqual([teaching.lecturer.id, colleague.id].sort());
});

test('a lecturer can neither list nor set quotas', async () => {
  expect((await teaching.lecturerApi.get(getQuotasUrl())).status).toBe(403);
  expect((await setQuota({ quota: 1 }, teaching.lecturer.id, teaching.lecturerApi)).status).toBe(
    403,
  );
});

test('a quota of 0 gets 400, and an unknown lecturer 404', async () => {
  expect((await setQuota({ quota: 0 })).status).toBe(400);
  expect((await setQuota({ quota: 10 }, randomUUID())).status).toBe(404);
});
