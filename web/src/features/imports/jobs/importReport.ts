import type { ImportAction, ImportOutcome } from "@hourtide/domain";
import { getHeading, type ImportProblem, type TableLayout } from "@hourtide/files";

export interface ReportLine {
  /** A "notice" is about something that is imported, or about a step that follows the import. */
  action: ImportAction | "notice";
  /** The number of records that the line stands for. */
  count: number;
  row: number | null;
  column: string | null;
  title: string;
  subtitle: string;
  detail: string;
}

export interface ImportReport {
  lines: ReportLine[];
  /** Effects besides the rows themselves, such as new projects. */
  facts: { label: string; value: string }[];
}

export function createLine(fields: Pick<ReportLine, "action"> & Partial<ReportLine>): ReportLine {
  return { count: 1, row: null, column: null, title: "", subtitle: "", detail: "", ...fields };
}

export function createOutcomeLine(
  { action, detail, field }: ImportOutcome,
  layout: TableLayout | null,
  subject: Partial<Pick<ReportLine, "row" | "title" | "subtitle">>,
): ReportLine {
  const column = layout && field ? getHeading(layout, field) : null;
  return createLine({ action, detail, column, ...subject });
}

export function createProblemLines(
  problems: readonly ImportProblem[],
  action: "refuse" | "notice" = "refuse",
): ReportLine[] {
  return problems.map(({ row, column, message }) =>
    createLine({ action, row, column, detail: message }),
  );
}

export function countRecords(lines: readonly ReportLine[], action: ReportLine["action"]): number {
  return lines.reduce((total, line) => (line.action === action ? total + line.count : total), 0);
}
