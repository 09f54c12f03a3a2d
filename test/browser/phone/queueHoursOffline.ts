import { expect, type Page } from "@playwright/test";
import { getVisibleText } from "./screenActions";

/** From Today, cuts the connection and saves `hoursText` on the Website project. */
export async function queueHoursOffline(page: Page, hoursText: string) {
  await page.getByRole("button", { name: "Add hours" }).click();
  await page.context().setOffline(true);
  await page.getByRole("textbox", { name: "Hours" }).fill(hoursText);
  await page.getByRole("button", { name: /^Account:/ }).click();
  await page.getByRole("radio", { name: "Acme" }).click();
  await page.getByRole("button", { name: "Save" }).click();
  await expect(getVisibleText(page, "Waiting to send")).toBeVisible();
}
