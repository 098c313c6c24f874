import AsyncStorage from '@react-native-async-storage/async-storage';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { CameraService, LocalFile, PhotoPurpose } from '../services';

/** An attachment is often a photographed page, which must stay legible. */
const MAX_WIDTHS_PX: Record<PhotoPurpose, number> = { selfie: 720, avatar: 512, attachment: 1800 };
const PENDING_PURPOSE_KEY = 'pendingPhotoPurpose';
const JPEG_QUALITY = 0.75;

async function convertToJpeg(
  { assets }: ImagePicker.ImagePickerResult,
  purpose: PhotoPurpose,
): Promise<LocalFile | null> {
  const asset = assets?.[0];
  if (!asset) return null;
  const context = ImageManipulator.manipulate(asset.uri);
  if (asset.width > MAX_WIDTHS_PX[purpose]) context.resize({ width: MAX_WIDTHS_PX[purpose] });
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return { uri, name: 'photo.jpg', sizeBytes: new File(uri).size };
}

export const camera: CameraService = {
  async isPermissionDenied() {
    const { status } = await ImagePicker.getCameraPermissionsAsync();
    return status === ImagePicker.PermissionStatus.DENIED;
  },

  async takePhoto(purpose) {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) return 'denied';
    await AsyncStorage.setItem(PENDING_PURPOSE_KEY, purpose);
    const cameraType = ImagePicker.CameraType[purpose === 'attachment' ? 'back' : 'front'];
    const result = await ImagePicker.launchCameraAsync({ cameraType });
    return (await convertToJpeg(result, purpose)) ?? 'cancelled';
  },

  async pickPhoto(purpose) {
    await AsyncStorage.setItem(PENDING_PURPOSE_KEY, purpose);
    const result = await ImagePicker.launchImageLibraryAsync({ mediaTypes: 'images' });
    return (await convertToJpeg(result, purpose)) ?? 'cancelled';
  },

  async recoverPendingPhoto(purpose) {
    if ((await AsyncStorage.getItem(PENDING_PURPOSE_KEY)) !== purpose) return null;
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? convertToJpeg(result, purpose) : null;
  },
};
