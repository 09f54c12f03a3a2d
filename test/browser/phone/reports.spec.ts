import { addDays, addMonths, getMonthRange, listDates } from "@hourtide/domain";
import { readFile } from "node:fs/promises";
import { createTestCompany, expect, NETWORK_ERRORS, signIn, test } from "../../support/browser";
import { waitForStoredDownload } from "./deviceStorage";
import { addHours, blockBackend, expectTotal, getTotal, goOffline } from "./hoursActions";
import { getButton, getVisibleText, openFromMore } from "./screenActions";

function getBreakdownRows(page, title: string) {
  return page.getByRole("list", { name: title }).getByRole("listitem");
}

async function openReports(page, company) {
  await signIn(page, company.employee);
  await openFromMore(page, "Reports");
}

/** After a restart, earlier months are in storage but not yet in memory. */
async function restartWithoutBackend(page, company, todayTotal: string) {
  await signIn(page, company.employee);
  await expectTotal(page, todayTotal);
  await waitForStoredDownload(page);
  await blockBackend(page);
  await page.reload();
}

async function chooseCustomRange(page, startDate: string, endDate: string) {
  await page.getByRole("tab", { name: "Custom" }).click();
  await page.getByLabel("From", { exact: true }).fill(startDate);
  await page.getByLabel("To", { exact: true }).fill(endDate);
}

test("acceptance 12: the weekly report's project totals add up to its total", async ({
  page,
  company,
}) => {
  const [monday, tuesday] = listDates(company.currentPeriod);
  await company.addEntries(company.employee, [
    { date: monday, hundredths: 333 },
    { date: tuesday, hundredths: 417 },
    { date: tuesday, hundredths: 258, projectId: company.otherProject.id },
    { date: company.previousPeriod.endDate },
  ]);
  await openReports(page, company);

  await expect(getBreakdownRows(page, "By project")).toHaveText([
    /^Website.*7.50 h$/,
    /^Warehouse.*2.58 h$/,
  ]);
  await expect(getBreakdownRows(page, "By account")).toHaveText([
    /^Acme.*7.50 h$/,
    /^Globex.*2.58 h$/,
  ]);
  await expect(getTotal(page)).toHaveAccessibleName("Total: 10.08 h of 40.00 h expected");
});

test("the monthly report steps back to the previous month", async ({ page, company }) => {
  const { startDate, endDate } = getMonthRange(addMonths(company.today, -1));
  await company.addEntries(company.employee, [{ date: startDate }, { date: endDate }]);
  await openReports(page, company);
  await page.getByRole("tab", { name: "Month" }).click();
  await expect(getVisibleText(page, "No hours in this range")).toBeVisible();
  await getButton(page, "Previous month").click();
  await expectTotal(page, "16.00");
});

test("a year's total of 1419.42 h is printed whole after a restart with the backend unreachable", async ({
  page,
  allowErrors,
}) => {
  allowErrors(NETWORK_ERRORS);
  const startDate = addDays(new Date().toISOString().slice(0, 10), -364);
  const company = await createTestCompany({ firstDate: startDate });
  await company.addEntries(company.employee, [
    ...Array.from({ length: 177 }, (_, index) => ({ date: addDays(startDate, 2 * index) })),
    { hundredths: 342 },
  ]);
  await restartWithoutBackend(page, company, "3.42");

  await openFromMore(page, "Reports");
  await chooseCustomRange(page, startDate, company.today);
  await expectTotal(page, "1419.42");
  await expect(page.getByRole("img", { name: /^Bar chart of hours per month/ })).toBeVisible();
  await page.getByRole("tab", { name: "Days" }).click();
  await expect(page.getByRole("img", { name: /^Bar chart of hours per day/ })).toBeVisible();
});

test("a range with an unreadable month shows no total until a retry loads it", async ({
  page,
  allowErrors,
}) => {
  allowErrors(NETWORK_ERRORS);
  const oldDate = addMonths(new Date().toISOString().slice(0, 10), -6);
  const company = await createTestCompany({ firstDate: oldDate });
  await company.addEntries(company.employee, [{ date: oldDate }, { hundredths: 100 }]);
  await restartWithoutBackend(page, company, "1.00");
  await openFromMore(page, "Reports");
  await expectTotal(page, "1.00");

  const restoreStorage = await page.evaluateHandle(() => {
    const { get } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.get = () => {
      throw new Error("Simulated storage failure.");
    };
    return () => void (IDBObjectStore.prototype.get = get);
  });
  await chooseCustomRange(page, oldDate, company.today);
  await expect(getVisibleText(page, "Couldn't load these hours")).toBeVisible();
  await expect(getTotal(page)).toBeHidden();

  await restoreStorage.evaluate((restore) => restore());
  await getButton(page, "Try again").click();
  await expectTotal(page, "9.00");
});

test("a report counts hours that are waiting to send", async ({ page, company, allowErrors }) => {
  allowErrors(NETWORK_ERRORS);
  await signIn(page, company.employee);
  await goOffline(page);
  await addHours(page, { Hours: "2" });
  await getButton(page, "This week: 2.00 h").click();
  await expect(getBreakdownRows(page, "By project")).toHaveText([/^Website.*2.00 h$/]);
});

test("the chart's figures can be read as a list", async ({ page, company }) => {
  await company.addEntry(company.employee, {
    date: company.currentPeriod.startDate,
    hundredths: 725,
  });
  await openReports(page, company);
  await getButton(page, "Show as list").click();
  await expect(page.getByRole("dialog", { name: "Hours per day" })).toContainText(
    /Mon .*?8.00 h expected7.25 hTue /,
  );
});

test("a custom range that is reversed or too long gets a message and no figures", async ({
  page,
  company,
}) => {
  await openReports(page, company);
  await chooseCustomRange(page, company.today, addDays(company.today, -1));
  await expect(page.getByRole("alert")).toHaveText("The end date can't be before the start date.");
  await chooseCustomRange(page, addMonths(company.today, -25), company.today);
  await expect(page.getByRole("alert")).toHaveText("A report covers at most two years.");
  await expect(getTotal(page)).toBeHidden();
});

test("a report is shared as CSV, with its notes kept as text", async ({ page, company }) => {
  await company.addEntry(company.employee, { hundredths: 725, note: "=1+1" });
  await openReports(page, company);
  const download = page.waitForEvent("download");
  await getButton(page, "Share as CSV").click();

  const csvText = await readFile(await (await download).path(), "utf8");
  expect(csvText).toContain("7.25,Acme,Website,'=1+1");
  expect(csvText).toMatch(/^Total,+7\.25/m);
});
