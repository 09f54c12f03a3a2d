import {
  formatDate,
  formatHundredths,
  getBatchRange,
  getProjectKey,
  listActivePeriods,
  personImportSchema,
  planEarlierPeriods,
  RefusalError,
  splitIntoImportBatches,
  sumHundredths,
  type Catalog,
  type Company,
  type EntryImport,
  type Membership,
  type Period,
  type PersonReference,
  type ProjectImport,
} from "@hourtide/domain";
import { formatCount, formatQuantity } from "../../../ui/formatCount";
import type { PlainHoursResult, PlainHoursRow } from "../reading/fileReader.worker";
import { sendPeople } from "./createPeopleJob";
import { previewProjects, sendProjects, type ProjectResult } from "./createProjectJob";
import { buildEntryLines, listEntries, type AssignedEntry, type EntryResult } from "./hoursReport";
import {
  createLine,
  createProblemLines,
  sendBatches,
  type ImportJob,
  type ImportReport,
  type ImportTarget,
  type ProgressListener,
  type ReportLine,
} from "./importJob";
import { lockHistory } from "./lockHistory";

const ENTRY_BATCH_SIZE = 500;

/** Someone whom the file names, with their entries. */
export interface FilePerson extends PersonReference {
  key: string;
  rows: PlainHoursRow[];
}

export interface MatchedPerson extends FilePerson {
  /** Null leaves the person's entries out. */
  match: Membership | "new" | null;
}

interface CompanyState extends Catalog {
  company: Company;
  periods: readonly Period[];
}

interface KeyedProject {
  key: string;
  project: ProjectImport;
}

function listDistinctProjects(entries: readonly AssignedEntry[]): KeyedProject[] {
  const rowsByNames = new Map(
    entries.map(({ source }) => [`${source.accountName}\n${source.projectName}`, source]),
  );
  return [...rowsByNames.values()].map(({ accountName, projectName }) => ({
    key: getProjectKey(accountName, projectName),
    project: { accountName, projectName, active: null },
  }));
}

function assignEntries(
  people: readonly MatchedPerson[],
  getNewUserId: (email: string) => string | null | undefined,
): AssignedEntry[] {
  return people.flatMap(({ match, email, displayName, rows }) => {
    const userId = match === "new" ? getNewUserId(email) : match?.userId;
    if (!match || !userId) return [];
    const ownerName = match === "new" ? displayName || email : match.displayName;
    return rows.map((source) => ({
      source,
      userId,
      ownerName,
      date: source.date,
      hundredths: source.hundredths,
    }));
  });
}

function listUnmatchedLines(people: readonly MatchedPerson[]): ReportLine[] {
  const detail = "Nobody in the company is matched to this person.";
  return people
    .filter(({ match }) => !match)
    .flatMap(({ displayName, email, rows }) =>
      rows.map(({ row }) =>
        createLine({ action: "refuse", row, title: displayName || email, detail }),
      ),
    );
}

function sendEntries(
  label: string,
  entries: readonly AssignedEntry[],
  projects: readonly ProjectResult<KeyedProject>[],
  onProgress: ProgressListener,
  sendBatch: (entries: EntryImport[]) => Promise<{ outcomes: EntryResult["outcome"][] }>,
): Promise<EntryResult[]> {
  const projectIds = new Map(projects.map(({ item, outcome }) => [item.key, outcome.projectId]));

  function toEntryImport({ source, userId }: AssignedEntry): EntryImport {
    const { date, hundredths, startAt, endAt, timeZone, note } = source;
    const projectKey = getProjectKey(source.accountName, source.projectName);
    const projectId = projectIds.get(projectKey);
    if (!projectId) throw new Error(`No projectId for projectKey "${projectKey}".`);
    return { userId, projectId, projectKey, date, hundredths, startAt, endAt, timeZone, note };
  }

  const batches = splitIntoImportBatches(entries, ENTRY_BATCH_SIZE);
  return sendBatches(label, batches, onProgress, (batch) => sendBatch(batch.map(toEntryImport)));
}

