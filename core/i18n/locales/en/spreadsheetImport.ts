export const spreadsheetImport = {};

export const spreadsheetImportErrors = {};
