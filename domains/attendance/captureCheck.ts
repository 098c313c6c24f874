import { ApiError } from '@/core/api/errors';
import type { Campus } from '@/core/api/generated';
import { generateUuid } from '@/core/device/identifiers';
import { getLocalDate } from '@/core/i18n/format';
import type { LocalFile, Position, Services } from '@/core/services';

import { acquirePosition } from './acquirePosition';
import { measureNearestCampus } from './distance';
import type { CheckKind, NewCheck } from './queueStore';

export interface CheckRequest {
  kind: CheckKind;
  campuses: Campus[];
  selfie?: LocalFile | null;
}

/** The server decides too. Checking here refuses an offline check-in at once, not hours later. */
function requireOnCampus(position: Position, campuses: Campus[]): void {
  const distance = measureNearestCampus(position, campuses);
  if (!distance || distance.isInside) return;
  const { distanceM, radiusM } = distance;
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
  { kind, campuses, selfie }: CheckRequest,
): Promise<NewCheck> {
  const isCheckIn = kind === 'check_in';
  const smallestRadiusM = Math.min(...campuses.map(({ radiusM }) => radiusM));
  const position = await acquirePosition(location, isCheckIn ? smallestRadiusM : Infinity);
  const now = clock.now();
  if (isCheckIn) requireOnCampus(position, campuses);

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