function listFacts(
  addedEntries: readonly AssignedEntry[],
  newPersonCount: number,
  state: CompanyState,
): ImportReport["facts"] {
  if (addedEntries.length === 0) return [];
  const facts = [{ label: "New hours", value: formatHundredths(sumHundredths(addedEntries)) }];
  const newProjects = previewProjects(listDistinctProjects(addedEntries), state).filter(
    ({ outcome }) => outcome.action === "add",
  );
  const { startDate } = getBatchRange(addedEntries);
  const firstStartDate = listActivePeriods(state.periods)[0]?.startDate ?? startDate;
  const newPeriods = planEarlierPeriods(state.company, startDate, firstStartDate);

  if (newPersonCount > 0) facts.push({ label: "New people", value: formatCount(newPersonCount) });
  if (newProjects.length > 0)
    facts.push({ label: "New projects", value: formatCount(newProjects.length) });
  if (newPeriods[0]) {
    const value = `${formatQuantity(newPeriods.length, "period")} from ${formatDate(newPeriods[0].startDate)}`;
    facts.push({ label: "New earlier periods", value });
  }
  return facts;
}

export function createHoursJob(
  target: ImportTarget,
  { problems, warnings, layout }: PlainHoursResult,
  people: readonly MatchedPerson[],
  state: CompanyState,
): ImportJob {
  const { client, companyId, sourceName } = target;
  const newPeople = people
    .filter(({ match }) => match === "new")
    .map(({ email, displayName }) => ({
      person: personImportSchema.parse({ email, displayName: displayName || email }),
    }));
  const previewEntries = assignEntries(people, () => crypto.randomUUID());
  const plannedProjects = previewProjects(listDistinctProjects(previewEntries), state);
  // The preview narrows this list, so that no project is created for entries that are left out.
  let requiredProjects = plannedProjects.map(({ item }) => item);

  function buildReport(results: readonly EntryResult[]): ImportReport {
    return {
      lines: [
        ...createProblemLines(problems),
        ...createProblemLines(warnings, "notice"),
        ...listUnmatchedLines(people),
        ...buildEntryLines(results, layout),
      ],
      facts: listFacts(listEntries(results, "add"), newPeople.length, state),
    };
  }

  async function previewImport(onProgress: ProgressListener): Promise<ImportReport> {
    const results = await sendEntries(
      "Checking entries",
      previewEntries,
      plannedProjects,
      onProgress,
      (entries) => client.callOperation("previewHoursImport", { companyId, entries }),
    );
    requiredProjects = listDistinctProjects(listEntries(results, "add"));
    return buildReport(results);
  }

  async function runImport(
    onProgress: ProgressListener,
    shouldLock: boolean,
  ): Promise<ImportReport> {
    const newUserIds = new Map<string, string>();
    for (const { item, outcome } of await sendPeople(target, newPeople, onProgress)) {
      if (!outcome.userId)
        throw new RefusalError("item-changed", `${item.person.email}: ${outcome.detail}`);
      newUserIds.set(item.person.email, outcome.userId);
    }
    const results = await sendEntries(
      "Importing entries",
      assignEntries(people, (email) => newUserIds.get(email)),
      [...plannedProjects, ...(await sendProjects(target, requiredProjects, onProgress))],
      onProgress,
      (entries) => client.callOperation("importHours", { companyId, sourceName, entries }),
    );
    const report = buildReport(results);
    if (!shouldLock) return report;
    const { lines, facts } = await lockHistory(target, results, onProgress);
    return { lines: [...report.lines, ...lines], facts: [...report.facts, ...facts] };
  }

  return {
    option: {
      label: "Lock these hours as already approved",
      hint: "Locks each past timesheet that holds only this file's hours, except your own. Nobody is notified, and no further file can add to it.",
    },
    preview: previewImport,
    run: runImport,
  };
}
