import type { Services, Unsubscribe } from '../services';
import { clearQueryCache } from '../storage/queryCache';
import { ApiError, getErrorResponse } from './errors';
import { refreshSession, type SessionTokens } from './generated';

/** Access tokens last 15 minutes; this leaves a margin for a transfer to start. */
const FRESH_TOKEN_AGE_MS = 10 * 60_000;

export interface Session {
  getTokens: () => SessionTokens | null;
  subscribe: (listener: () => void) => Unsubscribe;
  startSession: (tokens: SessionTokens) => Promise<void>;
  /** Removes tokens, cache, downloads and notifications. Queued check-ins stay with their account. */
  endSession: () => Promise<void>;
  /** Concurrent callers share one refresh. Only the server's refusal ends the session. */
  refreshAccessToken: () => Promise<string>;
  /** For transfers and sockets, which bypass the axios interceptor. */
  getFreshAccessToken: () => Promise<string>;
}

function createSignedOutError(): ApiError {
  return new ApiError({ code: 'unauthenticated', message: 'The session has ended' });
}

export async function restoreSession({
  tokenStore,
  database,
  files,
  notifications,
  clock,
}: Services): Promise<Session> {
  const listeners = new Set<() => void>();
  let tokens = await tokenStore.loadTokens();
  let issuedAtMs = 0;
  let pendingRefresh: Promise<string> | null = null;

  function publishTokens(nextTokens: SessionTokens | null): void {
    tokens = nextTokens;
    issuedAtMs = clock.now().getTime();
    listeners.forEach((listener) => listener());
  }

  async function startSession(nextTokens: SessionTokens): Promise<void> {
    publishTokens(nextTokens);
    await tokenStore.saveTokens(nextTokens);
  }

  async function endSession(): Promise<void> {
    publishTokens(null);
    await Promise.all([
      tokenStore.clearTokens(),
      clearQueryCache(database),
      files.clearDownloads(),
      notifications.clearNotifications(),
    ]);
  }

  async function rotateTokens(): Promise<string> {
    const presentedTokens = tokens;
    if (!presentedTokens) throw createSignedOutError();
    try {
      const { data } = await refreshSession({
        body: { refreshToken: presentedTokens.refreshToken },
      });
      if (tokens !== presentedTokens) throw createSignedOutError();
      await startSession(data);
      return data.accessToken;
    } catch (error) {
      const isRevoked = getErrorResponse(error)?.code === 'unauthenticated';
      if (isRevoked && tokens === presentedTokens) await endSession();
      throw error;
    }
  }

  function refreshAccessToken(): Promise<string> {
    pendingRefresh ??= rotateTokens().finally(() => {
      pendingRefresh = null;
    });
    return pendingRefresh;
  }

  return {
    startSession,
    endSession,
    refreshAccessToken,
    getTokens: () => tokens,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    getFreshAccessToken: async () => {
      const isFresh = clock.now().getTime() - issuedAtMs < FRESH_TOKEN_AGE_MS;
      return tokens && isFresh ? tokens.accessToken : refreshAccessToken();
    },
  };
}
