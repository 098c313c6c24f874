import { existsSync } from 'node:fs';

if (!existsSync(new URL('../../server/node_modules/fastify', import.meta.url))) {
  console.error('The server\'s packages are not installed: run "npm ci --prefix server".');
  process.exit(1);
}
