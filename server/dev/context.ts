import { fileURLToPath } from 'node:url';

import type { Clock } from '../src/core/clock.ts';
import type { Config } from '../src/core/config.ts';
import type { AppContext } from '../src/core/context.ts';
import { createDiskFileStore } from '../src/core/file-store.ts';
import { createLogger } from '../src/core/logger.ts';
import { createPostgresPushSender } from '../src/core/push-sender.ts';
import { createDatabase } from '../src/database/client.ts';
import { consoleMailer } from './console-mailer.ts';
import { getDatabaseUrl } from './databases.ts';

export const DEV_DATABASE_NAME = process.env.DEV_DATABASE_NAME ?? 'rostra_dev';

/** Development and tests always store files on disk. */
type DevConfig = Config & { STORAGE_DIRECTORY: string };

export function createDevConfig(databaseName: string): DevConfig {
  const port = Number(process.env.API_PORT ?? 3000);
  return {
    DATABASE_URL: getDatabaseUrl(databaseName),
    JWT_SECRET: 'development-only-secret-of-32-characters',
    PUBLIC_URL: `http://localhost:${port}`,
    SMTP_URL: 'smtp://localhost',
    MAIL_FROM: 'Rostra <rostra@example.edu>',
    STORAGE_DIRECTORY: fileURLToPath(new URL(`../.storage/${databaseName}`, import.meta.url)),
    // Every interface, so that a phone on the same network can connect.
    HOST: '0.0.0.0',
    PORT: port,
    LOG_LEVEL: 'warn',
  };
}

/** Builds the dependencies that development and tests share: a real database, and no SMTP. */
export function createDevContext(config: DevConfig, clock: Clock): AppContext {
  const logger = createLogger(config.LOG_LEVEL);
  const database = createDatabase(config.DATABASE_URL, logger);
  return {
    config,
    clock,
    logger,
    database,
    mailer: consoleMailer,
    fileStore: createDiskFileStore(config.STORAGE_DIRECTORY),
    pushSender: createPostgresPushSender(database),
  };
}
