import { sql } from 'drizzle-orm';
import { z } from 'zod';

import type { AppContext } from './context.ts';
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
    async () => {
      await database.execute(sql`select 1`);
      return { status: 'ok' } as const;
    },
  );
}
