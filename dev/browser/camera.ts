import type { CameraService, LocalFile } from '@/core/services';
import { lightColors } from '@/tokens';

import { pickFile } from './files';
import { getSimulation } from './simulation';

const PHOTO_SIZE_PX = 480;
const SILHOUETTE_PATH = 'M240 100a88 88 0 1 0 .1 0M70 480a170 170 0 0 1 340 0';

async function drawSilhouette(): Promise<LocalFile> {
  const canvas = new OffscreenCanvas(PHOTO_SIZE_PX, PHOTO_SIZE_PX);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context');
  context.fillStyle = lightColors.onFillSecondary;
  context.fillRect(0, 0, PHOTO_SIZE_PX, PHOTO_SIZE_PX);
  context.fillStyle = lightColors.tones.lecturers.fill;
  context.fill(new Path2D(SILHOUETTE_PATH));
  const blob = await canvas.convertToBlob({ type: 'image/jpeg' });
  return { uri: URL.createObjectURL(blob), name: 'photo.jpg', sizeBytes: blob.size };
}

export const camera: CameraService = {
  isPermissionDenied: () => Promise.resolve(getSimulation().camera === 'denied'),
  takePhoto: async () => (getSimulation().camera === 'denied' ? 'denied' : drawSilhouette()),
  pickPhoto: async () => (await pickFile(['image/*'])) ?? 'cancelled',
  recoverPendingPhoto: () => Promise.resolve(null),
};
