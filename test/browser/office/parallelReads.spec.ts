import { expect, test } from "../../support/browser";
import { getButton, openPage } from "./pageActions";

/** Holds back the read of the leave types. Returns the function that releases it. */
async function holdLeaveTypes(page) {
  let releaseRead;
  const released = new Promise((resolve) => (releaseRead = resolve));
  await page.route(/:runQuery/, async (route) => {
    if (route.request().postData()?.includes('"leaveTypes"')) await released;
    await route.continue();
  });
  return releaseRead;
}

for (const path of ["/", "/periods", "/leave", "/calendar", "/reports"]) {
  test(`${path} requests its figures before the leave types arrive`, async ({ page, company }) => {
    const reportRequest = page.waitForRequest(/\/reports$/);
    const releaseLeaveTypes = await holdLeaveTypes(page);

    await openPage(page, company.administrator, path);

    await reportRequest;
    releaseLeaveTypes();
    await expect(page.getByRole("status", { name: "Loading" })).toHaveCount(0);
  });
}

test("a timesheet offers no decision until its hours are shown", async ({ page, company }) => {
  const { administrator, employee, currentPeriod } = company;
  await company.setTimesheetStatus(employee, currentPeriod, "submitted");
  const releaseLeaveTypes = await holdLeaveTypes(page);
  await openPage(page, administrator, `/periods/${currentPeriod.id}/${employee.id}`);
  await expect(page.getByText("Submitted", { exact: true })).toBeVisible();
  await expect(getButton(page, "Approve")).toHaveCount(0);

  releaseLeaveTypes();

  await expect(getButton(page, "Approve")).toBeVisible();
});

test("a period cannot be locked until its timesheets are shown", async ({ page, company }) => {
  const { administrator, employee, currentPeriod } = company;
  await company.setTimesheetStatus(employee, currentPeriod, "approved");
  const releaseLeaveTypes = await holdLeaveTypes(page);
  const reportReply = page.waitForEvent("requestfinished", (request) =>
    request.url().endsWith("/reports"),
  );
  await openPage(page, administrator, `/periods?period=${currentPeriod.id}`);
  await reportReply;
  await expect(getButton(page, "Lock approved")).toBeDisabled();

  releaseLeaveTypes();

  await expect(getButton(page, "Lock approved")).toBeEnabled();
});
