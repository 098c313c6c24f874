import { waitFor } from '@testing-library/react-native';

import { createTestDevice } from '@/testing/createTestDevice';
import { buildAccount } from '@/testing/fixtures/account';
import { buildLeaveType } from '@/testing/fixtures/request';
import { buildSemester } from '@/testing/fixtures/teaching';
import { fillField, pressControl, renderApp } from '@/testing/renderApp';

test.each([
  ['semesters', buildSemester()],
  ['leave-types', buildLeaveType()],
])('renaming one of the %s sends only its name', async (resource, record) => {
  const device = await createTestDevice();
  device.api.setReply('GET /me', buildAccount({ role: 'hr_admin' }));
  device.api.setReply(`GET /${resource}`, { items: [record] });
  await renderApp(device, `/admin/${resource}/${record.id}`);
  await fillField('Name', 'Renamed');
  await pressControl('Save');
  const listSentBodies = () =>
    device.api.listRequests(`PATCH /${resource}/${record.id}`).map(({ body }) => body);
  await waitFor(() => expect(listSentBodies()).toEqual([{ name: 'Renamed' }]));
});
