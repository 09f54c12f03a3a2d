import {
  getProjectKey,
  IMPORT_ROW_LIMITS,
  personImportSchema,
  RefusalError,
  splitIntoImportBatches,
  type EntryImport,
} from "@hourtide/domain";
import type { PlainHoursResult } from "../reading/fileReader.worker";
import {
  assignEntries,
  listDistinctProjects,
  listEntries,
  type AssignedEntry,
  type EntryResult,
  type KeyedProject,
  type MatchedPerson,
} from "./assignEntries";
import { buildHoursReport, listNewPeriods, type CompanyState } from "./buildHoursReport";
import { sendPeople } from "./createPeopleJob";
import { previewProjects, sendProjects, type ProjectResult } from "./createProjectJob";
import type { ImportJob, ImportTarget, ProgressListener } from "./importJob";
import type { ImportReport } from "./importReport";
import { listMissingHours } from "./listMissingHours";
import { lockHistory } from "./lockHistory";
import { sendBatches } from "./sendBatches";

const IMPORT_BATCH_SIZE = 500;
/** A preview holds no locks and writes nothing, so it uses the largest allowed request. */
const PREVIEW_BATCH_SIZE = IMPORT_ROW_LIMITS.entries;

function sendEntries(
  label: string,
  batches: readonly AssignedEntry[][],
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

  return sendBatches(label, batches, onProgress, (batch) => sendBatch(batch.map(toEntryImport)));
}

export function createHoursJob(
  target: ImportTarget,
  file: PlainHoursResult,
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

  async function previewImport(onProgress: ProgressListener): Promise<ImportReport> {
    const results = await sendEntries(
      "Checking entries",
      splitIntoImportBatches(previewEntries, PREVIEW_BATCH_SIZE),
      plannedProjects,
      onProgress,
      (entries) => client.callOperation("previewHoursImport", { companyId, entries }),
    );
    requiredProjects = listDistinctProjects(listEntries(results, "add"));
    return buildHoursReport(file, people, results, state);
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
    const assignedEntries = assignEntries(people, (email) => newUserIds.get(email));
    const results = await sendEntries(
      "Importing entries",
      splitIntoImportBatches(assignedEntries, IMPORT_BATCH_SIZE),
      [...plannedProjects, ...(await sendProjects(target, requiredProjects, onProgress))],
      onProgress,
      (entries) => client.callOperation("importHours", { companyId, sourceName, entries }),
    );
    const report = buildHoursReport(file, people, results, state);
    if (!shouldLock) return report;
    const history = {
      entryResults: results,
      missingHours: listMissingHours(file, people, results),
      periods: [...listNewPeriods(previewEntries, state), ...state.periods],
    };
    const { lines, facts } = await lockHistory(target, history, onProgress);
    return { lines: [...report.lines, ...lines], facts: [...report.facts, ...facts] };
  }

  return {
    option: {
      label: "Lock these hours as already approved",
      hint: "Locks each past timesheet that holds only this file's hours and has no skipped row, except your own. Nobody is notified, and no further file can add to it.",
    },
    preview: previewImport,
    run: runImport,
  };
}
