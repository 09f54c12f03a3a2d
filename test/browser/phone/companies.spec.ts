import { formatDateRange } from "@hourtide/domain";
import {
  createTestCompany,
  expect,
  NETWORK_ERRORS,
  REFUSAL_ERRORS,
  signIn,
  test,
} from "../../support/browser";
import { getGreeting, getVisibleText, openFromMore, openTab } from "./screenActions";
import { queueHoursOffline } from "./queueHoursOffline";

async function addSecondCompany(person) {
  const company = await createTestCompany({ name: "Southwind", weekStart: 3 });
  return { company, member: await company.addMembership(person, { role: "supervisor" }) };
}

async function chooseCompany(page, company) {
  await page.getByRole("button", { name: company.name }).click();
}

async function openCompanyPicker(page) {
  await openFromMore(page, "Settings");
  await page.getByRole("button", { name: "Switch company" }).click();
}

test("acceptance 2: switching company in Settings changes projects, entries and timesheets", async ({
  page,
  company,
}) => {
  const second = await addSecondCompany(company.employee);
  const project = await second.company.addProject({ name: "Lighthouse" });
  await company.addProject({ name: "Northern Pier" });
  await company.addEntry(company.employee, { hundredths: 200, note: "First company's work" });
  await second.company.addEntry(second.member, {
    projectId: project.id,
    hundredths: 550,
    note: "Second company's work",
  });
  await signIn(page, company.employee);
  await chooseCompany(page, company);
  await expect(getVisibleText(page, "First company's work")).toBeVisible();

  await openCompanyPicker(page);
  await chooseCompany(page, second.company);

  await expect(getVisibleText(page, "Second company's work")).toBeVisible();
  await expect(page.getByText("First company's work")).toHaveCount(0);

  await page.getByRole("button", { name: "Start timer", exact: true }).click();
  await expect(page.getByRole("dialog")).toContainText("Lighthouse");
  await expect(page.getByRole("dialog")).not.toContainText("Northern Pier");
  await page.getByRole("button", { name: "Close" }).click();

  await openTab(page, "Timesheet");
  const dates = formatDateRange(second.company.currentPeriod, company.today);
  await expect(page.getByRole("heading", { name: dates })).toBeVisible();
  await expect(page.getByRole("group", { name: /^Total: 5.50 h/ })).toBeVisible();
});

test("the chosen company is still active after a restart", async ({ page, company }) => {
  const second = await addSecondCompany(company.employee);
  await signIn(page, company.employee);
  await chooseCompany(page, second.company);
  await expect(page.getByRole("button", { name: "Add hours" })).toBeEnabled();

  await page.reload();

  await expect(getGreeting(page)).toBeVisible();
  await expect(getVisibleText(page, "Southwind")).toBeVisible();
});

test("hours queued before a switch are sent to their own company", async ({
  page,
  company,
  allowErrors,
}) => {
  allowErrors(NETWORK_ERRORS);
  const second = await addSecondCompany(company.employee);
  await signIn(page, company.employee);
  await chooseCompany(page, company);
  await queueHoursOffline(page, "2");
  await openCompanyPicker(page);
  await chooseCompany(page, second.company);

  await page.context().setOffline(false);

  await expect.poll(() => company.readRecords("timeEntries")).toMatchObject([{ hundredths: 200 }]);
  expect(await second.company.readRecords("timeEntries")).toEqual([]);
});

test("when the last membership ends, the hours that were not sent stay visible", async ({
  page,
  company,
  allowErrors,
}) => {
  allowErrors(NETWORK_ERRORS, REFUSAL_ERRORS);
  await signIn(page, company.employee);
  await queueHoursOffline(page, "2");

  await company.updateRecord("memberships", company.employee.id, { active: false });
  await page.context().setOffline(false);

  await expect(page.getByText("These hours were not sent")).toBeVisible();
  await expect(page.getByText("2.00 h")).toBeVisible();
});
