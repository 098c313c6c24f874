import { type Actor, requireHrAdmin } from '../../core/actor.ts';
import type { AppContext } from '../../core/context.ts';
import { getLocalDate } from '../../core/dates.ts';
import { requireFound } from '../../core/errors.ts';
import { enqueueJob } from '../../core/jobs.ts';
import { buildPage, type Page } from '../../core/pagination.ts';
import type { Executor } from '../../database/client.ts';
import { createEntityOnce } from '../../database/idempotency.ts';
import { recordAuditEntries } from '../audit/service.ts';
import { deleteFeedToken } from '../auth/feed-token-service.ts';
import { revokePasswordLinks, revokeSessions } from '../auth/session-service.ts';
import { getUniversity } from '../calendar/service.ts';
import { refreshStaffScreens } from '../notification/service.ts';
import { countAccounts } from './account-repository.ts';
import { describeHeadRemoval, describeStaffChange } from './audit.ts';
import {
  requireAllowedPatch,
  requireAvailableUnit,
  requireUniqueIdentifiers,
} from './change-rules.ts';
import * as handoverRepository from './handover-repository.ts';
import { insertInactivePeriod } from './inactivity-repository.ts';
import { queueInvitations } from './invitation-service.ts';
import { applyStartDateChangeJob } from './jobs.ts';
import * as repository from './repository.ts';
import type {
  AccountCounts,
  Handover,
  NewStaff,
  StaffMember,
  StaffPatch,
  StaffQuery,
} from './schemas.ts';

export {
  countActiveHrAdmins,
  findStaffMember,
  listHeadedUnits,
  lockOrganization,
} from './repository.ts';

async function requireStaffMember(executor: Executor, id: string, now: Date): Promise<StaffMember> {
  return requireFound(await repository.findStaffMember(executor, id, now), `Staff ${id}`);
}

export async function listStaff(
  { database, clock }: AppContext,
  actor: Actor,
  query: StaffQuery,
): Promise<Page<StaffMember>> {
  requireHrAdmin(actor);
  const rows = await repository.listStaffMembers(database, query, clock.now());
  return buildPage(rows, query.limit, ({ fullName, id }) => [fullName, id]);
}

export function getAccountCounts(
  { database, clock }: AppContext,
  actor: Actor,
  unitId?: string,
): Promise<AccountCounts> {
  requireHrAdmin(actor);
  return countAccounts(database, clock.now(), unitId);
}

export function getStaff(
  { database, clock }: AppContext,
  actor: Actor,
  id: string,
): Promise<StaffMember> {
  requireHrAdmin(actor);
  return requireStaffMember(database, id, clock.now());
}

export async function getHandover(
  { database, clock }: AppContext,
  actor: Actor,
  id: string,
): Promise<Handover> {
  requireHrAdmin(actor);
  const now = clock.now();
  await requireStaffMember(database, id, now);
  return {
    headedUnits: await repository.listHeadedUnits(database, id),
    ...(await handoverRepository.summarizeOpenTasks(database, id)),
    futureCourses: await handoverRepository.listFutureCourses(database, id, now),
    pendingItemCount: await handoverRepository.countPendingItems(database, id),
  };
}

export function createStaff(
  { database, clock }: AppContext,
  actor: Actor,
  { idempotencyKey, sendInvitation, ...fields }: NewStaff,
): Promise<StaffMember> {
  requireHrAdmin(actor);
  const now = clock.now();
  const startDate = fields.startDate ?? getLocalDate(now, actor.timeZone);
  const idempotencyScope = { staffId: actor.staffId, operation: 'createStaff', idempotencyKey };

  return database.transaction(async (transaction) => {
    await repository.lockOrganization(transaction);
    const staffId = await createEntityOnce(transaction, idempotencyScope, async (id) => {
      await requireUniqueIdentifiers(transaction, id, fields);
      await requireAvailableUnit(transaction, fields.unitId);
      await repository.insertStaff(transaction, { ...fields, id, startDate });
      const member = await requireStaffMember(transaction, id, now);
      await recordAuditEntries(transaction, actor, now, [describeStaffChange(null, member)]);
      if (sendInvitation) {
        await queueInvitations(transaction, actor, now, { scope: 'staff', staffId: id });
      }
    });
    return requireStaffMember(transaction, staffId, now);
  });
}

async function applyDeactivation(
  transaction: Executor,
  actor: Actor,
  now: Date,
  member: StaffMember,
): Promise<void> {
  await revokeSessions(transaction, member.id);
  await deleteFeedToken(transaction, member.id);
  const formerUnits = await repository.clearHeadships(transaction, member.id);
  const changes = formerUnits.map((unit) => describeHeadRemoval(unit, member));
  await recordAuditEntries(transaction, actor, now, changes);
}

/** Days already written as missing are no longer required once `startDate` moves past them. */
async function applyLaterStartDate(
  transaction: Executor,
  oldMember: StaffMember,
  startDate: string,
  today: string,
): Promise<void> {
  const { attendanceStartDate } = await getUniversity(transaction);
  const from =
    oldMember.startDate > attendanceStartDate ? oldMember.startDate : attendanceStartDate;
  const to = startDate < today ? startDate : today;
  if (from < to)
    await enqueueJob(transaction, applyStartDateChangeJob, { staffId: oldMember.id, from, to });
}

/** Checks, writes and logs `patch` in a transaction that holds the organization lock. */
export async function applyStaffPatch(
  transaction: Executor,
  actor: Actor,
  now: Date,
  oldMember: StaffMember,
  patch: StaffPatch,
): Promise<StaffMember> {
  await requireAllowedPatch(transaction, oldMember, patch);
  const { id } = oldMember;
  const today = getLocalDate(now, actor.timeZone);
  const isDeactivation = oldMember.active && patch.active === false;
  // A link that went to a mistyped address must stop working once the address is corrected.
  const revokesLinks = isDeactivation || (patch.email ?? oldMember.email) !== oldMember.email;

  if (revokesLinks) await revokePasswordLinks(transaction, id);
  if (isDeactivation) await applyDeactivation(transaction, actor, now, oldMember);
  if (patch.active) await insertInactivePeriod(transaction, oldMember.email, today);
  if (patch.startDate) await applyLaterStartDate(transaction, oldMember, patch.startDate, today);
  await repository.updateStaff(transaction, id, {
    ...patch,
    ...(revokesLinks && { invitationExpiresAt: null }),
    ...(isDeactivation && { deactivationDate: today }),
    ...(patch.active && { deactivationDate: null }),
  });

  const member = await requireStaffMember(transaction, id, now);
  await recordAuditEntries(transaction, actor, now, [describeStaffChange(oldMember, member)]);
  await refreshStaffScreens(transaction, [id]);
  return member;
}

export function updateStaff(
  { database, clock }: AppContext,
  actor: Actor,
  id: string,
  patch: StaffPatch,
): Promise<StaffMember> {
  requireHrAdmin(actor);
  const now = clock.now();
  return database.transaction(async (transaction) => {
    await repository.lockOrganization(transaction);
    const member = await requireStaffMember(transaction, id, now);
    return applyStaffPatch(transaction, actor, now, member, patch);
  });
}
