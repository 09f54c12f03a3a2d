import { addDays, getWeekRange, getYear } from "@hourtide/domain";
import { expect, NETWORK_ERRORS, test } from "../../support/browser";
import { exportCsv } from "./exportFiles";
import { getButton, getField, openDialog, openPage } from "./pageActions";
import { actWithReason, expectCells } from "./payrollActions";

/** Returns `dayCount` days from the first Monday of this year's June. */
function getJuneRange(company, dayCount) {
  const { startDate } = getWeekRange(`${getYear(company.today)}-06-07`, 1);
  return { startDate, endDate: addDays(startDate, dayCount - 1) };
}

test.describe("the leave queue", () => {
  test("shows what each request would leave of the balance", async ({ page, company }) => {
    await company.addLeave(company.employee, { ...getJuneRange(company, 3), endHalf: true });
    await company.addLeave(company.colleague, getJuneRange(company, 37));
    await openPage(page, company.administrator, "/leave");

    await expectCells(page, "Requests", "Emma Ellis", ["Annual leave", /Jun/, "2.5", "22.5 days"]);
    await expectCells(page, "Requests", "Carlos Cruz", [
      "Annual leave",
      /Jun/,
      "27",
      "2 days over",
    ]);
  });

  for (const [buttonName, decision] of [
    ["Approve", "approved"],
    ["Reject", "rejected"],
  ]) {
    test(`loses a request once it is ${decision} with a reason`, async ({ page, company }) => {
      const { id } = await company.addLeave(company.employee, getJuneRange(company, 2));
      await openPage(page, company.administrator, "/leave");

      await actWithReason(await openDialog(page, "Emma Ellis"), buttonName, "Simon is away");

      await expect(page.getByText("Nothing to review")).toBeVisible();
      expect(await company.readRecord("leaveRequests", id)).toMatchObject({
        decision,
        decisionComment: "Simon is away",
      });
    });
  }

  test("keeps a typed reason when the connection is lost", async ({
    page,
    context,
    company,
    allowErrors,
  }) => {
    allowErrors(NETWORK_ERRORS);
    await company.addLeave(company.employee, getJuneRange(company, 1));
    await openPage(page, company.administrator, "/leave");
    await getButton(await openDialog(page, "Emma Ellis"), "Reject").click();
    const dialog = page.getByRole("dialog", { name: "Reject this request?" });
    await getField(dialog, "Reason").fill("Stocktaking week");

    await context.setOffline(true);
    await getButton(dialog, "Reject").click();

    await expect(page.getByText("This page may be out of date")).toBeVisible();
    await expect(getField(dialog, "Reason")).toHaveValue("Stocktaking week");
  });

  test("warns of a request that falls in a locked timesheet", async ({ page, company }) => {
    await company.setTimesheetStatus(company.employee, company.previousPeriod, "locked");
    await company.addLeave(company.employee, { startDate: company.previousPeriod.startDate });
    await openPage(page, company.administrator, "/leave");

    await expect(await openDialog(page, "Emma Ellis")).toContainText(
      /Timesheet not open for .*: it is locked/,
    );
  });

  test("offers no decision on the administrator's own request", async ({ page, company }) => {
    await company.addLeave(company.administrator, getJuneRange(company, 1));
    await openPage(page, company.administrator, "/leave");

    const dialog = await openDialog(page, /^Alice Archer$/);

    await expect(dialog).toContainText("You can't decide on your own");
    await expect(getButton(dialog, /Approve|Reject/)).toHaveCount(0);
  });
});

test.describe("balances", () => {
  test.beforeEach(async ({ page, company }) => {
    await company.updateRecord("memberships", company.employee.id, {
      allowances: [{ leaveTypeId: company.annualLeave.id, daysPerYear: 30 }],
    });
    await company.addLeave(company.employee, { ...getJuneRange(company, 2), startHalf: true });
    await openPage(page, company.administrator, "/balances");
  });

  test("are listed for everyone", async ({ page }) => {
    await expectCells(page, "Balances", "Emma Ellis", ["30", "0", "0", "1.5", "28.5"]);
    await expectCells(page, "Balances", "Total", ["105", "0", "0", "1.5", "103.5"]);
  });

  test("are exported for everyone", async ({ page }) => {
    expect(await exportCsv(page, "Leave balances")).toMatchObject([
      { Person: "Alice Archer", "Left days": "25.00" },
      { Person: "Carlos Cruz", "Left days": "25.00" },
      {
        Person: "Emma Ellis",
        "Leave type": "Annual leave",
        "Pending days": "1.50",
        "Left days": "28.50",
      },
      { Person: "Simon Stone", "Left days": "25.00" },
      { Person: "Total", "Left days": "103.50" },
    ]);
  });
});

test.describe("the calendar", () => {
  function openJune(page, company) {
    return openPage(
      page,
      company.administrator,
      `/calendar?month=${getJuneRange(company, 1).startDate}`,
    );
  }

  function getLeaveButtons(page) {
    return page.getByRole("table", { name: "Absence" }).getByRole("button");
  }

  test("shows approved and pending leave, and no rejected leave", async ({ page, company }) => {
    await company.addLeave(company.colleague, { ...getJuneRange(company, 3), status: "approved" });
    await company.addLeave(company.employee, { ...getJuneRange(company, 1), startHalf: true });
    await company.addLeave(company.supervisor, { ...getJuneRange(company, 1), status: "rejected" });
    await openJune(page, company);

    await expect(getLeaveButtons(page)).toHaveCount(2);
    await expect(getLeaveButtons(page).first()).toHaveAccessibleName(
      /^Annual leave, \d–\d Jun \d{4}, approved$/,
    );
    await expect(getLeaveButtons(page).last()).toHaveAccessibleName(/afternoon, pending$/);
  });

  test("opens a request, and shows the decision on it", async ({ page, company }) => {
    await company.addLeave(company.employee, { ...getJuneRange(company, 2), status: "approved" });
    await openJune(page, company);

    await actWithReason(await openDialog(page, /^Annual leave/), "Reopen", "Dates may move");

    await expect(getLeaveButtons(page)).toHaveAccessibleName(/pending$/);
  });

  test("can be narrowed to one team", async ({ page, company }) => {
    await openJune(page, company);

    await getField(page, "Show").selectOption("Team of Simon Stone");

    await expect(page.getByRole("rowheader")).toHaveText([
      "Carlos Cruz",
      "Emma Ellis",
      "Simon Stone",
    ]);
  });

  test("draws only the rows in view, and scrolls to the last person", async ({ page, company }) => {
    await company.addPeople(
      Array.from({ length: 120 }, (_, index) => ({ displayName: `Worker ${index + 1}` })),
    );
    await openJune(page, company);

    await page.getByRole("region", { name: "Absence by day" }).press("End");

    await expect(page.getByRole("rowheader", { name: "Worker 120" })).toBeInViewport();
    expect(await page.getByRole("rowheader").count()).toBeLessThan(30);
  });
});
