import { addMonths, getMonthRange } from "@hourtide/domain";
import {
  callOperation,
  expect,
  NETWORK_ERRORS,
  REFUSAL_ERRORS,
  signIn,
  test,
} from "../../support/browser";
import {
  fillDates,
  getCalendarDay,
  getLeaveStatus,
  getMonthDays,
  getWeekdays,
  openOwnRequest,
  openTeamLeave,
  openTeamRequest,
  showMonth,
  getRequestCard,
} from "./leaveActions";
import {
  chooseOption,
  confirmDialog,
  formatDates,
  getButton,
  getVisibleText,
  openFromMore,
} from "./screenActions";

function shortenAsOwner(company, request) {
  return callOperation(company.employee, "changeLeave", {
    companyId: company.id,
    requestId: request.id,
    seenRevision: request.revision,
    action: "shorten",
    fromDate: request.endDate,
  });
}

async function openEmployeeRequest(page, company, fields = {}) {
  const request = await company.addLeave(company.employee, {
    ...getWeekdays(company, 2, 0, 4),
    ...fields,
  });
  await signIn(page, company.supervisor);
  await openTeamRequest(page, "Emma Ellis");
  return request;
}

async function openMemberForm(page, company, range) {
  await signIn(page, company.supervisor);
  await openTeamLeave(page);
  await getButton(page, "Add time off").click();
  await chooseOption(page, "For", "Emma Ellis");
  await fillDates(page, range);
  return page.getByRole("dialog", { name: "Add time off" });
}

test("an approval updates the detail, the queue and the tab's count from its reply alone", async ({
  page,
  company,
  allowErrors,
}) => {
  allowErrors(NETWORK_ERRORS);
  const request = await openEmployeeRequest(page, company);
  await page.route(/google\.firestore/, (route) => route.abort());
  await page.route("**/staff", (route) =>
    route.request().postData()?.includes("getTeamQueue") ? route.abort() : route.continue(),
  );

  await getButton(page, "Approve").click();

  await expect(getLeaveStatus(page)).toHaveText("Approved");
  await getButton(page, "Back").click();
  await expect(getVisibleText(page, "Nothing to review")).toBeVisible();
  await expect(page.getByRole("tab", { name: "Team", exact: true })).toBeVisible();
  expect(await company.readRecord("leaveRequests", request.id)).toMatchObject({
    decision: "approved",
    decidedBy: company.supervisor.id,
  });
});

test("the owner sees a rejection with its comment", async ({ page, company, openPhone }) => {
  const request = await openEmployeeRequest(page, company);

  await getButton(page, "Reject").click();
  await page.getByRole("textbox", { name: "Comment" }).fill("The audit is that week.");
  await getButton(page.getByRole("dialog"), "Reject").click();
  await expect(getLeaveStatus(page)).toHaveText("Rejected");

  const ownerPage = await openPhone(company.employee);
  await openOwnRequest(ownerPage, company, request);
  await expect(getLeaveStatus(ownerPage)).toHaveText("Rejected");
  await expect(ownerPage.getByRole("list", { name: "History" })).toContainText(
    "The audit is that week.",
  );
});

test("a rejection without a comment is refused with its cause", async ({ page, company }) => {
  const request = await openEmployeeRequest(page, company);
  await getButton(page, "Reject").click();

  await getButton(page.getByRole("dialog"), "Reject").click();

  await expect(page.getByRole("alert")).toHaveText("Add a comment that says why.");
  expect(await company.readRecord("leaveRequests", request.id)).toMatchObject({ revision: 1 });
});

test("Reopen takes approved leave back to the queue", async ({ page, company }) => {
  await openEmployeeRequest(page, company, { status: "approved" });

  await getButton(page, "Reopen").click();
  await getButton(page.getByRole("dialog"), "Reopen").click();

  await expect(getLeaveStatus(page)).toHaveText("Pending");
  await getButton(page, "Back").click();
  await expect(page.getByRole("tab", { name: "Team, 1 to review" })).toBeVisible();
});

test("an approval of a request that has changed is refused, and the screen refreshes", async ({
  page,
  company,
  allowErrors,
}) => {
  allowErrors(REFUSAL_ERRORS);
  const request = await openEmployeeRequest(page, company);
  await page.route("**/staff", async (route) => {
    if (route.request().postData()?.includes("changeLeave")) await shortenAsOwner(company, request);
    await route.continue();
  });

  await getButton(page, "Approve").click();

  await expect(page.getByRole("alert")).toHaveText(
    "This has changed since you opened it. Check it again.",
  );
  await expect(getLeaveStatus(page)).toHaveText(/Partially cancelled\s*Pending/);
  expect(await company.readRecord("leaveRequests", request.id)).toMatchObject({
    decision: "pending",
  });
});

test("a change behind the rejection sheet is refused once, and the comment is kept", async ({
  page,
  company,
  allowErrors,
}) => {
  allowErrors(REFUSAL_ERRORS);
  const request = await openEmployeeRequest(page, company);
  await getButton(page, "Reject").click();
  const sheet = page.getByRole("dialog");
  await sheet.getByRole("textbox", { name: "Comment" }).fill("Too long");
  const { leaveRequest: shortenedRequest } = await shortenAsOwner(company, request);

  await getButton(sheet, "Reject").click();
  await expect(sheet.getByRole("alert")).toContainText("This has changed");
  await expect(sheet).toContainText(formatDates(company, shortenedRequest));

  await getButton(sheet, "Reject").click();
  await expect(page.getByRole("list", { name: "History" })).toContainText("Too long");
});

