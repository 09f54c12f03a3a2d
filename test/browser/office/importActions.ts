import type { Page } from "@playwright/test";
import { expect } from "../../support/browser";
import { getButton, openPage } from "./pageActions";

export function openImport(page: Page, company, kind: string) {
  return openPage(page, company.administrator, `/imports?kind=${kind}`);
}

export function chooseFile(page: Page, name: string, content: string[] | Buffer) {
  const buffer = Array.isArray(content) ? Buffer.from(content.join("\n")) : content;
  return page
    .getByLabel("Choose a file")
    .setInputFiles({ name, mimeType: "application/octet-stream", buffer });
}

export async function openPreview(page: Page) {
  await getButton(page, "Preview").click();
  await expect(page.getByRole("tablist", { name: "Rows by result" })).toBeVisible();
}

export async function confirmImport(page: Page, buttonName = "Confirm import") {
  await getButton(page, buttonName).click();
  await expect(page.getByText("Import finished")).toBeVisible({ timeout: 120_000 });
}

/** `expectedCounts` has every tab of the preview or summary, by label and in order. */
export function expectCounts(page: Page, expectedCounts: Record<string, number>) {
  const tabTexts = Object.entries(expectedCounts).map(([label, count]) => `${label}${count}`);
  return expect(page.getByRole("tab")).toHaveText(tabTexts);
}
