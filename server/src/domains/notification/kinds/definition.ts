import { DateTime } from 'luxon';
import type { z } from 'zod';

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

const DATE_FORMATS: Record<Language, string> = { en: 'd MMM', vi: 'dd/MM' };

/** `value` is a date or an ISO 8601 instant. */
export function formatDate(value: string, { language, timeZone }: Reader): string {
  return DateTime.fromISO(value, { zone: timeZone, locale: 'en' }).toFormat(DATE_FORMATS[language]);
}

export function formatDateTime(instant: string, reader: Reader): string {
  const clockTime = DateTime.fromISO(instant, { zone: reader.timeZone }).toFormat('HH:mm');
  return `${formatDate(instant, reader)}, ${clockTime}`;
}
