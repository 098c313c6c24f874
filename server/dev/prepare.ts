import { rm } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { systemClock } from '../src/core/clock.ts';
import { runCommand } from '../src/core/command.ts';
import { migrateDatabase } from '../src/database/migrate.ts';
import { findUniversity } from '../src/domains/calendar/service.ts';
import { createDevConfig, createDevContext, DEV_DATABASE_NAME } from './context.ts';
import { createDatabaseIfAbsent, dropDatabase } from './databases.ts';
import { seedDemoUniversity } from './seed/index.ts';

// Creates, migrates and seeds the development database. `--reset` drops it first.
await runCommand(async () => {
  const { values: options } = parseArgs({ options: { reset: { type: 'boolean' } } });
  const config = createDevConfig(DEV_DATABASE_NAME);
  if (options.reset) {
    await dropDatabase(DEV_DATABASE_NAME);
    await rm(config.STORAGE_DIRECTORY, { recursive: true, force: true });
  }
  await createDatabaseIfAbsent(DEV_DATABASE_NAME);
  await migrateDatabase(config.DATABASE_URL);

  const context = createDevContext(config, systemClock);
  if (!(await findUniversity(context.database))) {
    await seedDemoUniversity(context, Intl.DateTimeFormat().resolvedOptions().timeZone);
    console.log(`Seeded database ${DEV_DATABASE_NAME} with the demo university.`);
  }
  await context.database.$client.end();
});
