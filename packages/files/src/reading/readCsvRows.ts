import Papa from "papaparse";
import { unescapeFormula } from "../writing/formulaEscapes";
import {
  createSourceRow,
  HEADER_SEARCH_ROW_COUNT,
  selectByHeader,
  type ImportField,
  type SourceRow,
} from "./columns";
import { assertRowCount } from "./fileLimits";
import { ProblemError } from "./problems";
import { readText } from "./readText";

const DELIMITERS = [",", ";", "\t", "|"];
const PREVIEW_LENGTH = 50_000;

function previewRows(text: string, delimiter: string): SourceRow[] {
  const { data } = Papa.parse<string[]>(text.slice(0, PREVIEW_LENGTH), { delimiter });
  return data.flatMap((values, index) => createSourceRow(index + 1, values) ?? []);
}

/** Papa Parse treats a quote as an opening quote only if no space precedes it. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  if (!text.includes(' "')) return text;
  const quotedField = new RegExp(`(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*")`, "gm");
  return text.replace(quotedField, "$1$2");
}

/** Uses the delimiter that reveals the header. Titles and decimal commas break auto-detection. */
export async function readCsvRows(
  file: File,
  fields: readonly ImportField[],
): Promise<SourceRow[]> {
  const text = await readText(file);
  const delimiter =
    selectByHeader(DELIMITERS, (candidate) => previewRows(text, candidate), fields) ?? ",";

  const rows: SourceRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(removeSpacesBeforeQuotes(text.trimEnd(), delimiter), {
    delimiter,
    newline: "\n",
    step: ({ data, errors }) => {
      rowNumber += 1;
      if (errors.length > 0) {
        throw new ProblemError(
          "unreadable-file",
          `A quotation mark in row ${rowNumber} is not closed where its cell ends, so the rows after it can't be told apart. Fix that cell and choose the file again.`,
          rowNumber,
        );
      }
      const row = createSourceRow(rowNumber, data.map(unescapeFormula));
      if (row) rows.push(row);
      assertRowCount(rows.length - HEADER_SEARCH_ROW_COUNT);
    },
  });
  return rows;
}
