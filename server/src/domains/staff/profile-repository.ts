import {
  and,
  count,
  desc,
  eq,
  getTableColumns,
  gt,
  ne,
  type Placeholder,
  type SQL,
  sql,
} from 'drizzle-orm';

import type { Executor } from '../../database/client.ts';
import { selectAvatarPath, selectPerson } from '../../database/person.ts';
import { definePreparedQuery, getSingleRow } from '../../database/queries.ts';
import {
  type NewProfileChangeRow,
  type ProfileChangeRow,
  profileChanges,
  type ProfileValues,
} from '../../database/schema/profile.ts';
import { staff, type StaffRow, units } from '../../database/schema/staff.ts';
import type { Profile, ProfileChangeQuery, QueuedProfileChange } from './profile-schemas.ts';

const profileValueColumns = {
  fullName: staff.fullName,
  phone: staff.phone,
  title: staff.title,
  degree: staff.degree,
  dateOfBirth: staff.dateOfBirth,
  address: staff.address,
};

const prepareProfileQuery = definePreparedQuery((executor) =>
  executor
    .select({
      ...profileValueColumns,
      id: staff.id,
      avatarPath: selectAvatarPath(staff),
      staffCode: staff.staffCode,
      email: staff.email,
      unitName: units.name,
      startDate: staff.startDate,
    })
    .from(staff)
    .innerJoin(units, eq(units.id, staff.unitId))
    .where(eq(staff.id, sql.placeholder('staffId')))
    .prepare('get_profile'),
);

export async function getProfileRecord(
  executor: Executor,
  staffId: string,
): Promise<Omit<Profile, 'pendingChange' | 'rejectedChange' | 'hasEligibleVerifier'>> {
  const rows = await prepareProfileQuery(executor).execute({ staffId });
  return getSingleRow(rows);
}

export async function lockProfile(
  transaction: Executor,
  staffId: string,
): Promise<{ values: ProfileValues } & Pick<StaffRow, 'active' | 'avatarFileId'>> {
  const rows = await transaction
    .select({ values: profileValueColumns, active: staff.active, avatarFileId: staff.avatarFileId })
    .from(staff)
    .where(eq(staff.id, staffId))
    .for('no key update');
  return getSingleRow(rows);
}

export async function updateProfile(
  executor: Executor,
  staffId: string,
  values: Partial<ProfileValues & Pick<StaffRow, 'avatarFileId'>>,
): Promise<void> {
  await executor.update(staff).set(values).where(eq(staff.id, staffId));
}

const prepareVerifiersQuery = definePreparedQuery((executor) =>
  executor
    .select({ id: staff.id })
    .from(staff)
    .where(
      and(sql`${staff.role} = 'hr_admin'`, staff.active, ne(staff.id, sql.placeholder('ownerId'))),
    )
    .prepare('list_profile_verifiers'),
);

export async function listVerifierIds(executor: Executor, ownerId: string): Promise<string[]> {
  const rows = await prepareVerifiersQuery(executor).execute({ ownerId });
  return rows.map(({ id }) => id);
}

const prepareLatestChangeQuery = definePreparedQuery((executor) =>
  executor
    .select()
    .from(profileChanges)
    .where(eq(profileChanges.staffId, sql.placeholder('staffId')))
    .orderBy(desc(profileChanges.sequenceNumber))
    .limit(1)
    .prepare('find_latest_profile_change'),
);

export async function findLatestChange(
  executor: Executor,
  staffId: string,
): Promise<ProfileChangeRow | undefined> {
  const [change] = await prepareLatestChangeQuery(executor).execute({ staffId });
  return change;
}

export async function lockChange(
  transaction: Executor,
  id: string,
): Promise<ProfileChangeRow | undefined> {
  const [change] = await transaction
    .select()
    .from(profileChanges)
    .where(eq(profileChanges.id, id))
    .for('update');
  return change;
}

/** Returns false when the staff member already has a pending change. */
export async function insertChangeIfNonePending(
  executor: Executor,
  values: NewProfileChangeRow,
): Promise<boolean> {
  const { rowCount } = await executor.insert(profileChanges).values(values).onConflictDoNothing();
  return rowCount === 1;
}

export async function updateChange(
  executor: Executor,
  id: string,
  values: Partial<NewProfileChangeRow>,
): Promise<ProfileChangeRow> {
  return getSingleRow(
    await executor.update(profileChanges).set(values).where(eq(profileChanges.id, id)).returning(),
  );
}

function matchQueuedChanges(verifierId: string | Placeholder): SQL | undefined {
  // The status is a literal so that a prepared statement's generic plan uses the partial index.
  return and(sql`${profileChanges.status} = 'pending'`, staff.active, ne(staff.id, verifierId));
}

export function listQueuedChanges(
  executor: Executor,
  verifierId: string,
  { cursor, limit }: ProfileChangeQuery,
): Promise<(QueuedProfileChange & ProfileChangeRow)[]> {
  return executor
    .select({
      ...getTableColumns(profileChanges),
      owner: selectPerson(staff),
      unitName: units.name,
      currentValues: profileValueColumns,
    })
    .from(profileChanges)
    .innerJoin(staff, eq(staff.id, profileChanges.staffId))
    .innerJoin(units, eq(units.id, staff.unitId))
    .where(
      and(matchQueuedChanges(verifierId), cursor && gt(profileChanges.sequenceNumber, cursor[0])),
    )
    .orderBy(profileChanges.sequenceNumber)
    .limit(limit + 1);
}

const prepareQueuedCountQuery = definePreparedQuery((executor) =>
  executor
    .select({ changeCount: count() })
    .from(profileChanges)
    .innerJoin(staff, eq(staff.id, profileChanges.staffId))
    .where(matchQueuedChanges(sql.placeholder('verifierId')))
    .prepare('count_queued_profile_changes'),
);

export async function countQueuedChanges(executor: Executor, verifierId: string): Promise<number> {
  return getSingleRow(await prepareQueuedCountQuery(executor).execute({ verifierId })).changeCount;
}
