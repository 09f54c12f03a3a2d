import { MILLISECONDS_PER_HOUR } from "@hourtide/domain";
import { unzipSync } from "fflate";
import readExcelFile from "read-excel-file/universal";
import {
  createSourceRow,
  HEADER_SEARCH_ROW_COUNT,
  selectByHeader,
  type ImportField,
  type SourceRow,
} from "./columns";
import { assertRowCount } from "./fileLimits";
import { ProblemError } from "./problems";

const MAX_UNPACKED_BYTES = 100 * 1024 * 1024;
const EPOCH_1900 = Date.UTC(1899, 11, 30);
const EPOCH_1904 = Date.UTC(1904, 0, 1);

/** Checks the limits before the XML is parsed, which takes ten times as long. */
function assertWorkbookSize(bytes: Uint8Array): void {
  let unpackedByteCount = 0;
  const worksheets = unzipSync(bytes, {
    filter: ({ name, originalSize }) => {
      unpackedByteCount += originalSize;
      if (unpackedByteCount > MAX_UNPACKED_BYTES) {
        throw new ProblemError(
          "limit-exceeded",
          "This workbook is over the limit of 100,000 rows or 100 MB of unpacked data. Split it, or save it as CSV.",
        );
      }
      return name.startsWith("xl/worksheets/");
    },
  });
  for (const worksheet of Object.values(worksheets)) {
    const filledRowEnds = new TextDecoder().decode(worksheet).match(/<\/c><\/row>/g) ?? [];
    assertRowCount(filledRowEnds.length - HEADER_SEARCH_ROW_COUNT);
  }
}

/** A workbook stores a time of day or a duration as a date just after its epoch. */
function formatDateValue(value: Date): string {
  const instant = Math.round(value.getTime() / 1000) * 1000;
  const isoText = new Date(instant).toISOString();
  if (value.getUTCFullYear() > 1904) {
    return `${isoText.slice(0, 10)} ${isoText.slice(11, 19)}`.replace(" 00:00:00", "");
  }
  const epoch = instant >= EPOCH_1904 ? EPOCH_1904 : EPOCH_1900;
  return `${Math.floor((instant - epoch) / MILLISECONDS_PER_HOUR)}${isoText.slice(13, 19)}`;
}

function formatValue(value: unknown): string {
  if (value instanceof Date) return formatDateValue(value);
  // Spreadsheets show 15 significant digits. The rest is binary rounding error.
  if (typeof value === "number") return String(Number(value.toPrecision(15)));
  return String(value ?? "");
}

/** Reads the sheet whose headings match `fields` best. */
export async function readXlsxRows(
  file: File,
  fields: readonly ImportField[],
): Promise<SourceRow[]> {
  const bytes = new Uint8Array(await file.arrayBuffer());
  try {
    assertWorkbookSize(bytes);
    const sheets = (await readExcelFile(bytes)).map(({ data }) =>
      data.flatMap((values, index) => createSourceRow(index + 1, values.map(formatValue)) ?? []),
    );
    return selectByHeader(sheets, (rows) => rows, fields) ?? [];
  } catch (error) {
    if (error instanceof ProblemError) throw error;
    throw new ProblemError(
      "unreadable-file",
      "This file can't be opened as a workbook. Save it again as .xlsx, without a password, or as CSV.",
    );
  }
}
