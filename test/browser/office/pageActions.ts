import type { Locator, Page } from "@playwright/test";
import { expect, signIn } from "../../support/browser";

type Scope = Page | Locator;

/** Opens `path` and signs in there. */
export async function openPage(page: Page, person, path: string) {
  await page.goto(`/#${path}`);
  await signIn(page, person);
}

export function getButton(scope: Scope, name: string | RegExp) {
  return scope.getByRole("button", { name, exact: true });
}

export function getField(scope: Scope, label: string) {
  return scope.getByLabel(label, { exact: true }).and(scope.locator("input, select, textarea"));
}

export function getSection(page: Page, name: string) {
  return page.getByRole("region", { name, exact: true });
}

export function getBodyRows(page: Page) {
  return page.getByRole("table").locator("tbody").getByRole("row");
}

export function getRow(page: Page, text: string) {
  return getBodyRows(page).filter({ hasText: text });
}

export async function fillFields(scope: Scope, valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await getField(scope, label).fill(value);
  }
}

export async function chooseOption(scope: Scope, label: string, optionName: string) {
  await getField(scope, label).fill(optionName);
  await scope.getByRole("listbox").getByRole("option", { name: optionName }).click();
}

/** Clicks the button and returns the dialog that it opens. */
export async function openDialog(scope: Scope, buttonName: string | RegExp) {
  const button = getButton(scope, buttonName);
  await button.click();
  return button.page().getByRole("dialog");
}

/** Clicks the dialog's button and waits until the dialog has closed. */
export async function submitDialog(dialog: Locator, buttonName: string) {
  await getButton(dialog, buttonName).click();
  await expect(dialog).toBeHidden();
}

export async function expectFieldError(scope: Scope, label: string, message: string) {
  await expect(getField(scope, label)).toHaveAccessibleDescription(message);
  await expect(getField(scope, label)).toHaveAttribute("aria-invalid", "true");
}
