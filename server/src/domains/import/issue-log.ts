import { ApiError } from '../../core/errors.ts';
import { ISSUE_MESSAGES, type IssueCode } from './issue-codes.ts';
import { MAX_LISTED_ITEM_COUNT } from './limits.ts';
import {
  type Answers,
  type CellLocation,
  type Findings,
  type Issue,
  type IssueDetails,
  listChoices,
  type Question,
} from './schemas.ts';

const MAX_QUOTED_LENGTH = 80;

const AMBIGUITY_CODES = {
  dateOrder: 'ambiguous_date_order',
  phoneZero: 'ambiguous_phone',
  unnamedColumn: 'ambiguous_name',
  mondayNumber: 'ambiguous_weekday',
  periodNotation: 'ambiguous_periods',
} as const;

function truncateText(text: string): string {
  return text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
}

function copyLocation({ sheet, row, column, header, value }: CellLocation): CellLocation {
  return { sheet, row, column, header: truncateText(header), value: truncateText(value) };
}

export function createIssue(code: IssueCode, cell: CellLocation, details?: IssueDetails): Issue {
  return { code, message: ISSUE_MESSAGES[code], ...copyLocation(cell), ...details };
}

/** Thrown by a cell parser, and collected by `IssueLog.catchCellError`. */
export class CellError extends Error {
  readonly issue: Issue;

  constructor(code: IssueCode, cell: CellLocation, details?: IssueDetails) {
    super(ISSUE_MESSAGES[code]);
    this.issue = createIssue(code, cell, details);
  }
}

/** Counts every issue and keeps the first of each code, so a frequent code hides no rare one. */
class IssueList {
  readonly items: Issue[] = [];
  totalCount = 0;
  private readonly countsByCode = new Map<IssueCode, number>();

  addIssue(issue: Issue): void {
    const codeCount = this.countsByCode.get(issue.code) ?? 0;
    // One answer settles every cell of an ambiguity, so it is reported once.
    if (codeCount > 0 && issue.code.startsWith('ambiguous_')) return;
    if (codeCount < MAX_LISTED_ITEM_COUNT) this.items.push(issue);
    this.countsByCode.set(issue.code, codeCount + 1);
    this.totalCount += 1;
  }
}

/** Collects what one import refuses, skips and asks. */
export class IssueLog {
  readonly errors = new IssueList();
  readonly skippedRows = new IssueList();
  readonly skippedSheets = new IssueList();
  readonly ignoredColumns = new Set<string>();
  private readonly questions = new Map<keyof Answers, Question>();

  constructor(readonly answers: Answers) {}

  /** Returns undefined, and logs the error, when `parseValue` throws a CellError. */
  catchCellError<Result>(parseValue: () => Result): Result | undefined {
    try {
      return parseValue();
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      this.errors.addIssue(error.issue);
      return undefined;
    }
  }

  /** A question is asked once, with the first `cell` that raised it as its example. */
  addQuestion(
    name: keyof Answers,
    cell: CellLocation,
    choices: string[],
    defaultAnswer: string | null = null,
  ): void {
    if (this.questions.has(name)) return;
    const answer = this.answers[name] ?? defaultAnswer;
    this.questions.set(name, { name, choices, answer, ...copyLocation(cell) });
  }

  /** Asks a question without which `cell` cannot be read, and throws until it is answered. */
  requireAnswer<Name extends keyof typeof AMBIGUITY_CODES>(
    name: Name,
    cell: CellLocation,
  ): NonNullable<Answers[Name]> {
    this.addQuestion(name, cell, listChoices(name));
    const answer = this.answers[name];
    if (answer === undefined) throw new CellError(AMBIGUITY_CODES[name], cell);
    return answer;
  }

  getFindings(): Findings {
    return {
      errors: this.errors.items,
      errorCount: this.errors.totalCount,
      skippedRows: this.skippedRows.items,
      skippedRowCount: this.skippedRows.totalCount,
      skippedSheets: this.skippedSheets.items,
      ignoredColumns: [...this.ignoredColumns].slice(0, MAX_LISTED_ITEM_COUNT).map(truncateText),
      questions: [...this.questions.values()],
    };
  }

  requireNoErrors(): void {
    const { totalCount } = this.errors;
    if (totalCount > 0) {
      const message = `file has ${totalCount} errors, listed in details.errors; nothing was written`;
      throw new ApiError('import_has_errors', message, this.getFindings());
    }
  }
}
