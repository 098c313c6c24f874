import type { ImportIssueCode } from '@/core/api/generated';

const issues = {
  header_not_found: 'No column headers were recognised. Compare the sheet with the blank template.',
  printed_grid:
    'This is a printed grid with a column for each weekday. Use a list with one row for each class.',
  column_missing: 'The column “{{value}}” is missing. Add it, or rename the column that holds it.',
  column_duplicate: 'Two columns are named “{{value}}”. Rename or delete one.',
  malformed_quotes: 'A quotation mark is not closed. Remove it, or save the file as XLSX.',
  value_required:
    'This cell needs a value. If it is merged with another, unmerge it and fill each row.',
  value_too_long: 'This is longer than {{limit}} characters. Shorten it.',
  converted_to_date:
    'The spreadsheet turned this cell into a date. Format the column as Text and type it again.',
  converted_to_number:
    'The spreadsheet turned this cell into the number {{value}}. Format the column as Text and type it again.',
  formula_error: 'The formula in this cell gives {{value}}. Correct it, or type the value.',
  invalid_date: '“{{value}}” is not a date. Write it like 25/03/2027.',
  mixed_date_order:
    'Some dates in this file start with the day and others with the month, so “{{value}}” could be either. Write them all one way.',
  invalid_email: '“{{value}}” is not an e-mail address.',
  duplicate_staff:
    '“{{value}}” is also on row {{otherRow}}, with other details. Keep one row for each person.',
  email_taken: '{{value}} already belongs to someone with another staff code.',
  unknown_unit: 'The unit “{{value}}” does not exist yet. Set a campus point to create it.',
  archived_unit: 'The unit “{{value}}” is archived. Restore it, or name another.',
  unknown_lecturer: 'Nobody has the staff code or e-mail “{{value}}”.',
  inactive_lecturer: 'The lecturer “{{value}}” is deactivated.',
  invalid_time:
    '“{{value}}” is not a time. Write a start or end like 07:30, and a range like 07:30-09:10.',
  end_before_start: 'The end must come after the start.',
  invalid_weekday: '“{{value}}” is not a weekday. Write it like Monday or Thứ 2.',
  invalid_weeks: '“{{value}}” is not a list of weeks. Write it like 2-9, 11-18.',
  invalid_number: '“{{value}}” must be a whole number from 1 to {{limit}}.',
  invalid_periods:
    '“{{value}}” is not a run of periods, like 1-3 or 123. Periods with a gap need a row each.',
  period_table_missing: 'This row uses periods, but the university has no period times yet.',
  unknown_period: 'The university has no times for period {{value}}.',
  week_outside_semester: 'Week {{value}} is outside the {{limit}} weeks of this semester.',
  date_outside_semester:
    '{{date}} is outside this semester. Correct the row or the semester’s dates.',
  no_matching_date: 'This weekday does not occur between the row’s start and end dates.',
  conflicting_session:
    'Row {{otherRow}} has the same class at the same time, with another room or end time.',
  ambiguous_date_order: '“{{value}}” could start with the day or the month.',
  ambiguous_weekday: 'Weekday {{value}} depends on whether Monday is 1 or 2.',
  ambiguous_periods: '“{{value}}” could be one period or two.',
  ambiguous_phone: '{{value}} may have lost a leading zero.',
  ambiguous_name: '“{{value}}” has no header and may be part of the name.',
  not_a_record: '“{{value}}” looks like a heading, total or signature.',
  duplicate_row: 'Repeats row {{otherRow}}.',
  unscheduled: '{{value}} has no day or time.',
  no_lecturer: '{{value}} has no lecturer.',
} satisfies Record<ImportIssueCode, string>;

