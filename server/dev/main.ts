import { networkInterfaces } from 'node:os';

import closeWithGrace from 'close-with-grace';

import testLogins from '../../dev/test-logins.json' with { type: 'json' };
import { runCommand } from '../src/core/command.ts';
import { startServer } from '../src/server.ts';
import { buildDevApp } from './app.ts';
import { createDevClock } from './clock.ts';
import { createDevConfig, createDevContext, DEV_DATABASE_NAME } from './context.ts';

function printInstructions(apiPort: number): void {
  const appPort = process.env.RCT_METRO_PORT ?? '8081';
  const phoneUrls = Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => `App on a phone    exp://${address}:${appPort}`);
  const logins = Object.values(testLogins.accounts).map(
    ({ email, description }) => `  ${email.padEnd(24)}${description}`,
  );
  console.log(
    [
      `App in a browser  http://localhost:${appPort}`,
      ...phoneUrls,
      `API               http://localhost:${apiPort}`,
      `Test logins, all with the password ${testLogins.password}:`,
      ...logins,
    ].join('\n'),
  );
}

await runCommand(async () => {
  const clock = createDevClock();
  const context = createDevContext(createDevConfig(DEV_DATABASE_NAME), clock);
  const server = await startServer(await buildDevApp(context, clock), context);
  closeWithGrace({ delay: 2000, logger: false }, async ({ err }) => {
    if (err) console.error(err);
    await server.stop();
  });
  printInstructions(context.config.PORT);
});
