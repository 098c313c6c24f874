import formBody from '@fastify/formbody';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';

import type { AppContext } from '../../core/context.ts';
import { getRequestLanguage } from '../../core/language.ts';
import type { Router } from '../../core/routing.ts';
import { type PasswordPageState, renderPasswordPage } from './password-page.ts';
import {
  confirmPasswordReset,
  findPasswordTokenEmail,
  PASSWORD_PAGE_PATH,
} from './password-service.ts';
import { newPasswordSchema } from './schemas.ts';

const pageQuerySchema = z.object({ token: z.string().default('') });
const formSchema = z.object({ token: z.string(), password: z.string(), confirmation: z.string() });

function sendPage(reply: FastifyReply, statusCode: number, state: PasswordPageState): FastifyReply {
  return reply
    .status(statusCode)
    .type('text/html; charset=utf-8')
    .header('cache-control', 'no-store')
    .send(renderPasswordPage(state, getRequestLanguage(reply.request)));
}

/** The page behind reset and invitation links, for people who have not installed the app yet. */
export function registerPasswordPageRoutes(parent: Router, context: AppContext): void {
  // A child scope, so that only this page accepts form-encoded bodies.
  void parent.register(async (router: Router) => {
    await router.register(formBody);

    router.get(
      PASSWORD_PAGE_PATH,
      { schema: { hide: true, security: [], querystring: pageQuerySchema } },
      async ({ query: { token } }, reply) => {
        const email = await findPasswordTokenEmail(context, token);
        if (!email) return sendPage(reply, 410, { view: 'expired' });
        return sendPage(reply, 200, { view: 'form', email, token });
      },
    );

    router.post(
      PASSWORD_PAGE_PATH,
      { schema: { hide: true, security: [], body: formSchema } },
      async ({ body: { token, password, confirmation } }, reply) => {
        const email = await findPasswordTokenEmail(context, token);
        if (!email) return sendPage(reply, 410, { view: 'expired' });
        if (!newPasswordSchema.safeParse(password).success) {
          return sendPage(reply, 400, { view: 'form', email, token, error: 'lengthError' });
        }
        if (password !== confirmation) {
          return sendPage(reply, 400, { view: 'form', email, token, error: 'mismatchError' });
        }
        await confirmPasswordReset(context, { token, password });
        return sendPage(reply, 200, { view: 'saved' });
      },
    );
  });
}
