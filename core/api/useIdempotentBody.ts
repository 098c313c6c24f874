import { useRef } from 'react';

import { generateUuid } from '../device/identifiers';

type SendOnce = <Body extends object, Result>(
  body: Body,
  sendBody: (keyedBody: Body & { idempotencyKey: string }) => Promise<Result>,
) => Promise<Result>;

/**
 * Adds an idempotency key to a create call. The key repeats while the same body keeps failing,
 * so a retry after a timeout creates no duplicate.
 */
export function useIdempotentBody(): SendOnce {
  const attemptRef = useRef<{ serializedBody: string; idempotencyKey: string }>(null);
  return async (body, sendBody) => {
    const serializedBody = JSON.stringify(body);
    if (attemptRef.current?.serializedBody !== serializedBody) {
      attemptRef.current = { serializedBody, idempotencyKey: generateUuid() };
    }
    const result = await sendBody({ ...body, idempotencyKey: attemptRef.current.idempotencyKey });
    attemptRef.current = null;
    return result;
  };
}
