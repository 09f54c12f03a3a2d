import { getYear } from "@hourtide/domain";
import { expect, NETWORK_ERRORS, signIn, test } from "../../support/browser";
import {
  fillDates,
  getCalendarDay,
  getLeaveStatus,
  getMonthDays,
  getRequestCard,
  getWeekdays,
  openOwnRequest,
  openRequestForm,
  showMonth,
} from "./leaveActions";
import {
  chooseOption,
  confirmDialog,
  formatDates,
  getButton,
  getVisibleText,
  openTab,
} from "./screenActions";

async function cancelFromDate(page, fromDate) {
  await getButton(page, "Cancel from date").click();
  await page.getByLabel("First day to cancel").fill(fromDate);
  await getButton(page, "Cancel these days").click();
}

test("acceptance 8: a request for 11–14 warns of approved leave on 10–12 before it is sent", async ({
  page,
  company,
}) => {
  await company.addLeave(company.employee, {
    ...getMonthDays(company, 10, 12),
    status: "approved",
  });
  await signIn(page, company.employee);
  const warning = `Overlaps approved time off on ${formatDates(company, getMonthDays(company, 11, 12))}.`;

  const form = await openRequestForm(page, getMonthDays(company, 11, 14));
  await expect(form).toContainText(warning);
  await getButton(form, "Send request").click();
  await expect(page.getByRole("alertdialog")).toContainText(warning);
  expect(await company.readRecords("leaveRequests")).toHaveLength(1);

  await confirmDialog(page, "Send anyway");
  await expect(getRequestCard(page, company, getMonthDays(company, 11, 14))).toContainText(
    "Pending",
  );
});

test("acceptance 9: a request on an approved timesheet warns that it is not open", async ({
  page,
  company,
}) => {
  await company.setTimesheetStatus(company.employee, company.previousPeriod, "approved");
  await signIn(page, company.employee);
  const range = getWeekdays(company, -1, 1);
  const warning = `Timesheet not open for ${formatDates(company, range)}: it is approved.`;

  const form = await openRequestForm(page, range);
  await expect(form).toContainText(warning);
  await getButton(form, "Send request").click();
  await expect(page.getByRole("alertdialog")).toContainText(warning);

  await confirmDialog(page, "Send anyway");
  await expect(getRequestCard(page, company, range)).toContainText("Pending");
});

test("acceptance 10: cancelling approved leave for 3–7 from the 5th leaves 3–4", async ({
  page,
  company,
}) => {
  const request = await company.addLeave(company.employee, {
    ...getMonthDays(company, 3, 7),
    status: "approved",
  });
  const remainingRange = getMonthDays(company, 3, 4);
  const cancelledFrom = getMonthDays(company, 5).startDate;
  await signIn(page, company.employee);
  await openOwnRequest(page, company, request);
  await expect(page.getByRole("group", { name: "Length: 5 days" })).toBeVisible();

  await cancelFromDate(page, cancelledFrom);

  await expect(getLeaveStatus(page)).toHaveText(/Partially cancelled\s*Approved/);
  await expect(
    page.getByRole("heading", { name: formatDates(company, remainingRange) }),
  ).toBeVisible();
  await expect(page.getByRole("group", { name: "Length: 2 days" })).toBeVisible();
  await expect(page.getByRole("list", { name: "History" })).toContainText(
    formatDates(company, request),
  );
  expect(await company.readRecord("leaveRequests", request.id)).toMatchObject({
    ...remainingRange,
    cancelledFrom,
    decision: "approved",
  });
});

test("a request is stored with its type, half days and note", async ({ page, company }) => {
  await signIn(page, company.employee);
  const range = getWeekdays(company, 2, 0, 2);
  const form = await openRequestForm(page, range);
  await chooseOption(page, "Type", "Unpaid leave");
  await form.getByRole("checkbox", { name: "Last day: morning only" }).click();
  await form.getByRole("textbox", { name: "Note" }).fill("Moving house");

  await getButton(form, "Send request").click();

  await expect(getRequestCard(page, company, range)).toContainText("2.5 days · Unpaid leave");
  expect(await company.readRecords("leaveRequests")).toMatchObject([
    { ...range, startHalf: false, endHalf: true, note: "Moving house", decision: "pending" },
  ]);
});

