/** A unit's clock times, in the order of the day. */
export const TIME_FIELDS = [
  'lateThreshold',
  'morningEndTime',
  'afternoonStartTime',
  'workdayEndTime',
] as const;