export const spreadsheetImport = {
  formats: 'XLSX or CSV',
  previewHint: 'You see what will change before anything is saved.',
  downloadTemplate: 'Get a blank template',
  chooseAnother: 'Choose another file',
  checking: 'Checking…',
  checkFailed: 'The file could not be checked',
  confirm: 'Import',
  editPeriods: 'Set period times',
  location: '{{sheet}} · row {{row}} · column {{column}}',
  unlistedCount: 'And {{count, number}} more',
  ignoredColumns: 'Columns not used: {{columns}}',
  topics: {
    title: 'Your file',
    required: 'Required columns',
    optional: 'Optional columns',
    effect: 'Safe to import again',
  },
  staff: {
    title: 'Import staff',
    headline: 'Add everyone from one spreadsheet',
    templateName: 'Staff template',
    required: 'Staff code, full name, e-mail and unit, with headers in English or Vietnamese.',
    optional:
      'Title, degree, phone, date of birth, address and start date. Other columns are ignored.',
    effect:
      'People are matched by code or e-mail. An empty cell keeps what is saved. Nobody is invited or deactivated.',
    limits: 'Up to 20 MB and 150,000 rows',
    nextStep: 'Nobody has been e-mailed. Invite people when you are ready for them to sign in.',
    nextAction: 'Invite staff',
  },
  timetable: {
    title: 'Import timetable',
    headline: 'Load the registrar’s timetable as it is',
    templateName: 'Timetable template',
    required:
      'Lecturer’s code or e-mail, course, times or periods, and either a date or a weekday with its weeks.',
    optional:
      'Section, room, and a date range with an interval in place of weeks. Other columns are ignored.',
    effect: 'A revised file replaces only the upcoming, imported classes of the sections it names.',
    limits: 'Up to 20 MB, 150,000 rows and 250,000 classes',
    nextStep: 'Each lecturer whose classes changed has been notified once.',
    nextAction: 'Open timetable',
    fromDate: 'From {{date}}',
    createdCount: '{{count, number}} to add',
    updatedCount: '{{count, number}} to change',
    removedCount: '{{count, number}} to remove',
    lecturerCount_one: '1 lecturer will be notified.',
    lecturerCount_other: '{{count, number}} lecturers will be notified.',
    unchangedCount_one: '1 class is already there.',
    unchangedCount_other: '{{count, number}} classes are already there.',
    ignoredPastCount_one: 'A change to 1 past class is left out.',
    ignoredPastCount_other: 'Changes to {{count, number}} past classes are left out.',
  },
  semesterQuestion: 'Which semester is it for?',
  statuses: {
    ready: { title: 'Ready to import', message: 'Nothing is saved until you tap Import.' },
    upToDate: { title: 'Already up to date', message: 'Importing this file would change nothing.' },
    empty: { title: 'Nothing to import', message: 'No row of this file adds or changes anything.' },
    needsAnswer: {
      title: 'Your answer is needed',
      message: 'Answer the questions below to continue.',
    },
    hasErrors: {
      title_one: '1 problem to fix',
      title_other: '{{count, number}} problems to fix',
      message: 'Nothing is imported while a problem remains.',
    },
  },
  counts: {
    createdCount: 'To add',
    updatedCount: 'To change',
    removedCount: 'To remove',
    unchangedCount: 'Same',
  },
  sections: {
    errors: 'Problems',
    skippedSheets: 'Skipped sheets',
    skippedRows: 'Skipped rows',
    createdStaff: 'New staff',
    updatedStaff: 'Changed staff',
    newUnits: 'New units',
    courses: 'Changes by course',
  },
  newUnits: {
    staffCount_one: '1 person',
    staffCount_other: '{{count, number}} people',
    question: 'Where do the new units check in?',
    hint: 'They are created with one campus point. You can change each later.',
    setPoint: 'Set campus point',
    changePoint: 'Change campus point',
    usePoint: 'Use this point',
  },
  questions: {
    dateOrder: 'In dates like {{value}}, which comes first?',
    phoneZero: 'Did phone numbers like {{value}} lose a leading zero?',
    unnamedColumn: 'The column after the name has no header. Is “{{value}}” part of the name?',
    mondayNumber: 'Which number is Monday in this file?',
    periodNotation: 'What does “{{value}}” mean?',
    firstWeekNumber:
      'The file goes up to week {{value}}. Which number is this semester’s first week?',
    unknownLecturers:
      'Some lecturers, like “{{value}}”, are not active staff. Import without them?',
    unassignedSections:
      'Some sections, like {{value}}, have no lecturer in this file. Keep their upcoming classes?',
  },
  choices: {
    day_first: 'The day',
    month_first: 'The month',
    restore: 'Yes, add the zero',
    omit: 'No',
    given_name: 'Yes, join them',
    ignore: 'No, ignore it',
    digits: 'Periods 1 and 2',
    number: 'Period 12',
    refuse: 'No',
    skip: 'Yes, skip them',
    keep: 'Keep them',
    remove: 'Remove them',
  },
  removal: {
    title_one: 'Remove 1 upcoming class?',
    title_other: 'Remove {{count, number}} upcoming classes?',
    message: 'Classes that this file no longer lists disappear from their lecturers’ schedules.',
    confirm: 'Import and remove',
  },
  result: {
    title: 'Import finished',
    createdCount: '{{count, number}} added',
    updatedCount: '{{count, number}} changed',
    removedCount: '{{count, number}} removed',
    restart: 'Import another file',
  },
  issues,
};

export const spreadsheetImportErrors = {
  import_unpacked_too_large:
    'This workbook is over {{limit, number}} MB when unpacked. Copy the sheets you need into a new one.',
  import_too_many_rows:
    'This file has more than {{limit, number}} rows. Split it into several files.',
  import_too_many_cells:
    'This file has too many cells. Delete unused rows and columns, or split it into several files.',
  import_too_many_sessions:
    'This file gives more than {{limit, number}} classes. Split it by faculty.',
  import_file_unreadable:
    'This is not a readable XLSX or CSV file. Save it as an Excel Workbook (.xlsx) without a password.',
  import_not_utf8:
    'This file’s text is not UTF-8, so accents would be lost. Save it as “CSV UTF-8” or as XLSX.',
  import_has_errors:
    'Nothing was imported, because the file has problems. Check the preview again.',
};
