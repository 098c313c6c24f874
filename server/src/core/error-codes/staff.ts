export const staffErrorStatuses = {} as const;
