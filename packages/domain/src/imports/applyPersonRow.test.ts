import { describe, expect, test } from "vitest";
import { buildCalendar } from "../../test/builders";
import { calculateBalance } from "../balances/balances";
import { applyPersonRow } from "./applyPersonRow";
import { personImportSchema } from "./importRows";

const company = { schedules: [], leaveYearStart: "01-01" };
const leaveType = {
  id: "vacation",
  allowance: {
    daysPerYear: 24,
    firstYear: 2027,
    accrual: "upfront",
    carryOverCapDays: 0,
    carryOverExpiry: null,
  },
  earlierAllowances: [],
};

function importRow(stored, fields, today) {
  const row = personImportSchema.parse({
    email: "nina@example.test",
    openingBalances: [{ leaveTypeId: leaveType.id, days: 20 }],
    ...fields,
  });
  return applyPersonRow(stored, row, null, {
    company,
    members: [],
    leaveTypes: [leaveType],
    today,
  });
}

describe("a file that repeats the 20 days that were left on 8 January", () => {
  const allowances = [{ leaveTypeId: leaveType.id, daysPerYear: 30 }];

  function getDaysLeft(fields, today) {
    const member = importRow(importRow(undefined, {}, "2027-01-08"), fields, today);
    const input = { company, member, leaveType, leaveRequests: [], calendar: buildCalendar() };
    return calculateBalance(input, today).left.toNumber();
  }

  test("keeps them when it corrects the allowance within a week", () => {
    expect(getDaysLeft({ allowances }, "2027-01-15")).toBe(20);
  });

  test("adds a later raise of the allowance", () => {
    expect(getDaysLeft({ allowances }, "2027-01-16")).toBe(26);
  });

  test("removes the months after a later last day", () => {
    expect(getDaysLeft({ employmentEnd: "2027-06-30" }, "2027-06-01")).toBe(8);
  });
});
