const DATE_STYLES = {
  /** Mon 8 Mar */
  default: { weekday: 'short', day: 'numeric', month: 'short' },
  /** 8 Mar */
  short: { day: 'numeric', month: 'short' },
  /** Monday 8 March */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  /** 8 Mar 2027 */
  withYear: { day: 'numeric', month: 'short', year: 'numeric' },
  /** March 2027 */
  month: { month: 'long', year: 'numeric' },
  weekday: { weekday: 'short' },
  narrowWeekday: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;
export type Instant = Date | string | number;

const dateTimeFormats = new Map<string, Intl.DateTimeFormat>();

/** Constructing a format is far slower than using one, so each is built once. */
function formatInstant(
  locale: string,
  instant: Instant,
  options: Intl.DateTimeFormatOptions,
): string {
  const cacheKey = JSON.stringify([locale, options]);
  const format = dateTimeFormats.get(cacheKey) ?? new Intl.DateTimeFormat(locale, options);
  dateTimeFormats.set(cacheKey, format);
  return format.format(new Date(instant));
}

export function formatDate(locale: string, date: string, style: DateStyle = 'default'): string {
  const text = formatInstant(locale, `${date}T00:00:00Z`, {
    ...DATE_STYLES[style],
    timeZone: 'UTC',
  });
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns `HH:mm` in every language. */
export function formatTime(timeZone: string, instant: Instant): string {
  return formatInstant('en-GB', instant, {
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
    timeZone,
  });
}

export function getLocalDate(timeZone: string, instant: Instant): string {
  const monthDayYear = formatInstant('en-US', instant, {
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    timeZone,
  });
  return monthDayYear.replace(/(\d+)\/(\d+)\/(\d+)/, '$3-$1-$2');
}

export function formatNumber(locale: string, value: number): string {
  return value.toLocaleString(locale, { maximumFractionDigits: 1 });
}

export function formatDistance(locale: string, distanceM: number): string {
  return distanceM < 1000
    ? `${Math.round(distanceM)}\u00A0m`
    : `${formatNumber(locale, distanceM / 1000)}\u00A0km`;
}

export function formatFileSize(locale: string, sizeBytes: number): string {
  const sizeKb = Math.ceil(sizeBytes / 1024);
  return sizeKb < 1024 ? `${sizeKb}\u00A0KB` : `${formatNumber(locale, sizeKb / 1024)}\u00A0MB`;
}

/** Joins the parts that are present with middle dots. */
export function joinMetadata(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
