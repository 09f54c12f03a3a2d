import { getInstantInZone, listDates } from "@hourtide/domain";
import {
  createTestCompany,
  expect,
  REFUSAL_ERRORS,
  signIn,
  test,
  TEST_TIME_ZONE,
} from "../../support/browser";
import {
  expectStoredEntries,
  expectTotal,
  fillSheet,
  getDayCard,
  getEntryRow,
  getTimesheetStatus,
  getTotal,
  openTimesheetLink,
  runTimerFor,
  saveSheet,
  submitBelowExpected,
} from "./hoursActions";
import {
  confirmDialog,
  formatDates,
  getButton,
  getVisibleText,
  openFromMore,
  openTab,
} from "./screenActions";

async function openOwnTimesheet(page, company) {
  await signIn(page, company.employee);
  await openTab(page, "Timesheet");
}

async function openSubmittedTimesheet(page, company) {
  await company.addEntry(company.employee);
  await company.setTimesheetStatus(company.employee, company.currentPeriod, "submitted");
  await signIn(page, company.supervisor);
  await openTab(page, "Team");
  await getButton(page, /^Emma Ellis/).click();
  await expectTotal(page, "8.00");
}

test("acceptance 6: submit then withdraw returns to open, with two events in the history", async ({
  page,
  company,
}) => {
  await openOwnTimesheet(page, company);
  await submitBelowExpected(page);
  await getButton(page, "Withdraw").click();
  await confirmDialog(page, "Withdraw");
  await expect(getTimesheetStatus(page)).toHaveText("Open");

  await getButton(page, "History").click();
  await expect(page.getByRole("listitem")).toHaveText([
    /^Withdrawn.*Emma Ellis/,
    /^Submitted.*Emma Ellis/,
  ]);
});

test("acceptance 7: a rejected timesheet notifies its owner, who edits and resubmits it", async ({
  page,
  company,
  openPhone,
}) => {
  await openSubmittedTimesheet(page, company);
  await getButton(page, "Reject").click();
  await fillSheet(page, { Comment: "You left at three." });
  await getButton(page.getByRole("dialog"), "Reject").click();
  await expect(getTimesheetStatus(page)).toHaveText("Rejected");

  const ownerPage = await openPhone(company.employee);
  await getButton(ownerPage, "Notifications, 1 unread").click();
  await getButton(ownerPage, /Timesheet rejected/).click();
  await expect(getTimesheetStatus(ownerPage)).toHaveText("Rejected");
  await expect(getVisibleText(ownerPage, "You left at three.")).toBeVisible();
  await getEntryRow(ownerPage).click();
  await fillSheet(ownerPage, { Hours: "6" });
  await saveSheet(ownerPage);
  await submitBelowExpected(ownerPage);
  expect(await company.readTimesheet(company.employee, company.currentPeriod)).toMatchObject({
    status: "submitted",
    totalHundredths: 600,
  });
});

test("cancelling the question about a total below expected submits nothing", async ({
  page,
  company,
}) => {
  await company.addEntry(company.employee);
  await openOwnTimesheet(page, company);
  await getButton(page, "Submit").click();
  await expect(page.getByRole("alertdialog")).toContainText(
    "32.00 h less than the 40.00 h expected",
  );
  await confirmDialog(page, "Cancel");
  await getButton(page, "History").click();
  await expect(getVisibleText(page, "No history yet")).toBeVisible();
});

test("Submit stops while a timer runs in the period", async ({ page, company }) => {
  await signIn(page, company.employee);
  await runTimerFor(page, 1);
  await openTab(page, "Timesheet");
  await getButton(page, "Submit").click();
  await expect(page.getByRole("alert")).toHaveText("Stop the timer before you submit this period.");
});

test("an entry past 24 h a day is outside the total and stops Submit", async ({
  page,
  company,
}) => {
  await company.addEntry(company.employee, { hundredths: 2000 });
  await company.addEntry(company.employee, { hundredths: 500 });
  await openOwnTimesheet(page, company);
  await expectTotal(page, "20.00");
  await expect(getDayCard(page, company.today)).toContainText("more than 24 hours");
  await getButton(page, "Submit").click();
  await expect(page.getByRole("alert")).toContainText("Fix or delete them first.");
});

test("days show holidays and leave, and the expected hours allow for them", async ({
  page,
  company,
}) => {
  const [monday, tuesday] = listDates(company.currentPeriod);
  await company.addHoliday({ date: monday, name: "Founders' Day" });
  await company.addLeave(company.employee, {
    startDate: tuesday,
    startHalf: true,
    status: "approved",
  });
  await openOwnTimesheet(page, company);

  await expect(getDayCard(page, monday)).toContainText("Founders' Day");
  await expect(getDayCard(page, tuesday)).toContainText("Annual leave · afternoon");
  await expect(getTotal(page)).toContainText("of 28.00 h expected");
});

