import { addMonths } from "@hourtide/domain";
import type { Page } from "@playwright/test";
import {
  createTestCompany,
  expect,
  REFUSAL_ERRORS,
  signIn,
  type AllowErrors,
  type InspectView,
} from "../../support/browser";
import { fillSheet, goOffline, saveSheet } from "./hoursActions";
import {
  createMidYearCompany,
  fillDates,
  getCalendarDay,
  getRequestCard,
  getWeekdays,
  openTeamLeave,
} from "./leaveActions";
import {
  chooseOption,
  confirmDialog,
  getButton,
  getVisibleText,
  openFromMore,
  openTab,
} from "./screenActions";

const LONG_PERSON_NAME = "Maximiliana Wolfeschlegelsteinhausen-Bergerdorff de la Trinidad";
const LONG_TYPE_NAME = "Study and continuing professional development leave";
const LONG_HOLIDAY_NAME = "National Day for Truth and Reconciliation (observed)";

async function createTourCompany() {
  const company = await createMidYearCompany();
  const { employee, colleague, annualLeave, previousPeriod, today } = company;
  const [longNamed, fourthMember] = await company.addPeople([
    { displayName: LONG_PERSON_NAME },
    { displayName: "Priya Nair" },
  ]);
  const studyLeave = await company.addLeaveType({
    name: LONG_TYPE_NAME,
    allowance: { ...annualLeave.allowance, daysPerYear: 7, accrual: "monthly" },
  });
  const getDates = (...position: [number, number, number?]) => getWeekdays(company, ...position);
  const adjustment = {
    id: "a1",
    leaveTypeId: annualLeave.id,
    date: today,
    days: 1.5,
    reason: "Worked the weekend of the warehouse move",
  };
  await Promise.all([
    company.updateRecord("memberships", employee.id, { adjustments: [adjustment] }),
    company.addHoliday({ date: getDates(0, 0).startDate, name: LONG_HOLIDAY_NAME }),
    company.addHoliday({ date: addMonths(today, 3), name: "Founders' Day" }),
    company.addPersonalHoliday(employee, { date: today, name: "Birthday" }),
    company.addLeave(employee, {
      ...getDates(1, 1, 4),
      startHalf: true,
      note: "My sister's wedding in Lisbon.",
    }),
    company.addLeave(employee, { ...getDates(2, 0, 4), status: "partially_cancelled" }),
    company.addLeave(employee, { ...getDates(-3, 0, 2), status: "approved" }),
    company.addLeave(employee, { ...getDates(-4, 4), endHalf: true, status: "rejected" }),
    company.addLeave(colleague, { ...getDates(1, 3, 9), status: "approved" }),
    company.addLeave(longNamed, { ...getDates(1, 0, 4), leaveTypeId: studyLeave.id }),
    company.addLeave(fourthMember, { ...getDates(1, 4), startHalf: true, status: "approved" }),
    ...[employee, colleague, longNamed].map(async (person, personIndex) => {
      const hundredths = 800 - 25 * personIndex;
      await company.addEntries(
        person,
        [0, 1, 2, 3, 4].map((index) => ({ date: getDates(-1, index).startDate, hundredths })),
      );
      await company.setTimesheetStatus(person, previousPeriod, "submitted");
    }),
  ]);
  return company;
}

async function discardSheet(page: Page) {
  await getButton(page.getByRole("dialog"), "Close").click();
  await confirmDialog(page, "Discard");
}

async function tourTimeOff(page: Page, inspectView: InspectView) {
  const company = await createTourCompany();
  await signIn(page, company.employee);
  await openTab(page, "Time off");
  await inspectView("time-off");
  await getButton(page, /^Annual leave: /).click();
  await inspectView("balance");
  await getButton(page, "Back").click();

  await getButton(page, "New request").click();
  await inspectView("request-form");
  await fillDates(page, getWeekdays(company, 2, 3, 1));
  await inspectView("request-form-invalid");
  await fillDates(page, getWeekdays(company, 2, 3, 39));
  await inspectView("request-form-warnings");
  await getButton(page, "Send request").click();
  await inspectView("request-confirmation");
  await confirmDialog(page, "Go back");
  await discardSheet(page);

  await getRequestCard(page, company, getWeekdays(company, 2, 0, 3)).click();
  await inspectView("own-request");
  await getButton(page, "Cancel all").click();
  await inspectView("cancel-all");
  await confirmDialog(page, "Keep it");
  await getButton(page, "Cancel from date").click();
  await page.getByLabel("First day to cancel").fill(getWeekdays(company, 2, 2).startDate);
  await inspectView("cancel-from-date");
}

