import {
  formatDateRange,
  formatHundredths,
  formatWeekdayDate,
  getBatchRange,
  groupBy,
  sumHundredths,
  type OperationReply,
} from "@hourtide/domain";
import type { TableLayout } from "@hourtide/files";
import { compareText } from "../../../ui/compareText";
import { formatQuantity } from "../../../ui/formatCount";
import type { PlainHoursRow } from "../reading/fileReader.worker";
import { createLine, createOutcomeLine, type ItemResult, type ReportLine } from "./importJob";

/** An entry of the file with the person whom it is imported for. */
export interface AssignedEntry extends Pick<PlainHoursRow, "date" | "hundredths"> {
  source: PlainHoursRow;
  userId: string;
  ownerName: string;
}

export type EntryResult = ItemResult<
  AssignedEntry,
  OperationReply<"importHours">["outcomes"][number]
>;

export function listEntries(
  results: readonly EntryResult[],
  action: "add" | "keep",
): AssignedEntry[] {
  return results.filter(({ outcome }) => outcome.action === action).map(({ item }) => item);
}

/** Gives each person one line, whose total can be compared with the old tool's. */
function summarizeByPerson(results: readonly EntryResult[], action: "add" | "keep"): ReportLine[] {
  return [...groupBy(listEntries(results, action), ({ userId }) => userId).values()]
    .map((entries) =>
      createLine({
        action,
        count: entries.length,
        title: entries[0]?.ownerName ?? "",
        subtitle: formatDateRange(getBatchRange(entries)),
        detail: `${formatHundredths(sumHundredths(entries))} h in ${formatQuantity(entries.length, "entry", "entries")}`,
      }),
    )
    .sort((first, second) => compareText(first.title, second.title));
}

export function buildEntryLines(
  results: readonly EntryResult[],
  layout: TableLayout | null,
): ReportLine[] {
  const refusedLines = results
    .filter(({ outcome }) => outcome.action === "refuse")
    .map(({ item, outcome }) =>
      createOutcomeLine(outcome, layout, {
        row: item.source.row,
        title: item.ownerName,
        subtitle: `${formatHundredths(item.hundredths)} h on ${formatWeekdayDate(item.date)}`,
      }),
    );
  return [
    ...summarizeByPerson(results, "add"),
    ...summarizeByPerson(results, "keep"),
    ...refusedLines,
  ];
}
