import { addDays } from "@hourtide/domain";
import type { Page } from "@playwright/test";
import {
  createTestCompany,
  expect,
  REFUSAL_ERRORS,
  signIn,
  submitCredentials,
  type AllowErrors,
  type InspectView,
} from "../../support/browser";
import { addHours, goOffline } from "./hoursActions";
import { confirmDialog, getButton, getVisibleText, openFromMore, openTab } from "./screenActions";

const LONG_COMPANY_NAME = "Northwind Maritime Engineering and Harbour Services";
const LONG_PERSON_NAME = "Maximiliana-Alexandrina Wolfeschlegelsteinhausen de la Trinidad";

async function waitForText(page: Page, text: string | RegExp) {
  await expect(getVisibleText(page, text).first()).toBeVisible();
}

async function tourSignIn(page: Page, inspectView: InspectView, allowErrors: AllowErrors) {
  allowErrors(REFUSAL_ERRORS);
  const { employee } = await createTestCompany({ requireTwoStep: true });
  await page.goto("/");
  await expect(getButton(page, "Sign in")).toBeVisible();
  await inspectView("sign-in");
  await getButton(page, "Sign in").click();
  await expect(page.getByRole("alert")).toHaveCount(2);
  await inspectView("sign-in-invalid");
  await submitCredentials(page, { ...employee, password: "not the password" });
  await expect(page.getByRole("alert")).toHaveCount(1);
  await inspectView("sign-in-failed");

  await getButton(page, "Forgot password?").click();
  await inspectView("forgot-password");
  await getButton(page, "Send link").click();
  await waitForText(page, "Check your email");
  await inspectView("link-sent");

  await page.reload();
  await signIn(page, employee);
  await inspectView("two-step-code");
}

async function tourSettings(page: Page, inspectView: InspectView) {
  const [company, otherCompany] = await Promise.all([
    createTestCompany({ name: LONG_COMPANY_NAME }),
    createTestCompany({ name: "Southwind" }),
  ]);
  const person = await company.addPerson({ displayName: LONG_PERSON_NAME });
  await otherCompany.addMembership(person, { role: "supervisor" });
  await signIn(page, person);
  await expect(getButton(page, "Southwind Supervisor")).toBeVisible();
  await inspectView("choose-company");
  await page.getByRole("button", { name: LONG_COMPANY_NAME }).click();
  await openTab(page, "More");
  await inspectView("more");
  await openFromMore(page, "Settings");
  await waitForText(page, /^Hourtide \d+\.\d+\.\d+$/);
  await inspectView("settings");
  await getButton(page, "Switch company").click();
  await expect(getButton(page, /Employee · Current$/)).toBeVisible();
  await inspectView("switch-company");

  await page.reload();
  await goOffline(page);
  await addHours(page, { Hours: "2" });
  await openFromMore(page, "Settings");
  await inspectView("settings-offline");
  await getButton(page, "Sign out").click();
  await inspectView("sign-out");
  await confirmDialog(page, "Sign out");
}

async function tourNotifications(page: Page, inspectView: InspectView) {
  const company = await createTestCompany();
  const { employee, previousPeriod, currentPeriod } = company;
  await signIn(page, employee);
  await getButton(page, "Notifications").click();
  await waitForText(page, "No notifications yet");
  await inspectView("notifications-empty");

  const timesheet = await company.setTimesheetStatus(employee, previousPeriod, "rejected");
  const startDate = addDays(currentPeriod.startDate, 7);
  const request = await company.addLeave(employee, { startDate, status: "approved" });
  const actorName = LONG_PERSON_NAME;
  await company.addNotification(employee, timesheet, { kind: "submit_reminder", read: true });
  await company.addNotification(employee, request, { kind: "leave_approved", actorName });
  await company.addNotification(employee, timesheet, { kind: "timesheet_rejected", actorName });
  await waitForText(page, "rejected your timesheet");
  await inspectView("notifications");
}

async function tourNoCompany(page: Page, inspectView: InspectView, allowErrors: AllowErrors) {
  allowErrors(REFUSAL_ERRORS);
  const company = await createTestCompany();
  await signIn(page, await company.addPerson({ active: false }));
  await waitForText(page, "You're not in a company");
  await inspectView("no-company");
  await getButton(page, "Sign out").click();
  await confirmDialog(page, "Sign out");

  await signIn(page, company.employee);
  await goOffline(page);
  await addHours(page, { Hours: "2" });
  await company.updateRecord("memberships", company.employee.id, { active: false });
  await page.context().setOffline(false);
  await waitForText(page, "These hours were not sent");
  await inspectView("no-company-unsent");
}

/** Makes the render of an avatar with `initials` throw. */
function injectAvatarFault(initials: string) {
  const { toUpperCase } = String.prototype;
  String.prototype.toUpperCase = function () {
    if (String(this) === initials) throw new Error("Injected fault");
    return toUpperCase.call(this);
  };
}

function injectStorageFault(databaseName: string) {
  const { open } = IDBFactory.prototype;
  IDBFactory.prototype.open = function (name, version) {
    if (name === databaseName) throw new Error("Injected fault");
    return open.call(this, name, version);
  };
}

async function tourFailures(page: Page, inspectView: InspectView, allowErrors: AllowErrors) {
  allowErrors(/Injected fault/);
  const company = await createTestCompany();
  await page.addInitScript(injectAvatarFault, "EE");
  await signIn(page, company.employee);
  await page.goto(`/#hourtide://company/${company.id}/leave/${crypto.randomUUID()}`);
  await expect(getButton(page, "Back")).toBeVisible();
  await inspectView("request-missing");
  await getButton(page, "Back").click();

  await openTab(page, "More");
  await waitForText(page, "This screen ran into a problem");
  await inspectView("screen-crashed");

  await page.addInitScript(injectStorageFault, "hourtide");
  await page.reload();
  await waitForText(page, "Hourtide couldn't start");
  await inspectView("storage-failed");
}

export const ACCOUNT_TOURS = {
  "Sign-in": tourSignIn,
  "Company picker, More and Settings": tourSettings,
  Notifications: tourNotifications,
  "No company": tourNoCompany,
  "Missing item, crashed screen and storage failure": tourFailures,
};
