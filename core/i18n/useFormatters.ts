import { createContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequiredContext } from '../hooks/useRequiredContext';
import { getLocale } from '.';
import * as format from './format';

export interface Formatters {
  /** `date` is `YYYY-MM-DD`. */
  formatDate: (date: string, style?: format.DateStyle) => string;
  formatDateRange: (from: string, to: string) => string;
  formatTime: (instant: format.Instant) => string;
  formatDateTime: (instant: format.Instant) => string;
  getLocalDate: (instant: format.Instant) => string;
  formatNumber: (value: number) => string;
  formatDistance: (distanceM: number) => string;
  formatFileSize: (sizeBytes: number) => string;
}

/** The university's IANA time zone, provided once signed in. */
export const TimeZoneContext = createContext<string | null>(null);

export function createFormatters(locale: string, timeZone: string): Formatters {
  const formatDate: Formatters['formatDate'] = (date, style) =>
    format.formatDate(locale, date, style);
  const formatTime: Formatters['formatTime'] = (instant) => format.formatTime(timeZone, instant);
  const getLocalDate: Formatters['getLocalDate'] = (instant) =>
    format.getLocalDate(timeZone, instant);
  return {
    formatDate,
    formatTime,
    getLocalDate,
    formatDateRange: (from, to) =>
      from === to ? formatDate(from) : `${formatDate(from, 'short')} – ${formatDate(to, 'short')}`,
    formatDateTime: (instant) =>
      `${formatDate(getLocalDate(instant), 'short')}, ${formatTime(instant)}`,
    formatNumber: (value) => format.formatNumber(locale, value),
    formatDistance: (distanceM) => format.formatDistance(locale, distanceM),
    formatFileSize: (sizeBytes) => format.formatFileSize(locale, sizeBytes),
  };
}

/** Formats in the user's language and the university's time zone, whatever the phone's zone. */
export function useFormatters(): Formatters {
  // Subscribes the component to language changes.
  useTranslation();
  const locale = getLocale();
  const timeZone = useRequiredContext(TimeZoneContext, 'TimeZoneContext');
  return useMemo(() => createFormatters(locale, timeZone), [locale, timeZone]);
}
