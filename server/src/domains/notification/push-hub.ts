import type { WebSocket } from '@fastify/websocket';
import { sql } from 'drizzle-orm';
import type { Client } from 'pg';

import type { Actor } from '../../core/actor.ts';
import type { AppContext } from '../../core/context.ts';
import { PUSH_CHANNEL_NAME, pushEnvelopeSchema } from '../../core/push-sender.ts';
import type { Executor } from '../../database/client.ts';
import { createDedicatedClient } from '../../database/connection.ts';
import { clearPendingMail, listValidSessionIds } from './delivery-repository.ts';
import type { SocketMessage } from './schemas.ts';

const REVOCATION_CHANNEL_NAME = 'rostra_revocation';
const HEARTBEAT_INTERVAL_MS = 25_000;

interface Connection {
  socket: WebSocket;
  staffId: string;
  isAlive: boolean;
  unconfirmedNotificationIds: Set<string>;
}

/** Once `transaction` commits, every process closes the sockets of revoked or deactivated accounts. */
export async function announceRevocation(transaction: Executor): Promise<void> {
  await transaction.execute(sql`select pg_notify(${REVOCATION_CHANNEL_NAME}, '')`);
}

/** Closes `listener` when it does not answer. Idempotent, so it also serves as its heartbeat. */
async function subscribeToChannels(listener: Client): Promise<void> {
  try {
    await listener.query(`listen ${PUSH_CHANNEL_NAME}; listen ${REVOCATION_CHANNEL_NAME}`);
  } catch (error) {
    await listener.end();
    throw error;
  }
}

/** This process's sockets, and the LISTEN connection that feeds them. */
export class PushHub {
  /** Keyed by push channel id, which is the session id. */
  private readonly connections = new Map<string, Connection>();
  private readonly heartbeatTimer = setInterval(() => this.sendHeartbeats(), HEARTBEAT_INTERVAL_MS);
  private listenerPromise: Promise<Client> | null = null;

  constructor(private readonly context: AppContext) {}

  async addSocket(socket: WebSocket, { staffId, sessionId }: Actor): Promise<void> {
    const connection: Connection = {
      socket,
      staffId,
      isAlive: true,
      unconfirmedNotificationIds: new Set(),
    };
    this.connections.get(sessionId)?.socket.terminate();
    this.connections.set(sessionId, connection);
    socket.on('close', () => {
      if (this.connections.get(sessionId) === connection) this.connections.delete(sessionId);
    });
    socket.on('pong', (data) => this.handlePong(connection, data.toString()));

    this.listenerPromise ??= this.startListener();
    await this.listenerPromise;
    socket.send(
      JSON.stringify({ type: 'connected', pushChannelId: sessionId } satisfies SocketMessage),
    );
  }

  /** Skips the closing handshake, which a phone without signal would delay by 30 seconds. */
  terminateSockets(): void {
    for (const { socket } of this.connections.values()) socket.terminate();
  }

  async stopListening(): Promise<void> {
    clearInterval(this.heartbeatTimer);
    const listener = await this.listenerPromise?.catch(this.logFailure);
    await listener?.end();
  }

  private async startListener(): Promise<Client> {
    const listener = createDedicatedClient(this.context.config.DATABASE_URL);
    listener.on('error', this.logFailure);
    // Pushes are lost without a listener. The apps reconnect, which starts a new one, and refetch.
    listener.once('end', () => {
      this.listenerPromise = null;
      this.terminateSockets();
    });
    listener.on('notification', ({ channel, payload = '' }) => {
      if (channel === PUSH_CHANNEL_NAME) this.forwardPush(payload);
      else this.closeRevokedSockets().catch(this.logFailure);
    });
    await listener.connect();
    await subscribeToChannels(listener);
    return listener;
  }

  private forwardPush(payload: string): void {
    const { staffId, pushChannelId, notificationId, message } = pushEnvelopeSchema.parse(
      JSON.parse(payload),
    );
    const connection = this.connections.get(pushChannelId);
    if (connection?.staffId !== staffId) return;
    connection.socket.send(JSON.stringify(message));
    if (!notificationId) return;
    // A dead socket can look open. Frames are ordered, so this ping's pong confirms the message.
    connection.unconfirmedNotificationIds.add(notificationId);
    connection.socket.ping(notificationId);
  }

  private handlePong(connection: Connection, data: string): void {
    connection.isAlive = true;
    if (connection.unconfirmedNotificationIds.delete(data)) {
      clearPendingMail(this.context.database, data).catch(this.logFailure);
    }
  }

  private sendHeartbeats(): void {
    for (const connection of this.connections.values()) {
      if (connection.isAlive) {
        connection.isAlive = false;
        connection.socket.ping();
        // JavaScript clients cannot observe a ping frame.
        connection.socket.send(JSON.stringify({ type: 'heartbeat' } satisfies SocketMessage));
      } else {
        connection.socket.terminate();
      }
    }
    this.listenerPromise?.then(subscribeToChannels).catch(this.logFailure);
    this.closeRevokedSockets().catch(this.logFailure);
  }

  private async closeRevokedSockets(): Promise<void> {
    const sessionIds = [...this.connections.keys()];
    if (sessionIds.length === 0) return;
    const validSessionIds = new Set(await listValidSessionIds(this.context.database, sessionIds));
    for (const sessionId of sessionIds) {
      if (!validSessionIds.has(sessionId)) this.connections.get(sessionId)?.socket.terminate();
    }
  }

  private readonly logFailure = (error: unknown): void => {
    this.context.logger.warn({ err: error }, 'Push hub operation failed');
  };
}
