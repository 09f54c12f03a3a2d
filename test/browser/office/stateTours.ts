import type { Page } from "@playwright/test";
import {
  createTestCompany,
  expect,
  NETWORK_ERRORS,
  type AllowErrors,
  type InspectView,
} from "../../support/browser";
import { fillFields, getButton, openDialog, openPage, submitDialog } from "./pageActions";
import { openNavigationLink } from "./payrollActions";
import { inspectPage } from "./tourActions";

const EMPTY_PAGE_HEADINGS_BY_VIEW = {
  "dashboard-empty": "Dashboard",
  "period-close-empty": "Period close",
  "leave-empty": "Leave",
  "balances-empty": "Balances",
  "projects-empty": "Projects",
};

async function tourEmptyCompany(page: Page, inspectView: InspectView) {
  await openPage(page, (await createTestCompany()).administrator, "/company");
  await getButton(page, /switch company$/).click();
  await page.getByRole("menuitem", { name: "New company" }).click();
  await fillFields(page, { "Company name": "Westwind" });
  await submitDialog(page.getByRole("dialog"), "Create company");

  for (const [viewName, heading] of Object.entries(EMPTY_PAGE_HEADINGS_BY_VIEW)) {
    await openNavigationLink(page, heading);
    await inspectPage(page, heading, viewName, inspectView);
  }
}

async function tourOffline(page: Page, inspectView: InspectView, allowErrors: AllowErrors) {
  allowErrors(NETWORK_ERRORS, /Failed to fetch dynamically imported module/);
  await openPage(page, (await createTestCompany()).administrator, "/audit-log");
  await inspectPage(page, "Audit log", "audit-log-empty", inspectView);
  await openNavigationLink(page, "Projects");
  const dialog = await openDialog(page, "Archive Website");
  await page.context().setOffline(true);

  await getButton(dialog, "Archive").click();
  await expect(dialog.getByRole("alert")).toBeVisible();
  await inspectView("save-failed");
  await submitDialog(dialog, "Close");

  await openNavigationLink(page, "Audit log");
  await expect(getButton(page, "Try again")).toBeVisible();
  await inspectView("load-failed");

  await openNavigationLink(page, "Import");
  await inspectPage(page, "This page could not be opened", "page-failed", inspectView);
}

export const STATE_TOURS = { "empty company": tourEmptyCompany, offline: tourOffline };
