import type { LocationService, Position } from '@/core/services';

import testLogins from './test-logins.json';

const METRES_PER_DEGREE_LATITUDE = 111_195.08;
const REPORT_INTERVAL_MS = 500;

function getPositionNorthOfCampus(distanceM: number, accuracyM: number): Position {
  const { lat, lng } = testLogins.campus;
  return { lat: lat + distanceM / METRES_PER_DEGREE_LATITUDE, lng, accuracyM };
}

export const FIXED_POSITIONS = {
  campus: getPositionNorthOfCampus(42, 12),
  away: getPositionNorthOfCampus(1000, 12),
  weak: getPositionNorthOfCampus(120, 450),
  none: null,
};

export function createPositionWatcher(
  getPosition: () => Position | null,
): LocationService['watchPosition'] {
  return (listener) => {
    let timer = setTimeout(function reportPosition() {
      timer = setTimeout(reportPosition, REPORT_INTERVAL_MS);
      const position = getPosition();
      if (position) listener(position);
    });
    return () => clearTimeout(timer);
  };
}
