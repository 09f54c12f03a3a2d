import type { Page } from "@playwright/test";
import { expect, expectAccessible, NETWORK_ERRORS, test } from "../../support/browser";

/** Called once for each screen or sheet, while it is shown. */
export type InspectView = (viewName: string) => Promise<void>;

/** Opens a series of views in a company of its own. It may go offline. */
export type Tour = (page: Page, inspectView: InspectView) => Promise<void>;

export function defineAxeTests(toursByName: Record<string, Tour>) {
  for (const [tourName, runTour] of Object.entries(toursByName)) {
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
}
