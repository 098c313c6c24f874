import { type ICalEventData, ICalEventTransparency } from 'ical-generator';

import { addDays } from '../../core/dates.ts';
import type { Language } from '../../core/language.ts';
import type { TeachingSessionRow } from '../../database/schema/teaching.ts';
import type { NamedLeave, TaskDeadline } from './calendar-feed-repository.ts';

// An event's `id` is its UID. It derives from a row id, so a calendar updates the event in place.

const DEADLINE_PREFIXES: Record<Language, string> = { en: 'Due', vi: 'Hạn chót' };

export function buildSessionEvent(session: TeachingSessionRow): ICalEventData {
  return {
    id: `session-${session.id}`,
    summary: [session.course, session.sectionCode].filter(Boolean).join(' · '),
    location: session.room || null,
    start: session.startsAt,
    end: session.endsAt,
  };
}

export function buildDeadlineEvent(task: TaskDeadline, language: Language): ICalEventData {
  return {
    id: `task-${task.id}`,
    summary: `${DEADLINE_PREFIXES[language]}: ${task.title}`,
    start: task.deadline,
    transparency: ICalEventTransparency.TRANSPARENT,
  };
}

export function buildLeaveEvent(
  { interval, names }: NamedLeave,
  language: Language,
): ICalEventData {
  const event = { id: `leave-${interval.requestId}`, summary: names[language] };
  if (interval.halfDayPeriod !== null || interval.time !== null) {
    return { ...event, start: interval.startsAt, end: interval.endsAt };
  }
  // The library writes the UTC date of each value, and the end date is exclusive.
  return {
    ...event,
    allDay: true,
    start: new Date(interval.fromDate),
    end: new Date(addDays(interval.toDate, 1)),
  };
}
