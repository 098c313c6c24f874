import { sql } from 'drizzle-orm';
import { z } from 'zod';

import type { AppContext } from './context.ts';
import { ApiError } from './errors.ts';
import type { Router } from './routing.ts';

export function registerHealthRoute(router: Router, { database }: AppContext): void {
  router.get(
    '/health',
    {
      logLevel: 'warn',
      schema: {
        operationId: 'getHealth',
        security: [],
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async (request) => {
      try {
        await database.execute(sql`select 1`);
      } catch (error) {
        request.log.warn({ err: error }, 'Health query failed');
        throw new ApiError('service_unavailable', 'PostgreSQL is unreachable');
      }
      return { status: 'ok' } as const;
    },
  );
}
