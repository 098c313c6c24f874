export const importErrorStatuses = {} as const;
