import { REFUSAL_MESSAGES } from "@hourtide/domain";
import { expect, NETWORK_ERRORS, REFUSAL_ERRORS, signIn, test } from "../../support/browser";
import { getGreeting, openFromMore } from "./screenActions";
import { queueHoursOffline } from "./queueHoursOffline";

async function requestSignOut(page) {
  await openFromMore(page, "Settings");
  await page.getByRole("button", { name: "Sign out" }).click();
  return page.getByRole("alertdialog");
}

async function signOut(page) {
  const dialog = await requestSignOut(page);
  await dialog.getByRole("button", { name: "Sign out" }).click();
  await expect(page.getByLabel("Password")).toBeVisible();
}

test.beforeEach(async ({ page, company }) => {
  await signIn(page, company.employee);
});

test("an expired session returns to sign-in and keeps the queue", async ({
  page,
  company,
  allowErrors,
}) => {
  allowErrors(NETWORK_ERRORS, REFUSAL_ERRORS);
  await queueHoursOffline(page, "2");
  const minAuthTime = Math.floor(Date.now() / 1000) + 1;
  await company.updateRecord("memberships", company.employee.id, { minAuthTime });

  await page.context().setOffline(false);

  await expect(page.getByText(REFUSAL_MESSAGES["session-expired"])).toBeVisible();
  expect(await company.readRecords("timeEntries")).toEqual([]);
  await expect.poll(() => Date.now() / 1000).toBeGreaterThan(minAuthTime);
  await signIn(page, company.employee);
  await expect.poll(() => company.readRecords("timeEntries")).toMatchObject([{ hundredths: 200 }]);
});

test("sign-out says how many items are unsent", async ({ page, allowErrors }) => {
  allowErrors(NETWORK_ERRORS);
  await queueHoursOffline(page, "2");

  await expect(await requestSignOut(page)).toContainText("1 item has not been sent");
});

test("unsent hours wait for their owner while someone else uses the phone", async ({
  page,
  company,
  allowErrors,
}) => {
  allowErrors(NETWORK_ERRORS);
  await queueHoursOffline(page, "2");
  await signOut(page);
  await page.context().setOffline(false);

  await signIn(page, company.colleague);
  await expect(getGreeting(page)).toHaveText("Hello, Carlos");
  await expect(page.getByText("Start a timer or add hours")).toBeVisible();
  await signOut(page);
  expect(await company.readRecords("timeEntries")).toEqual([]);

  await signIn(page, company.employee);
  await expect
    .poll(() => company.readRecords("timeEntries"))
    .toMatchObject([{ userId: company.employee.userId }]);
});
