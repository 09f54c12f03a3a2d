import {
  buildPayrollRow,
  createWorkCalendar,
  groupBy,
  indexById,
  isStoredTotalExact,
  listLockDifferences,
  listPayrollItems,
  reportEntrySchema,
  reportPersonSchema,
  resolveTimesheet,
  timesheetSchema,
  type DateRange,
  type ParsedRequest,
  type PayrollRecords,
  type PayrollRow,
  type Period,
  type ReportEntry,
  type ReportPage,
  type Timesheet,
} from "@hourtide/domain";
import { CompanyReader } from "../platform/companyStore";
import { MAX_IN_FILTER_VALUES } from "../platform/queryLimits";
import { loadReportPeriods } from "./loadReportPeriods";
import { getPageSize, loadPeoplePage } from "./peoplePages";
import {
  loadEntries,
  loadLeave,
  loadMembersEntries,
  loadTimesheets,
  type PageScope,
} from "./reportReads";

const PERSON_DAYS_PER_PAGE = 12_000;

const storedTimesheetSchema = timesheetSchema.omit({ changedAt: true, lastEvent: true });

type TimesheetFilter = (timesheet: Pick<Timesheet, "lockedFigures">) => boolean;

/** Returns at least the entries of `userIds` in `period`: theirs alone if one query can name them. */
async function loadPeriodEntries(
  reader: CompanyReader,
  members: PageScope["members"],
  period: Period,
  userIds: string[],
): Promise<ReportEntry[]> {
  if (userIds.length === 0) return [];
  if (userIds.length > MAX_IN_FILTER_VALUES || userIds.length === members.length) {
    const entriesByUserId = await loadEntries(
      reader,
      reportEntrySchema,
      { members, periods: [period] },
      period,
    );
    return [...entriesByUserId.values()].flat();
  }
  return loadMembersEntries(reader, userIds, period.id);
}

/** Returns the timesheets of `scope`, and the entries that their totals in `range` need. */
async function loadWorkedTime(
  reader: CompanyReader,
  scope: PageScope,
  range: DateRange,
  includesTimesheet: TimesheetFilter,
): Promise<Pick<PayrollRecords, "timesheets" | "entries">> {
  const { members, periods } = scope;
  const storedByUserId = await loadTimesheets(reader, storedTimesheetSchema, scope);
  const storedById = indexById([...storedByUserId.values()].flat());
  const timesheets = periods
    .flatMap((period) => members.map(({ userId }) => resolveTimesheet(storedById, userId, period)))
    .filter(includesTimesheet);
  const untotalledByPeriodId = groupBy(
    timesheets.filter((timesheet) => !isStoredTotalExact(timesheet, range)),
    ({ periodId }) => periodId,
  );
  const entryLists = await Promise.all(
    periods.map((period) => {
      const userIds = untotalledByPeriodId.get(period.id)?.map(({ userId }) => userId) ?? [];
      return loadPeriodEntries(reader, members, period, userIds);
    }),
  );
  return { timesheets, entries: entryLists.flat() };
}

async function loadPayrollPage(
  { companyId, range, cursor }: ParsedRequest<"listPayroll">,
  includesTimesheet: TimesheetFilter,
): Promise<ReportPage<PayrollRow>> {
  const reader = new CompanyReader(companyId);
  const [company, holidays, { periods, periodsRange }] = await Promise.all([
    reader.getCompany(),
    reader.list("companyHolidays"),
    loadReportPeriods(reader, range),
  ]);
  const pageSize = getPageSize(periodsRange, PERSON_DAYS_PER_PAGE);

  return loadPeoplePage(reader, { cursor, pageSize }, async (members) => {
    const [{ timesheets, entries }, leaveByUserId] = await Promise.all([
      loadWorkedTime(reader, { members, periods }, range, includesTimesheet),
      loadLeave(reader, members, periodsRange),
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
      .filter((row) => row.timesheets.length > 0);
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
