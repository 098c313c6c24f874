import { CellError, type IssueLog } from '../issue-log.ts';
import { type Cell, getIntegerText, requireValue } from './cell.ts';
import { foldText } from './text.ts';

/** Monday first. They match folded text without spaces. */
const WEEKDAY_PATTERNS = [
  /^(mon(day)?|(thu|t)2|(thu)?hai)$/,
  /^(tue(s|sday)?|(thu|t)3|(thu)?ba)$/,
  /^(wed(nesday)?|(thu|t)4|thutu)$/,
  /^(thu(r|rs|rsday)?|(thu|t)5|(thu)?nam)$/,
  /^(fri(day)?|(thu|t)6|(thu)?sau)$/,
  /^(sat(urday)?|(thu|t)7|(thu)?bay)$/,
  /^(sun(day)?|(thu|t)8|cn|chunhat)$/,
];

/** Returns the ISO weekday of an English or Vietnamese name. */
export function findWeekdayByName(name: string): number | undefined {
  // Without its accent, "Tư" (Wednesday) could not be told from "Tu" (Tuesday).
  const key = foldText(name.replace(/^tư$/i, 'thứ tư')).replace(/[ .]/g, '');
  const index = WEEKDAY_PATTERNS.findIndex((pattern) => pattern.test(key));
  return index === -1 ? undefined : index + 1;
}

function findWeekdayByNumber(text: string, cell: Cell, log: IssueLog): number | undefined {
  if (!/^0?[1-8]$/.test(text)) return undefined;
  // Vietnamese names the days by number, from "thứ 2" for Monday.
  const isVietnamese = foldText(cell.header).startsWith('thu');
  const mondayNumber = isVietnamese ? 2 : Number(log.requireAnswer('mondayNumber', cell));
  const dayOffset = Number(text) - mondayNumber;
  return dayOffset < 7 ? ((dayOffset + 7) % 7) + 1 : undefined;
}

export function parseWeekdays(cell: Cell, log: IssueLog): number[] {
  const weekdays = getIntegerText(requireValue(cell))
    .split(/ ?[,;/&+] ?/)
    .map((text) => {
      const weekday = findWeekdayByNumber(text, cell, log) ?? findWeekdayByName(text);
      if (weekday === undefined) throw new CellError('invalid_weekday', cell);
      return weekday;
    });
  return [...new Set(weekdays)];
}
