import type { Page } from "@playwright/test";
import { expect, NETWORK_ERRORS, REFUSAL_ERRORS, test } from "../../support/browser";
import { openPage } from "./pageActions";

const LISTEN_URL_PATTERN = /Firestore\/Listen\//;
const OWN_MEMBERSHIPS_URL_PATTERN = /documents:runQuery/;
const COLLECTION_URL_PATTERN = /companies\/[^/]+:runQuery/;

function getFirstFigure(page: Page) {
  return page.getByRole("link", { name: "Awaiting decision 0" });
}

async function delayRequests(page: Page, urlPattern: RegExp, signal: Promise<unknown>) {
  await page.route(urlPattern, async (route) => {
    await signal;
    await route.continue();
  });
}

/** Delays both reads of the user's memberships until `signal` resolves. */
async function delayMemberships(page: Page, signal: Promise<unknown>) {
  await delayRequests(page, OWN_MEMBERSHIPS_URL_PATTERN, signal);
  await delayRequests(page, LISTEN_URL_PATTERN, signal);
}

test.beforeEach(async ({ page, company }) => {
  await openPage(page, company.administrator, "/");
  await expect(getFirstFigure(page)).toBeVisible();
  await page.goto("about:blank");
});

test("the last company's periods are requested before the memberships arrive", async ({ page }) => {
  const firstQuery = page.waitForRequest(COLLECTION_URL_PATTERN);
  await delayMemberships(page, firstQuery);

  await page.goto("/");

  expect((await firstQuery).postData()).toContain('"periods"');
  await expect(getFirstFigure(page)).toBeVisible();
});

test("a preload that failed is repeated by the page", async ({ page, allowErrors }) => {
  allowErrors(NETWORK_ERRORS);
  await page.route(COLLECTION_URL_PATTERN, (route) => route.abort("internetdisconnected"), {
    times: 1,
  });
  await delayMemberships(
    page,
    page.waitForEvent("requestfailed", (request) => COLLECTION_URL_PATTERN.test(request.url())),
  );

  await page.goto("/");

  await expect(getFirstFigure(page)).toBeVisible();
});

test("the last company stays closed to a former administrator", async ({ page, company }) => {
  await company.updateRecord("memberships", company.administrator.id, { isAdministrator: false });

  await page.goto("/");

  await expect(page.getByText("The back office is for administrators")).toBeVisible();
});

test("the dashboard does not wait for the listen stream", async ({ page }) => {
  // A request whose handler never continues it stays pending.
  await page.route(LISTEN_URL_PATTERN, () => undefined);

  await page.goto("/");

  await expect(getFirstFigure(page)).toBeVisible();
});

test("the listen stream supplies the memberships if their preload fails", async ({
  page,
  allowErrors,
}) => {
  allowErrors(NETWORK_ERRORS);
  await page.route(OWN_MEMBERSHIPS_URL_PATTERN, (route) => route.abort("internetdisconnected"));

  await page.goto("/");

  await expect(getFirstFigure(page)).toBeVisible();
});

test("a restored session closes once its user is no longer an administrator", async ({
  page,
  company,
}) => {
  await page.goto("/");
  await expect(getFirstFigure(page)).toBeVisible();

  await company.updateRecord("memberships", company.administrator.id, { isAdministrator: false });

  await expect(page.getByText("The back office is for administrators")).toBeVisible();
});

test("a restored session that now needs two-step opens no page", async ({
  page,
  company,
  allowErrors,
}) => {
  allowErrors(REFUSAL_ERRORS);
  await company.updateRecord("memberships", company.administrator.id, { requireTwoStep: true });
  await delayRequests(page, LISTEN_URL_PATTERN, page.waitForResponse(OWN_MEMBERSHIPS_URL_PATTERN));
  const requestUrls: string[] = [];
  page.on("request", (request) => requestUrls.push(request.url()));

  await page.goto("/");

  await expect(page.getByRole("button", { name: "Sign in", exact: true })).toBeVisible();
  expect(requestUrls.filter((url) => url.endsWith("/reports"))).toEqual([]);
});
