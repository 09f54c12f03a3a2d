import { MIN_TOUCH_TARGET } from "@hourtide/tokens";
import type { Page } from "@playwright/test";
import { NETWORK_ERRORS, SMALLEST_VIEWPORT, type TourSuite } from "../../support/browser";
import { ACCOUNT_TOURS } from "./accountTours";
import { HOURS_TOURS } from "./hoursTours";
import { LEAVE_TOURS } from "./leaveTours";

const CONTROL_SELECTOR =
  "button, a[href], input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch], [role=slider]";

function listSmallTargets(page: Page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
          .map(
            ({ offsetWidth, offsetHeight, ariaLabel, innerText }) =>
              `Target of ${offsetWidth}×${offsetHeight}: ${ariaLabel ?? innerText}`,
          ),
      MIN_TOUCH_TARGET,
    );
}

export const PHONE_TOUR_SUITE: TourSuite = {
  toursByName: { ...HOURS_TOURS, ...LEAVE_TOURS, ...ACCOUNT_TOURS },
  allowedErrors: [NETWORK_ERRORS],
  narrowViewport: SMALLEST_VIEWPORT,
  listLayoutDefects: listSmallTargets,
};
