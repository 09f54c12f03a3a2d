import { addDays, addMonths, getWeekday, listDates } from "@hourtide/domain";
import type { Page } from "@playwright/test";
import { createTestCompany, expect, signIn, type InspectView } from "../../support/browser";
import { damageCollection, deleteStoredDownload } from "./deviceStorage";
import {
  addHours,
  blockBackend,
  fillNewEntry,
  fillSheet,
  getEntryRow,
  getRunningTimer,
  getTimesheetStatus,
  getTotal,
  goOffline,
  openTimesheetLink,
  runTimerFor,
  SEVEN_DAY_WEEK,
} from "./hoursActions";
import { confirmDialog, getButton, getVisibleText, openFromMore, openTab } from "./screenActions";

const LONG_PROJECT_NAME = "Harbour modernisation and tidal barrier survey, phase two";
const LONG_ACCOUNT_NAME = "Donaudampfschifffahrtsgesellschaft International Holdings";
const LONG_NOTE =
  "Walked the north pier with the client and agreed on the order of the remaining repairs.";

/** Emma has a year of hours up to today, and a holiday and half a day off in the previous period. */
async function createTourCompany() {
  const firstDate = addMonths(new Date().toISOString().slice(0, 10), -12);
  const company = await createTestCompany({ firstDate });
  const { employee, previousPeriod, today } = company;
  const [monday, tuesday] = listDates(previousPeriod);
  const account = await company.addAccount({ name: LONG_ACCOUNT_NAME });
  const project = await company.addProject({ name: LONG_PROJECT_NAME, accountId: account.id });
  const projectIds = [company.project.id, company.otherProject.id, project.id];
  const pastEntries = listDates({ startDate: firstDate, endDate: addDays(today, -1) })
    .filter((date) => date !== monday && ![0, 6].includes(getWeekday(date)))
    .map((date, index) => ({
      date,
      projectId: projectIds[index % 3],
      hundredths: 650 + (index % 4) * 75,
    }));
  await company.addEntries(employee, [
    ...pastEntries,
    { startTime: "06:00", endTime: "08:30", projectId: project.id, note: LONG_NOTE },
    { hundredths: 175, projectId: company.otherProject.id, enteredByName: "Simon Stone" },
  ]);
  await company.addHoliday({ date: monday, name: "Founders' Day" });
  await company.addLeave(employee, { startDate: tuesday, startHalf: true, status: "approved" });
  await company.updateRecord("memberships", employee.id, { addedDate: previousPeriod.startDate });
  return company;
}

async function inspectSheet(page: Page, viewName: string, inspectView: InspectView) {
  await expect(page.getByRole("dialog")).toBeVisible();
  await inspectView(viewName);
  await getButton(page, "Close").click();
}

async function tourToday(page: Page, inspectView: InspectView) {
  const company = await createTourCompany();
  await signIn(page, company.employee);
  await expect(getEntryRow(page, "Warehouse")).toBeVisible();
  await inspectView("today");
  await getButton(page, "Add hours").click();
  await getButton(page, "Save").click();
  await inspectSheet(page, "add-hours-invalid", inspectView);
  await getEntryRow(page, "Harbour").click();
  await inspectSheet(page, "edit-hours", inspectView);
  await fillNewEntry(page, { Start: "08:00", End: "02:00" });
  await inspectSheet(page, "add-hours-overnight", inspectView);
  await confirmDialog(page, "Discard");

  await goOffline(page);
  await addHours(page, { Date: company.previousPeriod.startDate, Hours: "2" });
  await addHours(page, { Hours: "1" });
  await inspectView("today-offline");
  await company.setTimesheetStatus(company.employee, company.previousPeriod, "locked");
  await page.context().setOffline(false);
  await expect(getButton(page, "Ask to reopen")).toBeVisible();
  await inspectView("today-failed");
  await getButton(page, "Edit").click();
  await inspectSheet(page, "edit-failed-hours", inspectView);
}

async function tourTimer(page: Page, inspectView: InspectView) {
  await signIn(page, (await createTourCompany()).employee);
  await getButton(page, "Timer").click();
  await expect(page.getByRole("timer")).toBeVisible();
  await inspectView("timer-idle");
  await getButton(page, "Start timer").click();
  await inspectSheet(page, "project-picker", inspectView);
  await getButton(page, "Back").click();

  await runTimerFor(page, 1.2345);
  await expect(getRunningTimer(page)).toContainText("1:14:04");
  await inspectView("today-running");
  await getButton(page, "Timer, running").click();
  await inspectView("timer-running");
  await getButton(page, "Discard timer").click();
  await inspectView("discard-timer");
  await confirmDialog(page, "Discard");
  await getButton(page, "Back").click();

  await runTimerFor(page, 340);
  await page.reload();
  await expect(getButton(page, /^Still working/)).toBeVisible();
  await inspectView("today-long-timer");
  await getButton(page, /^Still working/).click();
  await getButton(page, /^Started/).click();
  await inspectSheet(page, "edit-timer", inspectView);
  await getButton(page, "Stop").click();
  await inspectSheet(page, "timer-correction", inspectView);
}

