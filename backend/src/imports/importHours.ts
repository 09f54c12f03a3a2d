import {
  EARLIEST_IMPORT_DATE,
  formatDateRange,
  formatHours,
  getBatchRange,
  getLaterDate,
  groupBy,
  identifyEntries,
  listBatchUserIds,
  planEarlierPeriods,
  planHoursImport,
  RefusalError,
  sumHundredths,
  type EntryImport,
  type OperationReply,
  type ParsedRequest,
  type Period,
  type PlannedEntry,
  type Unstamped,
} from "@hourtide/domain";
import { FieldValue } from "firebase-admin/firestore";
import { loadPeriodsInRange, requireActivePeriod } from "../periods/readPeriods";
import { CompanyReader, runCompanyTransaction } from "../platform/companyStore";
import type { MemberContext } from "../platform/handlers";
import { hashText } from "../platform/secrets";
import { loadBatchEntries, loadBatchTimesheets } from "./loadBatchRecords";
import { recordImport } from "./recordImport";

async function getFirstPeriod(reader: CompanyReader): Promise<Period> {
  const [firstPeriod] = await reader.list("periods", (query) =>
    query.where("retired", "==", false).orderBy("endDate").limit(1),
  );
  return requireActivePeriod(firstPeriod);
}

async function planBatch(
  reader: CompanyReader,
  batch: readonly EntryImport[],
): Promise<{ plan: PlannedEntry[]; missingPeriods: Unstamped<Period>[] }> {
  const range = getBatchRange(batch);
  const entries = identifyEntries(batch, hashText);
  const firstPeriod = await getFirstPeriod(reader);
  // An entry is only ever stored in a period, and the first period is never retired. So a row with
  // an earlier date was never imported, and its day is empty.
  const entriesToLookUp = entries.filter(({ date }) => date >= firstPeriod.startDate);
  const [company, storedPeriods, entriesInRange] = await Promise.all([
    reader.getCompany(),
    loadPeriodsInRange(reader, range),
    loadBatchEntries(reader, listBatchUserIds(entriesToLookUp), getBatchRange(entriesToLookUp)),
  ]);
  const idsInRange = new Set(entriesInRange.map(({ id }) => id));
  const otherIds = entriesToLookUp.map(({ id }) => id).filter((id) => !idsInRange.has(id));
  const [timesheets, movedEntries] = await Promise.all([
    loadBatchTimesheets(reader, batch, storedPeriods),
    // An imported entry may since have been moved to a date outside the range.
    reader.findMany("timeEntries", otherIds),
  ]);
  const earliestDate = getLaterDate(range.startDate, EARLIEST_IMPORT_DATE);
  const missingPeriods = planEarlierPeriods(company, earliestDate, firstPeriod.startDate);
  const plan = planHoursImport(entries, {
    entries: [...entriesInRange, ...movedEntries.values()],
    periods: [...missingPeriods, ...storedPeriods],
    timesheets: [...timesheets.values()],
  });
  return { plan, missingPeriods };
}

function toReply(plan: readonly PlannedEntry[]): OperationReply<"importHours"> {
  return { outcomes: plan.map(({ outcome, periodId }) => ({ ...outcome, periodId })) };
}

export async function previewHoursImport({
  companyId,
  entries,
}: ParsedRequest<"previewHoursImport">): Promise<OperationReply<"previewHoursImport">> {
  return toReply((await planBatch(new CompanyReader(companyId), entries)).plan);
}

export function importHours(
  { companyId, sourceName, entries }: ParsedRequest<"importHours">,
  context: MemberContext,
): Promise<OperationReply<"importHours">> {
  const { actor, clock } = context;
  return runCompanyTransaction(companyId, async (store) => {
    const [{ plan, missingPeriods }, owners, projects] = await Promise.all([
      planBatch(store, entries),
      store.findMany("memberships", listBatchUserIds(entries)),
      store.findMany(
        "projects",
        entries.map(({ projectId }) => projectId),
      ),
    ]);
    const added = plan.flatMap(({ entry, outcome, periodId }) =>
      outcome.action === "add" && periodId ? { ...entry, periodId } : [],
    );
    if (added.length === 0) return toReply(plan);
    if (added.some(({ userId }) => !owners.has(userId))) throw new RefusalError("not-found");
    if (added.some(({ projectId }) => !projects.has(projectId))) {
      throw new RefusalError("no-such-project");
    }

    const { startDate } = getBatchRange(added);
    for (const period of missingPeriods) {
      if (period.endDate >= startDate) store.save("periods", period);
    }
    for (const entry of added) {
      const { projectKey, occurrence, ...fields } = entry;
      store.save("timeEntries", {
        ...fields,
        deleted: false,
        enteredBy: actor.userId,
        enteredByName: entry.userId === actor.userId ? null : actor.displayName,
        updatedAt: clock.now(),
        createdAt: FieldValue.serverTimestamp(),
      });
    }
    const totals = [...groupBy(added, ({ userId }) => userId)].map(([userId, ownEntries]) => ({
      label: owners.get(userId)?.displayName ?? "",
      after: `${formatHours(sumHundredths(ownEntries))}, ${formatDateRange(getBatchRange(ownEntries))}`,
    }));
    recordImport(store, context, `Imported hours from ${sourceName}`, totals);
    return toReply(plan);
  });
}
