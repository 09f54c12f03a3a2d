import type { Page } from "@playwright/test";

const TECHNICAL_TEXT_PATTERNS = {
  id: /\b[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f-]{22}\b|\b(?=\w*\d)(?=\w*[a-z])\w{20,}\b/gi,
  "ISO date": /\b\d{4}-\d{2}-\d{2}/g,
  "raw error":
    /\b(undefined|null|NaN|Invalid date|\w*Error:|Firebase|Firestore|(auth|functions)\/[a-z-]+|permission-denied)|\[object /g,
};
/** Test addresses contain a UUID. */
const EMAIL_ADDRESS_PATTERN = /\S+@\S+/g;
const STABLE_FRAME_COUNT = 5;

/** Lists the ids, ISO dates and raw errors in the rendered text. */
export async function listTechnicalText(page: Page) {
  const text = (await page.locator("body").innerText()).replace(EMAIL_ADDRESS_PATTERN, "");
  return Object.entries(TECHNICAL_TEXT_PATTERNS).flatMap(([kind, pattern]) =>
    (text.match(pattern) ?? []).map((match) => `Visible ${kind}: ${match}`),
  );
}

/** Resolves once the fonts have loaded and the document has not changed for several frames. */
export function waitForStableLayout(page: Page) {
  return page.evaluate(async (requiredFrameCount) => {
    await document.fonts.ready;
    let frameCount = 0;
    const observer = new MutationObserver(() => (frameCount = 0));
    observer.observe(document.body, { subtree: true, childList: true, attributeFilter: ["style"] });
    for (; frameCount < requiredFrameCount; frameCount += 1) {
      await new Promise(requestAnimationFrame);
    }
    observer.disconnect();
  }, STABLE_FRAME_COUNT);
}

/** Returns the most pixels by which any element of the frontmost view can scroll vertically. */
export function getScrollOverflow(page: Page) {
  return page.evaluate(() => {
    const scrollers = [...document.querySelectorAll("body :not([aria-hidden=true] *)")].filter(
      (element) => getComputedStyle(element).overflowY === "auto",
    );
    const overflows = [document.documentElement, ...scrollers].map(
      (element) => element.scrollHeight - element.clientHeight,
    );
    return Math.max(...overflows);
  });
}
