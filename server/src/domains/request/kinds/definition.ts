import type { Actor } from '../../../core/actor.ts';
import type { Executor } from '../../../database/client.ts';
import type { RequestRow } from '../../../database/schema/request.ts';
import type { RequestSubject } from '../../notification/kinds/request.ts';
import type { CommonRequestFields, StaffRequest } from '../schemas.ts';
import type { RequestViewRow } from '../view-repository.ts';

export type RequestDraft = Pick<
  RequestRow,
  'id' | 'staffId' | 'kind' | 'payload' | 'attachmentFileId' | 'createdAt'
>;

/** A response before its kind has parsed the payload and added its own fields. */
export type BaseRequest = CommonRequestFields &
  Pick<RequestViewRow, 'kind' | 'payload' | 'date' | 'substitute' | 'acceptedAt'>;

/** Everything that differs between request kinds. The requester is locked during each write. */
export interface RequestKindHandler {
  /** Checks the submission rules and stores the request. */
  storeRequest(transaction: Executor, actor: Actor, draft: RequestDraft): Promise<RequestRow>;
  /** Applies an approval, rejection or withdrawal, which `request.status` names. */
  applyOutcome?(transaction: Executor, request: RequestRow, now: Date): Promise<void>;
  /** Without it, notifications name the request's kind and date. */
  getSubject?(executor: Executor, request: RequestRow): Promise<RequestSubject>;
  /** Completes a non-empty list of responses in a fixed number of queries. */
  addDetails(
    executor: Executor,
    actor: Actor,
    requests: BaseRequest[],
  ): Promise<StaffRequest[]> | StaffRequest[];
}
