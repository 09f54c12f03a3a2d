import type { Page, ViewportSize } from "@playwright/test";
import { resolveFromRoot } from "../../../scripts/paths";
import { expectAccessible } from "./expectAccessible";
import { test } from "./fixtures";
import { getScrollOverflow, listTechnicalText, waitForStableLayout } from "./viewChecks";

const { expect } = test;

/** Light comes last, so that the tour continues in it. */
const COLOR_SCHEMES = ["dark", "light"] as const;
const MAX_SCREENSHOT_HEIGHT = 2400;

export const SMALLEST_VIEWPORT = { width: 320, height: 640 };

interface ViewOptions {
  /** The view is a loading placeholder, so the inspection does not wait for its content. */
  isLoading?: boolean;
}

/** Called once for each screen, sheet, page or dialog, while it is shown. */
export type InspectView = (viewName: string, options?: ViewOptions) => Promise<void>;

export type AllowErrors = (...patterns: RegExp[]) => void;

/** Opens a series of views in a company of its own. */
type Tour = (page: Page, inspectView: InspectView, allowErrors: AllowErrors) => Promise<void>;

/** Every tour of one app. */
export interface TourSuite {
  toursByName: Record<string, Tour>;
  /** Console errors that any tour may cause. */
  allowedErrors: RegExp[];
  /** Captured in addition to the app's default viewport. */
  narrowViewport: ViewportSize;
  listLayoutDefects: (page: Page) => Promise<string[]>;
}

function defineTourTests(
  suite: TourSuite,
  titlePrefix: string,
  inspectView: (page: Page, viewName: string) => Promise<void>,
) {
  for (const [tourName, runTour] of Object.entries(suite.toursByName)) {
    test(`${titlePrefix}: ${tourName}`, async ({ page, allowErrors }) => {
      allowErrors(...suite.allowedErrors);
      async function inspectAndRestore(viewName: string, { isLoading }: ViewOptions = {}) {
        const viewport = page.viewportSize();
        const placeholders = page.getByRole("progressbar", { name: "Loading" });
        await expect(placeholders).toHaveCount(isLoading ? 1 : 0);
        await inspectView(page, viewName);
        await resizeViewport(page, viewport);
      }
      await runTour(
        page,
        (name, options) => test.step(name, () => inspectAndRestore(name, options)),
        allowErrors,
      );
    });
  }
}

async function resizeViewport(page: Page, viewport: ViewportSize) {
  await page.setViewportSize(viewport);
  await waitForStableLayout(page);
}

async function listDefects(page: Page, suite: TourSuite) {
  return [...(await listTechnicalText(page)), ...(await suite.listLayoutDefects(page))];
}

/** Runs axe on each view in both colour schemes, and the other checks at both widths. */
export function defineAxeTests(suite: TourSuite) {
  defineTourTests(suite, "axe", async (page) => {
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await expectAccessible(page);
    }
    await expect.poll(() => listDefects(page, suite)).toEqual([]);
    await resizeViewport(page, SMALLEST_VIEWPORT);
    await expect.poll(() => listDefects(page, suite)).toEqual([]);
  });
}

async function saveScreenshot(page: Page, fileStem: string) {
  const path = resolveFromRoot("screenshots", test.info().project.name, `${fileStem}.png`);
  await page.screenshot({ path, animations: "disabled" });
}

/** A view that scrolls is also captured at the height of its content, as `…-full.png`. */
async function captureViewport(page: Page, viewName: string, { width, height }: ViewportSize) {
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    await waitForStableLayout(page);
    await saveScreenshot(page, `${viewName}-${width}-${colorScheme}`);
  }
  const overflow = await getScrollOverflow(page);
  if (overflow === 0) return;
  await resizeViewport(page, { width, height: Math.min(height + overflow, MAX_SCREENSHOT_HEIGHT) });
  await saveScreenshot(page, `${viewName}-${width}-full`);
}

/** Captures each view at both widths and in both colour schemes. A defect does not stop the tour. */
export function defineScreenshotTests(suite: TourSuite) {
  defineTourTests(suite, "screenshots", async (page, viewName) => {
    for (const viewport of [page.viewportSize(), suite.narrowViewport]) {
      await resizeViewport(page, viewport);
      expect.soft(await listDefects(page, suite), `${viewName} at ${viewport.width}`).toEqual([]);
      await captureViewport(page, viewName, viewport);
    }
  });
}
