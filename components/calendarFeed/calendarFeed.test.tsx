import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTestDevice } from '@/testing/createTestDevice';
import { getCampusInstant } from '@/testing/fixtures/account';
import { pressControl, renderApp } from '@/testing/renderApp';

const FEED_ADDRESS = 'rostra.test/calendar-feed/token/rostra.ics';
const INACTIVE_STATUS = { createdAt: null, lastUsedAt: null };
let device;

beforeEach(async () => {
  device = await createTestDevice();
  device.api.setReply('GET /calendar-feed', INACTIVE_STATUS);
  device.api.setReply('POST /calendar-feed', { url: `https://${FEED_ADDRESS}` });
});

async function createLink() {
  await renderApp(device, '/settings/calendar');
  await pressControl('Create my link');
}

test.each([
  ['Add to my calendar', 'openUrl', `webcal://${FEED_ADDRESS}`],
  ['Copy or share', 'shareUrl', `https://${FEED_ADDRESS}`],
])('pressing %s calls %s with %s', async (buttonName, methodName, expectedUrl) => {
  await createLink();
  await pressControl(buttonName);
  expect(device.services.links[methodName]).toHaveBeenCalledWith(expectedUrl);
});

test('without a calendar app that subscribes, the screen says what to do', async () => {
  device.services.links.openUrl.mockRejectedValue(new Error('No activity handles the intent'));
  await createLink();
  const button = await screen.findByRole('button', { name: 'Add to my calendar' });
  await act(async () => fireEvent.press(button));
  expect(screen.getByText('No app on this phone can add it')).toBeOnTheScreen();
});

describe('with an active link', () => {
  beforeEach(() => {
    const instant = getCampusInstant('2027-03-01 06:00');
    device.api.setReply('GET /calendar-feed', { createdAt: instant, lastUsedAt: instant });
    device.api.setReply('DELETE /calendar-feed', () =>
      device.api.setReply('GET /calendar-feed', INACTIVE_STATUS),
    );
  });

  test('turning it off returns to the offer to create one', async () => {
    await renderApp(device, '/settings/calendar');
    await pressControl('Turn off the link');
    await pressControl('Turn off');
    expect(await screen.findByRole('button', { name: 'Create my link' })).toBeOnTheScreen();
  });

  test('a cancelled replacement sends nothing', async () => {
    await renderApp(device, '/settings/calendar');
    await pressControl('Create a new link');
    await pressControl('Cancel');
    expect(device.api.listRequests('POST /calendar-feed')).toEqual([]);
  });
});
