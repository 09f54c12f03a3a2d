import { callOperation } from "../support";

/** 8 h of the employee on the first day of the previous period. */
export function buildEntryImport(company, fields = {}) {
  return {
    userId: company.employee.userId,
    projectId: company.project.id,
    projectKey: "acme website",
    date: company.previousPeriod.startDate,
    hundredths: 800,
    startAt: null,
    endAt: null,
    timeZone: "UTC",
    note: "",
    ...fields,
  };
}

/** Calls an import operation as the administrator, and returns its outcomes. */
export async function callImport(company, operationName, rows) {
  const request = { companyId: company.id, sourceName: "file.csv", ...rows };
  return (await callOperation(company.administrator, operationName, request)).outcomes;
}

export function listActions(outcomes) {
  return outcomes.map(({ action }) => action);
}
