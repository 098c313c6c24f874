import type { RequestKind } from '../../../database/schema/request.ts';
import { cancellationHandler } from './cancellation-service.ts';
import { classChangeHandler } from './class-change-service.ts';
import type { RequestKindHandler } from './definition.ts';
import { explanationHandler } from './explanation-service.ts';
import { leaveHandler } from './leave-service.ts';
import { overtimeHandler } from './overtime-service.ts';

export const kindHandlers: Record<RequestKind, RequestKindHandler> = {
  leave: leaveHandler,
  overtime: overtimeHandler,
  explanation: explanationHandler,
  leave_cancellation: cancellationHandler,
  class_change: classChangeHandler,
};