test("the live day count leaves out weekends, company holidays and half days", async ({
  page,
  company,
}) => {
  await company.addHoliday({ date: getMonthDays(company, 10).startDate, name: "Founders' Day" });
  await signIn(page, company.employee);

  const form = await openRequestForm(page, getMonthDays(company, 6, 11));
  await expect(form.getByText("3 days", { exact: true })).toBeVisible();

  await form.getByRole("checkbox", { name: "First day: afternoon only" }).click();
  await expect(form.getByText("2.5 days", { exact: true })).toBeVisible();
});

test("a single day can be requested as a morning", async ({ page, company }) => {
  await signIn(page, company.employee);
  const range = getWeekdays(company, 2, 1);
  const form = await openRequestForm(page, range);

  await form.getByRole("radio", { name: "Morning" }).click();
  await getButton(form, "Send request").click();

  await expect(getRequestCard(page, company, range)).toContainText("Morning");
  expect(await company.readRecords("leaveRequests")).toMatchObject([
    { startHalf: false, endHalf: true },
  ]);
});

test("going back from a warning sends nothing and keeps the form", async ({ page, company }) => {
  const range = getWeekdays(company, 2, 1);
  await company.addLeave(company.employee, range);
  await signIn(page, company.employee);
  const form = await openRequestForm(page, range);
  await getButton(form, "Send request").click();

  await confirmDialog(page, "Go back");

  await expect(getButton(form, "Send request")).toBeEnabled();
  expect(await company.readRecords("leaveRequests")).toHaveLength(1);
});

for (const { problem, firstDay, lastDay, message } of [
  {
    problem: "an end before the start",
    firstDay: 7,
    lastDay: 3,
    message: "The end date can't be before the start date.",
  },
  {
    problem: "a range without a working day",
    firstDay: 8,
    lastDay: 9,
    message: "Those dates have no working day.",
  },
]) {
  test(`${problem} is refused with its cause`, async ({ page, company }) => {
    await signIn(page, company.employee);
    const form = await openRequestForm(page, getMonthDays(company, firstDay, lastDay));

    await getButton(form, "Send request").click();

    await expect(form.getByRole("alert")).toHaveText(message);
    expect(await company.readRecords("leaveRequests")).toEqual([]);
  });
}

test("a cleared date asks for one", async ({ page, company }) => {
  await signIn(page, company.employee);

  const form = await openRequestForm(page, { ...getWeekdays(company, 2, 0), endDate: "" });

  await expect(form.getByRole("alert")).toHaveText("Choose a date.");
});

test("offline, the form keeps what was typed until it can be sent", async ({
  page,
  context,
  company,
  allowErrors,
}) => {
  allowErrors(NETWORK_ERRORS);
  await signIn(page, company.employee);
  const form = await openRequestForm(page, getWeekdays(company, 1, 0));
  const range = getWeekdays(company, 2, 0, 1);

  await context.setOffline(true);
  await fillDates(page, range);
  await form.getByRole("textbox", { name: "Note" }).fill("Wedding");
  await expect(form).toContainText("You need a connection to send this.");
  await expect(getButton(form, "Send request")).toBeDisabled();

  await context.setOffline(false);
  await getButton(form, "Send request").click();
  await expect(form).toBeHidden();
  expect(await company.readRecords("leaveRequests")).toMatchObject([{ ...range, note: "Wedding" }]);
});

test("sending again after a lost reply stores one request", async ({
  page,
  company,
  allowErrors,
}) => {
  allowErrors(NETWORK_ERRORS);
  await signIn(page, company.employee);
  const form = await openRequestForm(page, getWeekdays(company, 2, 0));
  await page.route("**/staff", async (route) => {
    await route.fetch();
    await route.abort();
  });
  await getButton(form, "Send request").click();
  await expect(form.getByRole("alert")).toContainText("No connection");
  await page.unrouteAll({ behavior: "wait" });

  await getButton(form, "Send request").click();

  await expect(page.getByRole("status")).toContainText("Time off requested");
  expect(await company.readRecords("leaveRequests")).toHaveLength(1);
});

