import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { createTestDevice } from '@/testing/createTestDevice';
import { pressControl, renderApp } from '@/testing/renderApp';

const CAMERA_NOTICE = /The camera is not allowed/;

async function denyCameraPermission() {
  const device = await createTestDevice();
  const { camera } = device.services;
  camera.takePhoto.mockImplementation(async () => {
    camera.isPermissionDenied.mockResolvedValue(true);
    return 'denied';
  });
  await renderApp(device, '/attendance');
  await pressControl(/^Add a selfie/);
  return camera;
}

test('denying the camera permission shows a notice', async () => {
  await denyCameraPermission();
  expect(await screen.findByText(CAMERA_NOTICE)).toBeOnTheScreen();
});

test('the notice is removed when the app resumes with the permission granted', async () => {
  const camera = await denyCameraPermission();
  await screen.findByText(CAMERA_NOTICE);
  camera.isPermissionDenied.mockResolvedValue(false);
  act(() => focusManager.onFocus());
  await waitFor(() => expect(screen.queryByText(CAMERA_NOTICE)).not.toBeOnTheScreen());
});
