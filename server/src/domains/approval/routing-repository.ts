export { selectActingHeadId, selectQueueRequesterIds } from '../../database/approval-routing.ts';
