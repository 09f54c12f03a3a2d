// In each test, another administrator's change is saved while the dialog is open.
import { expect, REFUSAL_ERRORS, test } from "../../support/browser";
import { fillFields, getButton, openDialog, openPage, submitDialog } from "./pageActions";

test("renaming a person does not restore their administrator flag", async ({ page, company }) => {
  const person = await company.addPerson({ isAdministrator: true });
  await openPage(page, company.administrator, `/people/${person.id}`);
  const dialog = await openDialog(page, "Edit");
  await company.updateRecord("memberships", person.id, { isAdministrator: false });

  await fillFields(dialog, { Name: "Noor Novak" });
  await submitDialog(dialog, "Save");

  expect(await company.readRecord("memberships", person.id)).toMatchObject({
    displayName: "Noor Novak",
    isAdministrator: false,
  });
});

test("renaming the company keeps its new leave year", async ({ page, company }) => {
  await openPage(page, company.administrator, "/company");
  const dialog = await openDialog(page, "Edit");
  await company.reference.update({ leaveYearStart: "04-06" });

  await fillFields(dialog, { "Company name": "Southwind" });
  await submitDialog(dialog, "Save");

  expect(await company.readCompany()).toMatchObject({ name: "Southwind", leaveYearStart: "04-06" });
});

test("renaming a project leaves it archived", async ({ page, company }) => {
  await openPage(page, company.administrator, "/projects");
  const dialog = await openDialog(page, "Edit Website");
  await company.updateRecord("projects", company.project.id, { active: false });

  await fillFields(dialog, { Name: "Web shop" });
  await submitDialog(dialog, "Save");

  expect(await company.readRecord("projects", company.project.id)).toMatchObject({
    name: "Web shop",
    active: false,
  });
});

test("archiving a leave type keeps its new payroll code", async ({ page, company }) => {
  const { id, name } = company.annualLeave;
  await company.updateRecord("leaveTypes", id, { earlierAllowances: [] });
  await openPage(page, company.administrator, "/leave-types");
  const dialog = await openDialog(page, `Archive ${name}`);
  await company.updateRecord("leaveTypes", id, { payrollCode: "NEW" });

  await submitDialog(dialog, "Archive");

  expect(await company.readRecord("leaveTypes", id)).toMatchObject({
    active: false,
    payrollCode: "NEW",
  });
});

test("adding a schedule shows the other new schedule first", async ({
  page,
  company,
  allowErrors,
}) => {
  allowErrors(REFUSAL_ERRORS);
  const { id } = company.employee;
  const schedule = { fromDate: "2020-01-06", weekdayHundredths: [0, 800, 0, 0, 0, 0, 0] };
  await openPage(page, company.administrator, `/people/${id}`);
  const dialog = await openDialog(page, "Add schedule");
  await company.updateRecord("memberships", id, { schedules: [schedule] });

  await getButton(dialog, "Save").click();
  await expect(dialog).toContainText("Another administrator has changed this");
  await expect(page.getByText("From 6 Jan 2020")).toBeVisible();
  await submitDialog(dialog, "Save");

  expect((await company.readRecord("memberships", id)).schedules).toHaveLength(2);
});
