import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { buildCalendar, buildLeave, buildMember, OWNER } from "../../test/builders";
import { addDays } from "../dates/calendarDates";
import { sumDecimals } from "../hours/hours";
import { applyLeaveChange, createLeaveRequest } from "../leave/leaveTransitions";
import { calculateBalance, previewBalances } from "./balances";

const PENDING = { decision: "pending", decidedAt: null };

function buildInput({
  allowance = {},
  allowanceUntil2026 = allowance,
  member = {},
  leaveRequests = [],
  holidayDates = [],
  leaveYearStart = "01-01",
} = {}) {
  const defaults = {
    daysPerYear: 24,
    firstYear: 2026,
    accrual: "upfront",
    carryOverCapDays: 0,
    carryOverExpiry: null,
  };
  return {
    company: { leaveYearStart },
    member: buildMember(member),
    leaveType: {
      id: "vacation",
      allowance: { ...defaults, ...allowance },
      earlierAllowances: [{ lastYear: 2026, value: { ...defaults, ...allowanceUntil2026 } }],
    },
    leaveRequests,
    calendar: buildCalendar({ member, holidayDates }),
  };
}

function getDaysLeft(options, today) {
  return calculateBalance(buildInput(options), today).left.toNumber();
}

function previewRequest(options, range, today) {
  return previewBalances(buildInput(options), range, today).map(({ requested, left }) => ({
    requested: requested.toNumber(),
    left: left.toNumber(),
  }));
}

test("leave is divided into taken, booked and pending", () => {
  const leaveRequests = [
    buildLeave("2027-05-03", "2027-05-07"),
    buildLeave("2027-06-01", "2027-06-01", PENDING),
  ];
  const { entitled, taken, booked, pending, left } = calculateBalance(
    buildInput({ leaveRequests }),
    "2027-05-04",
  );
  expect([entitled, taken, booked, pending, left].map(Number)).toEqual([24, 2, 3, 1, 18]);
});

test.each([
  [null, 24],
  ["2026-01-01", 29],
])("someone added this year with the first day %s has %i days", (employmentStart, expected) => {
  const member = { addedDate: "2027-01-08", employmentStart };
  expect(getDaysLeft({ member, allowance: { carryOverCapDays: 5 } }, "2027-01-08")).toBe(expected);
});

test("there is no balance before the first leave year", () => {
  expect(calculateBalance(buildInput(), "2025-12-31")).toBeNull();
});

test("a personal figure replaces the leave type's", () => {
  expect(
    getDaysLeft(
      { member: { allowances: [{ leaveTypeId: "vacation", daysPerYear: 30 }] } },
      "2027-01-01",
    ),
  ).toBe(30);
});

test("an adjustment counts from its date", () => {
  const member = {
    adjustments: [
      { id: "a", leaveTypeId: "vacation", date: "2027-03-01", days: 1.5, reason: "Overtime" },
    ],
  };
  expect(["2027-02-28", "2027-03-01"].map((today) => getDaysLeft({ member }, today))).toEqual([
    24, 25.5,
  ]);
});

test("a joiner gets a share by days employed, to the nearest half day", () => {
  expect(
    getDaysLeft(
      { allowance: { daysPerYear: 25 }, member: { employmentStart: "2027-09-01" } },
      "2027-09-01",
    ),
  ).toBe(8.5);
});

test("someone who returns gets a share for each employment", () => {
  const earlierEmployments = [{ startDate: "2020-01-01", endDate: "2027-03-31" }];
  const member = { earlierEmployments, employmentStart: "2027-10-01" };
  expect(getDaysLeft({ member }, "2027-10-01")).toBe(12);
});

test("a monthly allowance follows a leave year that starts on 6 April", () => {
  const options = { allowance: { accrual: "monthly" }, leaveYearStart: "04-06" };
  expect(
    ["2027-04-05", "2027-04-06", "2027-05-05", "2027-05-06"].map((today) =>
      getDaysLeft(options, today),
    ),
  ).toEqual([24, 2, 2, 4]);
});

