import { parseArgs } from 'node:util';

import { z } from 'zod';

import { systemClock } from '../core/clock.ts';
import { runCommand, SetupError } from '../core/command.ts';
import { parseDatabaseUrl, parsePublicUrl } from '../core/config.ts';
import { getLocalDate } from '../core/dates.ts';
import { createLogger } from '../core/logger.ts';
import { createTextSchema, emailSchema } from '../core/schemas.ts';
import { createDatabase } from '../database/client.ts';
import { requireCurrentSchema } from '../database/migrate.ts';
import { createPasswordLink } from '../domains/auth/password-service.ts';
import { timeZoneSchema } from '../domains/calendar/schemas.ts';
import { ensureHrAdmin } from '../domains/staff/setup-service.ts';
import { ensureHrUnit } from '../domains/unit/setup-service.ts';
import { setUpUniversity } from '../setup.ts';

const USAGE = 'Usage: npm run create-admin -- --email E --name N --university U --time-zone Z';

const optionsSchema = z.strictObject({
  email: emailSchema,
  name: createTextSchema(200).min(1),
  university: createTextSchema(200).min(1),
  'time-zone': timeZoneSchema,
});

function parseOptions(): z.infer<typeof optionsSchema> {
  const { values } = parseArgs({
    strict: false,
    options: {
      email: { type: 'string' },
      name: { type: 'string' },
      university: { type: 'string' },
      'time-zone': { type: 'string' },
    },
  });
  const result = optionsSchema.safeParse({ ...values });
  if (!result.success) throw new SetupError(`${z.prettifyError(result.error)}\n${USAGE}`);
  return result.data;
}

await runCommand(async () => {
  const { email, name, university, 'time-zone': timeZone } = parseOptions();
  const databaseUrl = parseDatabaseUrl(process.env);
  const publicUrl = parsePublicUrl(process.env);
  await requireCurrentSchema(databaseUrl);

  const database = createDatabase(databaseUrl, createLogger('error'));
  const now = systemClock.now();
  const today = getLocalDate(now, timeZone);
  const link = await database.transaction(async (transaction) => {
    await setUpUniversity(transaction, { name: university, timeZone, attendanceStartDate: today });
    const unitId = await ensureHrUnit(transaction);
    const staffId = await ensureHrAdmin(transaction, {
      email,
      fullName: name,
      unitId,
      startDate: today,
    });
    return createPasswordLink(transaction, { staffId, purpose: 'invitation', publicUrl, now });
  });
  await database.$client.end();
  console.log(`${email} is an HR administrator. Set the password within 7 days:\n${link}`);
});
