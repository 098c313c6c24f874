import type { FastifyRateLimitStore, FastifyRateLimitStoreCtor } from '@fastify/rate-limit';

import type { AppContext } from '../../core/context.ts';
import { incrementAttemptCounter } from './attempt-repository.ts';

/** Keeps the per-IP counters in PostgreSQL, so that all server processes share one limit. */
export function createRateLimitStore({ database, clock }: AppContext): FastifyRateLimitStoreCtor {
  return class PostgresStore implements FastifyRateLimitStore {
    incr: FastifyRateLimitStore['incr'] = (ipAddress, callback, windowMs) => {
      const now = clock.now();
      incrementAttemptCounter(database, `ip:${ipAddress}`, now, windowMs).then(
        ({ attemptCount, expiresAt }) =>
          callback(null, { current: attemptCount, ttl: expiresAt.getTime() - now.getTime() }),
        callback,
      );
    };

    child(): FastifyRateLimitStore {
      return this;
    }
  };
}
