import {
  formatBoolean,
  formatMonthDay,
  formatSchedules,
  getWeekdayName,
  listChanges,
  PERIOD_TYPE_LABELS,
  type Company,
  type DisplayFields,
  type OperationReply,
  type ParsedRequest,
  type Unstamped,
} from "@hourtide/domain";
import { recordAuditEvent } from "../audit/auditLog";
import { runCompanyTransaction, type CompanyTransaction } from "../platform/companyStore";
import type { MemberContext } from "../platform/handlers";
import { mergeEdit } from "../platform/mergeEdit";
import { checkLeaveYearEditable } from "./checkLeaveYearEditable";

interface CompanyChange {
  /** Undefined for a new company. */
  before: Company | undefined;
  after: Unstamped<Company>;
  summary: string;
}

function describeCompany(company: Unstamped<Company>): DisplayFields {
  return {
    Name: company.name,
    "Time zone": company.timeZone,
    Periods: PERIOD_TYPE_LABELS[company.periodType],
    "Week starts on": getWeekdayName(company.weekStart),
    "Leave year starts on": formatMonthDay(company.leaveYearStart),
    "Default schedule": formatSchedules(company.schedules),
    "Two-step sign-in": formatBoolean(company.requireTwoStep),
  };
}

export function saveCompanyChange(
  store: CompanyTransaction,
  context: Pick<MemberContext, "actor" | "clock">,
  { before, after, summary }: CompanyChange,
): void {
  store.saveCompany(after);
  const changes = listChanges(before && describeCompany(before), describeCompany(after));
  if (changes.length > 0)
    recordAuditEvent(store, context, { category: "company", summary, changes });
}

/** Updates the company and, in the same transaction, the copies that its memberships hold. */
export async function updateCompanyFields(
  getFields: (company: Company) => Partial<Company>,
  summary: string,
  context: MemberContext,
): Promise<void> {
  await runCompanyTransaction(context.actor.companyId, async (store) => {
    const before = await store.getCompany();
    const after = { ...before, ...getFields(before) };
    if (after.leaveYearStart !== before.leaveYearStart) await checkLeaveYearEditable(store);
    if (after.name !== before.name || after.requireTwoStep !== before.requireTwoStep) {
      for (const { id } of await store.list("memberships")) {
        store.update("memberships", id, {
          companyName: after.name,
          requireTwoStep: after.requireTwoStep,
        });
      }
    }
    saveCompanyChange(store, context, { before, after, summary });
  });
}

export async function updateCompany(
  { details, seen }: ParsedRequest<"updateCompany">,
  context: MemberContext,
): Promise<OperationReply<"updateCompany">> {
  await updateCompanyFields(
    (company) => mergeEdit(company, details, seen),
    "Changed the company's settings",
    context,
  );
  return {};
}
