import { callOperation, expect, NETWORK_ERRORS, signIn, test } from "../../support/browser";
import { getButton, getGreeting, openTab } from "./screenActions";

function getTeamTab(page, reviewCount) {
  return page.getByRole("tab", { name: `Team, ${reviewCount} to review` });
}

/** Leaves the app closed, with a count of 1 stored. */
async function storeReviewCount(page, company) {
  await company.setTimesheetStatus(company.employee, company.previousPeriod, "submitted");
  await signIn(page, company.supervisor);
  await expect(getTeamTab(page, 1)).toBeVisible();
  // Storage writes are ordered, so the count is on disk once a later save is confirmed.
  await getButton(page, "Start timer").click();
  await page.getByRole("radio", { name: /^Website/ }).click();
  await expect(page.getByRole("timer")).toBeVisible();
  await page.goto("about:blank");
}

test("a start without a new notification keeps the stored count until Team opens", async ({
  page,
  company,
}) => {
  await storeReviewCount(page, company);
  await company.setTimesheetStatus(company.colleague, company.previousPeriod, "submitted");
  await company.addEntry(company.supervisor, { hundredths: 325 });

  await page.goto("/");
  await expect(page.getByRole("group", { name: /^Total: 3.25 h/ })).toBeVisible();
  await openTab(page, "Team, 1 to review");

  await expect(getTeamTab(page, 2)).toBeVisible();
});

test("a submission made while the app was closed updates the count", async ({ page, company }) => {
  await storeReviewCount(page, company);
  await callOperation(company.colleague, "changeTimesheet", {
    companyId: company.id,
    userId: company.colleague.id,
    periodId: company.previousPeriod.id,
    seenRevision: 0,
    action: "submit",
  });

  await page.goto("/");

  await expect(getTeamTab(page, 2)).toBeVisible();
});

test("the For picker lists the team after a start without a server", async ({
  page,
  company,
  allowErrors,
}) => {
  allowErrors(NETWORK_ERRORS);
  await storeReviewCount(page, company);
  await page.route(/google\.firestore/, (route) => route.abort());

  await page.goto("/");
  await expect(getGreeting(page)).toBeVisible();
  await getButton(page, "Add hours").click();
  await getButton(page, /^For:/).click();

  await expect(page.getByRole("radio", { name: "Emma Ellis" })).toBeVisible();
});
