import { screen } from '@testing-library/react-native';

import { createTestDevice } from '@/testing/createTestDevice';
import { buildErrorReply } from '@/testing/FakeApi';
import { buildAccount } from '@/testing/fixtures/account';
import { ADMIN_REPLIES } from '@/testing/fixtures/admin';
import { fillField, pressControl, renderApp } from '@/testing/renderApp';

async function renderAdminRoute(route, replies = {}) {
  const device = await createTestDevice();
  const allReplies = {
    'GET /me': buildAccount({ role: 'hr_admin' }),
    ...ADMIN_REPLIES,
    ...replies,
  };
  for (const [apiRoute, reply] of Object.entries(allReplies)) device.api.setReply(apiRoute, reply);
  await renderApp(device, route);
  return device;
}

test.each([
  ['/admin', '1 unit has no head, so its requests go to HR.'],
  ['/admin/staff', 'GV001 · Khoa Toán'],
  ['/admin/staff/staff-1', 'Send invitation'],
  ['/admin/staff/staff-1/handover', 'Nothing to hand over'],
  ['/admin/units', 'No head · No campus point'],
  ['/admin/units/unit-1', 'Set campus point'],
  ['/admin/holidays', 'No holidays yet'],
  ['/admin/university', '45 min'],
  ['/admin/university/edit', 'Asia / Ho Chi Minh'],
  ['/admin/audit', 'Start date: 1 Mar 2027 → 15 Mar 2027'],
])('%s shows "%s"', async (route, expectedText) => {
  await renderAdminRoute(route);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('an unknown leave type is reported as missing', async () => {
  await renderAdminRoute('/admin/leave-types/type-9', { 'GET /leave-types': { items: [] } });
  expect(await screen.findByText('This does not exist or has been deleted.')).toBeOnTheScreen();
});

test('a unit without staff says so', async () => {
  await renderAdminRoute('/admin/staff?unitId=unit-1', {
    'GET /staff': { items: [], nextCursor: null },
  });
  expect(await screen.findByText('No staff in this unit')).toBeOnTheScreen();
});

test('the university form sends only the changed field', async () => {
  const { api } = await renderAdminRoute('/admin/university/edit', {
    'PATCH /university': ADMIN_REPLIES['GET /university'],
  });
  await fillField('Name', 'Hồng Hà University');
  await pressControl('Save');
  await screen.findByText('Changes saved');
  expect(api.listRequests('PATCH /university')[0].body).toEqual({ name: 'Hồng Hà University' });
});

test('an edit sends only the changed field', async () => {
  const { api } = await renderAdminRoute('/admin/staff/staff-1/edit', {
    'PATCH /staff/staff-1': ADMIN_REPLIES['GET /staff/staff-1'],
  });
  await fillField('Degree', 'PhD');
  await pressControl('Save');
  await screen.findByText('Changes saved');
  expect(api.listRequests('PATCH /staff/staff-1')[0].body).toEqual({ degree: 'PhD' });
});

test('a duplicate e-mail names its holder', async () => {
  await renderAdminRoute('/admin/staff/staff-1/edit', {
    'PATCH /staff/staff-1': buildErrorReply(422, 'staff_email_duplicate', {
      field: 'email',
      holderName: 'Vũ Huy',
    }),
  });
  await fillField('E-mail', 'huy@example.edu');
  await pressControl('Save');
  expect(await screen.findByText('Vũ Huy already has this e-mail address.')).toBeOnTheScreen();
});

test('Use my position offers the settings when location is denied', async () => {
  const device = await renderAdminRoute('/admin/units/unit-1/edit');
  device.locationAccess = 'denied';
  await pressControl('Use my position');
  await pressControl('Open settings');
  expect(device.services.openSettings).toHaveBeenCalled();
});

test('a complete set-up shows how many people can sign in', async () => {
  const accounts = { activeCount: 5, passwordSetCount: 3, invitedCount: 2, uninvitedCount: 0 };
  const checklist = [{ step: 'staff', isDone: true }];
  await renderAdminRoute('/admin', {
    'GET /admin/summary': { ...ADMIN_REPLIES['GET /admin/summary'], accounts, checklist },
  });
  expect(await screen.findByText('3 of 5 can sign in')).toBeOnTheScreen();
});
