export const unitErrorStatuses = {} as const;
