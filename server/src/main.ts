import closeWithGrace from 'close-with-grace';

import { buildApp } from './app.ts';
import { systemClock } from './core/clock.ts';
import { runCommand } from './core/command.ts';
import { parseConfig } from './core/config.ts';
import type { AppContext } from './core/context.ts';
import { createDiskFileStore } from './core/file-store.ts';
import { createLogger } from './core/logger.ts';
import { createSmtpMailer } from './core/mailer.ts';
import { createPostgresPushSender } from './core/push-sender.ts';
import { createDatabase } from './database/client.ts';
import { requireCurrentSchema } from './database/migrate.ts';
import { startServer } from './server.ts';

const SHUTDOWN_TIMEOUT_MS = 20_000;

await runCommand(async () => {
  const config = parseConfig(process.env);
  await requireCurrentSchema(config.DATABASE_URL);

  const logger = createLogger(config.LOG_LEVEL);
  const database = createDatabase(config.DATABASE_URL, logger);
  const context: AppContext = {
    config,
    logger,
    database,
    clock: systemClock,
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    fileStore: createDiskFileStore(config.STORAGE_DIRECTORY),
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
