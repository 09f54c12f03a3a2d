import { describe, expect, test } from "vitest";
import { buildMember } from "../../test/builders";
import { getEmploymentChanges, isEmployedDuring } from "./employment";

function setActive(member, active, today = "2027-01-08") {
  return { ...member, active, ...getEmploymentChanges(member, active, today) };
}

describe("someone who is deactivated before their first day", () => {
  const futureHire = buildMember({
    active: true,
    addedDate: "2027-01-05",
    employmentStart: "2027-02-01",
  });

  const firstWeek = { startDate: "2027-02-01", endDate: "2027-02-07" };

  test.each([null, "2027-06-30"])("with the last day %s is never employed", (employmentEnd) => {
    const member = setActive({ ...futureHire, employmentEnd }, false);
    expect(isEmployedDuring(member, firstWeek)).toBe(false);
  });

  test("has no last day once reactivated", () => {
    expect(setActive(setActive(futureHire, false), true)).toEqual(futureHire);
  });

  test("is still not employed on that day when reactivated months later", () => {
    const member = setActive(setActive(futureHire, false), true, "2027-05-03");
    expect(isEmployedDuring(member, firstWeek)).toBe(false);
  });
});
