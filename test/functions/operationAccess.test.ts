import { getCallableName, operations } from "@hourtide/domain";
import { beforeAll, describe, expect, test } from "vitest";
import {
  callOperation,
  createPasswordSession,
  createTestCompany,
  createTwoStepSession,
  invokeCallable,
} from "../support";
import { getRefusal } from "./helpers";
import { ANYONE, OPERATION_SAMPLES } from "./operationSamples";

const MEMBER_REFUSALS = ["administrator-required", "not-my-team", "own-item"];

/** The codes with which an operation may refuse each kind of caller. */
const REFUSALS_BY_CALLER_KIND = {
  owner: MEMBER_REFUSALS,
  colleague: MEMBER_REFUSALS,
  supervisor: MEMBER_REFUSALS,
  "other supervisor": MEMBER_REFUSALS,
  "other company's administrator": ["membership-ended"],
  "deactivated administrator": ["membership-ended"],
  "password-only administrator": ["two-step-required"],
  "administrator with an ended session": ["session-expired"],
  "signed-out caller": ["session-expired"],
  administrator: ["not-my-team"],
};

let company;
let sessions;

beforeAll(async () => {
  company = await createTestCompany({ requireTwoStep: true });
  const otherCompany = await createTestCompany();
  const [otherSupervisor, deactivated, signedOut] = await company.addPeople([
    { role: "supervisor" },
    { isAdministrator: true, active: false },
    { isAdministrator: true, minAuthTime: Math.floor(Date.now() / 1000) + 3600 },
  ]);
  sessions = {
    owner: await createTwoStepSession(company.employee),
    colleague: await createTwoStepSession(company.colleague),
    supervisor: await createTwoStepSession(company.supervisor),
    "other supervisor": await createTwoStepSession(otherSupervisor),
    "other company's administrator": await createTwoStepSession(otherCompany.administrator),
    "deactivated administrator": await createTwoStepSession(deactivated),
    "password-only administrator": await createPasswordSession(company.administrator),
    "administrator with an ended session": await createTwoStepSession(signedOut),
    "signed-out caller": null,
    administrator: await createTwoStepSession(company.administrator),
  };
});

async function buildSampleRequest(operation, callerKind) {
  const { callers, buildRequest } = OPERATION_SAMPLES[operation];
  const request = await buildRequest(company, callerKind);
  return callers === ANYONE ? request : { companyId: company.id, ...request };
}

async function getSampleRefusal(operation, callerKind, requestKind = callerKind) {
  // The disableTwoStep sample turns the rule off.
  await company.updateRecord("memberships", company.administrator.id, { requireTwoStep: true });
  const reply = callOperation(
    sessions[callerKind],
    operation,
    await buildSampleRequest(operation, requestKind),
  );
  return (
    (await getRefusal(reply)) ?? OPERATION_SAMPLES[operation].getReplyRefusal?.(await reply) ?? null
  );
}

test("every operation has a row in the access table", () => {
  expect(Object.keys(OPERATION_SAMPLES).sort()).toEqual(Object.keys(operations).sort());
});

describe.each(Object.entries(OPERATION_SAMPLES))(
  "%s",
  (operation, { callers, acceptedRefusal = null }) => {
    const acceptedKinds = callers === ANYONE ? ["signed-out caller"] : callers;
    const refusedKinds =
      callers === ANYONE
        ? []
        : Object.keys(REFUSALS_BY_CALLER_KIND).filter((kind) => !callers.includes(kind));

    test.each(refusedKinds)("refuses the %s", async (callerKind) => {
      expect(REFUSALS_BY_CALLER_KIND[callerKind]).toContain(
        await getSampleRefusal(operation, callerKind),
      );
    });

    test.each(acceptedKinds)("accepts the %s", async (callerKind) => {
      expect(await getSampleRefusal(operation, callerKind)).toBe(acceptedRefusal);
    });

    test("refuses a request with an extra field", async () => {
      const request = {
        ...(await buildSampleRequest(operation, "administrator")),
        extraField: true,
      };
      expect(await getRefusal(callOperation(sessions.administrator, operation, request))).toBe(
        "invalid-request",
      );
    });
  },
);

test.each([
  "saveMemberEntry",
  "changeTimesheet",
  "changeTimesheets",
  "remindMembers",
  "requestLeave",
  "changeLeave",
])("%s refuses asAdministrator from a supervisor", async (operation) => {
  expect(await getSampleRefusal(operation, "supervisor", "administrator")).toBe(
    "administrator-required",
  );
});

test.each([
  null,
  "text",
  { operation: "constructor", request: {} },
  { operation: "saveAccount", request: {} },
])("the staff callable refuses the body %j", async (body) => {
  expect(
    await getRefusal(
      invokeCallable(sessions.administrator, getCallableName("getServerTime"), body),
    ),
  ).toBe("invalid-request");
});

test("an id cannot add a segment to a document path", async () => {
  const request = { companyId: `${company.id}/memberships/${company.employee.userId}` };
  expect(await getRefusal(callOperation(sessions.administrator, "getServerTime", request))).toBe(
    "invalid-request",
  );
});
