import { addDays, getMonthRange, getWeekRange } from "@hourtide/domain";
import type { Page } from "@playwright/test";
import { createTestCompany, expect, type InspectView } from "../../support/browser";
import { fillFields, getButton, getField, openDialog, openPage, submitDialog } from "./pageActions";
import { inspectDialogs, inspectPage } from "./tourActions";

const LONG_PERSON_NAME = "Bartholomäus Featherstonehaugh-Cholmondeley de los Ángeles Santísima";
const LONG_PROJECT_NAME = "Hafenbeckensanierungsmaßnahmen and breakwater survey, northern approach";

async function addTourLeave(company, person) {
  const { employee, colleague, supervisor, previousPeriod } = company;
  const monday = getWeekRange(addDays(getMonthRange(company.today).startDate, 13), 1).startDate;
  const { id: leaveTypeId } = await company.addLeaveType({
    name: "Study and professional development leave",
    payrollCode: "STUDY",
  });
  await company.addHoliday({ date: addDays(monday, 9), name: "Founders' Day" });
  await Promise.all([
    company.addLeave(person, {
      startDate: monday,
      endDate: addDays(monday, 3),
      endHalf: true,
      note: LONG_PROJECT_NAME,
    }),
    company.addLeave(employee, {
      startDate: addDays(previousPeriod.startDate, 4),
      startHalf: true,
    }),
    company.addLeave(colleague, { startDate: monday, endDate: addDays(monday, 45) }),
    company.addLeave(supervisor, {
      startDate: company.today,
      endDate: addDays(company.today, 6),
      leaveTypeId,
      status: "approved",
    }),
  ]);
}

/** `person` has a long name, and a locked timesheet that has changed and that they ask to reopen. */
async function createTourCompany() {
  const company = await createTestCompany();
  const { employee, colleague, supervisor, previousPeriod: period } = company;
  const person = await company.addPerson({ displayName: LONG_PERSON_NAME, employeeNumber: "E5" });
  const { id: projectId } = await company.addProject({ name: LONG_PROJECT_NAME });
  const entries = [
    { date: period.startDate, startTime: "09:00", endTime: "12:30" },
    { date: period.startDate, hundredths: 425, projectId, note: LONG_PROJECT_NAME },
    { date: addDays(period.startDate, 1), projectId: company.otherProject.id },
    { date: company.today, hundredths: 650, projectId },
  ];
  await Promise.all(
    [person, employee, colleague, supervisor].map((owner) => company.addEntries(owner, entries)),
  );
  const [lockedTimesheet] = await Promise.all([
    company.setTimesheetStatus(person, period, "locked"),
    company.setTimesheetStatus(employee, period, "approved"),
    company.setTimesheetStatus(colleague, period, "submitted"),
  ]);
  await company.updateRecord("timesheets", lockedTimesheet.id, { reopenRequestedAt: Date.now() });
  await company.addLeave(person, { startDate: addDays(period.startDate, 3), status: "approved" });
  await addTourLeave(company, person);
  return { company, person };
}

async function tourPeriodClose(page: Page, inspectView: InspectView) {
  const { company } = await createTourCompany();
  await openPage(page, company.administrator, "/");
  await inspectPage(page, "Dashboard", "dashboard", inspectView);

  await page.goto("/#/periods");
  await inspectPage(page, "Period close", "period-close", inspectView);
  await inspectDialogs(
    page,
    { "lock-all": "Lock approved", "approve-all": "Approve 1", remind: "Remind 1" },
    inspectView,
  );
  await getButton(page, "Export").click();
  await inspectView("export-menu");
}

async function tourTimesheet(page: Page, inspectView: InspectView) {
  const { company, person } = await createTourCompany();
  const periodPath = `/periods/${company.previousPeriod.id}`;
  await openPage(page, company.administrator, `${periodPath}/${person.userId}`);
  await inspectPage(page, LONG_PERSON_NAME, "timesheet-locked", inspectView);
  await inspectDialogs(page, { "timesheet-reopen": "Reopen" }, inspectView);

  await page.goto(`/#${periodPath}/${company.colleague.userId}`);
  await inspectDialogs(page, { "timesheet-reject": "Reject" }, inspectView);

  await page.goto(`/#${periodPath}/${company.supervisor.userId}`);
  await inspectPage(page, "Simon Stone", "timesheet-open", inspectView);
  await inspectDialogs(
    page,
    { "hours-edit": "Edit 3.50 h on Website", "hours-delete": "Delete 3.50 h on Website" },
    inspectView,
  );
  const dialog = await openDialog(page, "Add hours");
  await getButton(dialog, "Save").click();
  await expect(dialog.getByText("Choose a project.")).toBeAttached();
  await inspectView("hours-add");
}

async function tourReports(page: Page, inspectView: InspectView) {
  const { company } = await createTourCompany();
  await openPage(page, company.administrator, "/reports");
  await inspectPage(page, "Reports", "report-payroll", inspectView);

  await getField(page, "Range").selectOption("By dates");
  await page.getByRole("tab", { name: "Projects" }).click();
  await expect(getButton(page, LONG_PROJECT_NAME)).toBeVisible();
  await inspectView("report-projects");
  await inspectDialogs(page, { "report-breakdown": LONG_PROJECT_NAME }, inspectView);

  await fillFields(page, { To: "2001-01-01" });
  await inspectView("report-invalid-dates");
}

async function tourLeave(page: Page, inspectView: InspectView) {
  const { company } = await createTourCompany();
  await openPage(page, company.administrator, "/leave");
  await expect(getButton(page, LONG_PERSON_NAME)).toBeVisible();
  await inspectView("leave-queue");

  const dialog = await openDialog(page, LONG_PERSON_NAME);
  await expect(dialog.getByText(/would be left/)).toBeVisible();
  await inspectView("leave-request");
  await getButton(dialog, "Reject").click();
  await inspectView("leave-reject");
  await submitDialog(page.getByRole("dialog", { name: "Reject this request?" }), "Close");
  await submitDialog(dialog, "Close");

  await page.getByRole("tab", { name: "All requests" }).click();
  await expect(getButton(page, "Simon Stone")).toBeVisible();
  await inspectView("leave-month");
  await page.goto("/#/calendar");
  await inspectPage(page, "Calendar", "calendar", inspectView);
  await page.goto("/#/balances");
  await inspectPage(page, "Balances", "balances", inspectView);
}

export const PAYROLL_TOURS = {
  "dashboard and period close": tourPeriodClose,
  timesheet: tourTimesheet,
  report: tourReports,
  "leave, calendar and balance": tourLeave,
};
