import { actingHead } from './actingHead';
import { batchApproval } from './batchApproval';

export const approval = {
  actingHead,
  sentOn: 'Sent {{date}}',
  batch: batchApproval,
  title: 'Approvals',
  tabs: { pending: 'Waiting', history: 'Decided' },
  queueTitle: 'Needs your decision',
  emptyTitle: 'Nothing is waiting for you',
  emptyMessage: 'Requests and process steps that need your decision appear here.',
  emptyHistoryTitle: 'No decisions yet',
  emptyHistoryMessage: 'What you approve or reject is kept here.',
  colleaguesAway: 'Also away in the unit',
  nobodyAway: 'Nobody else in the unit is away',
  moreAbsences: 'and {{absenceCount}} more',
  results: {
    approved: 'Approved the request from {{name}}',
    rejected: 'Rejected the request from {{name}}',
  },
};
