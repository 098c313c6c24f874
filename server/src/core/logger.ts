import { DrizzleQueryError } from 'drizzle-orm';
import {
  type FastifyBaseLogger,
  type FastifyReply,
  type FastifyRequest,
  LogController,
} from 'fastify';
import { type DestinationStream, pino, stdSerializers } from 'pino';

export type Logger = FastifyBaseLogger;

/** Drops the query parameters and row values that Drizzle and pg attach to their errors. */
export function redactError(error: unknown): Error {
  if (error instanceof DrizzleQueryError) {
    return new Error(`Query failed (${error.cause?.message ?? 'no cause'}): ${error.query}`);
  }
  return error instanceof Error ? error : new Error(String(error));
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      serializers: {
        err: (error: unknown) => stdSerializers.err(redactError(error)),
        // The route pattern replaces the URL, whose path and query can hold a token.
        req: (request: FastifyRequest) => ({
          method: request.method,
          route: request.routeOptions.url,
          ip: request.ip,
        }),
      },
    },
    destination,
  );
}

/** Writes one line per request, where Fastify writes two. */
export class RequestLogController extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const entry = {
      req: request,
      statusCode: reply.statusCode,
      responseTimeMs: Math.round(reply.elapsedTime),
    };
    if (error) reply.log.error({ ...entry, err: error }, 'Response failed');
    else reply.log.info(entry, 'Request completed');
  }
}
