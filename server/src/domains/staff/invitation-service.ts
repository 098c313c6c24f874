import { type Actor, requireHrAdmin } from '../../core/actor.ts';
import type { AppContext } from '../../core/context.ts';
import { addMilliseconds } from '../../core/dates.ts';
import { ApiError, requireFound } from '../../core/errors.ts';
import { enqueueJobs } from '../../core/jobs.ts';
import type { Executor } from '../../database/client.ts';
import { type AuditedChange, recordAuditEntries } from '../audit/service.ts';
import { type PasswordMailRequest, sendPasswordMailJob } from '../auth/jobs.ts';
import { LINK_LIFETIMES_MS } from '../auth/password-service.ts';
import { getUniversity } from '../calendar/service.ts';
import { type InviteeFilter, markStaffInvited } from './account-repository.ts';
import { listUnitNames } from './directory-repository.ts';
import { findStaffMember, lockOrganization } from './repository.ts';
import type { Invitation, InvitationResult } from './schemas.ts';

type AuditedEntity = Pick<AuditedChange, 'entityType' | 'entityId' | 'entityName'>;

async function getInvitedEntity(
  executor: Executor,
  invitation: Invitation,
  now: Date,
): Promise<AuditedEntity> {
  if (invitation.scope === 'staff') {
    const member = await findStaffMember(executor, invitation.staffId, now);
    const { id, fullName } = requireFound(member, `Staff ${invitation.staffId}`);
    return { entityType: 'staff', entityId: id, entityName: fullName };
  }
  if (invitation.scope === 'unit') {
    const unit = (await listUnitNames(executor)).find(({ id }) => id === invitation.unitId);
    const { id, name } = requireFound(unit, `Unit ${invitation.unitId}`);
    return { entityType: 'unit', entityId: id, entityName: name };
  }
  return { entityType: 'university', entityName: (await getUniversity(executor)).name };
}

/** A group skips those whose link still works, so a repeated call mails nobody twice. */
function getInviteeFilter({ scope, ...ids }: Invitation): InviteeFilter {
  return { ...ids, accountStatuses: scope === 'staff' ? ['uninvited', 'invited'] : ['uninvited'] };
}

/** Queues the mails in the caller's transaction and returns their number. */
export async function queueInvitations(
  transaction: Executor,
  actor: Actor,
  now: Date,
  invitation: Invitation,
): Promise<number> {
  const entity = await getInvitedEntity(transaction, invitation, now);
  const expiresAt = addMilliseconds(now, LINK_LIFETIMES_MS.invitation);
  const staffIds = await markStaffInvited(
    transaction,
    getInviteeFilter(invitation),
    now,
    expiresAt,
  );
  if (staffIds.length === 0) return 0;

  const mailRequests = staffIds.map((staffId): PasswordMailRequest => ({
    staffId,
    purpose: 'invitation',
    language: actor.language,
  }));
  await enqueueJobs(transaction, sendPasswordMailJob, mailRequests);
  await recordAuditEntries(transaction, actor, now, [
    { ...entity, oldValues: {}, newValues: { invitedCount: staffIds.length } },
  ]);
  return staffIds.length;
}

export function sendInvitations(
  { database, clock }: AppContext,
  actor: Actor,
  invitation: Invitation,
): Promise<InvitationResult> {
  requireHrAdmin(actor);
  return database.transaction(async (transaction) => {
    await lockOrganization(transaction);
    const invitedCount = await queueInvitations(transaction, actor, clock.now(), invitation);
    if (invitation.scope === 'staff' && invitedCount === 0) {
      throw new ApiError(
        'staff_not_invitable',
        `Staff ${invitation.staffId} is deactivated or has a password`,
      );
    }
    return { invitedCount };
  });
}
