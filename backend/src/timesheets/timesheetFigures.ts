import {
  applyDailyLimit,
  calculateTimesheetFigures,
  createWorkCalendar,
  formatDate,
  getEarlierDate,
  getLaterDate,
  groupBy,
  indexById,
  RefusalError,
  sumHundredths,
  type DateRange,
  type LeaveRequest,
  type Membership,
  type PayrollFigures,
  type TimeEntry,
  type Timesheet,
} from "@hourtide/domain";
import { loadHolidays } from "../catalog/loadHolidays";
import { createLeaveRangeQuery } from "../leave/createLeaveRangeQuery";
import { loadMembersLeave } from "../leave/loadMembersLeave";
import type { CompanyReader } from "../platform/companyStore";
import { MAX_IN_FILTER_VALUES } from "../platform/queryLimits";

export interface OwnedTimesheet {
  owner: Membership;
  timesheet: Timesheet;
}

/** Includes deleted and excess entries. */
export function loadTimesheetEntries(
  reader: CompanyReader,
  { userId, periodId }: Timesheet,
): Promise<TimeEntry[]> {
  return reader.list("timeEntries", (query) =>
    query.where("userId", "==", userId).where("periodId", "==", periodId),
  );
}

/** @throws RefusalError "day-full" if the entries of a day add up to more than 24 h. */
export async function loadTotalHundredths(
  reader: CompanyReader,
  timesheet: Timesheet,
): Promise<number> {
  const { counted, excess } = applyDailyLimit(await loadTimesheetEntries(reader, timesheet));
  if (excess[0]) {
    throw new RefusalError(
      "day-full",
      `${formatDate(excess[0].date)} has more than 24 hours. Fix that day first.`,
    );
  }
  return sumHundredths(counted);
}

/** Returns at least the owners' requests that overlap `range`, in one query. */
function loadOwnersLeave(
  reader: CompanyReader,
  owners: readonly Membership[],
  range: DateRange,
): Promise<LeaveRequest[]> {
  // The back office locks in the order of user ids, so a large batch spans few other people.
  if (owners.length > MAX_IN_FILTER_VALUES)
    return reader.list("leaveRequests", () => createLeaveRangeQuery(reader, owners, range));
  const userIds = owners.map(({ userId }) => userId);
  return loadMembersLeave(reader, userIds, range);
}

/** Returns the current payroll figures of submitted, approved or locked timesheets, by id. */
export async function loadPayrollFigures(
  reader: CompanyReader,
  items: readonly OwnedTimesheet[],
): Promise<Map<string, PayrollFigures>> {
  if (items.length === 0) return new Map();
  const startDate = items.map(({ timesheet }) => timesheet.startDate).reduce(getEarlierDate);
  const endDate = items.map(({ timesheet }) => timesheet.endDate).reduce(getLaterDate);
  const owners = [...indexById(items.map(({ owner }) => owner)).values()];
  const [company, holidays, leave] = await Promise.all([
    reader.getCompany(),
    loadHolidays(reader, { startDate, endDate }),
    loadOwnersLeave(reader, owners, { startDate, endDate }),
  ]);
  const leaveByUserId = groupBy(leave, ({ userId }) => userId);

  return new Map(
    items.map(({ owner, timesheet }) => {
      const calendar = createWorkCalendar(company, owner, holidays);
      const leaveRequests = leaveByUserId.get(owner.userId) ?? [];
      const records = { calendar, leaveRequests, entries: [] };
      return [timesheet.id, calculateTimesheetFigures(timesheet, timesheet, records).figures];
    }),
  );
}
