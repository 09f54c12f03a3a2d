import { formatWeekdayDate, getTimesheetId } from "@hourtide/domain";
import type { Locator, Page } from "@playwright/test";
import { expect, ports } from "../../support/browser";
import { chooseOption, confirmDialog, getButton } from "./screenActions";

const HOUR_MILLISECONDS = 3_600_000;

/** Company options that make today a working day, whatever its weekday. */
export const SEVEN_DAY_WEEK = {
  schedules: [{ fromDate: "2020-01-01", weekdayHundredths: Array(7).fill(800) }],
};

export function getTotal(page: Page) {
  return page.getByRole("group", { name: /^Total: / });
}

export async function expectTotal(page: Page, hours: string) {
  await expect(getTotal(page)).toHaveAccessibleName(new RegExp(`^Total: ${hours} h `));
}

export function getTimesheetStatus(page: Page) {
  return page.getByRole("group", { name: "Status" });
}

export function getDayCard(page: Page, date: string) {
  return page.getByRole("group", { name: formatWeekdayDate(date, date), exact: true });
}

export function getEntryRow(scope: Page | Locator, projectName = "Website") {
  return getButton(scope, new RegExp(`^${projectName}.* h$`));
}

export function getRunningTimer(page: Page) {
  return page.getByRole("group", { name: "Running timer" });
}

/** Fills the open sheet's fields, keyed by their labels. */
export async function fillSheet(page: Page, valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    if (["For", "Account", "Project"].includes(label)) await chooseOption(page, label, value);
    else await page.getByRole("dialog").getByLabel(label, { exact: true }).fill(value);
  }
}

export async function saveSheet(page: Page) {
  await getButton(page, "Save").click();
  await expect(page.getByRole("dialog")).toBeHidden();
}

/** From Today, opens the editor and fills it in, by default on Acme's only project. */
export async function fillNewEntry(page: Page, valuesByLabel: Record<string, string>) {
  await getButton(page, "Add hours").click();
  if (valuesByLabel.Start) await page.getByRole("radio", { name: "Start and end" }).click();
  await fillSheet(page, { Account: "Acme", ...valuesByLabel });
}

export async function addHours(page: Page, valuesByLabel: Record<string, string>) {
  await fillNewEntry(page, valuesByLabel);
  await saveSheet(page);
}

/** Waits on Today for the first download, then cuts the connection. */
export async function goOffline(page: Page) {
  await expect(getTotal(page)).toBeVisible();
  await page.context().setOffline(true);
}

/** From Today, starts the timer on Website while the device's clock shows `startedAt`. */
export async function startTimerAt(page: Page, startedAt: number) {
  await getButton(page, "Start timer").click();
  await page.clock.setFixedTime(startedAt);
  await page.getByRole("radio", { name: "Website" }).click();
  await expect(getRunningTimer(page)).toBeVisible();
}

/** Leaves the device's clock fixed at the present, with the timer at exactly `hours`. */
export async function runTimerFor(page: Page, hours: number) {
  const now = Date.now();
  await startTimerAt(page, now - hours * HOUR_MILLISECONDS);
  await page.clock.setFixedTime(now);
}

export async function submitBelowExpected(page: Page) {
  await getButton(page, "Submit").click();
  await confirmDialog(page, "Submit anyway");
  await expect(getTimesheetStatus(page)).toHaveText("Submitted");
}

export async function openTimesheetLink(page: Page, owner, period) {
  const timesheetId = getTimesheetId(owner.userId, period.id);
  await page.goto(`/#hourtide://company/${owner.companyId}/timesheet/${timesheetId}`);
}

/** Waits until the server holds exactly these undeleted entries, ordered by date and hours. */
export async function expectStoredEntries(company, expectedEntries: object[]) {
  await expect
    .poll(async () => {
      const entries = await company.readRecords("timeEntries", { deleted: false });
      return entries.sort(
        (first, second) =>
          first.date.localeCompare(second.date) || first.hundredths - second.hundredths,
      );
    })
    .toMatchObject(expectedEntries);
}

/** Fails every backend request while the device still reports a connection and can restart the app. */
export async function blockBackend(page: Page) {
  await page.context().route(
    (url) => Number(url.port) !== ports.phone,
    (route) => route.abort(),
  );
}
