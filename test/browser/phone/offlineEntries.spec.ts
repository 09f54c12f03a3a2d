import { expect, NETWORK_ERRORS, REFUSAL_ERRORS, signIn, test } from "../../support/browser";
import { waitForStoredDownload } from "./deviceStorage";
import {
  addHours,
  blockBackend,
  expectStoredEntries,
  expectTotal,
  fillNewEntry,
  fillSheet,
  getEntryRow,
  getRunningTimer,
  goOffline,
  saveSheet,
} from "./hoursActions";
import { confirmDialog, getButton, getVisibleText, openTab } from "./screenActions";

test.beforeEach(({ allowErrors }) => allowErrors(NETWORK_ERRORS));

/** Queues 2 h in the previous period, whose timesheet reaches `status` before the phone is back. */
async function createFailedEntry(page, company, status) {
  await signIn(page, company.employee);
  await goOffline(page);
  await addHours(page, { Date: company.previousPeriod.startDate, Hours: "2" });
  await company.setTimesheetStatus(company.employee, company.previousPeriod, status);
  await page.context().setOffline(false);
  await expect(getVisibleText(page, /^Failed$/)).toBeVisible();
}

test("acceptance 4: hours added offline wait to send, then sync", async ({ page, company }) => {
  await signIn(page, company.employee);
  await goOffline(page);
  await addHours(page, { Hours: "2" });
  await expect(getEntryRow(page)).toContainText("2.00 h");
  await expect(getVisibleText(page, "Waiting to send")).toBeVisible();
  await expectStoredEntries(company, []);

  await page.context().setOffline(false);
  await expect(getVisibleText(page, "Waiting to send")).toBeHidden();
  await expectStoredEntries(company, [{ date: company.today, hundredths: 200 }]);
});

test("acceptance 5: a queued entry on a timesheet that was locked meanwhile fails and is editable", async ({
  page,
  company,
}) => {
  await createFailedEntry(page, company, "locked");
  await expect(getVisibleText(page, /^Timesheet not open\./)).toBeVisible();

  await getButton(page, "Edit").click();
  await fillSheet(page, { Date: company.today });
  await saveSheet(page);
  await expect(getVisibleText(page, /^Failed$/)).toBeHidden();
  await expectStoredEntries(company, [{ date: company.today, hundredths: 200 }]);
});

test("a failed entry can be discarded", async ({ page, company }) => {
  await createFailedEntry(page, company, "locked");
  await getButton(page, "Discard").click();
  await confirmDialog(page, "Discard");
  await expect(page.getByRole("status")).toHaveText("Change discarded");
  await expect(getEntryRow(page)).toBeHidden();
});

test("after Ask to reopen, the reopened timesheet gets the entry on its true date", async ({
  page,
  company,
  openPhone,
}) => {
  await createFailedEntry(page, company, "approved");
  await getButton(page, "Ask to reopen").click();
  await expect(getVisibleText(page, "You asked to reopen it.")).toBeVisible();

  const supervisorPage = await openPhone(company.supervisor);
  await getButton(supervisorPage, "Notifications, 1 unread").click();
  await getButton(supervisorPage, /Asked to reopen/).click();
  await expect(getVisibleText(supervisorPage, "Emma Ellis asked to reopen this")).toBeVisible();
  await getButton(supervisorPage, "Reopen").click();
  await getButton(supervisorPage.getByRole("dialog"), "Reopen").click();

  await expectStoredEntries(company, [{ date: company.previousPeriod.startDate, hundredths: 200 }]);
  await expect(getVisibleText(page, /^Failed$/)).toBeHidden();
});

test("a failed entry on a submitted timesheet is sent once its owner withdraws", async ({
  page,
  company,
}) => {
  await createFailedEntry(page, company, "submitted");
  await getButton(page, "Withdraw timesheet").click();
  await confirmDialog(page, "Withdraw");
  await expectStoredEntries(company, [{ date: company.previousPeriod.startDate, hundredths: 200 }]);
});

test("a restart with the backend unreachable keeps Today, the timer and the queue", async ({
  page,
  company,
}) => {
  await company.addEntry(company.employee, { projectId: company.otherProject.id, hundredths: 300 });
  await signIn(page, company.employee);
  await getButton(page, "Start Warehouse, Globex").click();
  await waitForStoredDownload(page);
  await blockBackend(page);
  await addHours(page, { Hours: "2" });

  await page.reload();
  await expect(getRunningTimer(page)).toContainText("Warehouse");
  await expectTotal(page, "5.00");
  await expect(getVisibleText(page, "Waiting to send")).toBeVisible();
  await expectStoredEntries(company, [{ hundredths: 300 }]);

  await page.context().unrouteAll();
  await expectStoredEntries(company, [{ hundredths: 200 }, { hundredths: 300 }]);
  await expect(getVisibleText(page, "Waiting to send")).toBeHidden();
});

test("a supervisor's queued entry for a member shows on their Today, outside their total", async ({
  page,
  company,
}) => {
  await signIn(page, company.supervisor);
  await getButton(page, "Add hours").click();
  await fillSheet(page, { For: "Emma Ellis", Account: "Acme", Hours: "4" });
  await page.context().setOffline(true);
  await saveSheet(page);

  await expect(getEntryRow(page)).toContainText("Emma Ellis");
  await expect(getVisibleText(page, "Waiting to send")).toBeVisible();
  await expectTotal(page, "0.00");
});

test("a supervisor can send a member's refused entry again", async ({
  page,
  company,
  allowErrors,
}) => {
  allowErrors(REFUSAL_ERRORS);
  await signIn(page, company.supervisor);
  await fillNewEntry(page, { For: "Emma Ellis", Hours: "4" });
  await page.context().setOffline(true);
  await saveSheet(page);
  await company.setTimesheetStatus(company.employee, company.currentPeriod, "submitted");
  await page.context().setOffline(false);
  await expect(getVisibleText(page, /^Failed$/)).toBeVisible();
  await company.setTimesheetStatus(company.employee, company.currentPeriod, "open");

  await getButton(page, "Send again").click();

  await expectStoredEntries(company, [{ userId: company.employee.userId, hundredths: 400 }]);
  await expect(getEntryRow(page)).toBeHidden();
});

test("Submit is disabled offline, with a message", async ({ page, company }) => {
  await signIn(page, company.employee);
  await goOffline(page);
  await openTab(page, "Timesheet");
  await expect(getButton(page, "Submit")).toBeDisabled();
  await expect(getVisibleText(page, "You need a connection to submit.")).toBeVisible();
});
