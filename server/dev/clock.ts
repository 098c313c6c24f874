import { z } from 'zod';

import type { Clock } from '../src/core/clock.ts';
import type { Router } from '../src/core/routing.ts';
import { instantInputSchema } from '../src/core/schemas.ts';

/** A clock that keeps running from the instant that it was last set to. */
export interface DevClock extends Clock {
  /** Null returns to the system time. */
  setTime(instant: Date | null): void;
}

export function createDevClock(): DevClock {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    setTime(instant) {
      offsetMs = instant ? instant.getTime() - Date.now() : 0;
    },
  };
}

export function registerDevClockRoutes(router: Router, clock: DevClock): void {
  router.get('/dev/clock', { schema: { security: [] } }, () => ({ now: clock.now() }));

  router.put(
    '/dev/clock',
    { schema: { security: [], body: z.object({ now: instantInputSchema.nullable() }) } },
    ({ body }) => {
      clock.setTime(body.now);
      return { now: clock.now() };
    },
  );
}
