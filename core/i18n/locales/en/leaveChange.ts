export const cancellation = {
  title: 'Cancel leave',
  action: 'Cancel this leave',
  scope: 'Days to cancel',
  scopes: { whole: 'All of them', partial: 'From a date on' },
  from: 'First day to cancel',
  hint: 'The leave stays in force until your approver accepts the cancellation.',
  summary: 'Cancels {{dates}}',
  notes: {
    pending: 'Cancellation pending',
    whole: 'Cancelled',
    partial: 'Cancelled from {{dateText}}',
  },
  original: 'Original leave request',
};

export const adjustment = {
  title: 'Leave balance',
  listTitle: 'Adjustments by HR',
  create: 'Adjust balance',
  emptyTitle: 'No adjustments in {{year}}',
  emptyMessage: 'Days that HR adds or deducts, such as carry-over or seniority, appear here.',
  addedDayCount_one: '+{{count, number}} day',
  addedDayCount_other: '+{{count, number}} days',
  deductedDayCount_one: '−{{count, number}} day',
  deductedDayCount_other: '−{{count, number}} days',
  formTitle: 'Adjust the {{year}} balance',
  direction: 'Change',
  add: 'Add days',
  deduct: 'Deduct days',
  days: 'Number of days',
  reasonHint: 'Such as carry-over or seniority. {{name}} will see it.',
  saved: 'Balance adjusted',
};

export const leaveChangeErrors = {
  leave_not_cancellable: 'This leave is already cancelled, or a cancellation is waiting.',
  cancellation_date_invalid: 'Choose a day within the leave.',
  adjustment_requires_allowance: 'This type of leave has no yearly allowance to adjust.',
  adjustment_exceeds_allowance: 'At most {{limit, number}} can be deducted.',
};
