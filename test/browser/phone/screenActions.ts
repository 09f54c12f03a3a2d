import { formatDateRange, type DateRange } from "@hourtide/domain";
import type { Locator, Page } from "@playwright/test";

export function getGreeting(page: Page) {
  return page.getByRole("heading", { name: /^Hello, / });
}

/** Ignores the screens that are covered by the current one. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

export async function openTab(page: Page, name: string) {
  await page.getByRole("tablist", { name: "Main" }).getByRole("tab", { name }).click();
}

export async function openFromMore(page: Page, rowTitle: string) {
  await openTab(page, "More");
  await page.getByRole("button").getByText(rowTitle, { exact: true }).click();
}

export function formatDates(company, range: DateRange) {
  return formatDateRange(range, company.today);
}

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole("button", { name, exact: true });
}

export async function confirmDialog(page: Page, buttonName: string) {
  await getButton(page.getByRole("alertdialog"), buttonName).click();
}

export async function chooseOption(page: Page, fieldLabel: string, optionLabel: string) {
  await getButton(page, new RegExp(`^${fieldLabel}:`)).click();
  await page.getByRole("radio", { name: optionLabel }).click();
}
