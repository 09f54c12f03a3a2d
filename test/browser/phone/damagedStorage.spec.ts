import { expect, NETWORK_ERRORS, signIn, test } from "../../support/browser";
import { damageCollection } from "./deviceStorage";
import {
  addHours,
  blockBackend,
  expectTotal,
  getEntryRow,
  getTimesheetStatus,
  getTotal,
} from "./hoursActions";
import { getButton, getVisibleText, openTab } from "./screenActions";

test.beforeEach(async ({ page, company, allowErrors }) => {
  allowErrors(NETWORK_ERRORS);
  const { employee, previousPeriod } = company;
  await company.addEntry(employee, { projectId: company.otherProject.id, hundredths: 300 });
  await company.addLeave(employee, { startDate: previousPeriod.startDate, status: "approved" });
  await company.addHoliday({ date: company.today, name: "Founders' Day" });
  await company.setTimesheetStatus(employee, previousPeriod, "approved");
  await signIn(page, employee);
  await expectTotal(page, "3.00");
});

async function restartWithDamage(page, collectionName) {
  await blockBackend(page);
  await damageCollection(page, collectionName);
  await page.reload();
  await expect(getVisibleText(page, "Totals are hidden for now")).toBeVisible();
}

for (const collectionName of ["companyHolidays", "timeEntries"]) {
  test(`with damaged ${collectionName}, Today logs hours and shows no total until the repair`, async ({
    page,
  }) => {
    await restartWithDamage(page, collectionName);

    await addHours(page, { Hours: "2" });
    await expect(getEntryRow(page)).toContainText("2.00 h");
    await expect(getTotal(page)).toBeHidden();

    await page.context().unrouteAll();
    await expectTotal(page, "5.00");
  });
}

test("with damaged leave requests, Time off shows no balance", async ({ page }) => {
  await restartWithDamage(page, "leaveRequests");
  await page.context().setOffline(true);

  await openTab(page, "Time off");

  await expect(getVisibleText(page, "Not on this phone yet")).toBeVisible();
  await expect(getButton(page, /^Annual leave: /)).toBeHidden();
});

test("with damaged timesheets, Timesheet shows no status", async ({ page }) => {
  await restartWithDamage(page, "timesheets");
  await page.context().setOffline(true);

  await openTab(page, "Timesheet");

  await expect(getVisibleText(page, "Not on this phone yet")).toBeVisible();
  await expect(getTimesheetStatus(page)).toBeHidden();
});
