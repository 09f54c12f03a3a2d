import { expect, test } from "../../support/browser";
import { openDialog, openPage, submitDialog } from "./pageActions";

test.use({ viewport: { width: 390, height: 844 } });

test("a toast appears below the header", async ({ page, company }) => {
  await openPage(page, company.administrator, "/projects");

  await submitDialog(await openDialog(page, "Archive Website"), "Archive");

  const headerBox = await page.getByRole("banner").boundingBox();
  await expect
    .poll(async () => (await page.locator("[data-sonner-toast]").boundingBox()).y)
    .toBeGreaterThan(headerBox.y + headerBox.height);
});
