import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import websocket from '@fastify/websocket';
import { fastify, type FastifyInstance } from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';

import type { AppContext } from './core/context.ts';
import { MINUTE_MS } from './core/dates.ts';
import { handleError } from './core/error-handler.ts';
import { ApiError } from './core/errors.ts';
import { registerHealthRoute } from './core/health.ts';
import { RequestLogController } from './core/logger.ts';
import { registerOpenApi } from './core/openapi.ts';
import { registerSecurityHeaders } from './core/security-headers.ts';
import { compileSerializer } from './core/serializer.ts';
import { registerApprovalRoutes } from './domains/approval/routes.ts';
import { registerAttendanceRoutes } from './domains/attendance/routes.ts';
import { registerAuditRoutes } from './domains/audit/routes.ts';
import { registerAuthentication } from './domains/auth/authentication.ts';
import { createRateLimitStore } from './domains/auth/rate-limit-store.ts';
import { registerAuthRoutes } from './domains/auth/routes.ts';
import { registerCalendarRoutes } from './domains/calendar/routes.ts';
import { registerDocumentRoutes } from './domains/document/routes.ts';
import { registerFileRoutes } from './domains/file/routes.ts';
import { registerHomeRoutes } from './domains/home/routes.ts';
import { registerImportRoutes } from './domains/import/routes.ts';
import { registerNotificationRoutes } from './domains/notification/routes.ts';
import { registerProcessRoutes } from './domains/process/routes.ts';
import { registerReportRoutes } from './domains/report/routes.ts';
import { registerRequestRoutes } from './domains/request/routes.ts';
import { registerStaffRoutes } from './domains/staff/routes.ts';
import { registerTaskRoutes } from './domains/task/routes.ts';
import { registerTeachingRoutes } from './domains/teaching/routes.ts';
import { registerUnitRoutes } from './domains/unit/routes.ts';

/** Frees the socket and temporary file of an upload whose phone has lost its signal. */
const REQUEST_TIMEOUT_MS = 30 * MINUTE_MS;

export async function buildApp(context: AppContext): Promise<FastifyInstance> {
  const app = fastify({
    loggerInstance: context.logger,
    logController: new RequestLogController(),
    frameworkErrors: handleError,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: context.config.TRUST_PROXY,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(compileSerializer);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler((request) => {
    throw new ApiError('not_found', `No ${request.method} route matches the URL`);
  });

  registerSecurityHeaders(app);
  await app.register(rateLimit, { global: false, store: createRateLimitStore(context) });
  await app.register(multipart);
  // Clients send only control frames.
  await app.register(websocket, { options: { maxPayload: 1024 } });
  await registerOpenApi(app);
  await registerAuthentication(app, context);

  const router = app.withTypeProvider<ZodTypeProvider>();
  registerHealthRoute(router, context);
  registerFileRoutes(router, context);
  registerCalendarRoutes(router, context);
  registerAuthRoutes(router, context);
  registerAttendanceRoutes(router, context);
  registerNotificationRoutes(router, context);
  registerAuditRoutes(router, context);
  registerStaffRoutes(router, context);
  registerUnitRoutes(router, context);
  registerTeachingRoutes(router, context);
  registerDocumentRoutes(router, context);
  registerRequestRoutes(router, context);
  registerTaskRoutes(router, context);
  registerProcessRoutes(router, context);
  registerApprovalRoutes(router, context);
  registerImportRoutes(router, context);
  registerReportRoutes(router, context);
  registerHomeRoutes(router, context);
  return app;
}
