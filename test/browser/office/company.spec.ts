import { addDays, formatDate, formatDateRange, REFUSAL_MESSAGES } from "@hourtide/domain";
import {
  createTestCompany,
  expect,
  REFUSAL_ERRORS,
  test,
  waitForTwoStepCode,
} from "../../support/browser";
import {
  chooseOption,
  expectFieldError,
  fillFields,
  getButton,
  getField,
  getRow,
  getSection,
  openDialog,
  openPage,
  submitDialog,
} from "./pageActions";

async function requestTwoStepCode(page, administrator) {
  await openPage(page, administrator, "/company");
  const dialog = await openDialog(page, "Turn on");
  await getButton(dialog, "Send me a code").click();
  return { dialog, code: await waitForTwoStepCode(administrator.email) };
}

test("the name, time zone and leave year start are saved", async ({ page, company }) => {
  await openPage(page, company.administrator, "/company");

  const dialog = await openDialog(page, "Edit");
  await fillFields(dialog, { "Company name": "Southwind" });
  await chooseOption(dialog, "Time zone", "New York");
  await getField(dialog, "Day").selectOption("6");
  await getField(dialog, "Month").selectOption("April");
  await submitDialog(dialog, "Save");

  await expect(getSection(page, "Details").getByRole("definition")).toHaveText([
    "Southwind",
    "America / New York",
    "6 April",
  ]);
  await expect(getButton(page, "Southwind, switch company")).toBeVisible();
});

test("a new leave year start is refused once leave is booked", async ({
  page,
  company,
  allowErrors,
}) => {
  allowErrors(REFUSAL_ERRORS);
  await company.addLeave(company.employee, { startDate: company.currentPeriod.startDate });
  await openPage(page, company.administrator, "/company");

  const dialog = await openDialog(page, "Edit");
  await getField(dialog, "Month").selectOption("April");
  await getButton(dialog, "Save").click();

  await expect(dialog).toContainText(REFUSAL_MESSAGES["leave-year-in-use"]);
});

test("a change of periods shows its date and first period before it is saved", async ({
  page,
  company,
}) => {
  const { date } = await company.addEntry(company.employee, { date: addDays(company.today, 30) });
  const startDate = addDays(company.getPeriod(date).endDate, 1);
  await openPage(page, company.administrator, "/company");

  const dialog = await openDialog(page, "Change");
  await getField(dialog, "Week starts on").selectOption("Thursday");

  const bridgePeriod = formatDateRange({ startDate, endDate: addDays(startDate, 2) }, startDate);
  await expect(dialog).toContainText(`takes effect on ${formatDate(startDate)}`);
  await expect(dialog).toContainText(`Next periods: ${bridgePeriod},`);
});

test("a change of period type says when it takes effect", async ({ page, company }) => {
  await openPage(page, company.administrator, "/company");

  const dialog = await openDialog(page, "Change");
  await getField(dialog, "Period type").selectOption("Monthly");
  await getField(dialog, "Week starts on").selectOption("Sunday");
  await submitDialog(dialog, "Save");

  const effectiveDate = formatDate(addDays(company.currentPeriod.endDate, 1));
  await expect(page.getByText(`The change takes effect on ${effectiveDate}.`)).toBeVisible();
  expect(await company.readCompany()).toMatchObject({ periodType: "month", weekStart: 0 });
});

test("two-step turns on with the mailed code, and the same session turns it off", async ({
  page,
  company,
}) => {
  const { dialog, code } = await requestTwoStepCode(page, company.administrator);

  await fillFields(dialog, { Code: code });
  await submitDialog(dialog, "Turn on");
  expect((await company.readCompany()).requireTwoStep).toBe(true);

  await submitDialog(await openDialog(page, "Turn off"), "Turn off");
  expect((await company.readCompany()).requireTwoStep).toBe(false);
});

test("two-step stays off after a wrong code", async ({ page, company, allowErrors }) => {
  allowErrors(REFUSAL_ERRORS);
  const { dialog, code } = await requestTwoStepCode(page, company.administrator);

  await fillFields(dialog, { Code: code === "000000" ? "111111" : "000000" });
  await getButton(dialog, "Turn on").click();

  await expectFieldError(dialog, "Code", REFUSAL_MESSAGES["wrong-code"]);
  expect((await company.readCompany()).requireTwoStep).toBe(false);
});

test("a new company opens on its set-up steps", async ({ page, company }) => {
  await openPage(page, company.administrator, "/people");

  await getButton(page, "Northwind, switch company").click();
  await page.getByRole("menuitem", { name: "New company" }).click();
  const dialog = page.getByRole("dialog");
  await fillFields(dialog, { "Company name": "Westwind" });
  await submitDialog(dialog, "Create company");

  await expect(getButton(page, "Westwind, switch company")).toBeVisible();
  await expect(getSection(page, "Finish setting up").getByRole("link")).toHaveText([
    "Add your staff",
    "Add a project",
    "Add a leave type",
    "Import from files",
  ]);
});

test("switching company from a person's page lists the other company's people", async ({
  page,
  company,
}) => {
  const otherCompany = await createTestCompany({ name: "Westwind" });
  await otherCompany.addMembership(company.administrator, { isAdministrator: true });
  await otherCompany.addPerson({ displayName: "Wanda West" });
  await openPage(page, company.administrator, `/people/${company.employee.id}`);

  await getButton(page, "Northwind, switch company").click();
  await page.getByRole("menuitem", { name: "Westwind" }).click();

  await expect(getRow(page, "Wanda West")).toBeVisible();
});

test("a company stays open when a rename changes its position", async ({ page, company }) => {
  const otherCompany = await createTestCompany({ name: "Westwind" });
  await otherCompany.addMembership(company.administrator, { isAdministrator: true });
  await openPage(page, company.administrator, "/company");

  const dialog = await openDialog(page, "Edit");
  await fillFields(dialog, { "Company name": "Zephyr" });
  await submitDialog(dialog, "Save");

  await expect(getButton(page, "Zephyr, switch company")).toBeVisible();
});
