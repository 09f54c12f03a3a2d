import { expect, test } from "../../support/browser";
import {
  expectFieldError,
  fillFields,
  getButton,
  getSection,
  openDialog,
  openPage,
  submitDialog,
} from "./pageActions";

const PART_TIME_SCHEDULE = {
  fromDate: "2020-01-06",
  weekdayHundredths: [0, 800, 800, 450, 0, 0, 0],
};

test("a person gets a part-time schedule", async ({ page, company }) => {
  await openPage(page, company.administrator, `/people/${company.employee.id}`);

  const dialog = await openDialog(page, "Add schedule");
  await fillFields(dialog, { "Applies from": "2020-01-06", Wed: "4,5", Thu: "", Fri: "0" });
  await submitDialog(dialog, "Save");

  await expect(getSection(page, "Schedule")).toContainText("20.50 h a week");
  expect((await company.readRecord("memberships", company.employee.id)).schedules).toEqual([
    PART_TIME_SCHEDULE,
  ]);
});

test("the company's default can run from Sunday to Thursday", async ({ page, company }) => {
  await openPage(page, company.administrator, "/company");

  const dialog = await openDialog(page, "Add schedule");
  await fillFields(dialog, { Sun: "8", Fri: "" });
  await submitDialog(dialog, "Save");

  expect((await company.readCompany()).schedules).toEqual([
    { fromDate: company.today, weekdayHundredths: [800, 800, 800, 800, 800, 0, 0] },
  ]);
});

test.describe("a person with a schedule", () => {
  test.beforeEach(async ({ page, company }) => {
    const person = await company.addPerson({ schedules: [PART_TIME_SCHEDULE] });
    await openPage(page, company.administrator, `/people/${person.id}`);
  });

  test("editing replaces it", async ({ page }) => {
    const dialog = await openDialog(page, "Edit the schedule from 6 Jan 2020");
    await fillFields(dialog, { "Applies from": "2020-02-03", Wed: "8" });
    await submitDialog(dialog, "Save");

    await expect(getSection(page, "Schedule").getByRole("listitem")).toHaveText([
      /From 3 Feb 2020.*24\.00 h a week/,
    ]);
  });

  test("removing it restores the company default", async ({ page }) => {
    await submitDialog(await openDialog(page, "Remove the schedule from 6 Jan 2020"), "Remove");

    await expect(getSection(page, "Schedule").getByRole("listitem")).toHaveText([
      /Company default.*40\.00 h a week/,
    ]);
  });

  test("a second one from the same date is refused", async ({ page }) => {
    const dialog = await openDialog(page, "Add schedule");
    await fillFields(dialog, { "Applies from": PART_TIME_SCHEDULE.fromDate });
    await getButton(dialog, "Save").click();

    await expectFieldError(dialog, "Applies from", "Two schedules start on the same date.");
  });
});
