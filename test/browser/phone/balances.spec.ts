import { addMonths, findLeaveYear, getYear } from "@hourtide/domain";
import { expect, NETWORK_ERRORS, signIn, test } from "../../support/browser";
import {
  createMidYearCompany,
  getRequestCard,
  getWeekdays,
  openRequestForm,
  openTeamRequest,
} from "./leaveActions";
import { confirmDialog, getButton, getVisibleText, openTab } from "./screenActions";

function getBalanceCard(page) {
  return getButton(page, /^Annual leave: /);
}

/** Adds 2 taken days, 5 booked days and 0.5 pending days. */
async function createCompanyWithLeave() {
  const company = await createMidYearCompany();
  await company.addLeave(company.employee, {
    ...getWeekdays(company, -2, 0, 1),
    status: "approved",
  });
  await company.addLeave(company.employee, {
    ...getWeekdays(company, 2, 0, 4),
    status: "approved",
  });
  await company.addLeave(company.employee, { ...getWeekdays(company, 3, 0), endHalf: true });
  return company;
}

test("Time off shows entitled, taken, booked, pending and left", async ({ page }) => {
  const company = await createCompanyWithLeave();
  await signIn(page, company.employee);

  await openTab(page, "Time off");

  await expect(getBalanceCard(page)).toHaveAccessibleName(
    "Annual leave: 17.5 days left, Entitled 25, Taken 2, Booked 5, Pending 0.5",
  );
});

test("a balance is explained line by line, offline too", async ({ page, context, allowErrors }) => {
  allowErrors(NETWORK_ERRORS);
  const company = await createCompanyWithLeave();
  await company.updateRecord("memberships", company.employee.id, {
    adjustments: [
      {
        id: "a1",
        leaveTypeId: company.annualLeave.id,
        date: company.today,
        days: 1.5,
        reason: "Weekend work",
      },
    ],
  });
  await signIn(page, company.employee);
  await openTab(page, "Time off");
  await expect(getBalanceCard(page)).toBeVisible();
  await context.setOffline(true);

  await getBalanceCard(page).click();

  await expect(page.getByRole("group", { name: /: [+−]|^Left: / })).toHaveText([
    /^Yearly allowance\+25$/,
    /^Weekend work \(.+\)\+1\.5$/,
    /^Taken−2$/,
    /^Booked−5$/,
    /^Pending−0\.5$/,
    /^Left19 days$/,
  ]);
});

test("a balance warns of carried days that will lapse", async ({ page }) => {
  const company = await createMidYearCompany();
  await company.updateRecord("memberships", company.employee.id, { addedDate: "2020-01-01" });
  const leaveYear = findLeaveYear(company.record.leaveYearStart, company.today);
  await company.updateRecord("leaveTypes", company.annualLeave.id, {
    allowance: {
      ...company.annualLeave.allowance,
      firstYear: getYear(leaveYear.startDate) - 1,
      carryOverCapDays: 5,
      carryOverExpiry: addMonths(leaveYear.startDate, 6).slice(5),
    },
  });
  await signIn(page, company.employee);
  await openTab(page, "Time off");

  await getBalanceCard(page).click();

  await expect(
    getVisibleText(page, /^5 days carried over will lapse unless used by 1 /),
  ).toBeVisible();
});

test("the form shows what would be left, and a cancellation restores it", async ({ page }) => {
  const company = await createMidYearCompany();
  const range = getWeekdays(company, 2, 0, 2);
  await signIn(page, company.employee);

  const form = await openRequestForm(page, range);
  await expect(form).toContainText("22 days would be left");
  await getButton(form, "Send request").click();
  await expect(getBalanceCard(page)).toContainText("22 days left");

  await getRequestCard(page, company, range).click();
  await getButton(page, "Cancel all").click();
  await confirmDialog(page, "Cancel all");
  await getButton(page, "Back").click();
  await expect(getBalanceCard(page)).toContainText("25 days left");
});

test("a week off costs a part-timer only their working days", async ({ page }) => {
  const company = await createMidYearCompany();
  const schedules = [{ fromDate: "2020-01-01", weekdayHundredths: [0, 800, 800, 800, 0, 0, 0] }];
  await signIn(page, await company.addPerson({ schedules }));

  const form = await openRequestForm(page, getWeekdays(company, 2, 0, 4));

  await expect(form.getByText("3 days", { exact: true })).toBeVisible();
});

test("going over the balance is a warning that can be confirmed", async ({ page }) => {
  const company = await createMidYearCompany();
  const allowances = [{ leaveTypeId: company.annualLeave.id, daysPerYear: 3 }];
  await signIn(page, await company.addPerson({ allowances }));
  const form = await openRequestForm(page, getWeekdays(company, 2, 0, 4));

  await getButton(form, "Send request").click();
  await expect(page.getByRole("alertdialog")).toContainText("Goes 2 days over the balance");
  await confirmDialog(page, "Send anyway");

  await expect(getBalanceCard(page)).toContainText("2 days over");
});

test("the supervisor's decision shows what the owner would have left", async ({ page }) => {
  const company = await createCompanyWithLeave();
  await signIn(page, company.supervisor);

  await openTeamRequest(page, "Emma Ellis Pending");

  await expect(
    page.getByRole("group", { name: /^Left in .+: 17\.5 days, if approved$/ }),
  ).toBeVisible();
});
