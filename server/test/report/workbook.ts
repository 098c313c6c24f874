import readXlsxFile from 'read-excel-file/node';

const HEADER_ROW_INDEX = 2;

/** Downloads a timesheet. Each sheet becomes its rows below the header, keyed by header. */
export async function readWorkbook(api, query, language = 'en') {
  const { bytes } = await api.sendRequest({
    url: `/timesheet/workbook?${new URLSearchParams(query)}`,
    headers: { 'accept-language': language },
  });
  const sheets = (await readXlsxFile(bytes)).map(({ sheet, data }) => {
    const [headers, ...rows] = data.slice(HEADER_ROW_INDEX);
    const mapRow = (row) =>
      Object.fromEntries(headers.map((header, index) => [header, row[index]]));
    return [sheet, rows.map(mapRow)];
  });
  return { bytes, sheets: Object.fromEntries(sheets) };
}

/** Returns the codes in a row of the Days sheet, from the first date of the month. */
export function listDayCodes(row) {
  return Object.values(row).slice(3);
}
