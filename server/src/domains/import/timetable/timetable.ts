import { randomUUID } from 'node:crypto';

import type { ImportedSession, TaughtClass } from '../../teaching/import-repository.ts';
import { getOrInsert } from '../collections.ts';
import { createIssue, type IssueLog } from '../issue-log.ts';
import { createLimitError, MAX_SESSION_COUNT } from '../limits.ts';
import type { Cell } from '../spreadsheet/cell.ts';
import type { TimeRange } from '../spreadsheet/times.ts';
import { ClassNames, ClassSet } from './class-set.ts';
import { createInstantConverter, type InstantConverter } from './instants.ts';

/** One lecturer's part in one row of the file. */
export interface TimetableEntry extends TaughtClass, TimeRange {
  room: string;
  dates: string[];
  rowNumber: number;
}

/** What a file schedules. It holds rows, and expands them to sessions one lecturer at a time. */
export class Timetable {
  /** The classes whose stored sessions the file replaces. */
  readonly namedClasses = new ClassSet();
  /** The sections of rows without a usable lecturer. `staffId` is empty. */
  readonly unassignedSections: (TaughtClass & { cell: Cell })[] = [];
  /** Per lecturer, the entries of each class and start time. */
  private readonly entriesByStaffId = new Map<string, Map<string, TimetableEntry[]>>();
  private readonly getInstant: InstantConverter;
  private readonly names = new ClassNames();
  private sessionCount = 0;

  constructor(
    timeZone: string,
    private readonly log: IssueLog,
  ) {
    this.getInstant = createInstantConverter(timeZone);
  }

  /** Adds the dates of `entry` that no earlier row has scheduled. */
  addEntry(entry: TimetableEntry, cell: Cell): void {
    this.sessionCount += entry.dates.length;
    if (this.sessionCount > MAX_SESSION_COUNT) throw createLimitError('import_too_many_sessions');
    const groups = getOrInsert(this.entriesByStaffId, entry.staffId, () => new Map());
    const entries = getOrInsert(groups, entry.start + this.names.getClassKey(entry), () => []);
    if (entries.length === 0) this.namedClasses.addClass(entry);

    let { dates } = entry;
    for (const earlierEntry of entries) {
      if (!dates.some((date) => earlierEntry.dates.includes(date))) continue;
      const details = { otherRow: earlierEntry.rowNumber };
      const isSameRoom = this.names.foldName(earlierEntry.room) === this.names.foldName(entry.room);
      if (earlierEntry.end !== entry.end || !isSameRoom) {
        return this.log.errors.addIssue(createIssue('conflicting_session', cell, details));
      }
      dates = dates.filter((date) => !earlierEntry.dates.includes(date));
      if (dates.length === 0) {
        return this.log.skippedRows.addIssue(createIssue('duplicate_row', cell, details));
      }
    }
    entries.push(dates === entry.dates ? entry : { ...entry, dates });
  }

  listStaffIds(): string[] {
    return [...this.entriesByStaffId.keys()];
  }

  listSessions(staffId: string): ImportedSession[] {
    const entries = [...(this.entriesByStaffId.get(staffId)?.values() ?? [])].flat();
    return entries.flatMap(({ course, sectionCode, room, dates, start, end }) => {
      const seriesId = dates.length > 1 ? randomUUID() : null;
      return dates.map((date) => {
        const [startsAt, endsAt] = [this.getInstant(date, start), this.getInstant(date, end)];
        return { staffId, course, sectionCode, room, startsAt, endsAt, seriesId };
      });
    });
  }
}
