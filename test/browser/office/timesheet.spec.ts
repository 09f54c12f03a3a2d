import { addDays } from "@hourtide/domain";
import { expect, NETWORK_ERRORS, REFUSAL_ERRORS, test } from "../../support/browser";
import {
  chooseOption,
  expectFieldError,
  fillFields,
  getButton,
  getField,
  getSection,
  openDialog,
  submitDialog,
} from "./pageActions";
import { actWithReason, openTimesheet } from "./payrollActions";

async function startAddingHours(page, valuesByLabel) {
  const dialog = await openDialog(page, "Add hours");
  await chooseOption(dialog, "Project", "Website");
  await fillFields(dialog, valuesByLabel);
  return dialog;
}

test("an administrator corrects and submits the timesheet of someone who has left", async ({
  page,
  company,
}) => {
  const { employee, previousPeriod: period } = company;
  await company.addEntry(employee, { date: period.startDate });
  await company.updateRecord("memberships", employee.id, { active: false });
  await openTimesheet(page, company, employee);

  const dialog = await openDialog(page, "Edit 8.00 h on Website");
  await fillFields(dialog, { Hours: "6:30", Reason: "Left early" });
  await submitDialog(dialog, "Save");
  await submitDialog(await startAddingHours(page, { Hours: "2", Reason: "Handover" }), "Save");
  await actWithReason(page, "Submit", "Has left the company");

  await expect(getSection(page, "History")).toContainText(
    /Submitted.*Alice Archer.*Has left the company/,
  );
  expect(await company.readTimesheet(employee, period)).toMatchObject({
    status: "submitted",
    totalHundredths: 850,
  });
});

test("each wrong field of a correction gets its own message", async ({ page, company }) => {
  await openTimesheet(page, company, company.employee);

  const dialog = await startAddingHours(page, { Date: company.today, Hours: "25" });
  await getButton(dialog, "Save").click();

  await expectFieldError(dialog, "Date", /^Choose a date in /);
  await expectFieldError(dialog, "Hours", /^Enter 0.01 to 24 hours/);
  await expectFieldError(dialog, "Reason", "Give a reason. It goes on the record.");
});

test("an overnight correction is split at midnight", async ({ page, company }) => {
  const { startDate } = company.previousPeriod;
  await openTimesheet(page, company, company.employee);

  const dialog = await startAddingHours(page, { Reason: "Night shift" });
  await getField(dialog, "Enter as").selectOption("Start and end");
  await fillFields(dialog, { Start: "22:00", End: "03:00" });
  await expect(dialog).toContainText("This runs overnight");
  await submitDialog(dialog, "Save");

  const entries = await company.readRecords("timeEntries");
  expect(Object.fromEntries(entries.map(({ date, hundredths }) => [date, hundredths]))).toEqual({
    [startDate]: 200,
    [addDays(startDate, 1)]: 300,
  });
});

test("overlapping times get a warning and can be saved", async ({ page, company }) => {
  const date = company.previousPeriod.startDate;
  await company.addEntry(company.employee, { date, startTime: "09:00", endTime: "12:00" });
  await openTimesheet(page, company, company.employee);

  const dialog = await startAddingHours(page, { Reason: "On call" });
  await getField(dialog, "Enter as").selectOption("Start and end");
  await fillFields(dialog, { Start: "11:00", End: "13:00" });
  await expect(dialog).toContainText(/Already logged: 0?9:00–12:00 on Website/);
  await submitDialog(dialog, "Save");

  expect(await company.readRecords("timeEntries")).toHaveLength(2);
});

test("a correction that fails offline keeps what was typed", async ({
  page,
  context,
  company,
  allowErrors,
}) => {
  allowErrors(NETWORK_ERRORS);
  await openTimesheet(page, company, company.employee);
  const dialog = await startAddingHours(page, { Hours: "3", Reason: "Forgotten" });

  await context.setOffline(true);
  await getButton(dialog, "Save").click();

  await expect(dialog.getByRole("alert")).toContainText("No connection");
  await expect(getField(dialog, "Reason")).toHaveValue("Forgotten");
});

test("an entry past 24 hours a day is marked, and deleting it mends the day", async ({
  page,
  company,
}) => {
  const date = company.previousPeriod.startDate;
  await company.addEntry(company.employee, { id: "a", date, hundredths: 2000, createdAt: 1 });
  await company.addEntry(company.employee, { id: "b", date, hundredths: 500, createdAt: 2 });
  await openTimesheet(page, company, company.employee);
  await expect(page.getByRole("listitem").filter({ hasText: "Not counted" })).toContainText(
    "5.00 h",
  );

  const dialog = await openDialog(page, "Delete 5.00 h on Website");
  await getField(dialog, "Reason").fill("Entered twice");
  await submitDialog(dialog, "Delete");

  await expect(getSection(page, "Hours by day").getByRole("listitem")).toHaveText([/20\.00 h/]);
});

test("a rejection carries its reason into the history", async ({ page, company }) => {
  await company.setTimesheetStatus(company.employee, company.previousPeriod, "submitted");
  await openTimesheet(page, company, company.employee);

  await actWithReason(page, "Reject", "Friday is missing");

  await expect(getSection(page, "History").getByRole("listitem")).toHaveText([
    /Rejected.*Friday is missing/,
    /Submitted/,
  ]);
});

test("a decision on a timesheet that was withdrawn meanwhile is refused", async ({
  page,
  company,
  allowErrors,
}) => {
  allowErrors(REFUSAL_ERRORS);
  await company.setTimesheetStatus(company.employee, company.previousPeriod, "submitted");
  await openTimesheet(page, company, company.employee);
  const dialog = await openDialog(page, "Approve");
  await company.setTimesheetStatus(company.employee, company.previousPeriod, "open");

  await getField(dialog, "Reason").fill("Simon is away");
  await getButton(dialog, "Approve").click();

  await expect(dialog.getByRole("alert")).toContainText("This has changed since you opened it");
});

test("an administrator is offered no decision on their own timesheet", async ({
  page,
  company,
}) => {
  await company.setTimesheetStatus(company.administrator, company.previousPeriod, "submitted");
  await openTimesheet(page, company, company.administrator);

  await expect(page.getByText("This is your own timesheet")).toBeVisible();
  await expect(getButton(page, /Approve|Reject/)).toHaveCount(0);
});

test("reopening a locked timesheet needs a reason", async ({ page, company }) => {
  await company.setTimesheetStatus(company.employee, company.previousPeriod, "locked");
  await openTimesheet(page, company, company.employee);

  const dialog = await openDialog(page, "Reopen");
  await getButton(dialog, "Reopen").click();

  await expectFieldError(dialog, "Reason", "Give a reason. It goes on the record.");
});
