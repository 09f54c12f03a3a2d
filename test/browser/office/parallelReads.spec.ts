import { expect, test } from "../../support/browser";
import { openPage } from "./pageActions";

for (const path of ["/", "/periods", "/leave", "/calendar", "/reports"]) {
  test(`${path} requests its figures before the leave types arrive`, async ({ page, company }) => {
    const reportRequest = page.waitForRequest(/\/reports$/);
    await page.route(/:runQuery/, async (route) => {
      if (route.request().postData()?.includes('"leaveTypes"')) await reportRequest;
      await route.continue();
    });

    await openPage(page, company.administrator, path);

    await reportRequest;
    await expect(page.getByRole("status", { name: "Loading" })).toHaveCount(0);
  });
}
