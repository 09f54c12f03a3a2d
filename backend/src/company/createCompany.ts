import {
  createPeriodRule,
  getDateInZone,
  getLaterDate,
  getPeriodHorizon,
  getPeriodRange,
  getWeekRange,
  planPeriods,
  type NewCompany,
  type OperationReply,
  type ParsedRequest,
  type User,
} from "@hourtide/domain";
import { createUser, findUserByEmail } from "../auth/users";
import { createMembership } from "../people/createMembership";
import { runCompanyTransaction } from "../platform/companyStore";
import type { Clock } from "../platform/dependencies";
import type { MemberContext } from "../platform/handlers";
import { saveCompanyChange } from "./updateCompany";

/** Creates a company, its periods and its first administrator. Does nothing if `companyId` exists. */
export async function initializeCompany(
  companyId: string,
  { name, timeZone, firstDate, ...periodSettings }: NewCompany,
  { email, displayName }: Pick<User, "email" | "displayName">,
  clock: Clock,
): Promise<void> {
  const rule = createPeriodRule(
    periodSettings,
    getWeekRange(firstDate, periodSettings.weekStart).startDate,
  );
  const company = {
    ...rule,
    id: companyId,
    name,
    timeZone,
    requireTwoStep: false,
    leaveYearStart: "01-01",
    schedules: [],
  };
  const periods = planPeriods(rule, {
    startDate: getPeriodRange(rule, firstDate).startDate,
    endDate: getLaterDate(firstDate, getPeriodHorizon(getDateInZone(clock.now(), timeZone))),
  });

  await runCompanyTransaction(companyId, async (store) => {
    if (await store.findCompany()) return;
    const user =
      (await findUserByEmail(email, store.transaction)) ??
      createUser(store.transaction, email, displayName);
    const administrator = createMembership(
      company,
      user,
      { displayName, role: "supervisor", isAdministrator: true },
      clock,
    );
    store.save("memberships", { ...administrator, invitedAt: clock.now() });
    for (const period of periods) store.save("periods", period);
    saveCompanyChange(
      store,
      { actor: administrator, clock },
      { before: undefined, after: company, summary: `Created the company ${name}` },
    );
  });
}

export async function createCompany(
  { newCompanyId, company }: ParsedRequest<"createCompany">,
  { actor, clock }: MemberContext,
): Promise<OperationReply<"createCompany">> {
  await initializeCompany(newCompanyId, company, actor, clock);
  return {};
}
