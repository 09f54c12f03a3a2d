/** A problem with one of these codes stops the whole file from being read. */
const FILE_PROBLEM_CODES = [
  "unreadable-file",
  "limit-exceeded",
  "missing-column",
  "ambiguous-date-order",
] as const;

export type ProblemCode =
  | (typeof FILE_PROBLEM_CODES)[number]
  | "missing-value"
  | "invalid-value"
  | "impossible-date"
  | "duplicate"
  | "too-short"
  | "over-24-hours";

/** Why a row, or the whole file, is not imported. */
export interface ImportProblem {
  code: ProblemCode;
  /** The 1-based row that a spreadsheet shows. */
  row: number | null;
  /** The column's heading. */
  column: string | null;
  /** Text for users. */
  message: string;
}

export function isFileProblem({ code }: ImportProblem): boolean {
  return FILE_PROBLEM_CODES.some((fileCode) => fileCode === code);
}

/** Abandons a row or a file. Readers catch it and return its problem. */
export class ProblemError extends Error {
  readonly problem: ImportProblem;

  constructor(
    code: ProblemCode,
    message: string,
    row: number | null = null,
    column: string | null = null,
  ) {
    super(message);
    this.name = "ProblemError";
    this.problem = { code, row, column, message };
  }
}

/** Returns the problem of a ProblemError, and rethrows any other error. */
export function getProblem(error: unknown): ImportProblem {
  if (error instanceof ProblemError) return error.problem;
  throw error;
}

export function compareByRow(
  first: Pick<ImportProblem, "row">,
  second: Pick<ImportProblem, "row">,
): number {
  return (first.row ?? 0) - (second.row ?? 0);
}

/** Quotes a cell for a message, shortened if it is long. */
export function quoteValue(text: string): string {
  return text.length > 60 ? `“${text.slice(0, 60)}…”` : `“${text}”`;
}
