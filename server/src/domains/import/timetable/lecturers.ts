import type { StaffIdentity } from '../../staff/import-repository.ts';
import { createIssue, type IssueLog } from '../issue-log.ts';
import { listChoices } from '../schemas.ts';
import { type Cell, getCodeText, getIntegerText, memoizeParser } from '../spreadsheet/cell.ts';
import { StaffIndex } from '../staff-index.ts';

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
function splitReferences(index: StaffIndex<StaffIdentity>, cell: Cell): string[] {
  const text = getIntegerText(cell);
  if (findLecturer(index, text)) return [text];
  const parts = text.split(/ ?[,;/|&+] ?/).filter(Boolean);
  if (parts.length === 0) return [text];
  const references = parts.flatMap((part) => {
    const words = part.split(' ');
    const isList = !findLecturer(index, part) && words.some((word) => findLecturer(index, word));
    return isList ? words : [part];
  });
  // `50,101` is a list if both are codes, and otherwise may be one code with a number format.
  const isKnownList = references.every((reference) => findLecturer(index, reference));
  const code = getCodeText(cell);
  return !isKnownList && findLecturer(index, code) ? [code] : references;
}

/** The reader returns the ids of the active staff that a cell names, and logs the others. */
export function createLecturerReader(
  members: StaffIdentity[],
  log: IssueLog,
): (cell: Cell) => string[] {
  const index = new StaffIndex(members);
  const matchReferences = memoizeParser((cell) =>
    splitReferences(index, cell).map((reference) => ({
      reference,
      lecturer: findLecturer(index, reference),
    })),
  );

  return (cell) => {
    const staffIds = new Set<string>();
    for (const { reference, lecturer } of matchReferences(cell)) {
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
  };
}
