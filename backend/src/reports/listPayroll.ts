import {
  belongsInPayroll,
  buildPayrollRow,
  createOpenTimesheet,
  createWorkCalendar,
  getTimesheetId,
  groupBy,
  indexById,
  isStoredTotalExact,
  listLockDifferences,
  listPayrollItems,
  reportEntrySchema,
  reportPersonSchema,
  timesheetSchema,
  type DateRange,
  type Membership,
  type ParsedRequest,
  type PayrollRecords,
  type PayrollRow,
  type ReportPage,
  type Timesheet,
} from "@hourtide/domain";
import { CompanyReader } from "../platform/companyStore";
import { loadReportPeriods, type ReportPeriods } from "./loadReportPeriods";
import { getPageSize, loadPeoplePage } from "./peoplePages";
import { loadLeave, loadTimesheets, selectRecords } from "./reportReads";

const PERSON_DAYS_PER_PAGE = 12_000;

const storedTimesheetSchema = timesheetSchema.omit({ changedAt: true, lastEvent: true });

type TimesheetFilter = (timesheet: Pick<Timesheet, "lockedFigures">) => boolean;

/** Returns the members' timesheets of `periods`, and the entries that their totals need. */
async function loadWorkedTime(
  reader: CompanyReader,
  members: readonly Membership[],
  range: DateRange,
  { periods, periodsRange }: ReportPeriods,
  includesTimesheet: TimesheetFilter,
): Promise<Pick<PayrollRecords, "timesheets" | "entries">> {
  const storedByUserId = await loadTimesheets(reader, storedTimesheetSchema, members, periodsRange);
  const storedById = indexById([...storedByUserId.values()].flat());
  const timesheets = periods
    .flatMap((period) =>
      members.map(
        ({ userId }) =>
          storedById.get(getTimesheetId(userId, period.id)) ?? createOpenTimesheet(userId, period),
      ),
    )
    .filter(includesTimesheet);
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

async function loadPayrollPage(
  { companyId, range, cursor }: ParsedRequest<"listPayroll">,
  includesTimesheet: TimesheetFilter,
): Promise<ReportPage<PayrollRow>> {
  const reader = new CompanyReader(companyId);
  const [company, holidays, reportPeriods] = await Promise.all([
    reader.getCompany(),
    reader.list("companyHolidays"),
    loadReportPeriods(reader, range),
  ]);
  const pageSize = getPageSize(reportPeriods.periodsRange, PERSON_DAYS_PER_PAGE);

  return loadPeoplePage(reader, { cursor, pageSize }, async (members) => {
    const [{ timesheets, entries }, leaveByUserId] = await Promise.all([
      loadWorkedTime(reader, members, range, reportPeriods, includesTimesheet),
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

export function listPayroll(
  request: ParsedRequest<"listPayroll">,
): Promise<ReportPage<PayrollRow>> {
  return loadPayrollPage(request, () => true);
}

export async function listLockChanges(
  request: ParsedRequest<"listLockChanges">,
): Promise<ReportPage<PayrollRow>> {
  const [page, leaveTypes] = await Promise.all([
    loadPayrollPage(request, ({ lockedFigures }) => lockedFigures !== null),
    new CompanyReader(request.companyId).list("leaveTypes"),
  ]);
  const items = listPayrollItems(leaveTypes);
  const rows = page.rows.filter(({ timesheets }) =>
    timesheets.some(({ lock }) => listLockDifferences(lock, items).length > 0),
  );
  return { ...page, rows };
}
