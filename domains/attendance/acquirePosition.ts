import type { LocationAccess, LocationService, Position } from '@/core/services';

const POSITION_TIMEOUT_MS = 10_000;

type LocationProblem = Exclude<LocationAccess, 'granted'> | 'timeout';

export class LocationError extends Error {
  constructor(readonly problem: LocationProblem) {
    super(`No position: ${problem}`);
  }
}

/** Waits for a position within `targetAccuracyM`, and settles for the latest at the timeout. */
export async function acquirePosition(
  location: LocationService,
  targetAccuracyM: number,
): Promise<Position> {
  let access = await location.getAccess();
  if (access === 'undetermined') access = await location.requestAccess();
  if (access !== 'granted') throw new LocationError(access);

  return new Promise((resolve, reject) => {
    let latestPosition: Position | undefined;
    const timer = setTimeout(finishWatching, POSITION_TIMEOUT_MS);
    const stopWatching = location.watchPosition((position) => {
      latestPosition = position;
      if ((position.accuracyM ?? 0) <= targetAccuracyM) finishWatching();
    });

    function finishWatching(): void {
      clearTimeout(timer);
      stopWatching();
      if (latestPosition) resolve(latestPosition);
      else reject(new LocationError('timeout'));
    }
  });
}
