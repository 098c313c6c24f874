import { type AnyColumn, type SQL, sql } from 'drizzle-orm';

import type { Person } from '../core/person.ts';

/** The `staff` table or an alias of it. */
type StaffColumns = Record<'id' | 'fullName' | 'avatarFileId', AnyColumn>;

/** The path changes with the photo, so a client can cache by path. */
export function selectAvatarPath({ id, avatarFileId }: StaffColumns): SQL<string | null> {
  return sql`'/staff/' || ${id} || '/avatar?version=' || ${avatarFileId}`;
}

export function selectPerson(columns: StaffColumns): SQL<Person> {
  return sql`json_build_object('id', ${columns.id}, 'fullName', ${columns.fullName}, 'avatarPath', ${selectAvatarPath(columns)})`;
}

/** For a left-joined table. */
export function selectOptionalPerson(columns: StaffColumns): SQL<Person | null> {
  return sql`case when ${columns.id} is not null then ${selectPerson(columns)} end`;
}
