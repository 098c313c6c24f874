import { screen } from '@testing-library/react-native';

import { createTestDevice } from '@/testing/createTestDevice';
import { throwTimeout } from '@/testing/FakeApi';
import { buildAttendancePeriod, buildAttendanceRecord } from '@/testing/fixtures/attendance';
import { pressControl, renderApp } from '@/testing/renderApp';

async function renderHistory(reply) {
  const device = await createTestDevice();
  device.api.setReply('GET /attendance', reply);
  await renderApp(device, '/attendance?tab=history');
  return device;
}

test('a missing day names its reason', async () => {
  await renderHistory(
    buildAttendancePeriod({
      items: [buildAttendanceRecord({ status: 'missing', missingReason: 'no_check_out' })],
    }),
  );
  expect(
    await screen.findByRole('button', { name: /Missing · 07:20 · No check-out/ }),
  ).toBeOnTheScreen();
});

test('a month without records shows the empty state', async () => {
  await renderHistory(buildAttendancePeriod());
  expect(await screen.findByText('No attendance this month')).toBeOnTheScreen();
});

test('Previous month requests February', async () => {
  const { api } = await renderHistory(buildAttendancePeriod());
  await screen.findByText('No attendance this month');
  await pressControl('Previous month');
  await screen.findByText('No attendance this month');
  expect(api.listRequests('GET /attendance').at(-1).query).toEqual({ month: '2027-02' });
});

test('Retry loads a month whose first request failed', async () => {
  const { api } = await renderHistory(throwTimeout);
  await screen.findByText('Could not load this');
  api.setReply('GET /attendance', buildAttendancePeriod());
  await pressControl('Retry');
  expect(await screen.findByText('No attendance this month')).toBeOnTheScreen();
});
