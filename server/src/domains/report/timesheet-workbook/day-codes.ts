import type { LeaveTypeRow } from '../../../database/schema/request.ts';
import { isExtraDay, type TimesheetDay, type TimesheetMonth } from '../timesheet-rules.ts';
import { WORKBOOK_TEXTS, type WorkbookTexts } from './texts.ts';
import type { CellStyle } from './xlsx-styles.ts';
import type { Cell } from './xlsx-writer.ts';

type Mark = keyof WorkbookTexts['marks'];

const MARK_STYLES: Record<Mark, CellStyle> = {
  present: 'working',
  late: 'late',
  absent: 'missing',
  incomplete: 'missing',
  extra: 'working',
  holiday: 'holiday',
  none: 'working',
};

/** HR's own types are numbered in order of creation, so a type keeps its code every month. */
function getLeaveCode({ code }: LeaveTypeRow, { leaveTypes, language }: TimesheetMonth): string {
  const { presetLeaveCodes, customLeavePrefix } = WORKBOOK_TEXTS[language];
  const customIndex = leaveTypes
    .filter((leaveType) => !presetLeaveCodes.has(leaveType.code))
    .findIndex((leaveType) => leaveType.code === code);
  return presetLeaveCodes.get(code) ?? `${customLeavePrefix}${customIndex + 1}`;
}

function getMark(day: TimesheetDay): Mark {
  if (isExtraDay(day)) return 'extra';
  return day.outcome === null || day.outcome === 'leave' ? 'none' : day.outcome;
}

export function buildDayCell(day: TimesheetDay, month: TimesheetMonth): Cell {
  const mark = getMark(day);
  const codes = day.leaves.flatMap(({ leaveTypeId }) => {
    const leaveType = month.leaveTypes.find(({ id }) => id === leaveTypeId);
    return leaveType ? getLeaveCode(leaveType, month) : [];
  });
  if (mark !== 'none' || day.leaveFraction < 1)
    codes.unshift(WORKBOOK_TEXTS[month.language].marks[mark].code);
  const defaultStyle = day.leaves.length > 0 ? 'leave' : day.dayType;
  const style = MARK_STYLES[mark] === 'working' ? defaultStyle : MARK_STYLES[mark];
  return { value: codes.join('/'), style };
}

export function buildLegendRows(month: TimesheetMonth): Cell[][] {
  const { marks, notes } = WORKBOOK_TEXTS[month.language];
  const buildRow = (code: string, style: CellStyle, meaning: string): Cell[] => [
    { value: code, style },
    { value: meaning, style: 'text' },
  ];
  return [
    ...(Object.keys(marks) as Mark[]).map((mark) =>
      buildRow(marks[mark].code, MARK_STYLES[mark], marks[mark].meaning),
    ),
    ...month.leaveTypes.map((leaveType) =>
      buildRow(getLeaveCode(leaveType, month), 'leave', leaveType.names[month.language]),
    ),
    [],
    ...notes.map((note): Cell[] => [{ value: note, style: 'plain' }]),
  ];
}
