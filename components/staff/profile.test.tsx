import { fireEvent, screen } from '@testing-library/react-native';

import { createTestDevice, PHOTO } from '@/testing/createTestDevice';
import { buildAccount } from '@/testing/fixtures/account';
import { fillField, pressControl, renderApp } from '@/testing/renderApp';

const PROFILE = {
  ...buildAccount(),
  avatarPath: null,
  staffCode: 'CB1001',
  degree: 'MSc',
  phone: '',
  dateOfBirth: null,
  address: null,
  startDate: '2024-09-01',
  pendingChange: null,
  rejectedChange: null,
  hasEligibleVerifier: true,
};

let device;

beforeEach(async () => {
  device = await createTestDevice();
  device.api.setReply('GET /profile', PROFILE);
});

test('the form sends only the edited fields', async () => {
  device.api.setReply('POST /profile-changes', {});
  await renderApp(device, '/profile');
  await pressControl('Edit profile');
  await fillField('Degree', 'PhD');
  await pressControl('Send for verification');
  await screen.findByText('Sent to HR for verification');
  expect(device.api.listRequests('POST /profile-changes')[0].body.fields).toEqual({
    degree: 'PhD',
  });
});

test("a denied camera offers the phone's settings", async () => {
  device.services.camera.takePhoto.mockResolvedValue('denied');
  await renderApp(device, '/profile');
  await pressControl('Change profile photo');
  fireEvent.press(await screen.findByRole('button', { name: 'Take photo' }));
  await pressControl('Open settings');
  expect(device.services.openSettings).toHaveBeenCalled();
});

test('an avatar taken before Android killed the app is saved at start-up', async () => {
  device.api.setReply('PUT /profile/avatar', PROFILE);
  device.services.camera.recoverPendingPhoto.mockImplementation(async (purpose) =>
    purpose === 'avatar' ? PHOTO : null,
  );
  await renderApp(device);
  await screen.findByText('Photo updated');
  expect(device.api.listRequests('PUT /profile/avatar')).toMatchObject([
    { body: { fileId: 'file-1' } },
  ]);
});

test("HR's queue shows a formatted date beside an empty value", async () => {
  const change = {
    id: 'change-1',
    owner: PROFILE,
    unitName: PROFILE.unitName,
    currentValues: PROFILE,
    fields: { dateOfBirth: '1988-04-12' },
    createdAt: '2027-02-26T03:00:00Z',
  };
  device.api.setReply('GET /me', buildAccount({ role: 'hr_admin' }));
  device.api.setReply('GET /profile-changes', {
    items: [change],
    nextCursor: null,
    pendingCount: 1,
  });
  await renderApp(device, '/admin/profile-changes');
  expect(
    await screen.findByLabelText('Date of birth: from Not set to 12 Apr 1988'),
  ).toBeOnTheScreen();
});
