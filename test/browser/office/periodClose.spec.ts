import { addDays } from "@hourtide/domain";
import { callOperation, expect, NETWORK_ERRORS, test } from "../../support/browser";
import {
  getBodyRows,
  getButton,
  getField,
  getRow,
  openDialog,
  openPage,
  submitDialog,
} from "./pageActions";
import { expectCells } from "./payrollActions";

/** One more than fits in a batch. */
const MANY_PEOPLE_COUNT = 101;

async function addManyApprovedTimesheets(company) {
  const people = await company.addPeople(Array(MANY_PEOPLE_COUNT).fill({}));
  await Promise.all(
    people.map((person) => company.setTimesheetStatus(person, company.previousPeriod, "approved")),
  );
}

/** Matches by operation, because the page also reads the server's time from the same callable. */
function interceptFirstBatch(page, handleRoute) {
  let isIntercepted = false;
  return page.route(/\/staff$/, (route) => {
    const { operation } = route.request().postDataJSON().data;
    if (isIntercepted || operation !== "changeTimesheets") return route.continue();
    isIntercepted = true;
    return handleRoute(route);
  });
}

function readLockedTimesheets(company) {
  return company.readRecords("timesheets", { status: "locked" });
}

test("the last ended period shows each person's status and hours", async ({ page, company }) => {
  const { employee, colleague, previousPeriod: period } = company;
  await company.addEntry(employee, { date: period.startDate, hundredths: 725 });
  await company.addEntry(colleague, { date: period.startDate, hundredths: 150 });
  await company.addLeave(employee, { startDate: addDays(period.startDate, 1), status: "approved" });
  await company.setTimesheetStatus(employee, period, "submitted");
  await openPage(page, company.administrator, "/periods");

  await expectCells(page, "Timesheets", "Emma Ellis", ["Submitted", "7.25", "8.00", "32.00"]);
  await expectCells(page, "Timesheets", "Carlos Cruz", ["Open", "1.50", "0.00", "40.00"]);
  await expectCells(page, "Timesheets", "Total", ["", "8.75", "8.00", "152.00"]);
});

test("a leaver without hours is listed up to the period of their last day", async ({
  page,
  company,
}) => {
  await company.updateRecord("memberships", company.employee.id, {
    active: false,
    employmentEnd: company.previousPeriod.startDate,
  });
  await openPage(page, company.administrator, "/periods");
  await expect(getRow(page, "Emma Ellis")).toContainText("Deactivated");

  await getButton(page, "Next period").click();
  await expect(getBodyRows(page)).toHaveText([/Alice Archer/, /Carlos Cruz/, /Simon Stone/]);
});

test("a reminder reaches only those who have not submitted", async ({ page, company }) => {
  await company.setTimesheetStatus(company.employee, company.previousPeriod, "submitted");
  await openPage(page, company.administrator, "/periods");

  await submitDialog(await openDialog(page, "Remind 2"), "Remind");

  const reminders = await company.readRecords("notifications", { kind: "submit_reminder" });
  expect(reminders.map(({ ownerName }) => ownerName).sort()).toEqual([
    "Carlos Cruz",
    "Simon Stone",
  ]);
});

test("approving all leaves out the administrator's own timesheet", async ({ page, company }) => {
  const owners = [company.administrator, company.employee, company.colleague];
  await Promise.all(
    owners.map((owner) => company.setTimesheetStatus(owner, company.previousPeriod, "submitted")),
  );
  await openPage(page, company.administrator, "/periods");

  const dialog = await openDialog(page, "Approve 2");
  await getField(dialog, "Reason").fill("Simon is away");
  await submitDialog(dialog, "Approve");

  await expect(getBodyRows(page)).toHaveText([
    /Alice.*Submitted/,
    /Carlos.*Approved/,
    /Emma.*Approved/,
    /Simon.*Open/,
  ]);
});

test("locking changes approved timesheets only", async ({ page, company }) => {
  await company.setTimesheetStatus(company.employee, company.previousPeriod, "approved");
  await company.setTimesheetStatus(company.colleague, company.previousPeriod, "submitted");
  await openPage(page, company.administrator, "/periods");

  await submitDialog(await openDialog(page, "Lock approved"), "Lock");

  await expect(getBodyRows(page)).toHaveText([
    /Alice.*Open/,
    /Carlos.*Submitted/,
    /Emma.*Locked/,
    /Simon.*Open/,
  ]);
});

test("locking can be stopped and finished later", async ({ page, company }) => {
  await addManyApprovedTimesheets(company);
  await openPage(page, company.administrator, "/periods");
  const heldRoutes = [];
  await interceptFirstBatch(page, (route) => heldRoutes.push(route));

  const dialog = await openDialog(page, "Lock approved");
  await getButton(dialog, "Lock").click();
  await expect(dialog.getByRole("progressbar", { name: "Locking" })).toHaveAttribute(
    "aria-valuemax",
    "101",
  );
  await getButton(dialog, "Stop").click();
  await expect.poll(() => heldRoutes.length).toBe(1);
  await heldRoutes[0].continue();
  await expect(page.getByText("Locked 100 of 101 timesheets")).toBeVisible();

  await submitDialog(await openDialog(page, "Lock approved"), "Lock");
  expect(await readLockedTimesheets(company)).toHaveLength(MANY_PEOPLE_COUNT);
});

test("locking again after a lost reply locks each timesheet once", async ({
  page,
  company,
  allowErrors,
}) => {
  allowErrors(NETWORK_ERRORS);
  await addManyApprovedTimesheets(company);
  await openPage(page, company.administrator, "/periods");
  await interceptFirstBatch(page, async (route) => {
    await route.fetch();
    await route.abort();
  });

  const dialog = await openDialog(page, "Lock approved");
  await getButton(dialog, "Lock").click();
  await expect(dialog.getByRole("alert")).toContainText("No connection");
  await submitDialog(dialog, "Lock");

  const eventCounts = (await readLockedTimesheets(company)).map(({ revision }) => revision);
  expect(eventCounts).toEqual(Array(MANY_PEOPLE_COUNT).fill(["submit", "approve", "lock"].length));
});

test("a request to reopen leads to the person who asked", async ({ page, company }) => {
  await company.setTimesheetStatus(company.employee, company.previousPeriod, "locked");
  await callOperation(company.employee, "requestReopen", {
    companyId: company.id,
    periodId: company.previousPeriod.id,
  });
  await openPage(page, company.administrator, "/periods");

  await page.getByRole("link", { name: "1 request to reopen" }).click();

  await expect(getBodyRows(page)).toHaveText([/Emma Ellis.*Asks to reopen/]);
});

test("a sole administrator without a supervisor is told that nobody can approve them", async ({
  page,
  company,
}) => {
  await openPage(page, company.administrator, "/periods");

  await expect(
    page.getByText("Nobody can approve timesheets or leave for Alice Archer"),
  ).toBeVisible();
});

test("a timesheet's back link returns to the status filter", async ({ page, company }) => {
  await company.setTimesheetStatus(company.employee, company.previousPeriod, "submitted");
  await openPage(page, company.administrator, "/periods?show=submitted");
  await page.getByRole("link", { name: "Emma Ellis" }).click();

  await page.getByRole("main").getByRole("link", { name: "Period close" }).click();

  await expect(getBodyRows(page)).toHaveText([/Emma Ellis/]);
});
