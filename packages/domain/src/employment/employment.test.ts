import { describe, expect, test } from "vitest";
import { buildMember } from "../../test/builders";
import { getEmploymentChanges, isEmployedDuring } from "./employment";

function setActive(member, active) {
  return { ...member, active, ...getEmploymentChanges(member, active, "2027-01-08") };
}

describe("someone who is deactivated before their first day", () => {
  const futureHire = buildMember({
    active: true,
    addedDate: "2027-01-05",
    employmentStart: "2027-02-01",
  });

  test("is not employed on that day", () => {
    const firstWeek = { startDate: "2027-02-01", endDate: "2027-02-07" };
    expect(isEmployedDuring(setActive(futureHire, false), firstWeek)).toBe(false);
  });

  test.each([null, "2027-06-30"])("has the last day %s again once reactivated", (employmentEnd) => {
    const member = { ...futureHire, employmentEnd };
    expect(setActive(setActive(member, false), true)).toEqual(member);
  });
});
