import { addDays } from "@hourtide/domain";
import { expect, NETWORK_ERRORS, test } from "../../support/browser";
import { downloadExport, exportCsv, exportXlsx } from "./exportFiles";
import {
  fillFields,
  getButton,
  getField,
  getRow,
  openDialog,
  openPage,
  submitDialog,
} from "./pageActions";
import { actWithReason, expectCells, openNavigationLink, openTimesheet } from "./payrollActions";

const ACCENTED_NAME = "Zoë Müller-Łukasz";

/** Zoë has 7.25 approved hours and two kinds of leave. Emma has 1.50 unapproved hours. */
async function addPayrollRecords(company) {
  const period = company.previousPeriod;
  const person = await company.addPerson({ displayName: ACCENTED_NAME, employeeNumber: "007" });
  await company.addEntry(person, { date: period.startDate, hundredths: 725, note: "=1+1" });
  await company.addEntry(company.employee, { date: period.endDate, hundredths: 150 });
  await company.addLeave(person, { startDate: addDays(period.startDate, 1), status: "approved" });
  await company.addLeave(person, {
    startDate: addDays(period.startDate, 2),
    endHalf: true,
    leaveTypeId: company.unpaidLeave.id,
    status: "approved",
  });
  await company.setTimesheetStatus(person, period, "approved");
}

async function addLockedDay(company) {
  await company.addEntry(company.employee, { date: company.previousPeriod.startDate });
  await company.setTimesheetStatus(company.employee, company.previousPeriod, "locked");
}

test.describe("a period with approved and unapproved hours", () => {
  test.beforeEach(async ({ page, company }) => {
    await addPayrollRecords(company);
    await openPage(page, company.administrator, "/reports");
  });

  test("the payroll CSV has leave by type, marks unapproved hours and adds up", async ({
    page,
  }) => {
    expect(await exportCsv(page, "Payroll summary")).toMatchObject([
      { Person: "Alice Archer", "Worked hours": "0.00" },
      { Person: "Carlos Cruz", "Worked hours": "0.00" },
      {
        Person: "Emma Ellis",
        "Worked hours": "1.50",
        "Unapproved worked hours": "1.50",
        Approved: "No",
      },
      { Person: "Simon Stone", "Worked hours": "0.00" },
      {
        Person: ACCENTED_NAME,
        Approved: "Yes",
        "Worked hours": "7.25",
        "Unapproved worked hours": "0.00",
        "Annual leave hours (AL, paid)": "8.00",
        "Unpaid leave days (UL, unpaid)": "0.50",
        "Expected hours": "28.00",
      },
      {
        Person: "Total",
        "Worked hours": "8.75",
        "All paid leave hours": "8.00",
        "All unpaid leave hours": "4.00",
      },
    ]);
  });

  test("the payroll XLSX holds hours as numbers and an employee number as text", async ({
    page,
  }) => {
    expect((await exportXlsx(page, "Payroll summary")).slice(-2)).toMatchObject([
      { Person: ACCENTED_NAME, "Employee number": "007", "Worked hours": 7.25 },
      { Person: "Total", "Worked hours": 8.75 },
    ]);
  });

  test("a CSV starts with the byte-order mark that Excel needs for accents", async ({ page }) => {
    const content = await downloadExport(page, "Payroll summary (CSV)");
    expect([...content.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  });

  test("the detailed CSV marks unapproved hours and keeps =1+1 as text", async ({ page }) => {
    expect(await exportCsv(page, "Detailed list")).toMatchObject([
      { Person: "Emma Ellis", Hours: "1.50", Account: "Acme", Project: "Website", Approved: "No" },
      { Person: ACCENTED_NAME, Hours: "7.25", Note: "'=1+1", Approved: "Yes" },
      { Person: "Total", Hours: "8.75" },
    ]);
  });

  test("the detailed XLSX keeps =1+1 as text", async ({ page }) => {
    expect((await exportXlsx(page, "Detailed list"))[1]).toMatchObject({
      Person: ACCENTED_NAME,
      Hours: 7.25,
      Note: "=1+1",
    });
  });

  test("an export by dates holds only those dates", async ({ page, company }) => {
    await getField(page, "Range").selectOption("By dates");
    await fillFields(page, { From: company.previousPeriod.endDate, To: company.today });

    expect((await exportCsv(page, "Payroll summary")).at(-1)).toMatchObject({
      Person: "Total",
      "Worked hours": "1.50",
    });
  });

  test("an export includes hours that arrived after the page had loaded", async ({
    page,
    company,
  }) => {
    await expect(getRow(page, "Emma Ellis")).toBeVisible();
    await company.addEntry(await company.addPerson(), {
      date: company.previousPeriod.startDate,
      hundredths: 100,
    });

    expect((await exportCsv(page, "Payroll summary")).at(-1)).toMatchObject({
      "Worked hours": "9.75",
    });
  });

  test("an export appears in the audit log", async ({ page }) => {
    await downloadExport(page, "Detailed list (XLSX)");
    await openNavigationLink(page, "Audit log");

    await expect(page.getByText(/^Exported the detailed list for /)).toBeVisible();
  });

  test("an export without a connection says so", async ({ page, context, allowErrors }) => {
    allowErrors(NETWORK_ERRORS);
    await expect(getRow(page, "Emma Ellis")).toBeVisible();
    await context.setOffline(true);

    await getButton(page, "Export").click();
    await page.getByRole("menuitem", { name: "Payroll summary (CSV)" }).click();

    await expect(page.getByText("No connection. Check your network and try again.")).toBeVisible();
  });
});

test("a timesheet that was reopened and locked again keeps its first figure and shows the difference", async ({
  page,
  company,
}) => {
  await addLockedDay(company);
  await openTimesheet(page, company, company.employee);

  await actWithReason(page, "Reopen", "Overtime was missed");
  const dialog = await openDialog(page, "Edit 8.00 h on Website");
  await fillFields(dialog, { Hours: "10.25", Reason: "Overtime" });
  await submitDialog(dialog, "Save");
  for (const action of ["Submit", "Approve", "Lock"]) await actWithReason(page, action, "Overtime");
  await openNavigationLink(page, "Period close");

  await expect(page.getByText("includes every correction since the first lock")).toBeVisible();
  await expectCells(page, "Timesheets", "Emma Ellis", [
    "Locked",
    /^10\.25\s*\+2\.25 from 8\.00$/,
    "0.00",
    "40.00",
  ]);
  expect(await exportCsv(page, "Payroll summary")).toContainEqual(
    expect.objectContaining({
      Person: "Emma Ellis",
      "Worked hours": "10.25",
      "Worked hours: first locked": "8.00",
      "Worked hours: difference": "2.25",
    }),
  );
});

test("a holiday added after the lock shows as a difference", async ({ page, company }) => {
  await addLockedDay(company);
  await company.addHoliday({
    date: addDays(company.previousPeriod.startDate, 4),
    name: "Storm day",
  });
  await openPage(page, company.administrator, "/periods");

  await getButton(page, "Show changes").click();
  await expectCells(page, "Changes after the first lock", "Holiday hours", [
    /\d/,
    "Holiday hours",
    "0.00",
    "8.00",
    "+8.00",
  ]);
  expect(await exportCsv(page, "Payroll summary")).toContainEqual(
    expect.objectContaining({
      Person: "Emma Ellis",
      "Worked hours: difference": "0.00",
      "Holiday hours: difference": "8.00",
      "Expected hours: first locked": "40.00",
      "Expected hours: difference": "-8.00",
    }),
  );
});
