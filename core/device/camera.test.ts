import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { camera } from './camera';

jest.mock('expo-image-picker');
jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ size: 4096 })) }));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn() },
}));

const HEIC_RESULT = { canceled: false, assets: [{ uri: 'file:///photo.heic', width: 4032 }] };
const JPEG_FILE = { uri: 'file:///photo.jpeg', name: 'photo.jpg', sizeBytes: 4096 };
const resize = jest.fn();

beforeEach(() => {
  const image = { saveAsync: async ({ format }) => ({ uri: `file:///photo.${format}` }) };
  ImageManipulator.manipulate.mockReturnValue({ resize, renderAsync: async () => image });
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue(HEIC_RESULT);
});

test('a HEIC library photo becomes a JPEG with a measured size', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(HEIC_RESULT);
  expect(await camera.pickPhoto('avatar')).toEqual(JPEG_FILE);
});

test('a selfie is resized', async () => {
  await camera.takePhoto('selfie');
  expect(resize).toHaveBeenCalledWith({ width: 720 });
});

test('a refused permission is reported as denied', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await camera.takePhoto('selfie')).toBe('denied');
});

test('closing the camera is reported as cancelled', async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await camera.takePhoto('selfie')).toBe('cancelled');
});

test.each([
  ['selfie', JPEG_FILE],
  ['attachment', null],
])(
  'after a kill while taking a %s, recovering a selfie gives %j',
  async (purpose, expectedFile) => {
    await camera.takePhoto(purpose);
    ImagePicker.getPendingResultAsync.mockResolvedValue(HEIC_RESULT);
    expect(await camera.recoverPendingPhoto('selfie')).toEqual(expectedFile);
  },
);
