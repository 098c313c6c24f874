import { writeFile } from 'node:fs/promises';

import { buildApp } from '../src/app.ts';
import { systemClock } from '../src/core/clock.ts';
import { createDevConfig, createDevContext, DEV_DATABASE_NAME } from './context.ts';

// The pool connects on first use, so this needs no running PostgreSQL.
const app = await buildApp(createDevContext(createDevConfig(DEV_DATABASE_NAME), systemClock));
await app.ready();
const document = JSON.stringify(app.swagger(), null, 2);
await writeFile(new URL('../openapi.json', import.meta.url), `${document}\n`);
await app.close();
