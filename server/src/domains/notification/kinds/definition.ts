import { Info } from 'luxon';
import type { z } from 'zod';

import { getLocalDate, getLocalTime } from '../../../core/dates.ts';
import type { Language } from '../../../core/language.ts';
import type { Notification } from '../schemas.ts';

export type NotificationText = Pick<Notification, 'title' | 'body'>;

export interface Reader {
  language: Language;
  timeZone: string;
}

/** Rows store `name` and the parameters, so neither may change without a migration. */
export interface NotificationKind<Parameters = unknown> {
  name: string;
  refType: Notification['refType'];
  /** Whether it goes by e-mail when no device receives it. */
  isMailed: boolean;
  parametersSchema: z.ZodType<Parameters>;
  renderText(parameters: Parameters, reader: Reader): NotificationText;
}

export function defineNotificationKind<Parameters>(
  kind: NotificationKind<Parameters>,
): NotificationKind<Parameters> {
  return kind;
}

const ENGLISH_MONTH_NAMES = Info.months('short', { locale: 'en' });

/** `value` is a date or an ISO 8601 instant. */
export function formatDate(value: string, { language, timeZone }: Reader): string {
  const date = value.includes('T') ? getLocalDate(new Date(value), timeZone) : value;
  const [, month = 1, day] = date.split('-').map(Number);
  return language === 'vi' ? `${day} thg ${month}` : `${day} ${ENGLISH_MONTH_NAMES[month - 1]}`;
}

export function formatDateTime(instant: string, reader: Reader): string {
  const clockTime = getLocalTime(new Date(instant), reader.timeZone);
  return `${formatDate(instant, reader)}, ${clockTime}`;
}
