import type { Page } from "@playwright/test";
import { expect, type InspectView } from "../../support/browser";
import { openDialog, submitDialog } from "./pageActions";

export async function inspectPage(
  page: Page,
  heading: string,
  viewName: string,
  inspectView: InspectView,
) {
  await expect(page.getByRole("heading", { level: 1, name: heading })).toBeVisible();
  await expect(page.getByRole("status", { name: "Loading" })).toHaveCount(0);
  await inspectView(viewName);
}

export async function inspectDialogs(
  scope,
  buttonNamesByView: Record<string, string>,
  inspectView: InspectView,
) {
  for (const [viewName, buttonName] of Object.entries(buttonNamesByView)) {
    const dialog = await openDialog(scope, buttonName);
    await expect(dialog).toBeVisible();
    await inspectView(viewName);
    await submitDialog(dialog, "Close");
  }
}