describe("carry-over", () => {
  const allowance = { daysPerYear: 16, carryOverCapDays: 5, carryOverExpiry: "03-31" };

  test("stops at the cap", () => {
    expect(getDaysLeft({ allowance }, "2027-03-31")).toBe(21);
  });

  test("is spent first", () => {
    expect(
      getDaysLeft(
        { allowance, leaveRequests: [buildLeave("2027-02-01", "2027-02-05")] },
        "2027-04-01",
      ),
    ).toBe(16);
  });

  test("lapses if it is not used in time", () => {
    expect(
      getDaysLeft(
        { allowance, leaveRequests: [buildLeave("2027-05-03", "2027-05-07")] },
        "2027-04-01",
      ),
    ).toBe(11);
  });

  test.each([
    [5, 0, [29, 24]],
    [0, 5, [24, 29]],
  ])(
    "follows a cap that changes from %i to %i only at the end of the year",
    (oldCap, newCap, expected) => {
      const options = {
        allowanceUntil2026: { carryOverCapDays: oldCap },
        allowance: { carryOverCapDays: newCap },
      };
      expect(["2027-11-15", "2028-01-01"].map((today) => getDaysLeft(options, today))).toEqual(
        expected,
      );
    },
  );

  test.each([
    ["a removal before the lapse date", [["2027-01-15", -5]], 16],
    ["a removal after the lapse date", [["2027-04-01", -5]], 11],
    [
      "a removal that was undone",
      [
        ["2027-01-15", -5],
        ["2027-01-16", 5],
      ],
      16,
    ],
    [
      "a removal and an unrelated addition",
      [
        ["2027-01-15", -5],
        ["2027-01-16", 2],
      ],
      18,
    ],
    [
      "an opening balance that was corrected",
      [
        ["2027-01-15", -12, "opening-0"],
        ["2027-01-16", 10, "opening-1"],
      ],
      16,
    ],
  ])("lapses only as far as it is left after %s", (_description, changes, expected) => {
    const adjustments = changes.map(([date, days, id = "manual"]) => ({
      id,
      leaveTypeId: "vacation",
      date,
      days,
      reason: "Correction",
    }));
    expect(getDaysLeft({ allowance, member: { adjustments } }, "2027-04-01")).toBe(expected);
  });

  test("takes an overdraft into the next year", () => {
    expect(
      getDaysLeft(
        { allowance, leaveRequests: [buildLeave("2026-06-01", "2026-06-26")] },
        "2027-06-01",
      ),
    ).toBe(12);
  });
});

describe("the preview of a request", () => {
  test("charges each day to its own leave year", () => {
    expect(
      previewRequest(
        { holidayDates: ["2027-01-01"] },
        buildLeave("2026-12-28", "2027-01-05"),
        "2026-12-01",
      ),
    ).toEqual([
      { requested: 4, left: 20 },
      { requested: 2, left: 22 },
    ]);
  });

  test("counts on the days that will be carried and granted by then", () => {
    const options = {
      allowance: { accrual: "monthly", carryOverCapDays: 20 },
      leaveRequests: [buildLeave("2026-06-01", "2026-06-11")],
    };
    expect(previewRequest(options, buildLeave("2027-01-04", "2027-01-20"), "2026-12-10")).toEqual([
      { requested: 13, left: 4 },
    ]);
  });

  test("goes negative when the days are not yet earned, even with leave booked later", () => {
    const options = {
      allowance: { accrual: "monthly" },
      leaveRequests: [buildLeave("2027-12-01", "2027-12-01")],
    };
    expect(previewRequest(options, buildLeave("2027-02-01", "2027-02-05"), "2027-01-10")).toEqual([
      { requested: 5, left: -1 },
    ]);
  });

  describe("in December, with 30 days booked for next year", () => {
    const allowance = { daysPerYear: 25, carryOverCapDays: 5 };
    const summerLeave = buildLeave("2026-06-01", "2026-06-26");
    const nextYearLeave = buildLeave("2027-02-01", "2027-03-12");
    const request = buildLeave("2026-12-14", "2026-12-18", PENDING);

    test.each([
      ["new", [summerLeave, nextYearLeave]],
      ["stored", [summerLeave, nextYearLeave, request]],
    ])("shows that a %s request overdraws next year", (_description, leaveRequests) => {
      expect(previewRequest({ allowance, leaveRequests }, request, "2026-12-01")).toEqual([
        { requested: 5, left: 0 },
        { requested: 0, left: -5 },
      ]);
    });

    test("omits an overdraft that the request does not increase", () => {
      const options = {
        allowance: { ...allowance, carryOverCapDays: 2 },
        leaveRequests: [nextYearLeave],
      };
      expect(previewRequest(options, request, "2026-12-01")).toEqual([{ requested: 5, left: 20 }]);
    });
  });

  test("counts a stored request once", () => {
    const request = buildLeave("2027-05-03", "2027-05-07", PENDING);
    expect(previewRequest({ leaveRequests: [request] }, request, "2027-01-10")).toEqual([
      { requested: 5, left: 19 },
    ]);
  });
});