test("a locked timesheet is read-only", async ({ page, company }) => {
  await company.setTimesheetStatus(company.employee, company.currentPeriod, "locked");
  await openOwnTimesheet(page, company);
  await expect(getTimesheetStatus(page)).toHaveText("Locked");
  await expect(getButton(page, /^(Submit|Withdraw|Add hours)/)).toHaveCount(0);
});

test("the Timesheet tab returns to the current period", async ({ page, company }) => {
  await openOwnTimesheet(page, company);
  await getButton(page, "Previous period").click();
  await expect(
    page.getByRole("heading", { name: formatDates(company, company.previousPeriod) }),
  ).toBeVisible();
  await openTab(page, "Timesheet");
  await expect(
    page.getByRole("heading", { name: formatDates(company, company.currentPeriod) }),
  ).toBeVisible();
});

for (const [weekdayName, weekStart, expectedTitle] of [
  ["Sunday", 0, "10–16 Jan"],
  ["Monday", 1, "4–10 Jan"],
] as const) {
  test(`10 Jan 2027 is in ${expectedTitle} when weeks start on ${weekdayName}`, async ({
    page,
  }) => {
    const company = await createTestCompany({ weekStart, firstDate: "2026-01-01" });
    await signIn(page, company.employee);
    await expect(getTotal(page)).toBeVisible();
    await page.clock.setFixedTime(getInstantInZone("2027-01-10", "12:00", TEST_TIME_ZONE));
    await page.reload();

    await openTab(page, "Timesheet");
    await expect(page.getByRole("heading", { name: expectedTitle })).toBeVisible();
    await openFromMore(page, "Reports");
    await expect(page.getByRole("heading", { name: expectedTitle })).toBeVisible();
  });
}

test("a double tap on Approve writes one event", async ({ page, company }) => {
  await openSubmittedTimesheet(page, company);
  await getButton(page, "Approve").dblclick();
  await expect(page.getByRole("status")).toHaveText("Timesheet approved");
  const events = await company.readTimesheetEvents(company.employee, company.currentPeriod);
  expect(events.map(({ action }) => action)).toEqual(["submit", "approve"]);
});

test("a rejection needs a comment", async ({ page, company }) => {
  await openSubmittedTimesheet(page, company);
  await getButton(page, "Reject").click();
  await getButton(page.getByRole("dialog"), "Reject").click();
  await expect(page.getByRole("alert")).toHaveText("Add a comment that says why.");
});

test("a decision on a resubmitted timesheet is refused and the screen refreshes", async ({
  page,
  company,
  allowErrors,
}) => {
  allowErrors(REFUSAL_ERRORS);
  await openSubmittedTimesheet(page, company);
  await company.setTimesheetStatus(company.employee, company.currentPeriod, "open");
  await company.addEntry(company.employee, { hundredths: 300 });
  await company.setTimesheetStatus(company.employee, company.currentPeriod, "submitted");
  await getButton(page, "Approve").click();

  await expect(page.getByRole("alert")).toContainText("This has changed since you opened it.");
  await expectTotal(page, "11.00");
  await expect(getTimesheetStatus(page)).toHaveText("Submitted");
});

test("a supervisor edits a member's hours from their open timesheet", async ({ page, company }) => {
  await company.addEntry(company.employee);
  await signIn(page, company.supervisor);
  await openTimesheetLink(page, company.employee, company.currentPeriod);
  await getEntryRow(page).click();
  await fillSheet(page, { Hours: "7:30" });
  await saveSheet(page);

  await expect(getEntryRow(page)).toContainText(/Entered by Simon Stone.*7.50 h/);
  await expectStoredEntries(company, [{ userId: company.employee.userId, hundredths: 750 }]);
});

test("an administrator reads a timesheet and is pointed to the back office", async ({
  page,
  company,
}) => {
  await company.setTimesheetStatus(company.employee, company.currentPeriod, "locked");
  await signIn(page, company.administrator);
  await openTimesheetLink(page, company.employee, company.currentPeriod);
  await expect(getTimesheetStatus(page)).toHaveText("Locked");
  await expect(getVisibleText(page, "in the back office")).toBeVisible();
});

test("a link to a colleague's timesheet shows none of it", async ({
  page,
  company,
  allowErrors,
}) => {
  allowErrors(REFUSAL_ERRORS);
  await company.addEntry(company.colleague);
  await signIn(page, company.employee);
  await openTimesheetLink(page, company.colleague, company.currentPeriod);
  await expect(getVisibleText(page, "Couldn't load this timesheet")).toBeVisible();
  await expect(getEntryRow(page)).toBeHidden();
});
