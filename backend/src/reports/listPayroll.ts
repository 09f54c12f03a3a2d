import {
  belongsInPayroll,
  buildPayrollRow,
  createOpenTimesheet,
  createWorkCalendar,
  getTimesheetId,
  groupBy,
  indexById,
  isStoredTotalExact,
  reportEntrySchema,
  reportPersonSchema,
  timesheetSchema,
  type DateRange,
  type Membership,
  type OperationReply,
  type ParsedRequest,
  type PayrollRecords,
} from "@hourtide/domain";
import { CompanyReader } from "../platform/companyStore";
import { loadReportPeriods, type ReportPeriods } from "./loadReportPeriods";
import { getPageSize, loadPeoplePage } from "./peoplePages";
import { loadLeave, loadTimesheets, selectRecords } from "./reportReads";

const PERSON_DAYS_PER_PAGE = 12_000;

const storedTimesheetSchema = timesheetSchema.omit({ changedAt: true, lastEvent: true });

/** Returns every member's timesheet of every period, and the entries that their totals need. */
async function loadWorkedTime(
  reader: CompanyReader,
  members: readonly Membership[],
  range: DateRange,
  { periods, periodsRange }: ReportPeriods,
): Promise<Pick<PayrollRecords, "timesheets" | "entries">> {
  const storedByUserId = await loadTimesheets(reader, storedTimesheetSchema, members, periodsRange);
  const storedById = indexById([...storedByUserId.values()].flat());
  const timesheets = periods.flatMap((period) =>
    members.map(
      ({ userId }) =>
        storedById.get(getTimesheetId(userId, period.id)) ?? createOpenTimesheet(userId, period),
    ),
  );
  const untotalledByPeriodId = groupBy(
    timesheets.filter((timesheet) => !isStoredTotalExact(timesheet, range)),
    ({ periodId }) => periodId,
  );
  const entryLists = await Promise.all(
    [...untotalledByPeriodId].map(([periodId, untotalled]) => {
      const userIds = untotalled.map(({ userId }) => userId);
      const query = reader
        .getCollection("timeEntries")
        .where("userId", "in", userIds)
        .where("periodId", "==", periodId);
      return selectRecords(reportEntrySchema, query);
    }),
  );
  return { timesheets, entries: entryLists.flat() };
}

export async function listPayroll({
  companyId,
  range,
  cursor,
}: ParsedRequest<"listPayroll">): Promise<OperationReply<"listPayroll">> {
  const reader = new CompanyReader(companyId);
  const [company, holidays, reportPeriods] = await Promise.all([
    reader.getCompany(),
    reader.list("companyHolidays"),
    loadReportPeriods(reader, range),
  ]);
  const pageSize = getPageSize(reportPeriods.periodsRange, PERSON_DAYS_PER_PAGE);

  return loadPeoplePage(reader, { cursor, pageSize }, async (members) => {
    const [{ timesheets, entries }, leaveByUserId] = await Promise.all([
      loadWorkedTime(reader, members, range, reportPeriods),
      loadLeave(reader, members, reportPeriods.periodsRange),
    ]);
    const timesheetsByUserId = groupBy(timesheets, ({ userId }) => userId);
    const entriesByUserId = groupBy(entries, ({ userId }) => userId);
    return members
      .map((member) =>
        buildPayrollRow(reportPersonSchema.parse(member), range, {
          calendar: createWorkCalendar(company, member, holidays),
          timesheets: timesheetsByUserId.get(member.userId) ?? [],
          entries: entriesByUserId.get(member.userId) ?? [],
          leaveRequests: leaveByUserId.get(member.userId) ?? [],
        }),
      )
      .filter((row) => belongsInPayroll(row, range));
  });
}
