import type { Page } from "@playwright/test";

/** Starts counting the pointer presses that reach `page`. Returns a function that reads the count. */
export async function countTaps(page: Page) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    window.addEventListener("pointerdown", () => (state.tapCount += 1), { capture: true });
    return state;
  });
  return () => counter.evaluate(({ tapCount }) => tapCount);
}
