import { addMonths, getMonthRange, getWeekday, listDates } from "@hourtide/domain";
import {
  createTestCompany,
  expect,
  NETWORK_ERRORS,
  REFUSAL_ERRORS,
  signIn,
  test,
} from "../../support/browser";
import {
  getCalendarDay,
  getLeaveStatus,
  getMonthDays,
  getRequestCard,
  showMonth,
} from "./leaveActions";
import { confirmDialog, getButton, getVisibleText, openFromMore } from "./screenActions";

/** Resolves once the first download has completed. */
async function openHolidays(page, company) {
  await signIn(page, company.employee);
  await openFromMore(page, "Holidays");
  await expect(page.getByRole("heading", { name: /^In \w+$/ })).toBeVisible();
}

async function saveHoliday(page, { date, name }) {
  await page.getByLabel("Date", { exact: true }).fill(date);
  await page.getByRole("textbox", { name: "Name" }).fill(name);
  await getButton(page, "Save").click();
}

test("company holidays are on the calendar and in the list, read-only", async ({
  page,
  company,
}) => {
  await company.addHoliday({ date: company.today, name: "Founders' Day" });
  await company.addHoliday({ date: addMonths(company.today, 2), name: "Harvest Day" });
  await company.addHoliday({ date: company.today, name: "Archived Day", active: false });

  await openHolidays(page, company);

  await expect(getCalendarDay(page, company.today)).toHaveAccessibleName(/, today, Founders' Day$/);
  await expect(getVisibleText(page, /^\S+ Day$/)).toHaveText(["Founders' Day", "Harvest Day"]);
  await expect(getButton(page, /Founders' Day/)).toBeHidden();
});

test("a holiday added offline waits to send, then syncs", async ({
  page,
  context,
  company,
  allowErrors,
}) => {
  allowErrors(NETWORK_ERRORS);
  const holiday = { date: addMonths(company.today, -1), name: "Birthday" };
  await openHolidays(page, company);
  await context.setOffline(true);

  await getButton(page, "Add holiday").click();
  await saveHoliday(page, holiday);
  await expect(getButton(page, /^Birthday/)).toBeVisible();
  await expect(getVisibleText(page, "Waiting to send")).toBeVisible();

  await context.setOffline(false);
  await expect(getVisibleText(page, "Waiting to send")).toBeHidden();
  expect(await company.readRecords("personalHolidays")).toMatchObject([holiday]);
});

test("an edit and a deletion made offline both sync", async ({
  page,
  context,
  company,
  allowErrors,
}) => {
  allowErrors(NETWORK_ERRORS);
  await company.addPersonalHoliday(company.employee, { date: company.today, name: "Birthday" });
  await company.addPersonalHoliday(company.employee, { date: company.today, name: "Name day" });
  await openHolidays(page, company);
  await context.setOffline(true);

  await getButton(page, /^Birthday/).click();
  await saveHoliday(page, { date: company.today, name: "Anniversary" });
  await getButton(page, /^Name day/).click();
  await getButton(page, "Delete").click();
  await confirmDialog(page, "Delete");
  await expect(getButton(page, /My holiday/)).toHaveText([/Anniversary/]);

  await context.setOffline(false);
  await expect
    .poll(() => company.readRecords("personalHolidays", { deleted: false }))
    .toMatchObject([{ name: "Anniversary" }]);
});

test("a holiday refused by a company that the user has left is listed until it is discarded", async ({
  page,
  context,
  company,
  allowErrors,
}) => {
  allowErrors(NETWORK_ERRORS, REFUSAL_ERRORS);
  await openHolidays(page, company);
  await context.setOffline(true);
  await getButton(page, "Add holiday").click();
  await saveHoliday(page, { date: company.today, name: "Birthday" });
  const nextCompany = await createTestCompany({ name: "Southwind" });
  await nextCompany.addMembership(company.employee);
  await company.updateRecord("memberships", company.employee.id, { active: false });
  await context.setOffline(false);
  await expect(getVisibleText(page, "Southwind")).toBeVisible();

  await openFromMore(page, "Holidays");
  await expect(page.getByRole("heading", { name: "Not saved" })).toBeVisible();
  await expect(getVisibleText(page, "Birthday")).toBeVisible();
  await expect(getVisibleText(page, "You no longer have access to Northwind.")).toBeVisible();

  await getButton(page, "Discard change").click();
  await expect(getVisibleText(page, "Birthday")).toBeHidden();
});

test("a holiday needs a name", async ({ page, company }) => {
  await openHolidays(page, company);
  await getButton(page, "Add holiday").click();

  await saveHoliday(page, { date: company.today, name: " " });

  await expect(page.getByRole("alert")).toHaveText("Enter a name.");
});

test("Add starts on the selected day", async ({ page, company }) => {
  const date = getMonthRange(addMonths(company.today, 1)).endDate;
  await openHolidays(page, company);
  await showMonth(page, date);

  await getCalendarDay(page, date).click();
  await getButton(page, "Add holiday").click();

  await expect(page.getByLabel("Date", { exact: true })).toHaveValue(date);
});

test("leave marks its working days on the calendar and opens from the list", async ({
  page,
  company,
}) => {
  const request = await company.addLeave(company.employee, {
    ...getMonthDays(company, 7, 10),
    status: "approved",
  });
  await openHolidays(page, company);

  await showMonth(page, request.startDate);

  await expect(page.getByRole("radio", { name: "approved time off" })).toContainText(["7", "10"]);
  await expect(getCalendarDay(page, getMonthDays(company, 8).startDate)).not.toHaveAccessibleName(
    /off/,
  );
  await getRequestCard(page, company, request).click();
  await expect(getLeaveStatus(page)).toHaveText("Approved");
});

for (const weekStart of [0, 1]) {
  test(`calendar weeks start on weekday ${weekStart} where the company's do`, async ({ page }) => {
    const company = await createTestCompany({ weekStart });
    const dates = listDates(getMonthRange(company.today)).slice(0, 7);
    await openHolidays(page, company);

    const boxes = await Promise.all(dates.map((date) => getCalendarDay(page, date).boundingBox()));

    const leftEdges = boxes.map(({ x }) => x);
    expect(getWeekday(dates[leftEdges.indexOf(Math.min(...leftEdges))])).toBe(weekStart);
  });
}
