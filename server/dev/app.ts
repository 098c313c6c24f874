import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

import { buildApp } from '../src/app.ts';
import type { AppContext } from '../src/core/context.ts';
import { type DevClock, registerDevClockRoutes } from './clock.ts';

/** The production app, plus the clock routes and CORS for the browser preview. */
export async function buildDevApp(context: AppContext, clock: DevClock): Promise<FastifyInstance> {
  const app = await buildApp(context);
  await app.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    maxAge: 3600,
  });
  registerDevClockRoutes(app.withTypeProvider<ZodTypeProvider>(), clock);
  return app;
}
