import { formatDateRange, getTimesheetId } from "@hourtide/domain";
import { createTestCompany, expect, signIn, test } from "../../support/browser";
import {
  confirmDialog,
  getButton,
  getGreeting,
  getVisibleText,
  openFromMore,
  openTab,
} from "./screenActions";

async function addRejection(company, person) {
  const timesheet = await company.setTimesheetStatus(person, company.previousPeriod, "rejected");
  return company.addNotification(person, timesheet, {
    kind: "timesheet_rejected",
    actorName: company.supervisor.displayName,
  });
}

async function openInbox(page) {
  await page.getByLabel(/^Notifications/).click();
}

function getTimesheetLink(company) {
  const timesheetId = getTimesheetId(company.employee.userId, company.previousPeriod.id);
  return `/#hourtide://company/${company.id}/timesheet/${timesheetId}`;
}

async function expectPreviousTimesheet(page, company) {
  const dates = formatDateRange(company.previousPeriod, company.today);
  await expect(page.getByRole("button", { name: "Back" })).toBeVisible();
  await expect(getVisibleText(page, new RegExp(`^${dates}`)).first()).toBeVisible();
}

test("a tap on a notification opens its timesheet and marks it read", async ({ page, company }) => {
  const { id } = await addRejection(company, company.employee);
  await signIn(page, company.employee);
  await page.getByRole("button", { name: "Notifications, 1 unread" }).click();

  await page.getByRole("button", { name: /Simon Stone rejected your timesheet/ }).click();

  await expectPreviousTimesheet(page, company);
  await expect.poll(() => company.readRecord("notifications", id)).toMatchObject({ read: true });
});

test("a notification from another company switches to it first", async ({ page, company }) => {
  const otherCompany = await createTestCompany({ name: "Southwind", periodType: "month" });
  await addRejection(otherCompany, await otherCompany.addMembership(company.employee));
  await signIn(page, company.employee);
  await page.getByRole("button", { name: company.name }).click();
  await openInbox(page);

  await page.getByRole("button", { name: /Timesheet rejected.*Southwind/ }).click();

  await expectPreviousTimesheet(page, otherCompany);
  await page.getByRole("button", { name: "Back" }).click();
  await expect(getVisibleText(page, /^Southwind$/)).toBeVisible();
});

test("opening a timesheet marks only its own notifications read", async ({ page, company }) => {
  const { employee, currentPeriod } = company;
  const { id } = await addRejection(company, employee);
  const request = await company.addLeave(employee, { startDate: currentPeriod.startDate });
  await company.addNotification(employee, request, { kind: "leave_approved" });
  await signIn(page, employee);
  await expect(getButton(page, "Notifications, 2 unread")).toBeVisible();

  await getButton(page, /^Timesheet needs changes/).click();

  await expect
    .poll(() => company.readRecords("notifications", { read: true }))
    .toMatchObject([{ id }]);
});

test("the current timesheet's notification stays unread until its tab is opened", async ({
  page,
  company,
}) => {
  const { employee, currentPeriod } = company;
  const timesheet = await company.setTimesheetStatus(employee, currentPeriod, "rejected");
  await company.addNotification(employee, timesheet, { kind: "timesheet_rejected" });
  await signIn(page, employee);
  await expect(page.getByRole("button", { name: "History", includeHidden: true })).toBeAttached();
  await openTab(page, "More");
  await expect(getButton(page, "Notifications, 1 unread")).toBeVisible();

  await openTab(page, "Timesheet");

  await expect(getButton(page, "Notifications")).toBeVisible();
});

test("approving from the queue marks the request for approval read", async ({ page, company }) => {
  const { employee, supervisor, previousPeriod } = company;
  const timesheet = await company.setTimesheetStatus(employee, previousPeriod, "submitted");
  const { id } = await company.addNotification(employee, timesheet, {
    kind: "approval_needed",
    userId: supervisor.userId,
  });
  await signIn(page, supervisor);
  await expect(getButton(page, "Notifications, 1 unread")).toBeVisible();
  await openTab(page, "Team");

  await getButton(page, "Approve 1 timesheet").click();
  await confirmDialog(page, "Approve");

  await expect.poll(() => company.readRecord("notifications", id)).toMatchObject({ read: true });
});

test("Mark all read clears the bell's count", async ({ page, company }) => {
  await addRejection(company, company.employee);
  await addRejection(company, company.employee);
  await signIn(page, company.employee);
  await page.getByRole("button", { name: "Notifications, 2 unread" }).click();

  await page.getByRole("button", { name: "Mark all read" }).click();

  await expect.poll(() => company.readRecords("notifications", { read: true })).toHaveLength(2);
  await page.getByRole("button", { name: "Back" }).click();
  await expect(page.getByRole("button", { name: "Notifications", exact: true })).toBeVisible();
});

test("a push message opens its timesheet", async ({ page, company }) => {
  await signIn(page, company.employee);
  await openFromMore(page, "Settings");
  page.once("dialog", (dialog) => dialog.accept());
  await page.getByRole("button", { name: "Turn on push" }).click();
  await expect(page.getByText("Push is on")).toBeVisible();

  await addRejection(company, company.employee);
  await page.getByRole("status").getByRole("button", { name: "Open" }).click();

  await expectPreviousTimesheet(page, company);
});

test("with push denied, Settings says how to enable it and the inbox still fills", async ({
  page,
  company,
}) => {
  await signIn(page, company.employee);
  await openFromMore(page, "Settings");
  page.once("dialog", (dialog) => dialog.dismiss());
  await page.getByRole("button", { name: "Turn on push" }).click();
  await expect(page.getByRole("button", { name: "Open phone settings" })).toBeVisible();

  await addRejection(company, company.employee);

  await page.getByRole("button", { name: "Back" }).click();
  await expect(page.getByRole("button", { name: "Notifications, 1 unread" })).toBeVisible();
});

test("a link opens a leave request", async ({ page, company }) => {
  const request = await company.addLeave(company.employee, {
    startDate: company.currentPeriod.startDate,
    note: "Moving house",
  });
  await signIn(page, company.employee);

  await page.goto(`/#hourtide://company/${company.id}/leave/${request.id}`);

  await expect(getVisibleText(page, "Moving house").first()).toBeVisible();
});

test("a link that arrives while signed out opens after sign-in", async ({ page, company }) => {
  await page.goto(getTimesheetLink(company));

  await signIn(page, company.employee);

  await expectPreviousTimesheet(page, company);
});

test("a link to a foreign company says so and stays on Today", async ({ page, company }) => {
  await page.goto(getTimesheetLink(await createTestCompany()));

  await signIn(page, company.employee);

  await expect(page.getByRole("alert")).toHaveText(/a company you don't belong to/);
  await expect(getGreeting(page)).toBeVisible();
});

test("a malformed link says that it can't be opened", async ({ page }) => {
  await page.goto("/#hourtide://company/..%2Fusers/leave/%E0%A4%A");

  await expect(page.getByRole("alert")).toHaveText("That link can't be opened in Hourtide.");
});
