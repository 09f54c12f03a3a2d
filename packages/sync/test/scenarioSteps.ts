import fc from "fast-check";
import { HOUR, LAST_WEEK, LAST_YEAR, MINUTE, TODAY } from "./createSimulation";
import { LATENCY, LINK_MODES } from "./FakeLink";
import { COMPANY_IDS, USER_IDS } from "./FakeServer";

/** Prefers the first value, so that steps often meet on the same record. */
function chooseMostlyFirst(values) {
  return fc.constantFrom(values[0], values[0], ...values);
}

const commonFields = {
  deviceIndex: fc.nat(1),
  companyId: chooseMostlyFirst(COMPANY_IDS),
  /** The time that passes after the step. Short ones leave writes and requests in flight. */
  delay: fc.constantFrom(0, 1, 3, LATENCY + 5, 2 * LATENCY + 3, 1000, 25_000, 5 * MINUTE),
};
const date = chooseMostlyFirst([TODAY, LAST_WEEK, LAST_YEAR]);
const hundredths = fc.constantFrom(50, 400, 900, 1500);
const userId = chooseMostlyFirst(USER_IDS);
const index = fc.nat(30);

function defineStep(type, weight, fields = {}) {
  return { weight, arbitrary: fc.record({ type: fc.constant(type), ...commonFields, ...fields }) };
}

/** Each step's `type` names a method of Scenario. */
export const scenarioSteps = fc.array(
  fc.oneof(
    defineStep("addEntries", 8, {
      drafts: fc.array(fc.record({ date, hundredths }), { minLength: 1, maxLength: 2 }),
      isForMember: fc.boolean(),
    }),
    defineStep("editEntry", 10, { index, date, hundredths }),
    defineStep("deleteEntry", 3, { index }),
    defineStep("discardChange", 2, { index }),
    defineStep("changeHoliday", 3, { index, date, deleted: fc.boolean() }),
    defineStep("toggleTimer", 4, { duration: fc.constantFrom(0, 2 * MINUTE, 2 * HOUR + MINUTE) }),
    defineStep("setLinkMode", 8, { mode: chooseMostlyFirst(LINK_MODES) }),
    defineStep("restartApp", 2),
    defineStep("planCrash", 4, {
      writeCount: chooseMostlyFirst([1, 2, 3, 4, 5, 9, 14]),
      isApplied: fc.boolean(),
    }),
    defineStep("setDiskFull", 2, { isDiskFull: fc.boolean() }),
    defineStep("damageCopy", 1, { index }),
    defineStep("setClockSkew", 1, { clockSkew: fc.constantFrom(-30 * HOUR, -MINUTE, 3 * HOUR) }),
    defineStep("switchUser", 2, { userId: fc.constantFrom(...USER_IDS) }),
    defineStep("switchCompany", 2),
    defineStep("expireSignIns", 1, { userId }),
    defineStep("setMembershipActive", 1, { userId, active: fc.boolean() }),
    defineStep("setTimesheetStatus", 5, {
      userId,
      date,
      status: fc.constantFrom("open", "submitted", "rejected", "locked"),
    }),
    defineStep("setCommitDelay", 1, { commitDelay: fc.constantFrom(0, MINUTE) }),
  ),
  { maxLength: 60, size: "max" },
);
