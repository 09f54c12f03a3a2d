import { expect, NETWORK_ERRORS, signIn, test } from "../../support/browser";
import { countTaps } from "./countTaps";
import { getWeekdays } from "./leaveActions";
import { confirmDialog, getButton, getGreeting, getVisibleText, openTab } from "./screenActions";

function submitPreviousPeriod(company, people) {
  return Promise.all(
    people.map(async (person) => {
      await company.addEntry(person, { date: company.previousPeriod.startDate });
      await company.setTimesheetStatus(person, company.previousPeriod, "submitted");
    }),
  );
}

async function openQueue(page, company) {
  await submitPreviousPeriod(company, [company.employee, company.colleague]);
  await signIn(page, company.supervisor);
  await openTab(page, "Team, 2 to review");
}

/** Leaves the app on Today, with a queue of 1 that the badge read a minute ago. */
async function loadStaleQueue(page, company) {
  await submitPreviousPeriod(company, [company.employee]);
  await signIn(page, company.supervisor);
  await expect(page.getByRole("tab", { name: "Team, 1 to review" })).toBeVisible();
  await page.clock.setSystemTime(Date.now() + 60_000);
}

async function openPreviousPeriod(page, company) {
  await signIn(page, company.supervisor);
  await openTab(page, "Team");
  await getButton(page, /^Whole team/).click();
  await getButton(page, "Previous period").click();
}

function readApprovedTimesheets(company) {
  return company.readRecords("timesheets", { status: "approved" });
}

test("taps: approving 25 timesheets takes at most 4 from Today", async ({ page, company }) => {
  await submitPreviousPeriod(company, await company.addPeople(Array(25).fill({})));
  await signIn(page, company.supervisor);
  await expect(getGreeting(page)).toBeVisible();
  const getTapCount = await countTaps(page);

  await openTab(page, "Team, 25 to review");
  await getButton(page, "Approve all 25").click();
  await confirmDialog(page, "Approve");
  await getButton(page.getByRole("dialog", { name: "25 of 25 approved" }), "Done").click();

  await expect(getVisibleText(page, "Nothing to review")).toBeVisible();
  expect(await readApprovedTimesheets(company)).toHaveLength(25);
  expect(await getTapCount()).toBe(4);
});

test("the queue compares each total with the expected hours less approved leave", async ({
  page,
  company,
}) => {
  await company.addLeave(company.employee, {
    ...getWeekdays(company, -1, 1, 4),
    status: "approved",
  });

  await openQueue(page, company);

  await expect(getButton(page, /^Emma Ellis/)).toHaveAccessibleName(/8\.00 h, As expected$/);
  await expect(getButton(page, /^Carlos Cruz/)).toHaveAccessibleName(/32\.00 h under expected$/);
});

test("opening Team with a stale queue makes one call", async ({ page, company }) => {
  await loadStaleQueue(page, company);
  await submitPreviousPeriod(company, [company.colleague]);
  let callCount = 0;
  page.on("request", (request) => {
    if (request.postData()?.includes("getTeamQueue")) callCount += 1;
  });

  await openTab(page, "Team, 1 to review");

  await expect(getButton(page, "Approve all 2")).toBeVisible();
  expect(callCount).toBe(1);
});

test("a failed refresh keeps the queue and warns that it may be out of date", async ({
  page,
  company,
  allowErrors,
}) => {
  allowErrors(NETWORK_ERRORS);
  await loadStaleQueue(page, company);
  await page.route("**/staff", (route) => route.abort());

  await openTab(page, "Team, 1 to review");

  await expect(getVisibleText(page, "This may be out of date")).toBeVisible();
  await expect(getButton(page, "Approve 1 timesheet")).toBeVisible();
});

test("only the selected timesheets are approved", async ({ page, company }) => {
  await openQueue(page, company);

  await page.getByRole("checkbox", { name: /^Select Emma Ellis/ }).click();
  await getButton(page, "Approve 1 selected").click();
  await confirmDialog(page, "Approve");
  await getButton(page, "Done").click();

  await expect(page.getByRole("tab", { name: "Team, 1 to review" })).toBeVisible();
  expect(await readApprovedTimesheets(company)).toMatchObject([{ userId: company.employee.id }]);
});

