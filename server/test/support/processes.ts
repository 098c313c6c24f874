import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

import { onTestFinished } from 'vitest';

import type { TestServer } from './server.ts';

function spawnEntryPoint(server: TestServer, commandArguments: string[], environment = {}) {
  const child = spawn(process.execPath, ['--import', 'tsx', ...commandArguments], {
    env: {
      ...process.env,
      ...server.context.config,
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'info',
      ...environment,
    },
  });
  const exitPromise = once(child, 'exit');
  onTestFinished(async () => {
    child.kill();
    await exitPromise;
  });
  return { child, exitPromise };
}

/** Runs a command on the test's database until it exits. */
export async function runEntryPoint(
  server: TestServer,
  commandArguments: string[],
  environment?: object,
) {
  const { child, exitPromise } = spawnEntryPoint(server, commandArguments, environment);
  const [stdout, stderr, [exitCode]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    exitPromise,
  ]);
  return { stdout, stderr, exitCode };
}

/** Starts the production entry point on the test's database. It reads the system clock. */
export async function startServerProcess(server: TestServer, environment?: object) {
  const { child, exitPromise } = spawnEntryPoint(server, ['src/main.ts'], environment);
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const entry = JSON.parse(line);
      if (entry.msg === 'Server started') resolve(entry.url);
    });
    void text(child.stderr).then((stderr) => reject(new Error(`The server exited: ${stderr}`)));
  });
  return { url, child, exitPromise };
}
