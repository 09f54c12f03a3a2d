import { expect, expectAccessible, NETWORK_ERRORS, test } from "../../support/browser";
import { LEAVE_TOURS } from "./leaveTours";

for (const [tourName, runTour] of Object.entries(LEAVE_TOURS)) {
  test(`axe: ${tourName}, light and dark`, async ({ page, allowErrors }) => {
    allowErrors(NETWORK_ERRORS);
    await runTour(page, (viewName) =>
      test.step(viewName, async () => {
        await expect(page.getByRole("progressbar", { name: "Loading" })).toHaveCount(0);
        for (const colorScheme of ["dark", "light"] as const) {
          await page.emulateMedia({ colorScheme });
          await expectAccessible(page);
        }
      }),
    );
  });
}
