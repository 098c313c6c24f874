import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

/** Uses helmet directly, because its Fastify plugin parses the options again on every request. */
export function registerSecurityHeaders(app: FastifyInstance): void {
  // TLS ends at the proxy; upgrading would break the set-password form on a plain HTTP address.
  const setHeaders = helmet({
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
  });
  app.addHook('onRequest', (request, reply, done) => {
    setHeaders(request.raw, reply.raw, () => done());
  });
}
