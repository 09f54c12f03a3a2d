import { expect, expectAccessible, test } from "../../support/browser";
import { IMPORT_TOURS } from "./importTours";
import { openDialog, openPage } from "./pageActions";
import { PAYROLL_TOURS } from "./payrollTours";
import { SETUP_TOURS } from "./setupTours";
import type { Tour } from "./tours";

const TOURS: Record<string, Tour> = { ...SETUP_TOURS, ...IMPORT_TOURS, ...PAYROLL_TOURS };

const NARROW_VIEWPORT = { width: 320, height: 640 };

async function expectAccessibleInBothSchemes(page) {
  for (const colorScheme of ["light", "dark"]) {
    await page.emulateMedia({ colorScheme });
    await expectAccessible(page);
  }
}

/** A focusable region, such as the calendar, scrolls sideways by design. */
function listClippedElements(page) {
  return page
    .locator("body *:not(svg *, [role=region][tabindex] *)")
    .evaluateAll((elements) =>
      elements
        .filter((element) => element.getBoundingClientRect().right > window.innerWidth + 1)
        .map((element) => element.outerHTML.slice(0, 120)),
    );
}

for (const [tourName, runTour] of Object.entries(TOURS)) {
  test(`axe: the ${tourName} pages and dialogs, light and dark`, async ({ page }) => {
    await runTour(page, (viewName) =>
      test.step(viewName, () => expectAccessibleInBothSchemes(page)),
    );
  });

  test(`the ${tourName} pages and dialogs fit a window 320 pixels wide`, async ({ page }) => {
    await page.setViewportSize(NARROW_VIEWPORT);
    await runTour(page, (viewName) =>
      expect.poll(() => listClippedElements(page), viewName).toEqual([]),
    );
  });
}

test("axe: the drawer and the cards of a narrow window, light and dark", async ({
  page,
  company,
}) => {
  await page.setViewportSize(NARROW_VIEWPORT);
  await openPage(page, company.administrator, "/people");

  const drawer = await openDialog(page, "Open menu");
  await expectAccessibleInBothSchemes(page);

  await drawer.getByRole("link", { name: "Projects" }).click();
  await expect(page.getByRole("list", { name: "Projects" })).toBeVisible();
  await expectAccessibleInBothSchemes(page);
});
