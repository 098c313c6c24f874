import { runCommand } from '../core/command.ts';
import { parseDatabaseUrl } from '../core/config.ts';
import { migrateDatabase } from '../database/migrate.ts';

await runCommand(async () => {
  await migrateDatabase(parseDatabaseUrl(process.env));
  console.log('The database schema is up to date.');
});
