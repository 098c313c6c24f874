export const taskErrorStatuses = {} as const;
