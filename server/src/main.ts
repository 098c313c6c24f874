import closeWithGrace from 'close-with-grace';
import { destination } from 'pino';

import { buildApp } from './app.ts';
import { systemClock } from './core/clock.ts';
import { runCommand } from './core/command.ts';
import { parseConfig, parseS3Options, parseStorageDirectory } from './core/config.ts';
import type { AppContext } from './core/context.ts';
import { createDiskFileStore, type FileStore } from './core/file-store.ts';
import { createLogger } from './core/logger.ts';
import { createSmtpMailer } from './core/mailer.ts';
import { createPostgresPushSender } from './core/push-sender.ts';
import { createS3FileStore } from './core/s3-file-store.ts';
import { createDatabase } from './database/client.ts';
import { requireCurrentSchema } from './database/migrate.ts';
import { startServer } from './server.ts';

const SHUTDOWN_TIMEOUT_MS = 20_000;
const DATABASE_RESPONSE_TIMEOUT_MS = 60_000;

function createFileStore(environment: NodeJS.ProcessEnv): FileStore {
  return environment.S3_BUCKET_URL
    ? createS3FileStore(parseS3Options(environment))
    : createDiskFileStore(parseStorageDirectory(environment));
}

await runCommand(async () => {
  const config = parseConfig(process.env);
  const fileStore = createFileStore(process.env);
  await requireCurrentSchema(config.DATABASE_URL);

  // Asynchronous, so that the lines of a burst share one write. pino flushes it on exit.
  const logger = createLogger(config.LOG_LEVEL, destination({ sync: false }));
  const database = createDatabase(config.DATABASE_URL, logger, DATABASE_RESPONSE_TIMEOUT_MS);
  const context: AppContext = {
    config,
    logger,
    database,
    clock: systemClock,
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    fileStore,
    pushSender: createPostgresPushSender(database),
  };
  const serverPromise = startServer(await buildApp(context), context);

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ err, signal }) => {
    logger[err ? 'error' : 'info']({ err, signal }, 'Shutting down');
    const server = await serverPromise;
    await server.stop();
  });
  const { url } = await serverPromise;
  logger.info({ url }, 'Server started');
});