async function tourHolidays(page: Page, inspectView: InspectView) {
  const company = await createTourCompany();
  await signIn(page, company.employee);
  await openFromMore(page, "Holidays");
  await inspectView("holidays");
  await getButton(page, /^Birthday/).click();
  await inspectView("holiday-form");
  await page.context().setOffline(true);
  await getButton(page, "Save").click();
  await getCalendarDay(page, company.today).click();
  await inspectView("holidays-offline");
}

async function tourRefusedHoliday(page: Page, inspectView: InspectView, allowErrors: AllowErrors) {
  allowErrors(REFUSAL_ERRORS);
  const company = await createTestCompany();
  await signIn(page, company.employee);
  await goOffline(page);
  await openFromMore(page, "Holidays");
  await getButton(page, "Add holiday").click();
  await fillSheet(page, { Name: LONG_HOLIDAY_NAME });
  await saveSheet(page);

  const nextCompany = await createTestCompany({ name: "Southwind" });
  await nextCompany.addMembership(company.employee);
  await company.updateRecord("memberships", company.employee.id, { active: false });
  await page.context().setOffline(false);
  await expect(getVisibleText(page, "Southwind")).toBeVisible();
  await openFromMore(page, "Holidays");
  await expect(getButton(page, "Discard change")).toBeVisible();
  await inspectView("holiday-refused");
}

async function tourTeamTimesheets(page: Page, inspectView: InspectView) {
  const company = await createTourCompany();
  await signIn(page, company.supervisor);
  await openTab(page, "Team");
  await expect(getVisibleText(page, "As expected")).toBeVisible();
  await inspectView("team-timesheets");
  await getButton(page, /^Whole team/).click();
  await getButton(page, "Previous period").click();
  await inspectView("whole-team");
  await getButton(page, "Back").click();

  await getButton(page, /^Select all/).click();
  await getButton(page, "Approve 3 selected").click();
  await inspectView("approval-confirmation");
  await company.setTimesheetStatus(company.colleague, company.previousPeriod, "open");
  await confirmDialog(page, "Approve");
  await expect(page.getByRole("dialog")).toBeVisible();
  await inspectView("approval-results");
}

async function tourTeamLeave(page: Page, inspectView: InspectView) {
  const company = await createTourCompany();
  await signIn(page, company.supervisor);
  await openTeamLeave(page);
  await expect(getButton(page, /^Emma Ellis Pending/)).toContainText("3 others away");
  await inspectView("team-leave");
  await getButton(page, "Team calendar").click();
  await inspectView("team-calendar");
  await getButton(page, "Back").click();

  await getButton(page, "Add time off").click();
  await getButton(page, /^For:/).click();
  await inspectView("member-picker");
  await page.getByRole("radio", { name: LONG_PERSON_NAME }).click();
  await chooseOption(page, "Type", LONG_TYPE_NAME);
  await inspectView("member-request-form");
  await discardSheet(page);

  await getButton(page, /^Emma Ellis Pending/).click();
  await expect(page.getByRole("group", { name: /^Left in/ })).toBeVisible();
  await inspectView("member-request");
  await getButton(page, "Reject").click();
  await getButton(page.getByRole("dialog"), "Reject").click();
  await inspectView("reject-request");
}

async function tourEmptyStates(page: Page, inspectView: InspectView) {
  const company = await createTestCompany();
  await signIn(page, company.supervisor);
  await openTab(page, "Team");
  await inspectView("team-timesheets-empty");
  await page.context().setOffline(true);
  await getButton(page, /^Whole team/).click();
  await inspectView("whole-team-failed");
  await getButton(page, "Back").click();
  await openTeamLeave(page);
  await inspectView("team-leave-empty");
  await openFromMore(page, "Time off");
  await inspectView("time-off-empty");
  await getButton(page, "New request").click();
  await inspectView("request-form-offline");
}

export const LEAVE_TOURS = {
  "Time off": tourTimeOff,
  Holidays: tourHolidays,
  "Refused holiday": tourRefusedHoliday,
  "Team's timesheets": tourTeamTimesheets,
  "Team's leave": tourTeamLeave,
  "Team and Time off while empty or offline": tourEmptyStates,
};
