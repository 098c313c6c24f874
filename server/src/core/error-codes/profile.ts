export const profileErrorStatuses = {} as const;
