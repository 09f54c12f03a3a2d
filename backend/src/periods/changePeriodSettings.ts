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
  type Period,
} from "@hourtide/domain";
import { saveCompanyChange } from "../company/updateCompany";
import { CompanyReader, runCompanyTransaction } from "../platform/companyStore";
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

/** Returns the first date that a change can apply from, and the periods from that date on. */
async function findChangeBoundary(
  reader: CompanyReader,
  today: IsoDate,
): Promise<{ effectiveDate: IsoDate; laterPeriods: Period[] }> {
  const lastUsedDate = await findLastUsedDate(reader, today);
  const [lastKeptPeriod, ...laterPeriods] = await reader.list("periods", (query) =>
    query.where("retired", "==", false).where("endDate", ">=", lastUsedDate).orderBy("endDate"),
  );
  if (!lastKeptPeriod) throw new RefusalError("no-such-period");
  return { effectiveDate: addDays(lastKeptPeriod.endDate, 1), laterPeriods };
}

export async function previewPeriodChange(
  { companyId }: ParsedRequest<"previewPeriodChange">,
  { clock }: MemberContext,
): Promise<OperationReply<"previewPeriodChange">> {
  const reader = new CompanyReader(companyId);
  const { timeZone } = await reader.getCompany();
  const { effectiveDate } = await findChangeBoundary(reader, getDateInZone(clock.now(), timeZone));
  return { effectiveDate };
}

export function changePeriodSettings(
  { companyId, ...settings }: ParsedRequest<"changePeriodSettings">,
  context: MemberContext,
): Promise<OperationReply<"changePeriodSettings">> {
  return runCompanyTransaction(companyId, async (store) => {
    const company = await store.getCompany();
    const today = getDateInZone(context.clock.now(), company.timeZone);
    const { effectiveDate, laterPeriods } = await findChangeBoundary(store, today);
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
