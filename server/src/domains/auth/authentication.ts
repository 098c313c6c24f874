import jwt from '@fastify/jwt';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import type { AppContext } from '../../core/context.ts';
import { ApiError } from '../../core/errors.ts';
import { getRequestLanguage } from '../../core/language.ts';
import type { SessionTokens } from './schemas.ts';
import { getActor, type Session } from './session-service.ts';

const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * 60;

interface AccessTokenClaims {
  /** Staff.authUid */
  sub: string;
  /** The session id */
  sid: string;
  exp: number;
}

export function issueTokens(
  app: Pick<FastifyInstance, 'jwt'>,
  { clock }: AppContext,
  { authUid, sessionId, staffId, refreshToken }: Session,
): SessionTokens {
  const claims: AccessTokenClaims = {
    sub: authUid,
    sid: sessionId,
    exp: Math.floor(clock.now().getTime() / 1000) + ACCESS_TOKEN_LIFETIME_SECONDS,
  };
  return { accessToken: app.jwt.sign(claims), refreshToken, staffId };
}

/** The standard WebSocket constructor cannot set headers, so a socket offers it as a subprotocol. */
function findAccessToken({ headers }: FastifyRequest): string | undefined {
  const credentials = headers.authorization ?? headers['sec-websocket-protocol'];
  return credentials?.match(/^bearer[, ] ?(\S+)$/i)?.[1];
}

function verifyAccessToken(app: FastifyInstance, accessToken: string): AccessTokenClaims {
  try {
    return app.jwt.verify<AccessTokenClaims>(accessToken);
  } catch {
    throw new ApiError('unauthenticated', 'accessToken is missing or invalid');
  }
}

/** Requires an access token on every route whose schema does not declare `security: []`. */
export async function registerAuthentication(
  app: FastifyInstance,
  context: AppContext,
): Promise<void> {
  // The library reads the system time, so the hook checks `exp` against the injected clock.
  await app.register(jwt, {
    secret: context.config.JWT_SECRET,
    verify: { algorithms: ['HS256'], ignoreExpiration: true },
  });
  app.decorateRequest('actor');

  app.addHook('preParsing', async (request) => {
    if (request.is404 || request.routeOptions.schema?.security?.length === 0) return;
    const claims = verifyAccessToken(app, findAccessToken(request) ?? '');
    if (claims.exp * 1000 <= context.clock.now().getTime()) {
      throw new ApiError('unauthenticated', 'accessToken is expired');
    }
    request.actor = await getActor(context, claims.sid, getRequestLanguage(request));
  });
}
