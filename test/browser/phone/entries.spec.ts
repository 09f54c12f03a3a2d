import { addDays, HOURS_HINT } from "@hourtide/domain";
import { expect, signIn, test } from "../../support/browser";
import {
  addHours,
  expectStoredEntries,
  expectTotal,
  fillNewEntry,
  fillSheet,
  getDayCard,
  getEntryRow,
  openTimesheetLink,
  saveSheet,
} from "./hoursActions";
import { confirmDialog, getButton, getVisibleText, openFromMore, openTab } from "./screenActions";

test("choosing a project before an account fills in its account", async ({ page, company }) => {
  await signIn(page, company.employee);
  await getButton(page, "Add hours").click();

  await fillSheet(page, { Project: "Warehouse" });

  await expect(getButton(page, "Account: Globex")).toBeVisible();
});

test("acceptance 11: hours that a supervisor adds for a member show who entered them", async ({
  page,
  company,
  openPhone,
}) => {
  await signIn(page, company.supervisor);
  await addHours(page, { For: "Emma Ellis", Hours: "4" });
  await expectStoredEntries(company, [
    { userId: company.employee.userId, enteredBy: company.supervisor.userId, hundredths: 400 },
  ]);

  const memberPage = await openPhone(company.employee);
  await openTab(memberPage, "Timesheet");
  await expect(getEntryRow(getDayCard(memberPage, company.today))).toContainText(
    "Entered by Simon Stone",
  );
  await expectTotal(memberPage, "4.00");
});

test("unreadable or out-of-range hours get a message that says what is allowed", async ({
  page,
  company,
}) => {
  await signIn(page, company.employee);
  await fillNewEntry(page, { Note: "Kept" });
  for (const hoursText of ["25", "0", "-1", "abc"]) {
    await fillSheet(page, { Hours: hoursText });
    await getButton(page, "Save").click();
    await expect(page.getByRole("alert")).toHaveText(HOURS_HINT);
    await fillSheet(page, { Hours: "1h 30m" });
    await expect(page.getByRole("alert")).toBeHidden();
  }
  await saveSheet(page);
  await expectStoredEntries(company, [{ hundredths: 150, note: "Kept" }]);
});

test("Monday 22:00 to Tuesday 02:00 is announced, then counts 2.00 on each day", async ({
  page,
  company,
}) => {
  const monday = company.currentPeriod.startDate;
  await signIn(page, company.employee);
  await fillNewEntry(page, { Date: monday, Start: "22:00", End: "02:00" });
  await expect(page.getByRole("dialog")).toContainText(
    /two entries: 2.00 h on Mon .* and 2.00 h on Tue/,
  );
  await saveSheet(page);

  await openTab(page, "Timesheet");
  await expect(getEntryRow(getDayCard(page, monday))).toContainText(/22:00–00:00.*2.00 h/);
  await expect(getEntryRow(getDayCard(page, addDays(monday, 1)))).toContainText(
    /00:00–02:00.*2.00 h/,
  );
  await openFromMore(page, "Reports");
  await expect(page.getByRole("img", { name: /^Bar chart/ }).getByText("2.00")).toHaveCount(2);
});

test("09:00–12:00 recorded in Berlin keeps its times and date in Toronto", async ({
  company,
  openPhone,
}) => {
  const date = company.previousPeriod.startDate;
  await company.addEntry(company.employee, {
    date,
    startTime: "09:00",
    endTime: "12:00",
    timeZone: "Europe/Berlin",
  });
  const page = await openPhone(company.employee, { timezoneId: "America/Toronto" });
  await openTimesheetLink(page, company.employee, company.previousPeriod);

  const entryRow = getEntryRow(getDayCard(page, date));
  await expect(entryRow).toContainText("09:00–12:00 · Berlin time");
  await entryRow.click();
  await expect(page.getByLabel("Start", { exact: true })).toHaveValue("09:00");
});

test("overlapping times get a warning, not a block", async ({ page, company }) => {
  await company.addEntry(company.employee, { startTime: "09:00", endTime: "12:00" });
  await signIn(page, company.employee);
  await fillNewEntry(page, { Start: "11:00", End: "13:00" });
  await expect(page.getByRole("dialog")).toContainText("Already logged: 09:00–12:00 on Website");
  await saveSheet(page);
  await expectTotal(page, "5.00");
});

for (const [role, valuesByLabel] of [
  ["employee", {}],
  ["supervisor", { For: "Emma Ellis" }],
] as const) {
  test(`the editor refuses the ${role} a day of more than 24 hours`, async ({ page, company }) => {
    await company.addEntry(company.employee, { hundredths: 2000 });
    await signIn(page, company[role]);
    await fillNewEntry(page, { ...valuesByLabel, Hours: "5" });
    await expect(page.getByRole("dialog")).toContainText("20.00 h logged");
    await getButton(page, "Save").click();
    await expect(page.getByRole("dialog").getByRole("alert")).toHaveText(
      "That day would have more than 24 hours.",
    );
  });
}

test("the account filters the projects", async ({ page, company }) => {
  await company.addProject({ name: "Intranet" });
  await signIn(page, company.employee);
  await fillNewEntry(page, { Account: "Acme" });
  await getButton(page, /^Project:/).click();
  await expect(page.getByRole("radio")).toHaveText(["Intranet", "Website"]);
});

test("deleting an entry asks first", async ({ page, company }) => {
  await company.addEntry(company.employee);
  await signIn(page, company.employee);
  await getEntryRow(page).click();
  await getButton(page, "Delete").click();
  await confirmDialog(page, "Delete");
  await expect(getVisibleText(page, "Start a timer or add hours")).toBeVisible();
  await expectStoredEntries(company, []);
});

test("the editor is read-only while the timesheet is not open", async ({ page, company }) => {
  await company.addEntry(company.employee);
  await company.setTimesheetStatus(company.employee, company.currentPeriod, "approved");
  await signIn(page, company.employee);
  await getEntryRow(page).click();

  await expect(page.getByRole("dialog")).toContainText("Timesheet not open");
  await expect(page.getByRole("textbox", { name: "Hours" })).not.toBeEditable();
  await expect(getButton(page, /^(Save|Delete)$/)).toHaveCount(0);
});

test("an archived project keeps its name on its entries but is no longer offered", async ({
  page,
  company,
}) => {
  await company.addEntry(company.employee);
  await company.updateRecord("projects", company.project.id, { active: false });
  await signIn(page, company.employee);
  await getEntryRow(page).click();
  await expect(getButton(page, "Project: Website")).toBeVisible();
  await fillSheet(page, { Hours: "6" });
  await saveSheet(page);
  await expectStoredEntries(company, [{ projectId: company.project.id, hundredths: 600 }]);

  await getButton(page, "Start timer").click();
  await expect(page.getByRole("radio")).toHaveText([/^Warehouse/]);
});

test("logging is disabled without a project", async ({ page, company }) => {
  for (const { id } of [company.account, company.otherAccount]) {
    await company.updateRecord("accounts", id, { active: false });
  }
  await signIn(page, company.employee);
  await expect(getVisibleText(page, "Contact your administrator.")).toBeVisible();
  await expect(getButton(page, "Add hours")).toBeDisabled();
  await expect(getButton(page, "Start timer")).toBeDisabled();
});
