import type { Locator, Page } from "@playwright/test";
import { expect } from "../../support/browser";
import { getButton, getField, openPage, submitDialog } from "./pageActions";

export function openTimesheet(page: Page, company, person) {
  return openPage(
    page,
    company.administrator,
    `/periods/${company.previousPeriod.id}/${person.userId}`,
  );
}

/** Clicks the button, and confirms with `reason` in the dialog that it opens. */
export async function actWithReason(scope: Page | Locator, buttonName: string, reason: string) {
  const button = getButton(scope, buttonName);
  await button.click();
  const dialog = button.page().getByRole("dialog", { name: /\?$/ });
  await getField(dialog, "Reason").fill(reason);
  await submitDialog(dialog, buttonName);
}

/** Compares the cells after the first, in the one row of the table that contains `rowText`. */
export async function expectCells(
  page: Page,
  tableName: string,
  rowText: string,
  expectedTexts: (string | RegExp)[],
) {
  const row = page
    .getByRole("table", { name: tableName })
    .getByRole("row")
    .filter({ hasText: rowText });
  await expect(row.locator("td:not(:first-child)")).toHaveText(expectedTexts);
}

export function openNavigationLink(page: Page, name: string) {
  return page
    .getByRole("navigation", { name: "Main" })
    .getByRole("link", { name, exact: true })
    .click();
}
