import { addDays, getYear } from "@hourtide/domain";
import { expect, test } from "../../support/browser";
import { fillFields, getSection, openDialog, openPage, submitDialog } from "./pageActions";

function getBalanceCard(page) {
  return page.getByRole("group", { name: "Annual leave" });
}

function getBalanceFigures(page) {
  return getBalanceCard(page).getByRole("definition");
}

test("a balance subtracts the person's leave", async ({ page, company }) => {
  const startDate = `${getYear(company.today)}-06-01`;
  await company.addLeave(company.employee, { startDate, endDate: addDays(startDate, 6) });

  await openPage(page, company.administrator, `/people/${company.employee.id}`);

  await expect(getBalanceFigures(page)).toHaveText(["+25", "-5", "20 days"]);
});

test("a personal allowance replaces the company's", async ({ page, company }) => {
  await openPage(page, company.administrator, `/people/${company.employee.id}`);

  const dialog = await openDialog(getBalanceCard(page), "Set allowance");
  await fillFields(dialog, { "Days a year": "27,5" });
  await submitDialog(dialog, "Save");

  await expect(getBalanceFigures(page)).toHaveText(["+27.5", "27.5 days"]);
});

test("a blank personal allowance restores the company's", async ({ page, company }) => {
  const person = await company.addPerson({
    allowances: [{ leaveTypeId: company.annualLeave.id, daysPerYear: 30 }],
  });
  await openPage(page, company.administrator, `/people/${person.id}`);

  const dialog = await openDialog(getBalanceCard(page), "Set allowance");
  await fillFields(dialog, { "Days a year": "" });
  await submitDialog(dialog, "Save");

  await expect(getBalanceFigures(page)).toHaveText(["+25", "25 days"]);
});

test("an adjustment changes the balance and is listed with its reason", async ({
  page,
  company,
}) => {
  await openPage(page, company.administrator, `/people/${company.employee.id}`);

  const dialog = await openDialog(getBalanceCard(page), "Adjust");
  await fillFields(dialog, { Days: "-1.5", Reason: "Paid out" });
  await submitDialog(dialog, "Add adjustment");

  await expect(getBalanceFigures(page)).toHaveText(["+25", "-1.5", "23.5 days"]);
  await expect(getSection(page, "Adjustments").getByRole("listitem")).toHaveText([/Paid out/]);
});
