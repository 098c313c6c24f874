export const calendarErrorStatuses = {
  holiday_date_duplicate: 422,
} as const;
