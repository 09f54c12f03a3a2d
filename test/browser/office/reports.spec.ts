import { expect, test } from "../../support/browser";
import {
  expectFieldError,
  fillFields,
  getButton,
  getField,
  openDialog,
  openPage,
} from "./pageActions";
import { expectCells } from "./payrollActions";

test.beforeEach(async ({ page, company }) => {
  const { employee, colleague, previousPeriod: period } = company;
  const date = period.startDate;
  const intranet = await company.addProject({ name: "Intranet", active: false });
  await company.addEntries(employee, [
    { date, hundredths: 333 },
    { date, hundredths: 125, projectId: intranet.id },
    { hundredths: 1000 },
  ]);
  await company.addEntries(colleague, [
    { date, hundredths: 200 },
    { date, hundredths: 50, projectId: company.otherProject.id },
  ]);
  await company.setTimesheetStatus(employee, period, "approved");
  await openPage(page, company.administrator, "/reports");
});

for (const [tabName, rowText, expectedCells] of [
  ["People", "Emma Ellis", ["2", "4.58", "0.00", "4.58"]],
  ["Projects", "Website", ["2", "3.33", "2.00", "5.33"]],
  ["Accounts", "Acme", ["2", "4.58", "2.00", "6.58"]],
]) {
  test(`hours by ${tabName.toLowerCase()} add up to the period's total`, async ({ page }) => {
    await page.getByRole("tab", { name: tabName }).click();

    await expectCells(page, tabName, rowText, expectedCells);
    await expectCells(page, tabName, "Total", ["", "4.58", "2.50", "7.08"]);
  });
}

test("a project opens to its hours by person", async ({ page }) => {
  await page.getByRole("tab", { name: "Projects" }).click();

  const dialog = await openDialog(page, "Website");

  await expect(dialog.getByRole("listitem")).toHaveText([
    /Emma Ellis.*3\.33 h/,
    /Carlos Cruz.*2\.00 h/,
  ]);
});

test("a range of dates can span periods", async ({ page, company }) => {
  await page.getByRole("tab", { name: "People" }).click();
  await getField(page, "Range").selectOption("By dates");
  await fillFields(page, { To: company.today });

  await expectCells(page, "People", "Emma Ellis", ["2", "4.58", "10.00", "14.58"]);
});

test("a range past the limit gets a message at its field and no export", async ({ page }) => {
  await getField(page, "Range").selectOption("By dates");
  await fillFields(page, { From: "2001-01-01" });

  await expectFieldError(page, "To", "A report can cover at most 10 years.");
  await expect(getButton(page, "Export")).toBeHidden();
});

test("a report keeps its dates after a visit to a timesheet", async ({ page, company }) => {
  const { startDate } = company.previousPeriod;
  await getField(page, "Range").selectOption("By dates");
  await fillFields(page, { To: startDate });
  await page.getByRole("link", { name: "Emma Ellis" }).click();
  await expect(page.getByRole("heading", { name: "Emma Ellis" })).toBeVisible();

  await page.goBack();

  await expect(getField(page, "To")).toHaveValue(startDate);
});
