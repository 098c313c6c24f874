import type { AppContext } from '../../core/context.ts';
import { getRequestLanguage } from '../../core/language.ts';
import type { Router } from '../../core/routing.ts';
import { noContentSchema } from '../../core/schemas.ts';
import { issueTokens } from './authentication.ts';
import { registerPasswordPageRoutes } from './password-page-routes.ts';
import { changePassword, confirmPasswordReset, requestPasswordReset } from './password-service.ts';
import * as schemas from './schemas.ts';
import { getAccount, logIn, logOut, refreshSession } from './session-service.ts';

/** Loose, because a whole campus shares one IP address. Each account has its own limit. */
const ipRateLimit = { rateLimit: { max: 3000, timeWindow: '1 minute' } };

export function registerAuthRoutes(router: Router, context: AppContext): void {
  registerPasswordPageRoutes(router, context);

  router.post(
    '/auth/login',
    {
      config: ipRateLimit,
      schema: {
        operationId: 'logIn',
        security: [],
        body: schemas.loginSchema,
        response: { 200: schemas.sessionTokensSchema },
      },
    },
    async ({ body }) => issueTokens(router, context, await logIn(context, body)),
  );

  router.post(
    '/auth/refresh',
    {
      schema: {
        operationId: 'refreshSession',
        security: [],
        body: schemas.refreshSchema,
        response: { 200: schemas.sessionTokensSchema },
      },
    },
    async ({ body }) =>
      issueTokens(router, context, await refreshSession(context, body.refreshToken)),
  );

  router.post(
    '/auth/logout',
    {
      schema: {
        operationId: 'logOut',
        security: [],
        body: schemas.refreshSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ body }, reply) => {
      await logOut(context, body.refreshToken);
      return reply.status(204).send();
    },
  );

  router.post(
    '/auth/reset',
    {
      config: ipRateLimit,
      schema: {
        operationId: 'requestPasswordReset',
        security: [],
        body: schemas.resetSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await requestPasswordReset(context, request.body.email, getRequestLanguage(request));
      return reply.status(204).send();
    },
  );

  router.post(
    '/auth/reset/confirm',
    {
      config: ipRateLimit,
      schema: {
        operationId: 'confirmPasswordReset',
        security: [],
        body: schemas.resetConfirmationSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ body }, reply) => {
      await confirmPasswordReset(context, body);
      return reply.status(204).send();
    },
  );

  router.post(
    '/auth/change-password',
    {
      schema: {
        operationId: 'changePassword',
        body: schemas.passwordChangeSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ actor, body }, reply) => {
      await changePassword(context, actor, body);
      return reply.status(204).send();
    },
  );

  router.get(
    '/me',
    { schema: { operationId: 'getAccount', response: { 200: schemas.accountSchema } } },
    ({ actor }) => getAccount(context, actor),
  );
}
