export const calendar = {};

export const calendarErrors = {
  holiday_date_duplicate: 'This date is already in the list.',
};
