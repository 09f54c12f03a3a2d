import { randomUUID } from "node:crypto";
import {
  formatDate,
  planHolidayImport,
  planProjectImport,
  type OperationReply,
  type ParsedRequest,
} from "@hourtide/domain";
import { runCompanyTransaction } from "../platform/companyStore";
import type { MemberContext } from "../platform/handlers";
import { recordImport } from "./recordImport";

function formatRecordName({ name, active }: { name: string; active: boolean }): string {
  return active ? name : `${name} (archived)`;
}

export function importProjects(
  { companyId, sourceName, projects: rows }: ParsedRequest<"importProjects">,
  context: MemberContext,
): Promise<OperationReply<"importProjects">> {
  return runCompanyTransaction(companyId, async (store) => {
    const [accounts, projects] = await Promise.all([
      store.list("accounts"),
      store.list("projects"),
    ]);
    const plan = planProjectImport(rows, { accounts, projects }, randomUUID);

    for (const account of plan.accounts) store.save("accounts", account);
    for (const project of plan.projects) store.save("projects", project);
    recordImport(store, context, `Imported accounts and projects from ${sourceName}`, [
      ...plan.accounts.map((account) => ({ label: "Account", after: formatRecordName(account) })),
      ...plan.projects.map((project) => ({ label: "Project", after: formatRecordName(project) })),
    ]);
    return { outcomes: plan.outcomes };
  });
}

export function importHolidays(
  { companyId, sourceName, holidays: rows }: ParsedRequest<"importHolidays">,
  context: MemberContext,
): Promise<OperationReply<"importHolidays">> {
  return runCompanyTransaction(companyId, async (store) => {
    const plan = planHolidayImport(rows, await store.list("companyHolidays"), randomUUID);

    for (const holiday of plan.holidays) store.save("companyHolidays", holiday);
    recordImport(
      store,
      context,
      `Imported holidays from ${sourceName}`,
      plan.holidays.map(({ date, name }) => ({ label: formatDate(date), after: name })),
    );
    return { outcomes: plan.outcomes };
  });
}
