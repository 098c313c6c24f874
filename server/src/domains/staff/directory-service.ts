import type { AppContext } from '../../core/context.ts';
import { requireFound } from '../../core/errors.ts';
import { buildPage, type Page } from '../../core/pagination.ts';
import type { Executor } from '../../database/client.ts';
import { openFile } from '../file/service.ts';
import type { Download } from '../file/transfer.ts';
import * as repository from './directory-repository.ts';
import type { Colleague, DirectoryQuery } from './directory-schemas.ts';

// The directory is open to every signed-in staff member.

export { findStaffSummary, findUnitName, listUnitNames } from './directory-repository.ts';

export async function listColleagues(
  { database }: AppContext,
  query: DirectoryQuery,
): Promise<Page<Colleague>> {
  const rows = await repository.listColleagues(database, query);
  return buildPage(rows, query.limit, ({ fullName, id }) => [fullName, id]);
}

export async function openAvatar(context: AppContext, staffId: string): Promise<Download> {
  const fileId = await repository.findAvatarFileId(context.database, staffId);
  return openFile(context, requireFound(fileId, `The avatar of staff ${staffId}`));
}

export async function getStaffSummary(
  executor: Executor,
  staffId: string,
): Promise<repository.StaffSummary> {
  return requireFound(await repository.findStaffSummary(executor, staffId), `Staff ${staffId}`);
}

export async function isActiveStaff(executor: Executor, staffId: string): Promise<boolean> {
  return (await repository.findStaffSummary(executor, staffId))?.active ?? false;
}
