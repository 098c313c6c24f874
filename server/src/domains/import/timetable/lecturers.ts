import type { StaffIdentity } from '../../staff/import-repository.ts';
import { createIssue, type IssueLog } from '../issue-log.ts';
import { listChoices } from '../schemas.ts';
import { type Cell, getIntegerText } from '../spreadsheet/cell.ts';
import type { StaffIndex } from '../staff-index.ts';

function findLecturer(
  index: StaffIndex<StaffIdentity>,
  reference: string,
): StaffIdentity | undefined {
  return (
    index.findByEmail(reference) ??
    index.findByCode(reference) ??
    index.findByUnpaddedCode(reference)
  );
}

/** Spaces separate references only beside a known one, so that a name is reported as a whole. */
function splitReferences(index: StaffIndex<StaffIdentity>, text: string): string[] {
  if (findLecturer(index, text)) return [text];
  const parts = text.split(/ ?[,;/|&+] ?/).filter(Boolean);
  if (parts.length === 0) return [text];
  return parts.flatMap((part) => {
    const words = part.split(' ');
    const isList = !findLecturer(index, part) && words.some((word) => findLecturer(index, word));
    return isList ? words : [part];
  });
}

/** Returns the ids of the active staff that `cell` names by code or e-mail, and logs the others. */
export function resolveLecturerIds(
  cell: Cell,
  index: StaffIndex<StaffIdentity>,
  log: IssueLog,
): string[] {
  const staffIds = new Set<string>();
  for (const reference of splitReferences(index, getIntegerText(cell))) {
    const lecturer = findLecturer(index, reference);
    if (lecturer?.active) {
      staffIds.add(lecturer.id);
      continue;
    }
    const issue = createIssue(lecturer ? 'inactive_lecturer' : 'unknown_lecturer', {
      ...cell,
      value: reference,
    });
    log.addQuestion('unknownLecturers', issue, listChoices('unknownLecturers'), 'refuse');
    (log.answers.unknownLecturers === 'skip' ? log.skippedRows : log.errors).addIssue(issue);
  }
  return [...staffIds];
}
