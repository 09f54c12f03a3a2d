import {
  compareText,
  formatDate,
  formatDateRange,
  formatHours,
  formatHundredths,
  formatWeekdayDate,
  getBatchRange,
  groupBy,
  joinDetails,
  listActivePeriods,
  planEarlierPeriods,
  sumHundredths,
  type Catalog,
  type Company,
  type Period,
  type Unstamped,
} from "@hourtide/domain";
import type { TableLayout } from "@hourtide/files";
import { formatCount, formatQuantity } from "../../../ui/formatCount";
import type { PlainHoursResult } from "../reading/fileReader.worker";
import {
  listDistinctProjects,
  listEntries,
  type AssignedEntry,
  type EntryResult,
  type FilePerson,
  type MatchedPerson,
} from "./assignEntries";
import { previewProjects } from "./createProjectJob";
import {
  createLine,
  createOutcomeLine,
  createProblemLines,
  type ImportReport,
  type ReportLine,
} from "./importReport";

export interface CompanyState extends Catalog {
  company: Company;
  periods: readonly Period[];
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
        detail: `${formatHours(sumHundredths(entries))} in ${formatQuantity(entries.length, "entry", "entries")}`,
      }),
    )
    .sort((first, second) => compareText(first.title, second.title));
}

function buildEntryLines(
  results: readonly EntryResult[],
  layout: TableLayout | null,
): ReportLine[] {
  const refusedLines = results
    .filter(({ outcome }) => outcome.action === "refuse")
    .map(({ item, outcome }) =>
      createOutcomeLine(outcome, layout, {
        row: item.source.row,
        title: item.ownerName,
        subtitle: `${formatHours(item.hundredths)} on ${formatWeekdayDate(item.date)}`,
      }),
    );
  return [
    ...summarizeByPerson(results, "add"),
    ...summarizeByPerson(results, "keep"),
    ...refusedLines,
  ];
}

function listUnmatchedLines({ displayName, email, rows }: FilePerson): ReportLine[] {
  const detail = "Nobody in the company is matched to this person.";
  return [...new Set(rows.map(({ row }) => row))].map((row) =>
    createLine({ action: "refuse", row, title: displayName || email, detail }),
  );
}

/** These lines have a count of 0, because the report's figures count entries. */
function listNewProjectLines(entries: readonly AssignedEntry[], catalog: Catalog): ReportLine[] {
  return previewProjects(listDistinctProjects(entries), catalog)
    .filter(({ outcome }) => outcome.action === "add")
    .map(({ item: { project }, outcome }) =>
      createLine({
        action: "add",
        count: 0,
        title: project.projectName ?? "",
        subtitle: project.accountName,
        detail: joinDetails("New project", outcome.detail),
      }),
    );
}

/** Returns the periods that `entries` need before the company's first one. */
export function listNewPeriods(
  entries: readonly AssignedEntry[],
  { company, periods }: CompanyState,
): Unstamped<Period>[] {
  const [firstPeriod] = listActivePeriods(periods);
  if (!firstPeriod || entries.length === 0) return [];
  return planEarlierPeriods(company, getBatchRange(entries).startDate, firstPeriod.startDate);
}

function describeNewPeriods(newPeriods: readonly Unstamped<Period>[]): ImportReport["facts"] {
  if (!newPeriods[0]) return [];
  const value = `${formatCount(newPeriods.length)}, back to ${formatDate(newPeriods[0].startDate)}`;
  return [{ label: "New periods", value }];
}

export function buildHoursReport(
  { problems, warnings, layout }: PlainHoursResult,
  people: readonly MatchedPerson[],
  results: readonly EntryResult[],
  state: CompanyState,
): ImportReport {
  const addedEntries = listEntries(results, "add");
  const newProjectLines = listNewProjectLines(addedEntries, state);
  const newRecordCounts = {
    "New people": people.filter(({ match }) => match === "new").length,
    "New projects": newProjectLines.length,
  };
  return {
    lines: [
      ...createProblemLines(problems),
      ...createProblemLines(warnings, "notice"),
      ...people.filter(({ match }) => !match).flatMap(listUnmatchedLines),
      ...buildEntryLines(results, layout),
      ...newProjectLines,
    ],
    facts: [
      { label: "New hours", value: formatHundredths(sumHundredths(addedEntries)) },
      ...Object.entries(newRecordCounts)
        .filter(([, count]) => count > 0)
        .map(([label, count]) => ({ label, value: formatCount(count) })),
      ...describeNewPeriods(listNewPeriods(addedEntries, state)),
    ],
  };
}
