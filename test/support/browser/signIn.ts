import type { Credentials } from "@hourtide/domain";
import { expect, type Page } from "@playwright/test";

function getPasswordField(page: Page) {
  return page.getByRole("textbox", { name: "Password", exact: true });
}

/** Fills in and submits the sign-in form of either app, which it opens if `page` is still blank. */
export async function submitCredentials(page: Page, { email, password }: Credentials) {
  if (page.url() === "about:blank") await page.goto("/");
  await page.getByRole("textbox", { name: "Email", exact: true }).fill(email);
  await getPasswordField(page).fill(password);
  await page.getByRole("button", { name: "Sign in", exact: true }).click();
}

/** Signs in and waits for the next screen: home, the company picker or the two-step code. */
export async function signIn(page: Page, credentials: Credentials) {
  await submitCredentials(page, credentials);
  await expect(getPasswordField(page)).toBeHidden();
}
