import {
  buildHoursRow,
  reportEntrySchema,
  reportPersonSchema,
  reportTimesheetSchema,
  type OperationReply,
  type ParsedRequest,
} from "@hourtide/domain";
import { CompanyReader } from "../platform/companyStore";
import { loadReportPeriods } from "./loadReportPeriods";
import { getPageSize, loadPeoplePage } from "./peoplePages";
import { loadEntries, loadTimesheets } from "./reportReads";

const PERSON_DAYS_PER_PAGE = 12_000;

export async function listHours({
  companyId,
  range,
  cursor,
}: ParsedRequest<"listHours">): Promise<OperationReply<"listHours">> {
  const reader = new CompanyReader(companyId);
  const { periods } = await loadReportPeriods(reader, range);
  const pageSize = getPageSize(range, PERSON_DAYS_PER_PAGE);

  return loadPeoplePage(reader, { cursor, pageSize }, async (members) => {
    const [entries, timesheets] = await Promise.all([
      loadEntries(reader, reportEntrySchema, { members, periods }, range),
      loadTimesheets(reader, reportTimesheetSchema, { members, periods }),
    ]);
    return members
      .map((member) =>
        buildHoursRow(
          reportPersonSchema.parse(member),
          entries.get(member.userId) ?? [],
          timesheets.get(member.userId) ?? [],
        ),
      )
      .filter(({ projects }) => projects.length > 0);
  });
}
