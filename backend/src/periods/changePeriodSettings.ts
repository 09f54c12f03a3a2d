import {
  addDays,
  createPeriodRule,
  formatDate,
  getDateInZone,
  getLaterDate,
  getPeriodHorizon,
  indexById,
  planPeriods,
  RefusalError,
  type IsoDate,
  type OperationReply,
  type ParsedRequest,
} from "@hourtide/domain";
import { saveCompanyChange } from "../company/updateCompany";
import { runCompanyTransaction, type CompanyReader } from "../platform/companyStore";
import type { MemberContext } from "../platform/handlers";

/** Returns the latest of `today`, the last recorded hour and the end of the last stored timesheet. */
async function findLastUsedDate(reader: CompanyReader, today: IsoDate): Promise<IsoDate> {
  const [[lastEntry], [lastTimesheet]] = await Promise.all([
    reader.list("timeEntries", (query) =>
      query.where("deleted", "==", false).orderBy("date", "desc").limit(1),
    ),
    reader.list("timesheets", (query) => query.orderBy("endDate", "desc").limit(1)),
  ]);
  return [lastEntry?.date ?? today, lastTimesheet?.endDate ?? today].reduce(getLaterDate, today);
}

export function changePeriodSettings(
  { companyId, ...settings }: ParsedRequest<"changePeriodSettings">,
  context: MemberContext,
): Promise<OperationReply<"changePeriodSettings">> {
  return runCompanyTransaction(companyId, async (store) => {
    const company = await store.getCompany();
    const today = getDateInZone(context.clock.now(), company.timeZone);
    const lastUsedDate = await findLastUsedDate(store, today);
    const [lastKeptPeriod, ...laterPeriods] = await store.list("periods", (query) =>
      query.where("retired", "==", false).where("endDate", ">=", lastUsedDate).orderBy("endDate"),
    );
    if (!lastKeptPeriod) throw new RefusalError("no-such-period");

    const effectiveDate = addDays(lastKeptPeriod.endDate, 1);
    const rule = createPeriodRule(settings, effectiveDate);
    const newPeriods = indexById(
      planPeriods(rule, { startDate: effectiveDate, endDate: getPeriodHorizon(today) }),
    );
    for (const period of newPeriods.values()) store.save("periods", period);
    for (const { id } of laterPeriods) {
      if (!newPeriods.has(id)) store.update("periods", id, { retired: true });
    }
    saveCompanyChange(store, context, {
      before: company,
      after: { ...company, ...rule },
      summary: `Changed timesheet periods from ${formatDate(effectiveDate)}`,
    });
    return { effectiveDate };
  });
}
