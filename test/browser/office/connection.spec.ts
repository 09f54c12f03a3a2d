import { REFUSAL_MESSAGES } from "@hourtide/domain";
import { expect, NETWORK_ERRORS, test } from "../../support/browser";
import { getButton, getRow, openPage } from "./pageActions";

function clickNavigationLink(page, name) {
  return page.getByRole("navigation", { name: "Main" }).getByRole("link", { name }).click();
}

test.beforeEach(async ({ page, company, allowErrors }) => {
  allowErrors(NETWORK_ERRORS);
  await openPage(page, company.administrator, "/audit-log");
  await expect(page.getByText("Nothing recorded yet")).toBeVisible();
});

test("a page whose script cannot be fetched offers a reload", async ({ page, allowErrors }) => {
  allowErrors(/Failed to fetch dynamically imported module/);
  await page.context().setOffline(true);
  await clickNavigationLink(page, "Import");
  await expect(page.getByRole("heading", { name: "This page could not be opened" })).toBeVisible();

  await page.context().setOffline(false);
  await getButton(page, "Reload").click();

  await expect(page.getByRole("heading", { name: "Your file" })).toBeVisible();
});

test("a list that cannot be read says so instead of showing as empty", async ({ page }) => {
  await clickNavigationLink(page, "Projects");
  await expect(getRow(page, "Website")).toBeVisible();
  await page.context().setOffline(true);

  await clickNavigationLink(page, "Audit log");

  await expect(page.getByRole("alert")).toContainText(REFUSAL_MESSAGES["no-connection"]);
  await expect(getButton(page, "Try again")).toBeVisible();
});
