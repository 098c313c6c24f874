import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import { fastify, type FastifyInstance } from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';

import type { AppContext } from './core/context.ts';
import { handleError } from './core/error-handler.ts';
import { ApiError } from './core/errors.ts';
import { registerHealthRoute } from './core/health.ts';
import { registerOpenApi } from './core/openapi.ts';
import { registerAttendanceRoutes } from './domains/attendance/routes.ts';
import { registerAuthentication } from './domains/auth/authentication.ts';
import { registerPasswordPageRoutes } from './domains/auth/password-page-routes.ts';
import { registerAuthRoutes } from './domains/auth/routes.ts';
import { registerCalendarRoutes } from './domains/calendar/routes.ts';
import { registerFileRoutes } from './domains/file/routes.ts';
import { registerHomeRoutes } from './domains/home/routes.ts';

export async function buildApp(context: AppContext): Promise<FastifyInstance> {
  const app = fastify({ loggerInstance: context.logger, frameworkErrors: handleError });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler((request) => {
    throw new ApiError('not_found', `No ${request.method} route matches the URL`);
  });

  // TLS ends at the proxy; upgrading would break the set-password form on a plain HTTP address.
  await app.register(helmet, {
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
  });
  await app.register(rateLimit, { global: false });
  await app.register(multipart);
  await registerOpenApi(app);
  await registerAuthentication(app, context);

  const router = app.withTypeProvider<ZodTypeProvider>();
  registerHealthRoute(router, context);
  registerFileRoutes(router, context);
  registerCalendarRoutes(router, context);
  registerAuthRoutes(router, context);
  registerPasswordPageRoutes(router, context);
  registerAttendanceRoutes(router, context);
  registerHomeRoutes(router, context);
  return app;
}
