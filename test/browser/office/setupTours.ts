import { addMonths, getYear } from "@hourtide/domain";
import type { Page } from "@playwright/test";
import {
  callOperation,
  createTestCompany,
  expect,
  signIn,
  SMALLEST_VIEWPORT,
  waitForPasswordLink,
  type InspectView,
} from "../../support/browser";
import { fillFields, getButton, getField, openDialog, openPage, submitDialog } from "./pageActions";
import { inspectDialogs, inspectPage } from "./tourActions";

const LONG_PERSON_NAME =
  "Maximiliana Wolfeschlegelsteinhausen-Bergerdorff de la Santísima Trinidad";
const LONG_RECORD_NAME =
  "Donaudampfschifffahrtsgesellschaftskapitän harbour modernisation, phase two";

async function createTourCompany() {
  const company = await createTestCompany({
    name: "Northwind Maritime Engineering and Harbour Services",
  });
  const leaveTypeId = company.annualLeave.id;
  const year = getYear(company.today);
  await Promise.all([
    company.updateRecord("memberships", company.supervisor.id, {
      displayName: LONG_PERSON_NAME,
      invitedAt: Date.now(),
      employmentStart: "2020-01-06",
      schedules: [
        { fromDate: "2020-01-06", weekdayHundredths: [0, 800, 800, 800, 800, 600, 0] },
        { fromDate: addMonths(company.today, 2), weekdayHundredths: [0, 1025, 1025, 450, 0, 0, 0] },
      ],
      adjustments: [
        { id: "a1", leaveTypeId, date: company.today, days: 2.5, reason: LONG_RECORD_NAME },
      ],
    }),
    company.updateRecord("memberships", company.colleague.id, { invitedAt: null }),
    company.addProject({ name: LONG_RECORD_NAME }),
    company.addLeaveType({
      name: "Study and professional development leave",
      allowance: {
        daysPerYear: 6,
        firstYear: year - 1,
        accrual: "monthly",
        carryOverCapDays: 3,
        carryOverExpiry: "03-31",
      },
    }),
    company.addHoliday({ date: `${year}-01-01`, name: "New Year's Day" }),
    company.addHoliday({ date: `${year}-09-30`, name: LONG_RECORD_NAME }),
  ]);
  return company;
}

async function tourSignIn(page: Page, inspectView: InspectView) {
  const [company, twoStepCompany] = await Promise.all([
    createTestCompany(),
    createTestCompany({ requireTwoStep: true }),
  ]);
  await page.goto("/");
  await getButton(page, "Sign in").click();
  await inspectPage(page, "Back office", "sign-in", inspectView);
  await signIn(page, twoStepCompany.administrator);
  await inspectPage(page, "Check your email", "two-step-code", inspectView);
  await getButton(page, "Back to sign-in").click();
  await signIn(page, company.employee);
  await inspectPage(page, "The back office is for administrators", "no-company", inspectView);

  await page.goto("/#/forgot-password");
  await inspectPage(page, "Forgot your password?", "forgot-password", inspectView);
  await fillFields(page, { Email: company.colleague.email });
  await getButton(page, "Send link").click();
  await inspectPage(page, "Check your email", "link-sent", inspectView);
  await page.goto((await waitForPasswordLink(company.colleague.email)).url);
  await inspectPage(page, "Choose your password", "set-password", inspectView);
  await fillFields(page, { "New password": crypto.randomUUID() });
  await getButton(page, "Set password").click();
  await inspectPage(page, "Your password is set", "password-set", inspectView);
  await page.goto("/#/set-password/truncated");
  await inspectPage(page, "This link does not work", "unusable-link", inspectView);
}

async function tourPeople(page: Page, inspectView: InspectView) {
  await openPage(page, (await createTourCompany()).administrator, "/people");
  await inspectPage(page, "People", "people", inspectView);
  await inspectDialogs(
    page,
    { invitations: "Send invitations", "add-person": "Add person" },
    inspectView,
  );

  const dialog = await openDialog(page, "Add person");
  await fillFields(dialog, { "Hours a day": "25" });
  await getButton(dialog, "Add person").click();
  await expect(getField(dialog, "Name")).toBeFocused();
  await getField(dialog, "Supervisor").click();
  await inspectView("add-person-errors");
  await page.keyboard.press("Escape");
  await getButton(dialog, "Cancel").click();
  await inspectView("discard-changes");
  await getButton(page, "Discard").click();
}

