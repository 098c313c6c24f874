import type { Campus } from './schemas.ts';

const EARTH_RADIUS_M = 6_371_008.8;

export interface Coordinates {
  lat: number;
  lng: number;
}

function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the great-circle distance by the haversine formula, rounded to whole metres. */
function computeDistanceM(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(convertToRadians(from.lat)) *
      Math.cos(convertToRadians(to.lat)) *
      Math.sin(convertToRadians(to.lng - from.lng) / 2) ** 2;
  return Math.round(2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine))));
}

/** Prefers a campus whose radius contains `position`: a nearer, smaller one must not refuse it. */
export function findNearestCampus(
  position: Coordinates,
  campuses: Campus[],
): (Campus & { distanceM: number; isInside: boolean }) | undefined {
  const candidates = campuses
    .map((campus) => {
      const distanceM = computeDistanceM(position, campus);
      return { ...campus, distanceM, isInside: distanceM <= campus.radiusM };
    })
    .sort((first, second) => first.distanceM - second.distanceM);
  return candidates.find(({ isInside }) => isInside) ?? candidates[0];
}
