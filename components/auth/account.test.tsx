import { act, screen } from '@testing-library/react-native';

import { createTestDevice } from '@/testing/createTestDevice';
import { buildErrorReply } from '@/testing/FakeApi';
import { buildTokens } from '@/testing/fixtures/account';
import { fillField, pressControl, renderApp } from '@/testing/renderApp';

let device;

beforeEach(async () => {
  device = await createTestDevice();
});

describe('sign-in', () => {
  async function submitSignIn(reply, email = 'anh@example.edu') {
    device.tokens = null;
    device.api.setReply('POST /auth/login', reply);
    await renderApp(device);
    await fillField('University e-mail', email);
    await fillField('Password', 'password');
    await pressControl('Sign in');
  }

  test('success opens Home', async () => {
    await submitSignIn(buildTokens());
    expect(await screen.findByText('Not checked in yet')).toBeOnTheScreen();
  });

  test('a malformed e-mail is refused on the phone', async () => {
    await submitSignIn(buildTokens(), 'anh');
    expect(await screen.findByText(/Enter an e-mail address/)).toBeOnTheScreen();
  });

  test('an incorrect password keeps the typed e-mail', async () => {
    await submitSignIn(buildErrorReply(401, 'invalid_credentials', { field: 'password' }));
    await screen.findByText(/Wrong password/);
    expect(screen.getByLabelText('University e-mail')).toHaveDisplayValue('anh@example.edu');
  });
});

describe('settings', () => {
  test('the language survives a restart', async () => {
    await renderApp(device, '/settings');
    await pressControl('Tiếng Việt', 'radio');
    await screen.findByText('Ngôn ngữ');
    screen.unmount();
    await renderApp(device);
    expect(await screen.findByText('Chưa chấm công')).toBeOnTheScreen();
  });

  test('signing out empties the cache', async () => {
    await renderApp(device, '/settings');
    await pressControl(/^Sign out/);
    await pressControl('Sign out');
    await act(() => jest.advanceTimersByTimeAsync(1000));
    expect(await device.services.database.getAllAsync('select * from query_cache', [])).toEqual([]);
  });

  test('leaving a form with changes asks first', async () => {
    await renderApp(device, '/settings');
    await pressControl('Change password');
    await fillField('New password', 'half typed');
    await pressControl('Close');
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});
