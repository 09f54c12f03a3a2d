import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
    );
}

/** Expects no serious or critical axe violation. Polls, because contrast is off during a fade. */
export async function expectAccessible(page: Page) {
  await expect.poll(() => listSeriousViolations(page)).toEqual([]);
}
