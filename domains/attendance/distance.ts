import type { Campus } from '@/core/api/generated';
import type { Position } from '@/core/services';

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

export interface CampusDistance {
  campusName: string | null;
  distanceM: number;
  radiusM: number;
  isInside: boolean;
  isWeakSignal: boolean;
}

/** Uses the haversine formula and rounds to whole metres, as the server does. */
function measureCampusDistance(position: Position, campus: Campus): CampusDistance {
  const haversine =
    Math.sin(((campus.lat - position.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(position.lat * RADIANS_PER_DEGREE) *
      Math.cos(campus.lat * RADIANS_PER_DEGREE) *
      Math.sin(((campus.lng - position.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  const distanceM = Math.round(2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine))));
  const { radiusM } = campus;
  return {
    campusName: campus.name,
    distanceM,
    radiusM,
    isInside: distanceM <= radiusM,
    isWeakSignal: (position.accuracyM ?? 0) > radiusM,
  };
}

/** Prefers a campus whose radius contains `position`, as the server does. */
export function measureNearestCampus(
  position: Position,
  campuses: Campus[],
): CampusDistance | null {
  const distances = campuses
    .map((campus) => measureCampusDistance(position, campus))
    .sort((first, second) => first.distanceM - second.distanceM);
  return distances.find(({ isInside }) => isInside) ?? distances[0] ?? null;
}
