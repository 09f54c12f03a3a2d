import { addDays, getDateInZone, getPeriodHorizon, planPeriods } from "@hourtide/domain";
import { runCompanyTransaction } from "../platform/companyStore";
import type { Clock } from "../platform/dependencies";

/** Adds the periods that are missing between the last stored one and a year from today. */
export async function extendPeriods(companyId: string, clock: Clock): Promise<void> {
  await runCompanyTransaction(companyId, async (store) => {
    const [company, [lastPeriod]] = await Promise.all([
      store.getCompany(),
      store.list("periods", (query) =>
        query.where("retired", "==", false).orderBy("endDate", "desc").limit(1),
      ),
    ]);
    if (!lastPeriod) throw new Error(`companyId ${companyId} has no active period to extend.`);
    const startDate = addDays(lastPeriod.endDate, 1);
    const endDate = getPeriodHorizon(getDateInZone(clock.now(), company.timeZone));
    for (const period of planPeriods(company, { startDate, endDate }))
      store.save("periods", period);
  });
}