test("Cancel all cancels the request and notifies the supervisor", async ({ page, company }) => {
  const request = await company.addLeave(company.employee, {
    ...getWeekdays(company, 2, 0, 4),
    status: "approved",
  });
  await signIn(page, company.employee);
  await openOwnRequest(page, company, request);

  await getButton(page, "Cancel all").click();
  await confirmDialog(page, "Cancel all");

  await expect(getLeaveStatus(page)).toHaveText("Cancelled");
  await expect(getButton(page, /^Cancel/)).toHaveCount(0);
  expect(await company.readRecords("notifications")).toMatchObject([
    { userId: company.supervisor.id, kind: "leave_cancelled" },
  ]);
});

test("a cancel date outside the range is refused with its cause", async ({ page, company }) => {
  const request = await company.addLeave(company.employee, getMonthDays(company, 3, 7));
  await signIn(page, company.employee);
  await openOwnRequest(page, company, request);

  await cancelFromDate(page, getMonthDays(company, 10).startDate);

  await expect(page.getByRole("alert")).toHaveText(
    "Choose a date inside the request, after its first day.",
  );
  expect(await company.readRecord("leaveRequests", request.id)).toMatchObject({ revision: 1 });
});

test("offline, a request cannot be cancelled", async ({ page, context, company, allowErrors }) => {
  allowErrors(NETWORK_ERRORS);
  const request = await company.addLeave(company.employee, getWeekdays(company, 2, 0));
  await signIn(page, company.employee);
  await openOwnRequest(page, company, request);

  await context.setOffline(true);

  await expect(getButton(page, "Cancel all")).toBeDisabled();
  await expect(getVisibleText(page, "You need a connection to cancel.")).toBeVisible();
});

test("the status filter lists a shortened request under its decision", async ({
  page,
  company,
}) => {
  await company.addLeave(company.employee, getWeekdays(company, 1, 0));
  await company.addLeave(company.employee, {
    ...getWeekdays(company, 2, 0, 4),
    status: "partially_cancelled",
  });
  await signIn(page, company.employee);
  await openTab(page, "Time off");
  const cards = getButton(page, /· Annual leave$/);
  await expect(cards).toHaveCount(2);

  await page.getByRole("radio", { name: "Approved" }).click();

  await expect(cards).toHaveText([/Partially cancelled/]);
});

test("a link to a colleague's request shows nothing of it", async ({ page, company }) => {
  const { id } = await company.addLeave(company.colleague, getWeekdays(company, 2, 0));
  await signIn(page, company.employee);

  await page.goto(`/#hourtide://company/${company.id}/leave/${id}`);

  await expect(getVisibleText(page, "That is no longer available to you.")).toBeVisible();
});

for (const timezoneId of ["America/Toronto", "Europe/Berlin", "Pacific/Auckland"]) {
  test(`leave on 1 March is requested and shown as 1 March in ${timezoneId}`, async ({
    company,
    openPhone,
  }) => {
    const date = `${getYear(company.today) + 1}-03-01`;
    const everyDay = { fromDate: "2020-01-01", weekdayHundredths: Array(7).fill(800) };
    const page = await openPhone(await company.addPerson({ schedules: [everyDay] }), {
      timezoneId,
    });

    const form = await openRequestForm(page, { startDate: date, endDate: date });
    await getButton(form, "Send request").click();
    await getButton(page, /^1 Mar/).click();
    await expect(page.getByRole("heading", { name: /^1 Mar/ })).toBeVisible();

    await getButton(page, "Back").click();
    await getButton(page, "Holidays").click();
    await showMonth(page, date);
    await expect(getCalendarDay(page, date)).toHaveAccessibleName(/ 1 March, pending time off$/);
    expect(await company.readRecords("leaveRequests")).toMatchObject([
      { startDate: date, endDate: date },
    ]);
  });
}
