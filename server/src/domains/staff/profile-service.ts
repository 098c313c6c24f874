import { type Actor, requireHrAdmin } from '../../core/actor.ts';
import type { AppContext } from '../../core/context.ts';
import { addMilliseconds, DAY_MS, getLocalDate } from '../../core/dates.ts';
import { type Decision, requireRejectionComment } from '../../core/decision.ts';
import { ApiError, requireFound } from '../../core/errors.ts';
import { buildPage } from '../../core/pagination.ts';
import type { Executor } from '../../database/client.ts';
import { createEntityOnce } from '../../database/idempotency.ts';
import type { ProfileValues } from '../../database/schema/profile.ts';
import { recordAuditEntries } from '../audit/service.ts';
import {
  profileChangeRejectedKind,
  profileChangeSubmittedKind,
  profileChangeVerifiedKind,
} from '../notification/kinds/profile.ts';
import { notifyStaff, refreshStaffScreens } from '../notification/service.ts';
import * as repository from './profile-repository.ts';
import type {
  NewProfileChange,
  Profile,
  ProfileChange,
  ProfileChangeQuery,
  ProfileChangeQueue,
} from './profile-schemas.ts';

const REJECTION_DISPLAY_DURATION_MS = 30 * DAY_MS;

function isRecentRejection({ status, decidedAt }: ProfileChange, now: Date): boolean {
  return (
    status === 'rejected' &&
    decidedAt !== null &&
    now < addMilliseconds(decidedAt, REJECTION_DISPLAY_DURATION_MS)
  );
}

export async function getProfile({ database, clock }: AppContext, actor: Actor): Promise<Profile> {
  const [record, change, verifierIds] = await Promise.all([
    repository.getProfileRecord(database, actor.staffId),
    repository.findLatestChange(database, actor.staffId),
    repository.listVerifierIds(database, actor.staffId),
  ]);
  return {
    ...record,
    pendingChange: change?.status === 'pending' ? change : null,
    rejectedChange: change && isRecentRejection(change, clock.now()) ? change : null,
    hasEligibleVerifier: verifierIds.length > 0,
  };
}

/** Returns the entries of `proposedValues` that differ from `currentValues`. */
function requireChangedFields(
  currentValues: Record<string, string | null>,
  proposedValues: Partial<ProfileValues>,
): Partial<ProfileValues> {
  const changedEntries = Object.entries(proposedValues).filter(
    ([field, value]) => (value ?? '') !== (currentValues[field] ?? ''),
  );
  if (changedEntries.length === 0) {
    throw new ApiError('profile_unchanged', 'No value in fields differs from the staff record');
  }
  return Object.fromEntries(changedEntries);
}

function requirePastBirthDate({ dateOfBirth }: Partial<ProfileValues>, today: string): void {
  if (dateOfBirth && dateOfBirth >= today) {
    throw new ApiError('profile_birth_date_not_past', `dateOfBirth must be before ${today}`, {
      field: 'fields.dateOfBirth',
    });
  }
}

function requirePendingStatus({ status }: ProfileChange): void {
  if (status !== 'pending') {
    throw new ApiError('profile_change_locked', `Expected status pending; status is ${status}`);
  }
}

async function lockChange(transaction: Executor, id: string): Promise<ProfileChange> {
  return requireFound(await repository.lockChange(transaction, id), `Profile change ${id}`);
}

export function submitProfileChange(
  { database, clock }: AppContext,
  { staffId, fullName, timeZone }: Actor,
  { fields: proposedValues, idempotencyKey }: NewProfileChange,
): Promise<ProfileChange> {
  const createdAt = clock.now();
  requirePastBirthDate(proposedValues, getLocalDate(createdAt, timeZone));
  return database.transaction(async (transaction) => {
    const scope = { staffId, operation: 'submitProfileChange', idempotencyKey };
    const changeId = await createEntityOnce(transaction, scope, async (id) => {
      const { values } = await repository.lockProfile(transaction, staffId);
      const fields = requireChangedFields(values, proposedValues);
      const change = { id, staffId, fields, createdAt };
      if (!(await repository.insertChangeIfNonePending(transaction, change))) {
        throw new ApiError('profile_change_pending', `Staff ${staffId} has a pending change`);
      }
      const recipientIds = await repository.listVerifierIds(transaction, staffId);
      const parameters = { staffName: fullName };
      await notifyStaff(transaction, profileChangeSubmittedKind, [
        { senderId: staffId, recipientIds, refId: id, parameters, createdAt },
      ]);
    });
    return lockChange(transaction, changeId);
  });
}

export function withdrawProfileChange(
  { database }: AppContext,
  actor: Actor,
  id: string,
): Promise<ProfileChange> {
  return database.transaction(async (transaction) => {
    const change = await lockChange(transaction, id);
    if (change.staffId !== actor.staffId) {
      throw new ApiError('forbidden', 'Only the owner can withdraw a profile change');
    }
    requirePendingStatus(change);
    const verifierIds = await repository.listVerifierIds(transaction, actor.staffId);
    await refreshStaffScreens(transaction, verifierIds);
    return repository.updateChange(transaction, id, { status: 'withdrawn' });
  });
}

export function decideProfileChange(
  { database, clock }: AppContext,
  actor: Actor,
  id: string,
  { decision, comment = '' }: Decision,
): Promise<ProfileChange> {
  requireHrAdmin(actor);
  const now = clock.now();
  return database.transaction(async (transaction) => {
    const change = await lockChange(transaction, id);
    const { staffId, fields } = change;
    if (staffId === actor.staffId) {
      throw new ApiError('forbidden', 'The owner cannot decide their own profile change');
    }
    requirePendingStatus(change);
    requireRejectionComment({ decision, comment });
    const { values: oldValues, active } = await repository.lockProfile(transaction, staffId);
    if (!active) throw new ApiError('profile_change_locked', `Staff ${staffId} is deactivated`);

    const event = {
      senderId: actor.staffId,
      recipientIds: [staffId],
      refId: staffId,
      parameters: { verifierName: actor.fullName, comment },
      createdAt: now,
    };
    if (decision === 'approved') {
      const newValues = { ...oldValues, ...fields };
      const entityName = newValues.fullName;
      await repository.updateProfile(transaction, staffId, fields);
      await recordAuditEntries(transaction, actor, now, [
        { entityType: 'staff', entityId: staffId, entityName, oldValues, newValues },
      ]);
      await notifyStaff(transaction, profileChangeVerifiedKind, [event]);
    } else {
      await notifyStaff(transaction, profileChangeRejectedKind, [event]);
    }
    await refreshStaffScreens(transaction, await repository.listVerifierIds(transaction, staffId));
    return repository.updateChange(transaction, id, {
      status: decision === 'approved' ? 'verified' : 'rejected',
      verifierId: actor.staffId,
      comment: comment || null,
      decidedAt: now,
    });
  });
}

/** Counts the changes that `actor` can decide. */
export async function countPendingProfileChanges(
  { database }: AppContext,
  actor: Actor,
): Promise<number> {
  return actor.role === 'hr_admin' ? repository.countQueuedChanges(database, actor.staffId) : 0;
}

export async function listPendingProfileChanges(
  context: AppContext,
  actor: Actor,
  query: ProfileChangeQuery,
): Promise<ProfileChangeQueue> {
  requireHrAdmin(actor);
  const rows = await repository.listQueuedChanges(context.database, actor.staffId, query);
  return {
    ...buildPage(rows, query.limit, ({ sequenceNumber }) => [sequenceNumber]),
    pendingCount: await countPendingProfileChanges(context, actor),
  };
}
