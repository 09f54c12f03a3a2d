import { createTestCompany, expect, test } from "../../support/browser";
import { getBodyRows, getButton, getSection, openPage } from "./pageActions";

const SEVEN_DAY_SCHEDULE = { fromDate: "2000-01-01", weekdayHundredths: Array(7).fill(800) };

test("the count of submitted timesheets leads to the oldest one", async ({ page, company }) => {
  await company.setTimesheetStatus(company.colleague, company.periods[0], "submitted");
  await company.setTimesheetStatus(company.employee, company.previousPeriod, "submitted");
  await openPage(page, company.administrator, "/");

  await page.getByRole("link", { name: "Awaiting decision 2" }).click();

  await expect(getBodyRows(page)).toHaveText([/Carlos Cruz.*Submitted/]);
});

test("those who have not submitted are counted without deactivated people", async ({
  page,
  company,
}) => {
  await company.setTimesheetStatus(company.employee, company.previousPeriod, "approved");
  await company.updateRecord("memberships", company.colleague.id, { active: false });
  await openPage(page, company.administrator, "/");

  await expect(page.getByRole("link", { name: /^Not submitted 2 / })).toBeVisible();
});

test("only approved leave makes someone away today", async ({ page }) => {
  const company = await createTestCompany({ schedules: [SEVEN_DAY_SCHEDULE] });
  await company.addLeave(company.employee, {
    startDate: company.today,
    startHalf: true,
    status: "approved",
  });
  await company.addLeave(company.colleague, { startDate: company.today });
  await openPage(page, company.administrator, "/");

  await expect(getSection(page, "Away today").getByRole("listitem")).toHaveText([
    /Emma Ellis.*Annual leave, afternoon/,
  ]);
});

test("recent hours are listed by project, largest first", async ({ page, company }) => {
  await company.addEntries(company.employee, [
    { hundredths: 150 },
    { hundredths: 425, projectId: company.otherProject.id },
  ]);
  await openPage(page, company.administrator, "/");

  await expect(getSection(page, "Hours by project").getByRole("listitem")).toHaveText([
    /Warehouse.*4\.25 h/,
    /Website.*1\.50 h/,
  ]);
});

test("leave cancelled in a locked period is reported, and untouched timesheets are not", async ({
  page,
  company,
}) => {
  const { employee, colleague, previousPeriod: period } = company;
  const { id } = await company.addLeave(employee, {
    startDate: period.startDate,
    status: "approved",
  });
  await Promise.all(
    [employee, colleague].map((owner) => company.setTimesheetStatus(owner, period, "locked")),
  );
  await company.updateRecord("leaveRequests", id, { cancelled: true });
  await openPage(page, company.administrator, "/");

  await getButton(page, "Show changes").click();

  await expect(getBodyRows(page)).toHaveText([
    /Emma Ellis.*Expected hours.*\+8\.00/,
    /Emma Ellis.*Annual leave hours.*-8\.00/,
    /Emma Ellis.*Annual leave days.*-1\.00/,
  ]);
});
