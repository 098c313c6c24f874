import type { Executor } from '../../database/client.ts';
import { insertInactivePeriod } from './inactivity-repository.ts';
import { listStaffCodesWithPrefix, upsertHrAdmin } from './setup-repository.ts';

const ADMIN_CODE_PREFIX = 'ADMIN';

interface NewHrAdmin {
  email: string;
  fullName: string;
  unitId: string;
  startDate: string;
}

/** Creates an HR administrator, or promotes and reactivates the holder of `admin.email`. */
export async function ensureHrAdmin(executor: Executor, admin: NewHrAdmin): Promise<string> {
  const existingCodes = await listStaffCodesWithPrefix(executor, ADMIN_CODE_PREFIX);
  let codeNumber = 1;
  while (existingCodes.includes(`${ADMIN_CODE_PREFIX}${codeNumber}`)) codeNumber += 1;
  await insertInactivePeriod(executor, admin.email, admin.startDate);
  return upsertHrAdmin(executor, { ...admin, staffCode: `${ADMIN_CODE_PREFIX}${codeNumber}` });
}
