export interface CampusPoint {
  lat: number;
  lng: number;
}

const DECIMAL = String.raw`(-?\d{1,3}\.\d+)`;

/** In order of precedence: a marked place comes before the centre of the map view. */
const MAP_URL_PATTERNS = [
  `!3d${DECIMAL}!4d${DECIMAL}`,
  `mlat=${DECIMAL}&mlon=${DECIMAL}`,
  `(?:geo:|/|[?&](?:q|query|ll|coordinate|destination|center)=)${DECIMAL},[+ ]?${DECIMAL}`,
  `@${DECIMAL},${DECIMAL}`,
  String.raw`map=\d+/${DECIMAL}/${DECIMAL}`,
].map((source) => new RegExp(source));

// A fraction is required, so that "21,0045" alone is not read as latitude 21 and longitude 45.
const DEGREES = String.raw`-?\d{1,3}[.,]\d+°?`;
const DEGREES_MINUTES_SECONDS = String.raw`\d{1,3}° ?\d{1,2}['′’] ?\d{1,2}(?:[.,]\d+)?["″”]`;
const ANGLE = `(?:${DEGREES}|${DEGREES_MINUTES_SECONDS})`;
const PAIR_PATTERN = new RegExp(
  String.raw`^\(?(${ANGLE}(?: ?[NS])?)[\s,;]+(${ANGLE}(?: ?[EW])?)\)?$`,
  'i',
);

function parseAngle(text: string): number {
  const parts = text.replace(',', '.').match(/[\d.]+/g) ?? [];
  const [degrees = 0, minutes = 0, seconds = 0] = parts.map(Number);
  const magnitude =
    parts.length > 1 ? roundDegrees(degrees + minutes / 60 + seconds / 3600) : degrees;
  return /[-SW]/i.test(text) ? -magnitude : magnitude;
}

/** Six decimals resolve about 10 cm. */
export function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(6));
}

/** Reads a coordinate pair or the text of a map URL. Returns null for anything else. */
export function parseCampusPoint(text: string): CampusPoint | null {
  const normalizedText = text.trim().replace(/%2C/gi, ',').replace(/%20/g, ' ').replace(/−/g, '-');
  for (const pattern of [PAIR_PATTERN, ...MAP_URL_PATTERNS]) {
    const [, latText, lngText] = pattern.exec(normalizedText) ?? [];
    if (!latText || !lngText) continue;
    const point = { lat: parseAngle(latText), lng: parseAngle(lngText) };
    return Math.abs(point.lat) <= 90 && Math.abs(point.lng) <= 180 ? point : null;
  }
  return null;
}

export function formatCampusPoint({ lat, lng }: CampusPoint): string {
  return [lat, lng]
    .map((degrees) => (Number.isInteger(degrees) ? degrees.toFixed(1) : degrees))
    .join(', ');
}
