import {
  applyDailyLimit,
  checkListedEntryCount,
  listedEntrySchema,
  reportEntrySchema,
  reportPersonSchema,
  reportTimesheetSchema,
  type DateRange,
  type OperationReply,
  type ParsedRequest,
} from "@hourtide/domain";
import { CompanyReader } from "../platform/companyStore";
import { loadReportPeriods } from "./loadReportPeriods";
import { getPageSize, loadPeoplePage } from "./peoplePages";
import { loadEntries, loadTimesheets } from "./reportReads";

const PERSON_DAYS_PER_PAGE = 5_000;

const storedEntrySchema = reportEntrySchema.extend(listedEntrySchema.shape);

async function countEntries(reader: CompanyReader, range: DateRange): Promise<number> {
  const snapshot = await reader
    .getCollection("timeEntries")
    .where("deleted", "==", false)
    .where("date", ">=", range.startDate)
    .where("date", "<=", range.endDate)
    // Selects the index that the query for the last recorded date already needs.
    .orderBy("date", "desc")
    .count()
    .get();
  return snapshot.data().count;
}

export async function listEntries({
  companyId,
  range,
  cursor,
}: ParsedRequest<"listEntries">): Promise<OperationReply<"listEntries">> {
  const reader = new CompanyReader(companyId);
  const { periods } = await loadReportPeriods(reader, range);
  if (cursor === null) checkListedEntryCount(await countEntries(reader, range));
  const pageSize = getPageSize(range, PERSON_DAYS_PER_PAGE);

  return loadPeoplePage(reader, { cursor, pageSize }, async (members) => {
    const [entriesByUserId, timesheetsByUserId] = await Promise.all([
      loadEntries(reader, storedEntrySchema, { members, periods }, range),
      loadTimesheets(reader, reportTimesheetSchema, { members, periods }),
    ]);
    return members.flatMap((member) => {
      const { counted } = applyDailyLimit(entriesByUserId.get(member.userId) ?? []);
      if (counted.length === 0) return [];
      return {
        person: reportPersonSchema.parse(member),
        entries: counted.map((entry) => listedEntrySchema.parse(entry)),
        timesheets: timesheetsByUserId.get(member.userId) ?? [],
      };
    });
  });
}
