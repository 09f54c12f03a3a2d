import type { Page } from "@playwright/test";
import { expect, NETWORK_ERRORS, test } from "../../support/browser";
import { openPage } from "./pageActions";

const LISTEN_URL_PATTERN = /Firestore\/Listen\//;
const QUERY_URL_PATTERN = /:runQuery/;

function getFirstFigure(page: Page) {
  return page.getByRole("link", { name: "Awaiting decision 0" });
}

/** Delays Firestore's listen stream, which delivers the memberships, until `signal` resolves. */
async function delayMemberships(page: Page, signal: Promise<unknown>) {
  await page.route(LISTEN_URL_PATTERN, async (route) => {
    await signal;
    await route.continue();
  });
}

test.beforeEach(async ({ page, company }) => {
  await openPage(page, company.administrator, "/");
  await expect(getFirstFigure(page)).toBeVisible();
  await page.goto("about:blank");
});

test("the last company's periods are requested before the memberships arrive", async ({ page }) => {
  const firstQuery = page.waitForRequest(QUERY_URL_PATTERN);
  await delayMemberships(page, firstQuery);

  await page.goto("/");

  expect((await firstQuery).postData()).toContain('"periods"');
  await expect(getFirstFigure(page)).toBeVisible();
});

test("a preload that failed is repeated by the page", async ({ page, allowErrors }) => {
  allowErrors(NETWORK_ERRORS);
  await page.route(QUERY_URL_PATTERN, (route) => route.abort("internetdisconnected"), { times: 1 });
  await delayMemberships(
    page,
    page.waitForEvent("requestfailed", (request) => QUERY_URL_PATTERN.test(request.url())),
  );

  await page.goto("/");

  await expect(getFirstFigure(page)).toBeVisible();
});

test("the last company stays closed to a former administrator", async ({ page, company }) => {
  await company.updateRecord("memberships", company.administrator.id, { isAdministrator: false });

  await page.goto("/");

  await expect(page.getByText("The back office is for administrators")).toBeVisible();
});
