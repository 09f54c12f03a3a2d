import type { Client } from "@hourtide/client";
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

export interface Progress {
  label: string;
  value: number;
  max: number;
}

export type ProgressListener = (progress: Progress) => void;

/** What each kind of import hands to the preview. `run` is harmless to repeat. */
export interface ImportJob {
  /** An extra step that the administrator can opt into. */
  option?: { label: string; hint: string };
  preview: (onProgress: ProgressListener) => Promise<ImportReport>;
  run: (onProgress: ProgressListener, isOptionChosen: boolean) => Promise<ImportReport>;
}

export interface ImportTarget {
  client: Client;
  companyId: string;
  sourceName: string;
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

export interface ItemResult<Item, Outcome = ImportOutcome> {
  item: Item;
  outcome: Outcome;
}

export function pairOutcomes<Item, Outcome>(
  items: readonly Item[],
  outcomes: readonly Outcome[],
): ItemResult<Item, Outcome>[] {
  return items.map((item, index) => {
    const outcome = outcomes[index];
    if (!outcome) throw new Error(`Got ${outcomes.length} outcomes for ${items.length} items.`);
    return { item, outcome };
  });
}

/** Sends one batch at a time, and pairs each item with its outcome. */
export async function sendBatches<Item, Outcome>(
  label: string,
  batches: readonly Item[][],
  onProgress: ProgressListener,
  sendBatch: (batch: Item[]) => Promise<{ outcomes: Outcome[] }>,
): Promise<ItemResult<Item, Outcome>[]> {
  const max = batches.reduce((total, batch) => total + batch.length, 0);
  const results: ItemResult<Item, Outcome>[] = [];
  for (const batch of batches) {
    onProgress({ label, value: results.length, max });
    results.push(...pairOutcomes(batch, (await sendBatch(batch)).outcomes));
  }
  return results;
}
