import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';

import type { Actor } from './actor.ts';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route whose schema does not declare `security: []`. */
    actor: Actor;
  }
}

/** A Fastify instance whose handlers are typed from their Zod schemas. */
export type Router = Parameters<FastifyPluginCallbackZod>[0];
