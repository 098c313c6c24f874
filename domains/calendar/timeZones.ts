export function formatTimeZoneName(timeZone: string): string {
  return timeZone.replace(/_/g, ' ').replace(/\//g, ' / ');
}

export function formatUtcOffset(offsetMinutes: number): string {
  const absoluteMinutes = Math.abs(offsetMinutes);
  const minutes = String(absoluteMinutes % 60).padStart(2, '0');
  return `UTC${offsetMinutes < 0 ? '−' : '+'}${Math.floor(absoluteMinutes / 60)}:${minutes}`;
}
