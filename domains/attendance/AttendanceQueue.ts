import { onlineManager } from '@tanstack/react-query';

import { ApiError, getRefusal } from '@/core/api/errors';
import {
  attachAttendancePhoto,
  type AttendanceRecord,
  type ErrorResponse,
  recordCheckIn,
  recordCheckOut,
} from '@/core/api/generated';
import { uploadFile } from '@/core/api/transfer';
import type { Runtime } from '@/core/runtime';

import * as store from './queueStore';

const SEND_FUNCTIONS = { check_in: recordCheckIn, check_out: recordCheckOut };

/** `deferred` means that the server did not answer, and the check stays in the queue. */
type Delivery =
  | { outcome: 'recorded'; record: AttendanceRecord }
  | { outcome: 'refused'; refusal: ErrorResponse }
  | { outcome: 'deferred' };

/**
 * One account's check-ins and check-outs. Each is stored before it is sent, so it survives the
 * app being killed, and its idempotency key makes sending it twice harmless.
 */
export class AttendanceQueue {
  constructor(
    private readonly runtime: Runtime,
    private readonly staffId: string,
  ) {}

  listChecks(): Promise<store.QueuedCheck[]> {
    return store.listChecks(this.runtime.services.database, this.staffId);
  }

  /** Resolves with the record, or null if the check stays queued. Throws the server's refusal. */
  async submitCheck(newCheck: store.NewCheck): Promise<AttendanceRecord | null> {
    await store.insertCheck(this.runtime.services.database, this.staffId, newCheck);
    const check = (await this.listChecks()).find(store.isPendingCheck);
    const isFirstInQueue = check?.body.idempotencyKey === newCheck.body.idempotencyKey;
    if (!isFirstInQueue || !onlineManager.isOnline()) return null;

    // Without `capturedAt`, so that the server's clock times it.
    const delivery = await this.deliverCheck(check, undefined);
    if (delivery.outcome === 'refused') {
      await this.removeCheck(check);
      throw new ApiError(delivery.refusal);
    }
    return delivery.outcome === 'recorded' ? delivery.record : null;
  }

  /** Sends pending checks in order, stopping at the first that gets no answer. */
  async sendPendingChecks(): Promise<AttendanceRecord[]> {
    const records: AttendanceRecord[] = [];
    for (const check of (await this.listChecks()).filter(store.isPendingCheck)) {
      const delivery = await this.deliverCheck(check, check.capturedAt);
      if (delivery.outcome === 'deferred') break;
      if (delivery.outcome === 'recorded') records.push(delivery.record);
      else await store.markCheckRefused(this.runtime.services.database, check.id, delivery.refusal);
    }
    return records;
  }

  async sendPendingSelfies(): Promise<void> {
    for (const check of await this.listChecks()) {
      if (check.recordId === null || check.selfieName === null || !this.isSignedIn()) continue;
      try {
        await this.sendSelfie(check.recordId, check.selfieName);
      } catch (error) {
        if (!getRefusal(error)) return;
      }
      await this.removeCheck(check);
    }
  }

  async removeCheck({ id, selfieName }: store.QueuedCheck): Promise<void> {
    const { database, files } = this.runtime.services;
    await store.deleteCheck(database, id);
    if (selfieName !== null) files.deleteRetainedFile(selfieName);
  }

  private isSignedIn(): boolean {
    return this.runtime.session.getTokens()?.staffId === this.staffId;
  }

  private async deliverCheck(
    check: store.QueuedCheck,
    capturedAt: string | undefined,
  ): Promise<Delivery> {
    if (!this.isSignedIn()) return { outcome: 'deferred' };
    try {
      const { data: record } = await SEND_FUNCTIONS[check.kind]({
        body: { ...check.body, capturedAt },
      });
      if (check.selfieName === null) await this.removeCheck(check);
      else await store.markCheckRecorded(this.runtime.services.database, check.id, record.id);
      return { outcome: 'recorded', record };
    } catch (error) {
      const refusal = getRefusal(error);
      return refusal ? { outcome: 'refused', refusal } : { outcome: 'deferred' };
    }
  }

  private async sendSelfie(recordId: string, selfieName: string): Promise<void> {
    const selfie = this.runtime.services.files.findRetainedFile(selfieName);
    if (!selfie) return;
    const { id: fileId } = await uploadFile(this.runtime, selfie);
    await attachAttendancePhoto({ path: { id: recordId }, body: { fileId } });
  }
}