test("a timesheet withdrawn meanwhile is reported, and blocks no other", async ({
  page,
  company,
}) => {
  await openQueue(page, company);
  await getButton(page, "Approve all 2").click();
  await company.setTimesheetStatus(company.employee, company.previousPeriod, "open");

  await confirmDialog(page, "Approve");

  await expect(page.getByRole("dialog", { name: "1 of 2 approved" })).toContainText(
    /Emma Ellis.*This has changed since you opened it.*Carlos Cruz.*Approved/,
  );
  await getButton(page, "Done").click();
  await expect(getVisibleText(page, "Nothing to review")).toBeVisible();
  expect(await readApprovedTimesheets(company)).toMatchObject([{ userId: company.colleague.id }]);
});

test("offline, the queue stays visible and cannot be approved", async ({
  page,
  context,
  company,
  allowErrors,
}) => {
  allowErrors(NETWORK_ERRORS);
  await openQueue(page, company);
  await expect(getButton(page, "Approve all 2")).toBeEnabled();

  await context.setOffline(true);

  await expect(getButton(page, "Approve all 2")).toBeDisabled();
  await expect(getVisibleText(page, "You need a connection to approve.")).toBeVisible();
});

test("a period that could not load offline loads on reconnection", async ({
  page,
  context,
  company,
  allowErrors,
}) => {
  allowErrors(NETWORK_ERRORS);
  await openPreviousPeriod(page, company);
  await context.setOffline(true);

  await getButton(page, "Previous period").click();
  await expect(getVisibleText(page, "Couldn't load your team")).toBeVisible();

  await context.setOffline(false);
  await expect(getButton(page, /^Emma Ellis/)).toBeVisible();
});

test("the whole team shows worked, leave and expected hours, submitted or not", async ({
  page,
  company,
}) => {
  await submitPreviousPeriod(company, [company.colleague]);
  await company.addEntry(company.employee, {
    date: company.previousPeriod.startDate,
    hundredths: 750,
  });
  await company.addLeave(company.employee, {
    ...getWeekdays(company, -1, 1, 2),
    endHalf: true,
    status: "approved",
  });

  await openPreviousPeriod(page, company);

  await expect(
    getButton(page, "Emma Ellis Open Worked 7.50 h Leave 12.00 h Expected 28.00 h"),
  ).toBeVisible();
  await expect(
    getButton(page, "Carlos Cruz Submitted Worked 8.00 h Leave 0.00 h Expected 40.00 h"),
  ).toBeVisible();
  await expect(getVisibleText(page, "1 of 2 submitted")).toBeVisible();
});

test("Remind notifies only those who have not submitted, once a day", async ({ page, company }) => {
  await submitPreviousPeriod(company, [company.colleague]);
  await openPreviousPeriod(page, company);

  await getButton(page, "Remind 1 to submit").click();
  await expect(page.getByRole("status")).toContainText("Reminder sent");
  await getButton(page, "Remind Emma Ellis").click();
  await expect(page.getByRole("status")).toContainText("Already reminded today");

  expect(await company.readRecords("notifications")).toMatchObject([
    { userId: company.employee.id, kind: "submit_reminder" },
  ]);
});

test("an approved timesheet is reopened from the whole team's list", async ({ page, company }) => {
  await company.addEntry(company.employee, { date: company.previousPeriod.startDate });
  await company.setTimesheetStatus(company.employee, company.previousPeriod, "approved");
  await openPreviousPeriod(page, company);

  await getButton(page, /^Emma Ellis Approved/).click();
  await getButton(page, "Reopen").click();
  await getButton(page.getByRole("dialog"), "Reopen").click();
  await getButton(page, "Back").click();

  await expect(getButton(page, /^Emma Ellis Open Worked 8\.00/)).toBeVisible();
});
