import { screen, userEvent } from '@testing-library/react-native';

import { createTestDevice } from '@/testing/createTestDevice';
import { buildAccount } from '@/testing/fixtures/account';
import { buildSemester, buildTeachingSession } from '@/testing/fixtures/teaching';
import { fillField, pressControl, renderApp } from '@/testing/renderApp';

const FORM_URL = '/requests/class-change?sessionId=session-1';
const SUGGESTIONS_ROUTE = 'GET /teaching-sessions/session-1/suggestions';
const SLOT = { date: '2027-03-03', startTime: '13:00', endTime: '15:00' };
const COLLEAGUE = { id: 'colleague-1', fullName: 'Vũ Minh', avatarPath: null };

async function renderRoute(url: string, replies = {}) {
  const device = await createTestDevice();
  device.api.setReply('GET /teaching-sessions/session-1', buildTeachingSession());
  device.api.setReply('POST /requests', {});
  for (const [route, reply] of Object.entries(replies)) device.api.setReply(route, reply);
  await renderApp(device, url);
  return device;
}

test.each([
  ['move', { ...SLOT, room: 'A1-201' }],
  ['substitute', { substituteId: COLLEAGUE.id }],
])('the %s form sends the selected suggestion', async (type, expectedFields) => {
  const { api } = await renderRoute(`${FORM_URL}&type=${type}`, {
    [SUGGESTIONS_ROUTE]: {
      slots: [SLOT],
      substitutes: [{ person: COLLEAGUE, unitName: 'Mathematics', teachesCourse: true }],
    },
  });
  await userEvent.press(await screen.findByRole('radio'));
  await pressControl('Send request');
  await screen.findByText('Request sent');
  expect(api.listRequests('POST /requests')[0].body.payload).toEqual({
    ...expectedFields,
    type,
    sessionId: 'session-1',
    reason: '',
  });
});

test('without suggestions the form offers its date, time and room fields', async () => {
  await renderRoute(FORM_URL, { [SUGGESTIONS_ROUTE]: { slots: [], substitutes: [] } });
  expect(await screen.findByDisplayValue('A1-201')).toBeOnTheScreen();
});

test('a class to make up offers only the allowed changes', async () => {
  const session = buildTeachingSession({ makeUpStatus: 'pending', allowedChanges: ['make_up'] });
  await renderRoute('/sessions?figure=toMakeUp', {
    'GET /schedule/sessions': { items: [session] },
  });
  expect(await screen.findByText('Make up')).toBeOnTheScreen();
  expect(screen.queryByText('Substitute')).toBeNull();
});

test('a quota of 0 is refused in the form', async () => {
  const workload = { unit: 'periods', quota: 90, done: 30, upcoming: 45, toMakeUp: 0 };
  await renderRoute('/admin/quotas', {
    'GET /me': buildAccount({ role: 'hr_admin' }),
    'GET /semesters': { items: [buildSemester()] },
    'GET /semesters/semester-1/quotas': {
      items: [{ ...COLLEAGUE, unitName: 'Mathematics', workload }],
      nextCursor: null,
    },
  });
  await userEvent.press(await screen.findByText('75 periods expected'));
  await fillField('Quota in periods', '0');
  await pressControl('Save');
  expect(await screen.findByText('Enter a number from 1 to 5000.')).toBeOnTheScreen();
});
