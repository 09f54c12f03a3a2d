import { addDays, getInstantInZone } from "@hourtide/domain";
import { createTestCompany, expect, signIn, test, TEST_TIME_ZONE } from "../../support/browser";
import {
  expectStoredEntries,
  expectTotal,
  fillSheet,
  getEntryRow,
  getRunningTimer,
  runTimerFor,
  saveSheet,
  startTimerAt,
} from "./hoursActions";
import { confirmDialog, getButton, getVisibleText, openTab } from "./screenActions";

test("acceptance 3: a stopped timer becomes an entry on Today and in the timesheet total", async ({
  page,
  company,
}) => {
  await signIn(page, company.employee);
  await runTimerFor(page, 1.5);
  await expect(page.getByRole("timer")).toHaveText("1:30:00");
  await getButton(page, "Stop").click();

  await expect(getEntryRow(page)).toContainText("1.50 h");
  await openTab(page, "Timesheet");
  await expectTotal(page, "1.50");
  await expectStoredEntries(company, [{ projectId: company.project.id, hundredths: 150 }]);
});

test("the counter advances while the timer runs", async ({ page, company }) => {
  await signIn(page, company.employee);
  await getButton(page, "Start timer").click();
  await page.getByRole("radio", { name: "Website" }).click();
  const firstReading = await page.getByRole("timer").innerText();
  await expect(page.getByRole("timer")).not.toHaveText(firstReading);
});

test("a timer that crosses midnight is split into two entries", async ({ page, company }) => {
  const yesterday = addDays(company.today, -1);
  await signIn(page, company.employee);
  await startTimerAt(page, getInstantInZone(yesterday, "22:00", TEST_TIME_ZONE));
  await page.clock.setFixedTime(getInstantInZone(company.today, "00:30", TEST_TIME_ZONE));
  await getButton(page, "Stop").click();

  await expectStoredEntries(company, [
    { date: yesterday, hundredths: 200 },
    { date: company.today, hundredths: 50 },
  ]);
});

test("a timer under 0.01 h can be kept running or discarded", async ({ page, company }) => {
  await signIn(page, company.employee);
  await runTimerFor(page, 0.001);
  await getButton(page, "Stop").click();
  await expect(page.getByRole("alertdialog")).toContainText("Too short to save");
  await confirmDialog(page, "Keep running");
  await expect(getRunningTimer(page)).toBeVisible();

  await getButton(page, "Stop").click();
  await confirmDialog(page, "Discard");
  await expect(getVisibleText(page, "Start a timer or add hours")).toBeVisible();
});

test("a timer stopped after 340 h saves the corrected times", async ({ page, company }) => {
  await signIn(page, company.employee);
  await runTimerFor(page, 340);
  await expect(page.getByRole("timer")).toHaveText("340:00:00");
  await getButton(page, "Stop").click();
  await expect(page.getByRole("dialog")).toContainText("more than 24 hours");
  await fillSheet(page, { Start: "09:00", End: "17:30" });
  await saveSheet(page);

  await expect(getRunningTimer(page)).toBeHidden();
  await expectStoredEntries(company, [{ projectId: company.project.id, hundredths: 850 }]);
});

test("a timer stopped after 340 h can be discarded", async ({ page, company }) => {
  await signIn(page, company.employee);
  await runTimerFor(page, 340);
  await getButton(page, "Stop").click();
  await getButton(page, "Discard").click();
  await confirmDialog(page, "Discard");
  await expect(getButton(page, "Start timer")).toBeVisible();
});

test("a clock that went back opens the correction, and closing that keeps the timer", async ({
  page,
  company,
}) => {
  await signIn(page, company.employee);
  await runTimerFor(page, -1);
  await getButton(page, "Stop").click();
  await expect(page.getByRole("dialog")).toContainText("clock went back");
  await getButton(page, "Close").click();
  await expect(getRunningTimer(page)).toBeVisible();
});

test("a timer that overfills the day stays as a failed entry", async ({ page, company }) => {
  await company.addEntry(company.employee, {
    hundredths: 2350,
    projectId: company.otherProject.id,
  });
  await signIn(page, company.employee);
  await runTimerFor(page, 1);
  await getButton(page, "Stop").click();

  await expect(getEntryRow(page)).toContainText("1.00 h");
  await expect(getVisibleText(page, "That day would have more than 24 hours.")).toBeVisible();
  await expectTotal(page, "23.50");
});

test("Today warns once a timer has run past 12 h", async ({ page, company }) => {
  await signIn(page, company.employee);
  await runTimerFor(page, 12.5);
  await page.reload();
  await getButton(page, /^Still working\?/).click();
  await expect(page.getByRole("heading", { name: "Timer" })).toBeVisible();
});

test("a running timer's start can be corrected, but not to the future", async ({
  page,
  company,
}) => {
  await signIn(page, company.employee);
  await startTimerAt(page, getInstantInZone(company.today, "09:00", TEST_TIME_ZONE));
  await getButton(page, "Timer, running").click();
  await getButton(page, /^Started/).click();
  await fillSheet(page, { Start: "09:30", Note: "Planning" });
  await getButton(page, "Save").click();
  await expect(page.getByRole("alert")).toHaveText("The start can't be in the future.");

  await fillSheet(page, { Start: "07:45" });
  await saveSheet(page);
  await getButton(page, "Stop").click();
  await expect(getEntryRow(page)).toContainText("07:45–09:00");
  await expectStoredEntries(company, [{ hundredths: 125, note: "Planning" }]);
});

test("switching to a recent project saves the running timer first", async ({ page, company }) => {
  await company.addEntry(company.employee, { projectId: company.otherProject.id });
  await signIn(page, company.employee);
  await runTimerFor(page, 1);
  await getButton(page, "Start Warehouse, Globex").click();

  await expect(getRunningTimer(page)).toContainText("Warehouse");
  await expect(getEntryRow(page)).toContainText("1.00 h");
});

test("a timer saves to the company where it began", async ({ page, company }) => {
  const otherCompany = await createTestCompany({ name: "Southwind" });
  await otherCompany.addMembership(company.employee);
  await signIn(page, company.employee);
  await getVisibleText(page, "Northwind").click();
  await runTimerFor(page, 2);
  await getButton(page, "Switch company").click();
  await getVisibleText(page, "Southwind").click();
  await expect(getRunningTimer(page)).toContainText("Northwind");
  await getButton(page, "Stop").click();

  await expectStoredEntries(company, [{ hundredths: 200 }]);
  await expectTotal(page, "0.00");
});
