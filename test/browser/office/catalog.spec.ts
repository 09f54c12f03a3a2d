import { getYear, REFUSAL_MESSAGES } from "@hourtide/domain";
import { expect, REFUSAL_ERRORS, test } from "../../support/browser";
import {
  chooseOption,
  expectFieldError,
  fillFields,
  getBodyRows,
  getButton,
  getField,
  getRow,
  openDialog,
  openPage,
  submitDialog,
} from "./pageActions";

test("a project is added under a new account", async ({ page, company }) => {
  await openPage(page, company.administrator, "/projects");

  const accountDialog = await openDialog(page, "Add account");
  await fillFields(accountDialog, { Name: "Initech" });
  await submitDialog(accountDialog, "Save");
  const projectDialog = await openDialog(page, "Add project");
  await fillFields(projectDialog, { Name: "Billing <b>2.0</b>" });
  await chooseOption(projectDialog, "Account", "Initech");
  await submitDialog(projectDialog, "Save");

  await expect(getRow(page, "Billing <b>2.0</b>")).toContainText("Initech");
});

test("renaming an account renames it on its projects", async ({ page, company }) => {
  await openPage(page, company.administrator, "/projects");
  await page.getByRole("tab", { name: "Accounts" }).click();

  const dialog = await openDialog(page, "Edit Acme");
  await fillFields(dialog, { Name: "Apex" });
  await submitDialog(dialog, "Save");
  await page.getByRole("tab", { name: "Projects" }).click();

  await expect(getRow(page, "Website")).toContainText("Apex");
});

test("a name that is in use is refused at its field", async ({ page, company, allowErrors }) => {
  allowErrors(REFUSAL_ERRORS);
  await openPage(page, company.administrator, "/projects");

  const dialog = await openDialog(page, "Add account");
  await fillFields(dialog, { Name: "Acme" });
  await getButton(dialog, "Save").click();

  await expectFieldError(dialog, "Name", REFUSAL_MESSAGES["name-taken"]);
});

test("an archived project moves to the archived filter", async ({ page, company }) => {
  await openPage(page, company.administrator, "/projects");

  await submitDialog(await openDialog(page, "Archive Website"), "Archive");

  await expect(getBodyRows(page)).toHaveText([/Warehouse/]);
  await getField(page, "Status").selectOption("Archived");
  await expect(getBodyRows(page)).toHaveText([/Website/]);
});

test("an archived project is restored", async ({ page, company }) => {
  const project = await company.addProject({ name: "Intranet", active: false });
  await openPage(page, company.administrator, "/projects");
  await getField(page, "Status").selectOption("Archived");

  await getButton(page, "Restore Intranet").click();

  await expect(page.getByText("Nothing is archived")).toBeVisible();
  expect((await company.readRecord("projects", project.id)).active).toBe(true);
});

test("a leave type is added with accrual, carry-over and lapse", async ({ page, company }) => {
  await openPage(page, company.administrator, "/leave-types");

  const dialog = await openDialog(page, "Add leave type");
  await getField(dialog, "Has a yearly allowance").check();
  await fillFields(dialog, {
    Name: "Study leave",
    "Payroll code": "ST",
    "Days a year": "12",
    "Carry-over cap": "2.5",
  });
  await getField(dialog, "Granted").selectOption("Monthly");
  await getField(dialog, "Carried days lapse").check();
  await getField(dialog, "Month").selectOption("May");
  await submitDialog(dialog, "Save");

  await expect(getRow(page, "Study leave")).toContainText("Up to 2.5 days, until 31 May");
  expect(await company.readRecords("leaveTypes", { name: "Study leave" })).toMatchObject([
    {
      paid: true,
      payrollCode: "ST",
      allowance: {
        daysPerYear: 12,
        firstYear: getYear(company.today),
        accrual: "monthly",
        carryOverCapDays: 2.5,
        carryOverExpiry: "05-31",
      },
    },
  ]);
});

test("an unreadable allowance is refused only while the allowance is on", async ({
  page,
  company,
}) => {
  await openPage(page, company.administrator, "/leave-types");

  const dialog = await openDialog(page, "Edit Annual leave");
  await fillFields(dialog, { "Days a year": "many" });
  await getButton(dialog, "Save").click();
  await expectFieldError(dialog, "Days a year", "Enter a number of days.");

  await getField(dialog, "Has a yearly allowance").uncheck();
  await submitDialog(dialog, "Save");
  await expect(getRow(page, "Annual leave")).toContainText("No allowance");
});

test("adding a holiday shows the year that it falls in", async ({ page, company }) => {
  await company.addHoliday({ date: company.today, name: "Harvest Day" });
  await openPage(page, company.administrator, "/holidays");
  await expect(getBodyRows(page)).toHaveText([/Harvest Day/]);

  const dialog = await openDialog(page, "Add holiday");
  await fillFields(dialog, { Name: "Founders' Day", Date: `${getYear(company.today) + 1}-05-04` });
  await submitDialog(dialog, "Save");

  await expect(getBodyRows(page)).toHaveText([/Founders' Day.* 4 May/]);
});