async function tourPerson(page: Page, inspectView: InspectView) {
  const company = await createTourCompany();
  const leaver = await company.addPerson({ displayName: "Lena Lund", active: false });
  await openPage(page, company.administrator, `/people/${company.supervisor.id}`);
  await inspectPage(page, LONG_PERSON_NAME, "person", inspectView);
  await inspectDialogs(
    page,
    {
      "edit-person": "Edit",
      deactivate: "Deactivate",
      "move-team": "Move team",
      schedule: "Edit the schedule from 6 Jan 2020",
      "remove-schedule": "Remove the schedule from 6 Jan 2020",
    },
    inspectView,
  );
  const balanceCard = page.getByRole("group", { name: "Annual leave" });
  await inspectDialogs(
    balanceCard,
    { allowance: "Set allowance", adjustment: "Adjust" },
    inspectView,
  );
  await page.goto(`/#/people/${leaver.id}`);
  await inspectPage(page, "Lena Lund", "deactivated-person", inspectView);
  await inspectDialogs(page, { reactivate: "Reactivate" }, inspectView);
  await page.goto("/#/people/unknown");
  await inspectPage(page, "Page not found", "not-found", inspectView);
}

async function tourCatalog(page: Page, inspectView: InspectView) {
  await openPage(page, (await createTourCompany()).administrator, "/projects");
  await inspectPage(page, "Projects", "projects", inspectView);
  await inspectDialogs(
    page,
    { project: "Add project", account: "Add account", archive: `Archive ${LONG_RECORD_NAME}` },
    inspectView,
  );
  await page.getByRole("tab", { name: "Accounts" }).click();
  await inspectView("accounts");

  await page.goto("/#/leave-types");
  await inspectPage(page, "Leave types", "leave-types", inspectView);
  await inspectDialogs(
    page,
    { "leave-type": "Study and professional development leave" },
    inspectView,
  );

  await page.goto("/#/holidays");
  await inspectPage(page, "Holidays", "holidays", inspectView);
  await inspectDialogs(page, { holiday: "Add holiday" }, inspectView);
  await getButton(page, "Next year").click();
  await inspectView("holidays-empty");
}

async function tourCompany(page: Page, inspectView: InspectView) {
  const { id: companyId, administrator, account } = await createTourCompany();
  await callOperation(administrator, "saveAccount", {
    companyId,
    account: { id: account.id, name: LONG_RECORD_NAME, active: false },
  });
  await openPage(page, administrator, "/audit-log");
  await inspectPage(page, "Audit log", "audit-log", inspectView);
  await inspectDialogs(
    page,
    { "audit-event": `Changed the account ${LONG_RECORD_NAME}` },
    inspectView,
  );

  await page.goto("/#/company");
  await inspectPage(page, "Company", "company", inspectView);
  await inspectDialogs(
    page,
    { "company-details": "Edit", "period-settings": "Change" },
    inspectView,
  );
  const dialog = await openDialog(page, "Turn on");
  await inspectView("two-step-confirmation");
  await getButton(dialog, "Send me a code").click();
  await expect(getField(dialog, "Code")).toBeVisible();
  await inspectView("two-step-test-code");
  await submitDialog(dialog, "Close");

  await getButton(page, /^Signed in as/).click();
  await inspectView("user-menu");
  await page.keyboard.press("Escape");
  await getButton(page, /switch company$/).click();
  await inspectView("company-switcher");
  await page.getByRole("menuitem", { name: "New company" }).click();
  await inspectView("new-company");
}

async function tourNarrowWindow(page: Page, inspectView: InspectView) {
  await page.setViewportSize(SMALLEST_VIEWPORT);
  await openPage(page, (await createTourCompany()).administrator, "/people");
  const drawer = await openDialog(page, "Open menu");
  await inspectView("drawer");
  await drawer.getByRole("link", { name: "Projects" }).click();
  await expect(page.getByRole("list", { name: "Projects" })).toBeVisible();
  await inspectView("project-cards");
}

/** Together these open every sign-in and set-up view, with long names. */
export const SETUP_TOURS = {
  "sign-in": tourSignIn,
  people: tourPeople,
  person: tourPerson,
  catalog: tourCatalog,
  company: tourCompany,
  "narrow window": tourNarrowWindow,
};