test("a shortened pending request still awaits a decision", async ({ page, company }) => {
  await shortenAsOwner(
    company,
    await company.addLeave(company.employee, getWeekdays(company, 2, 0, 4)),
  );
  await signIn(page, company.supervisor);
  await expect(page.getByRole("tab", { name: "Team, 1 to review" })).toBeVisible();
  await openTeamRequest(page, "Emma Ellis");

  await getButton(page, "Approve").click();

  await expect(getLeaveStatus(page)).toHaveText(/Partially cancelled\s*Approved/);
});

test("the queue and the detail name who else is away", async ({ page, company }) => {
  await company.addLeave(company.colleague, {
    ...getWeekdays(company, 2, 3, 4),
    status: "approved",
  });
  await openEmployeeRequest(page, company);

  await expect(getButton(page, /^Carlos Cruz/)).toContainText(
    formatDates(company, getWeekdays(company, 2, 3, 4)),
  );
  await getButton(page, "Back").click();
  await expect(getButton(page, /^Emma Ellis/)).toContainText("Also away: Carlos Cruz");
});

test("offline, a request cannot be decided", async ({ page, context, company, allowErrors }) => {
  allowErrors(NETWORK_ERRORS);
  await openEmployeeRequest(page, company);

  await context.setOffline(true);

  await expect(getButton(page, "Approve")).toBeDisabled();
  await expect(getVisibleText(page, "You need a connection to decide.")).toBeVisible();
});

test("a supervisor is not offered a decision on their own request", async ({ page, company }) => {
  const request = await company.addLeave(company.supervisor, getWeekdays(company, 2, 0));
  await signIn(page, company.supervisor);
  await openFromMore(page, "Time off");

  await getRequestCard(page, company, request).click();

  await expect(getButton(page, "Cancel all")).toBeVisible();
  await expect(getButton(page, "Approve")).toBeHidden();
});

test("leave entered for a member starts pending and names who entered it", async ({
  page,
  company,
}) => {
  const form = await openMemberForm(page, company, getWeekdays(company, 2, 0, 1));

  await getButton(form, "Add time off").click();

  await getButton(page, /^Emma Ellis Pending/).click();
  await expect(getVisibleText(page, "Entered by Simon Stone")).toBeVisible();
  expect(await company.readRecords("leaveRequests")).toMatchObject([
    { userId: company.employee.id, enteredBy: company.supervisor.id, decision: "pending" },
  ]);
});

test("leave entered for a member can be approved in the same step", async ({ page, company }) => {
  const form = await openMemberForm(page, company, getWeekdays(company, 2, 0, 1));

  await form.getByRole("checkbox", { name: "Approve it now" }).click();
  await getButton(form, "Add time off").click();

  await expect(getButton(page, /^Emma Ellis Approved/)).toBeVisible();
  expect(await company.readRecords("leaveRequests")).toMatchObject([{ decision: "approved" }]);
});

test("leave entered for a member warns of that member's conflicts", async ({ page, company }) => {
  const range = getWeekdays(company, -1, 2);
  await company.addLeave(company.employee, range);
  await company.setTimesheetStatus(company.employee, company.previousPeriod, "submitted");
  const form = await openMemberForm(page, company, range);

  await getButton(form, "Add time off").click();

  await expect(page.getByRole("alertdialog")).toContainText(
    /Overlaps pending time off.*Timesheet not open/,
  );
  await confirmDialog(page, "Add anyway");
  await expect(page.getByRole("tab", { name: "Leave (2)" })).toBeVisible();
});

test("the team calendar counts who is away on each working day and lists them", async ({
  page,
  company,
}) => {
  const rejectedPerson = await company.addPerson({ displayName: "Rita Reed" });
  await company.addLeave(company.employee, { ...getMonthDays(company, 6, 10), status: "approved" });
  await company.addLeave(company.colleague, getMonthDays(company, 7));
  await company.addLeave(rejectedPerson, { ...getMonthDays(company, 7), status: "rejected" });
  await signIn(page, company.supervisor);
  await openTeamLeave(page);
  await getButton(page, "Team calendar").click();
  await showMonth(page, getMonthDays(company, 7).startDate);
  const getDay = (day) => getCalendarDay(page, getMonthDays(company, day).startDate);

  await expect(getDay(7)).toHaveAccessibleName(/, 2 away, 1 pending$/);
  await expect(getDay(8)).not.toHaveAccessibleName(/away/);
  await expect(getButton(page, /Annual leave$/)).toHaveText([/Emma Ellis/, /Carlos Cruz/]);

  await getDay(10).click();
  await expect(getButton(page, /Annual leave$/)).toHaveText([/Emma Ellis/]);
});

test("the team calendar loads leave from before last month", async ({ page, company }) => {
  const { startDate } = company.periods[0];
  await company.addLeave(company.employee, { startDate, status: "approved" });
  await signIn(page, company.supervisor);
  await openTeamLeave(page);
  await getButton(page, "Team calendar").click();

  for (
    let date = company.today;
    getMonthRange(date).startDate > startDate;
    date = addMonths(date, -1)
  ) {
    await getButton(page, "Previous month").click();
  }

  await expect(getCalendarDay(page, startDate)).toHaveAccessibleName(/, 1 away$/);
});
