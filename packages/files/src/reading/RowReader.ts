import { nameSchema, type IsoDate } from "@hourtide/domain";
import type { z } from "zod";
import type { SourceRow } from "./columns";
import { parseDateCell } from "./dateCells";
import { ProblemError, quoteValue, type ProblemCode } from "./problems";
import { getHeading, type TableLayout } from "./tableLayout";

const REPLACEMENT_CHARACTER = "\uFFFD";

/** Returns why `name` counts as garbled, or null if it is intact. */
export function describeGarbledName(name: string): string | null {
  if (!name.includes(REPLACEMENT_CHARACTER)) return null;
  return `${quoteValue(name)} is garbled: a letter was lost when the file was saved in the wrong encoding. Retype it, or export the file again as UTF-8.`;
}

/** Reads one row's cells by field key. A bad cell throws a ProblemError that locates it. */
export class RowReader {
  readonly rowNumber: number;
  private readonly cells: readonly string[];
  private readonly layout: TableLayout;

  constructor(row: SourceRow, layout: TableLayout) {
    this.rowNumber = row.number;
    this.cells = row.cells;
    this.layout = layout;
  }

  createError(fieldKey: string, code: ProblemCode, message: string): ProblemError {
    return new ProblemError(code, message, this.rowNumber, getHeading(this.layout, fieldKey));
  }

  /** Returns "" for an empty cell or an unmatched field. */
  getText(fieldKey: string): string {
    const columnIndex = this.layout.columns[fieldKey] ?? null;
    return columnIndex === null ? "" : (this.cells[columnIndex] ?? "");
  }

  /** Returns the cell with a spreadsheet's number formats, such as (1.5) and 1.5E+00, made plain. */
  getNumberText(fieldKey: string): string {
    return this.getText(fieldKey)
      .normalize("NFKC")
      .replace(/[−–]/, "-")
      .replace(/^\((.+)\)$/, "-$1")
      .replace(/^-?\d(?:\.\d+)?e[+-]\d+$/i, (text) => String(Number(text)));
  }

  getName(fieldKey: string): string | null {
    const name = this.getText(fieldKey).replace(/\s+/g, " ");
    if (!name) return null;
    const garbledMessage = describeGarbledName(name);
    if (garbledMessage) throw this.createError(fieldKey, "invalid-value", garbledMessage);
    return this.validateValue(fieldKey, nameSchema, name);
  }

  getDate(fieldKey: string): IsoDate | null {
    const text = this.getText(fieldKey);
    if (!text) return null;
    const date = parseDateCell(text, this.layout.dateOrder ?? "day-first");
    if (date) return date;
    const message = `${quoteValue(text)} is not a possible date. Write it like 2027-01-31.`;
    throw this.createError(fieldKey, "impossible-date", message);
  }

  getRequiredDate(fieldKey: string): IsoDate {
    const date = this.getDate(fieldKey);
    if (!date) throw this.createError(fieldKey, "missing-value", "The date is missing.");
    return date;
  }

  validateValue<T>(fieldKey: string, schema: z.ZodType<T>, value: unknown): T {
    const result = schema.safeParse(value);
    if (result.success) return result.data;
    const message = `${quoteValue(this.getText(fieldKey))} can't be used. ${result.error.issues[0]?.message}`;
    throw this.createError(fieldKey, "invalid-value", message);
  }
}
