import type { Actor } from '../../core/actor.ts';
import type { AppContext } from '../../core/context.ts';
import { getLocalDate } from '../../core/dates.ts';
import { ApiError } from '../../core/errors.ts';
import type { Executor } from '../../database/client.ts';
import {
  EXPLANATION_WINDOW_DAYS,
  findExplanationRefusal,
  getExplanationWindow,
  suggestExplanationIssue,
} from './explanation-rules.ts';
import { getPeriodEntries, listRecords } from './history-repository.ts';
import { findRecordByDate } from './repository.ts';
import type { AttendanceRecord, ExplainableDay } from './schemas.ts';

/** Newest first. */
export async function listExplainableDays(
  { database, clock }: AppContext,
  { staffId, timeZone }: Actor,
): Promise<ExplainableDay[]> {
  const today = getLocalDate(clock.now(), timeZone);
  const range = getExplanationWindow(today);
  const [records, { explanations }] = await Promise.all([
    listRecords(database, { staffId, ...range }),
    getPeriodEntries(database, { staffId, ...range }),
  ]);
  return records
    .filter((record) => findExplanationRefusal(record, explanations, range) === null)
    .map((record) => ({ ...record, suggestedIssue: suggestExplanationIssue(record) }))
    .reverse();
}

export async function requireExplainableDay(
  executor: Executor,
  staffId: string,
  date: string,
  today: string,
): Promise<void> {
  const { records, explanations } = await getPeriodEntries(executor, {
    staffId,
    from: date,
    to: date,
  });
  const code = findExplanationRefusal(
    records[0] ?? { date },
    explanations,
    getExplanationWindow(today),
  );
  if (code) {
    throw new ApiError(
      code,
      `date ${date} must be late or missing, at most ${EXPLANATION_WINDOW_DAYS} days old, and without a correction or a pending explanation`,
      { field: 'payload.date', limit: EXPLANATION_WINDOW_DAYS },
    );
  }
}

/** Has no access check: the caller checks access to the explanations. */
export async function listExplainedRecords(
  executor: Executor,
  explanations: { staffId: string; date: string }[],
): Promise<AttendanceRecord[]> {
  const records = await Promise.all(
    explanations.map(({ staffId, date }) => findRecordByDate(executor, { staffId, date })),
  );
  return records.filter((record) => record !== null);
}
