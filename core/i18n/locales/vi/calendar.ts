export const calendar = {};

export const calendarErrors = {
  holiday_date_duplicate: 'Ngày này đã có trong danh sách.',
};
