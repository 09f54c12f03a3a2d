import { REFUSAL_MESSAGES } from "@hourtide/domain";
import { expect, NETWORK_ERRORS, test } from "../../support/browser";
import {
  fillFields,
  getButton,
  getField,
  getSection,
  openDialog,
  openPage,
  submitDialog,
} from "./pageActions";

const NEW_NAME = "Emma Okafor";

test.beforeEach(async ({ page, company }) => {
  await openPage(page, company.administrator, "/people");
  await page.getByRole("link", { name: "Emma Ellis" }).click();
  await openDialog(page, "Edit");
});

test("Escape closes an unchanged form and returns the focus", async ({ page }) => {
  await getField(page, "Name").press("Escape");

  await expect(getButton(page, "Edit")).toBeFocused();
});

test("typed input is kept when the user declines to discard it", async ({ page }) => {
  await fillFields(page, { Name: NEW_NAME });

  await page.keyboard.press("Escape");
  await getButton(page, "Keep editing").click();

  await expect(getField(page, "Name")).toHaveValue(NEW_NAME);
});

test("the browser's back button waits for the user to discard typed input", async ({ page }) => {
  await fillFields(page, { Name: NEW_NAME });

  await page.evaluate(() => history.back());
  await getButton(page, "Discard").click();

  await expect(page.getByRole("link", { name: "Emma Ellis" })).toBeVisible();
});

test("a save without a connection keeps the input and can be repeated", async ({
  page,
  company,
  allowErrors,
}) => {
  allowErrors(NETWORK_ERRORS);
  const dialog = page.getByRole("dialog");
  await fillFields(dialog, { Name: NEW_NAME });
  await page.context().setOffline(true);
  await getButton(dialog, "Save").click();
  await expect(dialog.getByRole("alert")).toHaveText(REFUSAL_MESSAGES["no-connection"]);

  await page.context().setOffline(false);
  await submitDialog(dialog, "Save");

  await expect(page.getByRole("heading", { name: NEW_NAME })).toBeVisible();
  expect((await company.readRecord("memberships", company.employee.id)).displayName).toBe(NEW_NAME);
});

test("a half-typed optional date is not saved as blank", async ({ page }) => {
  await getField(page, "Last day").pressSequentially("31");

  await getButton(page, "Save").click();

  await expect(getField(page, "Last day")).toBeFocused();
});

test("Enter in a combobox chooses the first match", async ({ page }) => {
  await getField(page, "Supervisor").fill("non");
  await page.keyboard.press("Enter");
  await expect(getField(page, "Supervisor")).toHaveValue("None");

  await submitDialog(page.getByRole("dialog"), "Save");

  await expect(getSection(page, "Details")).not.toContainText("Simon Stone");
});

test("Escape in a combobox restores its value and leaves the dialog open", async ({ page }) => {
  await getField(page, "Supervisor").fill("non");

  await page.keyboard.press("Escape");

  await expect(page.getByRole("listbox")).toBeHidden();
  await expect(getField(page, "Supervisor")).toHaveValue("Simon Stone");
});
