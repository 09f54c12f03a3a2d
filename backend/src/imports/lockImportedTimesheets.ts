import {
  createOpenTimesheet,
  findPeriod,
  formatDateRange,
  formatHours,
  getAuthority,
  getBatchRange,
  getDateInZone,
  getTimesheetId,
  groupBy,
  listBatchUserIds,
  planHistoryLock,
  RefusalError,
  type OperationReply,
  type ParsedRequest,
} from "@hourtide/domain";
import { loadPeriodsInRange, requireActivePeriod } from "../periods/readPeriods";
import { runCompanyTransaction } from "../platform/companyStore";
import type { MemberContext } from "../platform/handlers";
import { saveTimesheetEvent } from "../timesheets/saveTimesheet";
import { loadPayrollFigures } from "../timesheets/timesheetFigures";
import { loadBatchEntries, loadBatchTimesheets } from "./loadBatchRecords";
import { recordImport } from "./recordImport";

export function lockImportedTimesheets(
  { companyId, sourceName, timesheets: targets }: ParsedRequest<"lockImportedTimesheets">,
  context: MemberContext,
): Promise<OperationReply<"lockImportedTimesheets">> {
  const { actor, clock } = context;
  const userIds = listBatchUserIds(targets);
  const range = getBatchRange(targets);

  return runCompanyTransaction(companyId, async (store) => {
    const [company, owners, periods] = await Promise.all([
      store.getCompany(),
      store.findMany("memberships", userIds),
      loadPeriodsInRange(store, range),
    ]);
    const { startDate } = requireActivePeriod(findPeriod(periods, range.startDate));
    const { endDate } = requireActivePeriod(findPeriod(periods, range.endDate));
    const [timesheets, entries] = await Promise.all([
      loadBatchTimesheets(store, targets, periods),
      loadBatchEntries(store, userIds, { startDate, endDate }),
    ]);
    const entriesByTimesheetId = groupBy(entries, ({ userId, periodId }) =>
      getTimesheetId(userId, periodId),
    );

    const plans = targets.map(({ userId, date, hundredths }) => {
      const owner = owners.get(userId);
      if (!owner) throw new RefusalError("not-found");
      const openTimesheet = createOpenTimesheet(
        userId,
        requireActivePeriod(findPeriod(periods, date)),
      );
      const plan = planHistoryLock({
        timesheet: timesheets.get(openTimesheet.id) ?? openTimesheet,
        entries: entriesByTimesheetId.get(openTimesheet.id) ?? [],
        importedHundredths: hundredths,
        authority: getAuthority(actor, owner, true),
        event: { actorId: actor.userId, actorName: actor.displayName, at: clock.now() },
        today: getDateInZone(clock.now(), company.timeZone),
      });
      // A timesheet that is listed again is then found locked.
      timesheets.set(openTimesheet.id, plan.timesheet);
      return { ...plan, owner };
    });
    const locked = plans.filter(({ events }) => events.length > 0);
    const figuresById = await loadPayrollFigures(store, locked);

    for (const { timesheet, events } of locked) {
      store.save("timesheets", {
        ...timesheet,
        lockedFigures: figuresById.get(timesheet.id) ?? null,
      });
      for (const event of events) saveTimesheetEvent(store, timesheet.id, event);
    }
    recordImport(
      store,
      context,
      `Locked the timesheets from ${sourceName} as already approved`,
      locked.map(({ owner, timesheet }) => ({
        label: `${owner.displayName}, ${formatDateRange(timesheet)}`,
        after: formatHours(timesheet.totalHundredths),
      })),
    );
    return { outcomes: plans.map(({ outcome }) => outcome) };
  });
}
