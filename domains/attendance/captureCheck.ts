import { ApiError } from '@/core/api/errors';
import type { Campus } from '@/core/api/generated';
import { generateUuid } from '@/core/device/identifiers';
import { getLocalDate } from '@/core/i18n/format';
import type { LocalFile, Position, Services } from '@/core/services';

import { acquirePosition } from './acquirePosition';
import { measureCampusDistance } from './distance';
import type { CheckKind, NewCheck } from './queueStore';

export interface CheckRequest {
  kind: CheckKind;
  campus: Campus | null;
  selfie?: LocalFile | null;
}

/** The server decides too. Checking here refuses an offline check-in at once, not hours later. */
function requireOnCampus(position: Position, campus: Campus): void {
  const { isInside, distanceM, radiusM } = measureCampusDistance(position, campus);
  if (isInside) return;
  throw new ApiError({
    code: 'outside_campus',
    message: `distanceM ${distanceM} exceeds radiusM ${radiusM}`,
    details: { distanceM, radiusM },
  });
}

/** Reads the position, the time and the camera permission for one tap. */
export async function captureCheck(
  { location, camera, files, clock }: Services,
  timeZone: string,
  { kind, campus, selfie }: CheckRequest,
): Promise<NewCheck> {
  const isCheckIn = kind === 'check_in';
  const position = await acquirePosition(location, isCheckIn && campus ? campus.radiusM : Infinity);
  const now = clock.now();
  if (isCheckIn && campus) requireOnCampus(position, campus);

  const idempotencyKey = generateUuid();
  const selfieName = `selfie-${idempotencyKey}.jpg`;
  if (selfie) await files.retainFile(selfie, selfieName);
  const isCameraDenied = isCheckIn && !selfie ? await camera.isPermissionDenied() : undefined;
  return {
    kind,
    date: getLocalDate(timeZone, now),
    capturedAt: now.toISOString(),
    body: { ...position, idempotencyKey, isCameraDenied },
    selfieName: selfie ? selfieName : null,
  };
}
