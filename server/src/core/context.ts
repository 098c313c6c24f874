import type { Database } from '../database/client.ts';
import type { Clock } from './clock.ts';
import type { Config } from './config.ts';
import type { FileStore } from './file-store.ts';
import type { Logger } from './logger.ts';
import type { Mailer } from './mailer.ts';
import type { PushSender } from './push-sender.ts';

/** The dependencies that an entry point builds and every service function receives. */
export interface AppContext {
  config: Config;
  database: Database;
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  fileStore: FileStore;
  pushSender: PushSender;
}
