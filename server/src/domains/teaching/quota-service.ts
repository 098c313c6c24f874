import { type Actor, requireHrAdmin } from '../../core/actor.ts';
import type { AppContext } from '../../core/context.ts';
import { requireFound } from '../../core/errors.ts';
import { buildPage, type Page } from '../../core/pagination.ts';
import { getSingleRow } from '../../database/queries.ts';
import { recordAuditEntries } from '../audit/service.ts';
import { getUniversity } from '../calendar/service.ts';
import { refreshStaffScreens } from '../notification/service.ts';
import { listColleagues } from '../staff/directory-repository.ts';
import type { DirectoryQuery } from '../staff/directory-schemas.ts';
import * as repository from './quota-repository.ts';
import type {
  LecturerWorkload,
  QuotaInput,
  Workload,
  WorkloadSessionQuery,
} from './quota-schemas.ts';
import { listAllowedChanges } from './rearrangement-rules.ts';
import type { WorkloadSession } from './schedule-schemas.ts';
import { findSemester, lockSemester } from './semester-repository.ts';

export async function getWorkload(
  { database, clock }: AppContext,
  staffId: string,
  semesterId: string,
): Promise<Workload> {
  const scope = { semesterId, staffIds: [staffId], now: clock.now() };
  return getSingleRow(
    await repository.listWorkloads(database, await getUniversity(database), scope),
  );
}

/** The actor's own sessions behind one figure of their workload. */
export async function listWorkloadSessions(
  { database, clock }: AppContext,
  actor: Actor,
  query: WorkloadSessionQuery,
): Promise<WorkloadSession[]> {
  const { staffId, timeZone } = actor;
  const now = clock.now();
  const sessions = await repository.listFigureSessions(database, staffId, query, { now, timeZone });
  return sessions.map((session) => ({
    ...session,
    allowedChanges: listAllowedChanges(actor, session, now),
  }));
}

export async function listLecturerWorkloads(
  { database, clock }: AppContext,
  actor: Actor,
  semesterId: string,
  query: DirectoryQuery,
): Promise<Page<LecturerWorkload>> {
  requireHrAdmin(actor);
  requireFound(await findSemester(database, semesterId), `Semester ${semesterId}`);
  const rows = await listColleagues(database, query);
  const page = buildPage(rows, query.limit, ({ fullName, id }) => [fullName, id]);
  const workloads = await repository.listWorkloads(database, await getUniversity(database), {
    semesterId,
    staffIds: page.items.map(({ id }) => id),
    now: clock.now(),
  });
  const items = page.items.map((member) => ({
    ...member,
    workload: getSingleRow(workloads.filter(({ staffId }) => staffId === member.id)),
  }));
  return { ...page, items };
}

export async function setQuota(
  { database, clock }: AppContext,
  actor: Actor,
  { id: semesterId, staffId }: { id: string; staffId: string },
  { quota, scope }: QuotaInput,
): Promise<void> {
  requireHrAdmin(actor);
  await database.transaction(async (transaction) => {
    const semester = requireFound(
      await lockSemester(transaction, semesterId),
      `Semester ${semesterId}`,
    );
    const holders = await repository.listQuotaHolders(transaction, semesterId, staffId, scope);
    requireFound(holders[0], `Staff ${staffId}`);
    const changedHolders = holders.filter((holder) => holder.quota !== quota);
    const changedIds = changedHolders.map(({ id }) => id);

    await repository.replaceQuotas(transaction, semesterId, changedIds, quota);
    await refreshStaffScreens(transaction, changedIds);
    await recordAuditEntries(
      transaction,
      actor,
      clock.now(),
      changedHolders.map((holder) => ({
        entityType: 'teaching_quota',
        entityId: holder.id,
        entityName: `${holder.fullName} · ${semester.name}`,
        oldValues: holder.quota === null ? null : { quota: holder.quota },
        newValues: quota === null ? null : { quota },
      })),
    );
  });
}
