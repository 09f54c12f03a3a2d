import type { Page } from "@playwright/test";
import type { TourSuite } from "../../support/browser";
import { IMPORT_TOURS } from "./importTours";
import { PAYROLL_TOURS } from "./payrollTours";
import { SETUP_TOURS } from "./setupTours";
import { STATE_TOURS } from "./stateTours";

/**
 * A focusable region, such as the calendar, scrolls sideways by design. Sonner's invisible list
 * element is wider than the toasts inside it, which are checked.
 */
function listClippedElements(page: Page) {
  return page
    .locator("body *:not(svg *, [role=region][tabindex] *, [data-sonner-toaster])")
    .evaluateAll((elements) =>
      elements
        .filter((element) => element.getBoundingClientRect().right > window.innerWidth + 1)
        .map((element) => `Clipped: ${element.outerHTML.slice(0, 120)}`),
    );
}

export const OFFICE_TOUR_SUITE: TourSuite = {
  toursByName: { ...SETUP_TOURS, ...IMPORT_TOURS, ...PAYROLL_TOURS, ...STATE_TOURS },
  allowedErrors: [],
  narrowViewport: { width: 390, height: 844 },
  listLayoutDefects: listClippedElements,
};
