import { beforeEach, describe, expect, test } from "vitest";
import { createTestCompany } from "../support";
import { callImport, listActions } from "./importHelpers";

let company;

beforeEach(async () => {
  company = await createTestCompany();
});

describe("importProjects", () => {
  function importProjects(...projects) {
    return callImport(company, "importProjects", { projects });
  }

  test("creates an account once for all of its projects, also when repeated", async () => {
    const rows = ["Audit", "Website"].map((projectName) => ({
      accountName: "Initech",
      projectName,
    }));
    await importProjects(...rows);
    await importProjects(...rows);

    const accounts = await company.readRecords("accounts", { name: "Initech" });
    expect(accounts).toHaveLength(1);
    expect(await company.readRecords("projects", { accountId: accounts[0].id })).toHaveLength(2);
  });

  test("matches names in any letter case", async () => {
    expect(await importProjects({ accountName: "ACME", projectName: "website" })).toMatchObject([
      { action: "keep", projectId: company.project.id },
    ]);
  });

  test("archives a project, and a row without a status leaves it archived", async () => {
    await importProjects({ accountName: "Acme", projectName: "Website", active: false });
    await importProjects({ accountName: "Acme", projectName: "Website" });

    expect(await company.readRecord("projects", company.project.id)).toMatchObject({
      active: false,
    });
  });

  test("writes the audit log", async () => {
    await importProjects({ accountName: "Initech", projectName: null });

    expect(await company.readRecords("auditEvents")).toMatchObject([
      { changes: [{ label: "Account", after: "Initech" }] },
    ]);
  });
});

describe("importHolidays", () => {
  const MAY_DAY = { date: "2027-05-01", name: "May Day" };

  function importHolidays(...holidays) {
    return callImport(company, "importHolidays", { holidays });
  }

  test("a date gets one holiday, also when repeated", async () => {
    await importHolidays(MAY_DAY, { ...MAY_DAY, name: "Labour Day" });
    await importHolidays(MAY_DAY);

    expect(await company.readRecords("companyHolidays")).toMatchObject([MAY_DAY]);
  });

  test("restores an archived holiday", async () => {
    const { id } = await company.addHoliday({ ...MAY_DAY, active: false });

    expect(listActions(await importHolidays(MAY_DAY))).toEqual(["change"]);
    expect(await company.readRecords("companyHolidays")).toMatchObject([{ id, active: true }]);
  });
});