async function tourOwnTimesheet(page: Page, inspectView: InspectView) {
  const company = await createTourCompany();
  await company.setTimesheetStatus(company.employee, company.previousPeriod, "rejected", LONG_NOTE);
  await signIn(page, company.employee);
  await openTab(page, "Timesheet");
  await expect(getTimesheetStatus(page)).toBeVisible();
  await inspectView("timesheet");
  await getButton(page, "Next period").click();
  await getButton(page, "Copy previous week").click();
  await inspectSheet(page, "copy-week", inspectView);
  await getButton(page, "Submit").click();
  await expect(page.getByRole("alertdialog")).toBeVisible();
  await inspectView("submit-below-expected");
  await confirmDialog(page, "Cancel");

  await openTab(page, "Timesheet");
  await getButton(page, "Previous period").click();
  await inspectView("timesheet-rejected");
  await company.setTimesheetStatus(company.employee, company.previousPeriod, "locked");
  await expect(getTimesheetStatus(page)).toHaveText("Locked");
  await inspectView("timesheet-locked");
  await getEntryRow(page).first().click();
  await inspectSheet(page, "view-hours", inspectView);
  await getButton(page, "History").click();
  await expect(page.getByRole("list", { name: "History" })).toBeVisible();
  await inspectView("timesheet-history");
}

async function tourMemberTimesheet(page: Page, inspectView: InspectView) {
  const company = await createTourCompany();
  await company.setTimesheetStatus(company.employee, company.previousPeriod, "submitted");
  await signIn(page, company.supervisor);
  await getButton(page, "Add hours").click();
  await fillSheet(page, { For: "Emma Ellis" });
  await inspectSheet(page, "add-member-hours", inspectView);
  await confirmDialog(page, "Discard");

  await openTimesheetLink(page, company.employee, company.previousPeriod);
  await expect(getTimesheetStatus(page)).toBeVisible();
  await inspectView("member-timesheet");
  await getButton(page, "Reject").click();
  await inspectSheet(page, "reject-timesheet", inspectView);
  await page.context().setOffline(true);
  await inspectView("member-timesheet-offline");
  await getButton(page, "History").click();
  await expect(getButton(page, "Try again")).toBeVisible();
  await inspectView("timesheet-history-offline");
}

async function tourReports(page: Page, inspectView: InspectView) {
  const company = await createTourCompany();
  await signIn(page, company.employee);
  await openFromMore(page, "Reports");
  await expect(getButton(page, "Show as list")).toBeVisible();
  await inspectView("report-week");
  await page.getByRole("tab", { name: "Month" }).click();
  await getButton(page, "Previous month").click();
  await inspectView("report-month");
  await getButton(page, "Show as list").click();
  await inspectSheet(page, "report-list", inspectView);
  await page.getByRole("tab", { name: "Custom" }).click();
  await page.getByLabel("From", { exact: true }).fill(addMonths(company.today, -12));
  await expect(page.getByRole("heading", { name: "Hours per month" })).toBeVisible();
  await inspectView("report-year");
  await page.getByRole("tab", { name: "Days" }).click();
  await inspectView("report-year-days");
}

async function tourEmptyStates(page: Page, inspectView: InspectView) {
  const company = await createTestCompany(SEVEN_DAY_WEEK);
  const person = await company.addPerson({ displayName: "Nina Novak", addedDate: company.today });
  await company.addEntry(person, { date: company.previousPeriod.startDate });
  await signIn(page, person);
  await expect(getButton(page, "Copy previous day")).toBeVisible();
  await inspectView("today-empty");
  await getButton(page, /^This week/).click();
  await inspectView("report-empty");
  await getButton(page, "Back").click();
  await openTab(page, "Timesheet");
  await inspectView("timesheet-empty");
  await getButton(page, "History").click();
  await expect(getVisibleText(page, "No history yet")).toBeVisible();
  await inspectView("timesheet-history-empty");
  await getButton(page, "Back").click();

  await openTab(page, "Today");
  await company.addHoliday({ date: company.today, name: "Founders' Day" });
  await expect(getVisibleText(page, "Holiday · Founders' Day")).toBeVisible();
  await expect(getVisibleText(page, "Working on your day off?")).toBeVisible();
  await inspectView("today-holiday");
  for (const { id } of [company.account, company.otherAccount]) {
    await company.updateRecord("accounts", id, { active: false });
  }
  await expect(getButton(page, "Add hours")).toBeDisabled();
  await inspectView("today-no-projects");
}

async function tourFirstDownload(page: Page, inspectView: InspectView) {
  await signIn(page, (await createTestCompany()).employee);
  await expect(getTotal(page)).toBeVisible();
  await blockBackend(page);
  await deleteStoredDownload(page);
  await page.reload();
  await inspectView("today-downloading", { isLoading: true });

  await page.context().setOffline(true);
  await expect(getVisibleText(page, /^You're offline/)).toHaveText("You're offline.");
  await inspectView("today-not-downloaded");
  await openTab(page, "Time off");
  await inspectView("time-off-not-downloaded");
  await openFromMore(page, "Holidays");
  await inspectView("holidays-not-downloaded");
}

async function tourDamagedStorage(page: Page, inspectView: InspectView) {
  const company = await createTestCompany();
  await company.addEntry(company.employee);
  await signIn(page, company.employee);
  await expect(getTotal(page)).toBeVisible();
  await blockBackend(page);
  await damageCollection(page, "timeEntries");
  await page.reload();
  await expect(getVisibleText(page, "Totals are hidden for now")).toBeVisible();
  await inspectView("today-damaged");
}

export const HOURS_TOURS = {
  "Today and the entry editor": tourToday,
  Timer: tourTimer,
  "Timesheet and History": tourOwnTimesheet,
  "A member's timesheet": tourMemberTimesheet,
  Reports: tourReports,
  "Today, Timesheet and Reports while empty": tourEmptyStates,
  "First download": tourFirstDownload,
  "Damaged storage": tourDamagedStorage,
};
