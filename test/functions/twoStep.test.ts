import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import { redeemCode, sendFirstCode } from "../../backend/src/auth/twoStepCodes";
import {
  admin,
  callOperation,
  createCustomTokenSession,
  readMails,
  waitForTwoStepCode,
} from "../support";
import {
  buildDependencies,
  callAs,
  createFixedClock,
  FAILING_MAILER,
  generateEmail,
  getRefusal,
  test,
} from "./helpers";

async function startTwoStep({ email, password }) {
  const { challengeId } = await callOperation(null, "startTwoStep", { email, password });
  return { challengeId, code: await waitForTwoStepCode(email) };
}

test("the mailed code yields a token with the twoStep claim", async ({ company }) => {
  const { token } = await callOperation(
    null,
    "verifyTwoStepCode",
    await startTwoStep(company.employee),
  );
  const payload = JSON.parse(Buffer.from(token.split(".")[1], "base64url").toString());
  expect(payload).toMatchObject({ uid: company.employee.userId, claims: { twoStep: true } });
});

test("a code works once", async ({ company }) => {
  const challenge = await startTwoStep(company.employee);
  await callOperation(null, "verifyTwoStepCode", challenge);
  expect(await getRefusal(callOperation(null, "verifyTwoStepCode", challenge))).toBe(
    "challenge-expired",
  );
});

test("neither the code nor the challenge id is stored", async ({ company }) => {
  const { challengeId, code } = await startTwoStep(company.employee);
  const stored = await admin.firestore.doc(`twoStepChallenges/${company.employee.userId}`).get();
  expect(Object.values(stored.data())).not.toContain(code);
  expect(Object.values(stored.data())).not.toContain(challengeId);
});

test("a wrong password and an unknown address get the same refusal", async ({ company }) => {
  for (const email of [company.employee.email, generateEmail()]) {
    expect(await getRefusal(startTwoStep({ email, password: randomUUID() }))).toBe(
      "wrong-credentials",
    );
  }
});

test("the code goes to the user's address and not to the Auth record's", async ({ company }) => {
  const { userId, email, password } = company.employee;
  const changedEmail = generateEmail();
  await admin.auth.updateUser(userId, { email: changedEmail });
  await callOperation(null, "startTwoStep", { email: changedEmail, password });
  expect(await readMails(changedEmail)).toEqual([]);
  expect(await readMails(email)).toHaveLength(1);
});

test("sign-in stops when the mail cannot be sent", async ({ company }) => {
  expect(
    await getRefusal(
      sendFirstCode(company.employee.userId, buildDependencies({ mailer: FAILING_MAILER })),
    ),
  ).toBe("mail-failed");
});

test("turning two-step on ends a member's password-only access", async ({ company }) => {
  const { challengeId } = await callAs(company.administrator, "sendTwoStepTestCode");
  const code = await waitForTwoStepCode(company.administrator.email);
  await callAs(company.administrator, "enableTwoStep", { challengeId, code });
  expect(await getRefusal(callAs(company.employee, "getServerTime"))).toBe("two-step-required");
});

test("another person's code does not turn two-step on", async ({ company }) => {
  const challenge = await startTwoStep(company.employee);
  expect(await getRefusal(callAs(company.administrator, "enableTwoStep", challenge))).toBe(
    "challenge-expired",
  );
  expect((await company.readCompany()).requireTwoStep).toBe(false);
});

test("a custom token from before a new password starts no usable session", async ({ company }) => {
  const { userId } = company.employee;
  const dependencies = buildDependencies({ clock: createFixedClock(Date.now() - 60_000) });
  const challengeId = await sendFirstCode(userId, dependencies);
  const [code] = dependencies.mails[0].text.match(/\d{6}/);
  const token = await redeemCode(userId, challengeId, code, dependencies.clock);
  await company.updateRecord("memberships", userId, {
    minAuthTime: Math.floor(Date.now() / 1000) - 30,
  });

  const session = await createCustomTokenSession(token);

  expect(await getRefusal(callOperation(session, "getServerTime", { companyId: company.id }))).toBe(
    "session-expired",
  );
});
