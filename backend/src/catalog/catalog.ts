import {
  listChanges,
  RefusalError,
  type AuditChange,
  type OperationReply,
  type ParsedRequest,
} from "@hourtide/domain";
import { recordAuditEvent } from "../audit/auditLog";
import { loadCurrentLeaveYear } from "../company/loadCurrentLeaveYear";
import { runCompanyTransaction, type CompanyTransaction } from "../platform/companyStore";
import type { MemberContext } from "../platform/handlers";
import { mergeEdit } from "../platform/mergeEdit";
import { describeHoliday, describeLeaveType, describeNamedRecord } from "./describeRecords";
import { checkLeavePayEditable, listEarlierAllowances } from "./leaveTypeChanges";

/** `matches` are the stored records that have the name which the record `id` is to get. */
function checkNameUnique(id: string, matches: readonly { id: string }[]): void {
  if (matches.some((match) => match.id !== id)) throw new RefusalError("name-taken");
}

function recordCatalogChange(
  store: CompanyTransaction,
  context: MemberContext,
  subject: string,
  changes: AuditChange[],
  isNew: boolean,
): void {
  if (changes.length === 0) return;
  const summary = `${isNew ? "Added" : "Changed"} the ${subject}`;
  recordAuditEvent(store, context, { category: "catalog", summary, changes });
}

export function saveAccount(
  { companyId, account: edited, seen }: ParsedRequest<"saveAccount">,
  context: MemberContext,
): Promise<OperationReply<"saveAccount">> {
  return runCompanyTransaction(companyId, async (store) => {
    const before = await store.find("accounts", edited.id);
    const account = mergeEdit(before, edited, seen);
    checkNameUnique(
      account.id,
      await store.list("accounts", (query) => query.where("name", "==", account.name)),
    );

    store.save("accounts", account);
    const changes = listChanges(
      before && describeNamedRecord(before),
      describeNamedRecord(account),
    );
    recordCatalogChange(store, context, `account ${account.name}`, changes, !before);
    return {};
  });
}

export function saveProject(
  { companyId, project: edited, seen }: ParsedRequest<"saveProject">,
  context: MemberContext,
): Promise<OperationReply<"saveProject">> {
  return runCompanyTransaction(companyId, async (store) => {
    const before = await store.find("projects", edited.id);
    const project = mergeEdit(before, edited, seen);
    const account = await store.get("accounts", project.accountId, "no-such-account");
    const previousAccount = before ? await store.get("accounts", before.accountId) : account;
    const sameName = await store.list("projects", (query) =>
      query.where("name", "==", project.name),
    );
    checkNameUnique(
      project.id,
      sameName.filter(({ accountId }) => accountId === account.id),
    );

    store.save("projects", project);
    const changes = listChanges(
      before && { ...describeNamedRecord(before), Account: previousAccount.name },
      { ...describeNamedRecord(project), Account: account.name },
    );
    recordCatalogChange(store, context, `project ${project.name}`, changes, !before);
    return {};
  });
}

export function saveLeaveType(
  { companyId, leaveType: edited, seen }: ParsedRequest<"saveLeaveType">,
  context: MemberContext,
): Promise<OperationReply<"saveLeaveType">> {
  return runCompanyTransaction(companyId, async (store) => {
    const before = await store.find("leaveTypes", edited.id);
    const leaveType = mergeEdit(before, edited, seen);
    checkNameUnique(
      leaveType.id,
      await store.list("leaveTypes", (query) => query.where("name", "==", leaveType.name)),
    );
    if (before && before.paid !== leaveType.paid) await checkLeavePayEditable(store, before.id);
    const currentYear = await loadCurrentLeaveYear(store, context.clock);
    const earlierAllowances = listEarlierAllowances(before, currentYear);

    store.save("leaveTypes", { ...leaveType, earlierAllowances });
    const changes = listChanges(before && describeLeaveType(before), describeLeaveType(leaveType));
    recordCatalogChange(store, context, `leave type ${leaveType.name}`, changes, !before);
    return {};
  });
}

export function saveHoliday(
  { companyId, holiday: edited, seen }: ParsedRequest<"saveHoliday">,
  context: MemberContext,
): Promise<OperationReply<"saveHoliday">> {
  return runCompanyTransaction(companyId, async (store) => {
    const before = await store.find("companyHolidays", edited.id);
    const holiday = mergeEdit(before, edited, seen);
    const sameDate = await store.list("companyHolidays", (query) =>
      query.where("date", "==", holiday.date),
    );
    checkNameUnique(
      holiday.id,
      sameDate.filter(({ name }) => name === holiday.name),
    );

    store.save("companyHolidays", holiday);
    const changes = listChanges(before && describeHoliday(before), describeHoliday(holiday));
    recordCatalogChange(store, context, `holiday ${holiday.name}`, changes, !before);
    return {};
  });
}