describe("for any allowance and requests", () => {
  const dates = fc.nat(1000).map((dayOffset) => addDays("2026-04-06", dayOffset));
  const requests = fc
    .record({
      id: fc.uuid(),
      startDate: dates,
      extraDayCount: fc.nat(20),
      startHalf: fc.boolean(),
      endHalf: fc.boolean(),
      leaveTypeId: fc.constantFrom("vacation", "sick"),
      decidedAt: fc.option(fc.integer({ min: 1, max: 100 })),
    })
    .map(({ startDate, extraDayCount, ...fields }) =>
      buildLeave(startDate, addDays(startDate, extraDayCount), {
        ...fields,
        decision: fields.decidedAt ? "approved" : "pending",
      }),
    );
  const adjustments = fc.record({
    id: fc.constantFrom("manual", "opening-0"),
    leaveTypeId: fc.constant("vacation"),
    date: dates,
    days: fc.integer({ min: -500, max: 500 }).map((hundredths) => hundredths / 100),
    reason: fc.constant("Correction"),
  });
  const inputs = fc
    .record({
      allowance: fc.record({
        daysPerYear: fc.nat(35),
        accrual: fc.constantFrom("upfront", "monthly"),
        carryOverCapDays: fc.nat(10),
        carryOverExpiry: fc.constantFrom(null, "03-31", "06-30"),
      }),
      member: fc.record({
        employmentStart: fc.option(dates),
        adjustments: fc.array(adjustments, { maxLength: 3 }),
      }),
      leaveRequests: fc.array(requests, { maxLength: 8 }),
      leaveYearStart: fc.constantFrom("01-01", "04-06"),
    })
    .map(buildInput);

  test("the lines add up to the balance", () => {
    fc.assert(
      fc.property(inputs, dates, (input, today) => {
        const { lines, left } = calculateBalance(input, today);
        expect(sumDecimals(lines.map(({ days }) => days)).toString()).toBe(left.toString());
      }),
    );
  });

  test("requesting leave and cancelling it restores the balance", () => {
    fc.assert(
      fc.property(inputs, dates, (input, today) => {
        const event = { actorId: "ada", actorName: "Ada", comment: null, at: 1 };
        const leave = buildLeave(today, addDays(today, 6), { userId: "ada" });
        const requested = createLeaveRequest("new", leave, event, () => true);
        const cancelled = applyLeaveChange(
          requested,
          { ...event, action: "cancel", seenRevision: 1 },
          OWNER,
          () => true,
        );
        const leaveRequests = [...input.leaveRequests, cancelled];
        expect(calculateBalance({ ...input, leaveRequests }, today)).toEqual(
          calculateBalance(input, today),
        );
      }),
    );
  });
});
