import type { FastifyInstance } from 'fastify';

import type { AppContext } from './core/context.ts';
import { startWorker } from './worker.ts';

export interface RunningServer {
  url: string;
  /** Finishes the requests and jobs in progress, then closes the database pool. */
  stop: () => Promise<void>;
}

export async function startServer(
  app: FastifyInstance,
  context: AppContext,
): Promise<RunningServer> {
  const url = await app.listen({ host: context.config.HOST, port: context.config.PORT });
  const worker = await startWorker(context);
  return {
    url,
    stop: async () => {
      await app.close();
      await worker.stop();
      await context.database.$client.end();
    },
  };
}
