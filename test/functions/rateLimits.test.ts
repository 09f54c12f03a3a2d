import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import { authHandlers } from "../../backend/src/auth/authHandlers";
import { dispatchOperation } from "../../backend/src/platform/dispatchOperation";
import { enforceRateLimit, RATE_LIMITS } from "../../backend/src/platform/rateLimits";
import { setupHandlers } from "../../backend/src/setupHandlers";
import { buildDependencies, createFixedClock, generateEmail, getRefusal, test } from "./helpers";

const clock = createFixedClock(Date.now());

function exhaustLimit(limitName, key) {
  return enforceRateLimit(limitName, key, clock, RATE_LIMITS[limitName].maxCount);
}

function inviteEmployee({ id, administrator, employee }) {
  return setupHandlers.sendInvitations(
    { companyId: id, userIds: [employee.userId] },
    buildDependencies({ clock, actor: administrator }),
  );
}

test("public calls are limited by the address that the front end appended", async () => {
  const peerAddress = randomUUID();
  await exhaustLimit("publicCallsPerAddress", peerAddress);
  const call = {
    data: { operation: "requestPasswordReset", request: { email: generateEmail() } },
    rawRequest: new Headers({ "x-forwarded-for": `forged, ${peerAddress}` }),
  };
  expect(
    await getRefusal(dispatchOperation("auth", authHandlers, call, buildDependencies({ clock }))),
  ).toBe("rate-limited");
});

test("password checks are limited for each email and address", async () => {
  const credentials = { email: generateEmail(), password: randomUUID() };
  await exhaustLimit("passwordChecksPerEmailAndAddress", `${credentials.email} peer`);
  expect(
    await getRefusal(
      authHandlers.startTwoStep(credentials, buildDependencies({ clock, ipAddress: "peer" })),
    ),
  ).toBe("rate-limited");
});

test("reset mails are limited for each email, known or not", async () => {
  const email = generateEmail();
  await exhaustLimit("resetMailsPerEmail", email);
  expect(
    await getRefusal(authHandlers.requestPasswordReset({ email }, buildDependencies({ clock }))),
  ).toBe("rate-limited");
});

test("code mails are limited for each user", async ({ company }) => {
  await exhaustLimit("codeMailsPerUser", company.administrator.userId);
  expect(
    await getRefusal(
      setupHandlers.sendTwoStepTestCode(
        {},
        buildDependencies({ clock, actor: company.administrator }),
      ),
    ),
  ).toBe("rate-limited");
});

test("invitations are limited for each recipient", async ({ company }) => {
  await exhaustLimit("invitationsPerMember", `${company.id} ${company.employee.userId}`);
  expect((await inviteEmployee(company)).results).toMatchObject([{ refusal: "rate-limited" }]);
});

test("invitations are limited for each administrator", async ({ company }) => {
  await exhaustLimit("invitationsPerAdministrator", company.administrator.userId);
  expect(await getRefusal(inviteEmployee(company))).toBe("rate-limited");
});

test("a limit resets in the next window", async () => {
  const email = generateEmail();
  await exhaustLimit("resetMailsPerEmail", email);
  expect(
    await getRefusal(
      enforceRateLimit("resetMailsPerEmail", email, createFixedClock(clock.now() + 15 * 60_000)),
    ),
  ).toBeNull();
});
