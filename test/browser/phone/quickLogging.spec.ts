import { addDays, listDates } from "@hourtide/domain";
import { createTestCompany, expect, signIn, test } from "../../support/browser";
import { countTaps } from "./countTaps";
import {
  expectStoredEntries,
  expectTotal,
  getEntryRow,
  getRunningTimer,
  getTimesheetStatus,
  saveSheet,
  SEVEN_DAY_WEEK,
} from "./hoursActions";
import { formatDates, getButton, openTab } from "./screenActions";

function listWeekdays(period) {
  return listDates(period)
    .slice(0, 5)
    .map((date) => ({ date }));
}

test("taps: start the timer on a recent project in 1", async ({ page, company }) => {
  await company.addEntry(company.employee, { date: addDays(company.today, -3) });
  await signIn(page, company.employee);
  const getTapCount = await countTaps(page);

  await getButton(page, "Start Website, Acme").click();

  await expect(getRunningTimer(page)).toContainText("Website");
  expect(await getTapCount()).toBe(1);
});

test("taps: add hours on the last project in 2, and typing the hours", async ({
  page,
  company,
}) => {
  await company.addEntry(company.employee, { date: addDays(company.today, -2) });
  await company.addEntry(company.employee, {
    date: addDays(company.today, -1),
    projectId: company.otherProject.id,
  });
  await signIn(page, company.employee);
  const getTapCount = await countTaps(page);

  await getButton(page, "Add hours").click();
  await expect(page.getByRole("textbox", { name: "Hours" })).toBeFocused();
  await page.keyboard.type("2.5");
  await getButton(page, "Save").click();

  await expect(getEntryRow(page, "Warehouse")).toContainText("2.50 h");
  expect(await getTapCount()).toBe(2);
});

test("taps: fill this week from the last and submit it in 4", async ({ page, company }) => {
  await company.addEntries(company.employee, listWeekdays(company.previousPeriod));
  await signIn(page, company.employee);
  const getTapCount = await countTaps(page);

  await openTab(page, "Timesheet");
  await getButton(page, "Copy previous week").click();
  await getButton(page, "Copy 40.00 h").click();
  await getButton(page, "Submit").click();

  await expect(getTimesheetStatus(page)).toHaveText("Submitted");
  expect(await company.readTimesheet(company.employee, company.currentPeriod)).toMatchObject({
    status: "submitted",
    totalHundredths: 4000,
  });
  expect(await getTapCount()).toBe(4);
});

test("copying a week skips filled days, holidays and days cleared in the preview", async ({
  page,
  company,
}) => {
  const [monday, tuesday] = listDates(company.currentPeriod);
  await company.addEntries(company.employee, [
    ...listWeekdays(company.previousPeriod),
    { date: monday, hundredths: 100 },
  ]);
  await company.addHoliday({ date: tuesday, name: "Founders' Day" });
  await signIn(page, company.employee);
  await openTab(page, "Timesheet");
  await getButton(page, "Copy previous week").click();

  await expect(page.getByRole("checkbox")).toHaveText([/^Wed/, /^Thu/, /^Fri/]);
  await page.getByRole("checkbox", { name: /^Fri/ }).click();
  await getButton(page, "Copy 16.00 h").click();
  await expectTotal(page, "17.00");
});

test("the previous day can be copied onto an empty today", async ({ page }) => {
  const company = await createTestCompany(SEVEN_DAY_WEEK);
  await company.addEntry(company.employee, {
    date: addDays(company.today, -3),
    startTime: "09:00",
    endTime: "12:00",
  });
  await signIn(page, company.employee);
  await getButton(page, "Copy previous day").click();
  await getButton(page, "Copy 3.00 h").click();
  await expect(getEntryRow(page)).toContainText("09:00–12:00");
});

test("an entry of a closed timesheet can be repeated today", async ({ page, company }) => {
  const fields = { hundredths: 325, note: "Stand-up" };
  const date = company.previousPeriod.startDate;
  await company.addEntry(company.employee, { ...fields, date });
  await company.setTimesheetStatus(company.employee, company.previousPeriod, "approved");
  await signIn(page, company.employee);
  await openTab(page, "Timesheet");
  await getButton(page, "Previous period").click();
  await getEntryRow(page).click();
  await getButton(page, "Repeat today").click();
  await saveSheet(page);
  await expectStoredEntries(company, [
    { ...fields, date },
    { ...fields, date: company.today },
  ]);
});

test("search finds a project by its account's name", async ({ page, company }) => {
  await signIn(page, company.employee);
  await getButton(page, "Add hours").click();
  await getButton(page, "Search all projects").click();
  await page.getByRole("searchbox").fill("globex");
  await expect(page.getByRole("radio")).toHaveText([/^Warehouse/]);
  await page.getByRole("radio").click();

  await expect(getButton(page, "Account: Globex")).toBeVisible();
  await expect(getButton(page, "Project: Warehouse")).toBeVisible();
});

test("Today warns about an unsubmitted past timesheet, but none before the person was added", async ({
  page,
  company,
}) => {
  const person = await company.addPerson({ addedDate: company.previousPeriod.startDate });
  const dates = formatDates(company, company.previousPeriod);
  await signIn(page, person);
  await getButton(page, `Timesheet not submitted ${dates}`).click();
  await expect(page.getByRole("heading", { name: dates })).toBeVisible();
});
