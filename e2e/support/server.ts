import { buildDevApp } from '../../server/dev/app.ts';
import { createDevClock } from '../../server/dev/clock.ts';
import { createDevConfig, createDevContext } from '../../server/dev/context.ts';
import { dropDatabase } from '../../server/dev/databases.ts';
import { startServer } from '../../server/src/server.ts';
import { createTestDatabase } from '../../server/test/support/databases.ts';
import { DEFAULT_CAMPUS_TIME, parseCampusTime } from '../../server/test/support/time.ts';

/** Starts the real server and job worker on a database and port of their own. */
export async function startTestServer(storageDirectory: string, seedDatabase) {
  const databaseName = await createTestDatabase(process.env.E2E_TEMPLATE_NAME);
  const config = {
    ...createDevConfig(databaseName),
    HOST: '127.0.0.1',
    PORT: 0,
    STORAGE_DIRECTORY: storageDirectory,
  };
  const clock = createDevClock();
  const setTime = (campusTime: string) => clock.setTime(parseCampusTime(campusTime));
  setTime(DEFAULT_CAMPUS_TIME);
  const sentMails = [];
  const context = {
    ...createDevContext(config, clock),
    mailer: { sendMail: async (mail) => void sentMails.push(mail) },
  };
  await seedDatabase(context);
  const { url, stop } = await startServer(await buildDevApp(context, clock), context);
  config.PUBLIC_URL = url;

  return {
    url,
    context,
    database: context.database,
    sentMails,
    /** The clock keeps running from `campusTime`. Call this before opening the app. */
    setTime,
    async stopServer() {
      context.logger.level = 'silent';
      await stop();
      await dropDatabase(databaseName);
    },
  };
}
