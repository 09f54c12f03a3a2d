import { addDays, addMonths, getWeekday, type DateRange } from "@hourtide/domain";
import type { Page } from "@playwright/test";
import { createTestCompany, expect } from "../../support/browser";
import { formatDates, getButton, openTab } from "./screenActions";

/** Its leave year began two months ago, so the weeks around today all fall inside it. */
export function createMidYearCompany(options = {}) {
  const twoMonthsAgo = addMonths(new Date().toISOString().slice(0, 10), -2);
  return createTestCompany({ leaveYearStart: `${twoMonthsAgo.slice(5, 7)}-01`, ...options });
}

/** Returns days of the week `weekOffset` weeks from now. Monday has index 0. */
export function getWeekdays(
  company,
  weekOffset: number,
  firstIndex: number,
  lastIndex = firstIndex,
) {
  const monday = addDays(company.currentPeriod.startDate, 7 * weekOffset);
  return { startDate: addDays(monday, firstIndex), endDate: addDays(monday, lastIndex) };
}

/** Returns days of the next month in which the 3rd to 7th and the 10th to 14th are weekdays. */
export function getMonthDays(company, firstDay: number, lastDay = firstDay) {
  let third = addMonths(`${company.today.slice(0, 8)}03`, 1);
  while (getWeekday(third) !== 1) third = addMonths(third, 1);
  return { startDate: addDays(third, firstDay - 3), endDate: addDays(third, lastDay - 3) };
}

export function getRequestCard(page: Page, company, range: DateRange) {
  return getButton(page, new RegExp(`(^|\\s)${formatDates(company, range)}`));
}

export function getLeaveStatus(page: Page) {
  return page.getByRole("group", { name: "Status" });
}

export async function fillDates(page: Page, { startDate, endDate }: DateRange) {
  await page.getByLabel("Start date", { exact: true }).fill(startDate);
  await page.getByLabel("End date", { exact: true }).fill(endDate);
}

export async function openRequestForm(page: Page, range: DateRange) {
  await openTab(page, "Time off");
  await getButton(page, "New request").click();
  await fillDates(page, range);
  return page.getByRole("dialog", { name: "New request" });
}

export async function openOwnRequest(page: Page, company, range: DateRange) {
  await openTab(page, "Time off");
  await getRequestCard(page, company, range).click();
}

export async function openTeamLeave(page: Page) {
  await openTab(page, "Team");
  await page.getByRole("tab", { name: /^Leave/ }).click();
}

/** Resolves once the owner's balance is shown, which is the last of the detail's reads. */
export async function openTeamRequest(page: Page, ownerName: string) {
  await openTeamLeave(page);
  await getButton(page, new RegExp(`^${ownerName}`)).click();
  await expect(page.getByRole("group", { name: /^(Left|Over) in/ }).first()).toBeVisible();
}

/** Steps the calendar from the month on screen to the later or equal month of `date`. */
export async function showMonth(page: Page, date: string) {
  const grid = page.getByRole("radiogroup", { name: /^\w+ \d{4}$/ });
  const shownMonth = new Date(`1 ${await grid.getAttribute("aria-label")} UTC`);
  let nextMonthStart = addMonths(shownMonth.toISOString().slice(0, 10), 1);
  for (; nextMonthStart <= date; nextMonthStart = addMonths(nextMonthStart, 1)) {
    await getButton(page, "Next month").click();
  }
}

export function getCalendarDay(page: Page, date: string) {
  return page.getByRole("radio", { name: new RegExp(`^\\w+day ${Number(date.slice(8))} `) });
}
