import type { Page } from "@playwright/test";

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
