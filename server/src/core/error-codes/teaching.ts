export const teachingErrorStatuses = {} as const;
