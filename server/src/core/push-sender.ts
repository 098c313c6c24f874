import { sql } from 'drizzle-orm';
import { z } from 'zod';

import type { Executor } from '../database/client.ts';

export const PUSH_CHANNEL_NAME = 'rostra_push';

export const pushEnvelopeSchema = z.object({
  staffId: z.uuid(),
  pushChannelId: z.string(),
  /** The notification to mark as delivered once the device confirms the message. */
  notificationId: z.uuid().optional(),
  message: z.unknown(),
});

export type PushEnvelope = z.infer<typeof pushEnvelopeSchema>;

export interface PushSender {
  sendPushes(envelopes: PushEnvelope[]): Promise<void>;
}

/** Broadcasts through NOTIFY to whichever process holds the socket. An envelope holds 8,000 bytes. */
export function createPostgresPushSender(executor: Executor): PushSender {
  return {
    async sendPushes(envelopes) {
      await executor.execute(
        sql`select pg_notify(${PUSH_CHANNEL_NAME}, envelope::text)
            from json_array_elements(${JSON.stringify(envelopes)}::json) as envelope`,
      );
    },
  };
}
