export const processErrorStatuses = {} as const;
