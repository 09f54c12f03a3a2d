import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import { consumePasswordToken, createPasswordLink } from "../../backend/src/auth/passwordLinks";
import { requestPasswordReset, setPassword } from "../../backend/src/auth/passwords";
import {
  admin,
  callOperation,
  createPasswordSession,
  createTestCompany,
  readMails,
  waitForPasswordLink,
} from "../support";
import {
  buildDependencies,
  buildPersonDetails,
  callAs,
  createFixedClock,
  FAILING_MAILER,
  generateEmail,
  getRefusal,
  test,
} from "./helpers";

const HOUR = 3_600_000;

async function invitePerson(company, email) {
  const { userId } = await callAs(company.administrator, "addPerson", {
    email,
    details: buildPersonDetails(company.employee),
  });
  await callAs(company.administrator, "sendInvitations", { userIds: [userId] });
  return userId;
}

async function setPasswordFromMail(company, email) {
  const { token } = await waitForPasswordLink(email);
  const password = randomUUID();
  await callOperation(null, "setPassword", { token, password });
  return { companyId: company.id, email, password };
}

async function createToken({ userId }, purpose, clock = Date) {
  return (await createPasswordLink(userId, purpose, "https://office.example.com/", clock))
    .split("/")
    .at(-1);
}

test("an invited person sets a password and gains access", async ({ company }) => {
  const email = generateEmail();
  await invitePerson(company, email);
  expect(
    await getRefusal(callAs(await setPasswordFromMail(company, email), "getServerTime")),
  ).toBeNull();
});

test("an Auth record that merely holds the address gains nothing and blocks nobody", async ({
  company,
}) => {
  const stranger = { email: generateEmail(), password: randomUUID() };
  await admin.auth.createUser(stranger);
  const strangerSession = await createPasswordSession(stranger);
  await invitePerson(company, stranger.email);
  expect(
    await getRefusal(callOperation(strangerSession, "getServerTime", { companyId: company.id })),
  ).toBe("membership-ended");
  expect(
    await getRefusal(callAs(await setPasswordFromMail(company, stranger.email), "getServerTime")),
  ).toBeNull();
});

test("a user of another company joins with their own password and gets no link", async ({
  company,
}) => {
  const { employee } = await createTestCompany();
  expect(await invitePerson(company, employee.email)).toBe(employee.userId);
  expect(await readMails(employee.email)).toMatchObject([
    { text: expect.not.stringContaining("set-password") },
  ]);
});

test("a reset link works once", async ({ company }) => {
  const { email } = company.employee;
  await callOperation(null, "requestPasswordReset", { email });
  await setPasswordFromMail(company, email);
  expect(await getRefusal(setPasswordFromMail(company, email))).toBe("link-expired");
});

test("using a link ends the person's other links", async ({ company }) => {
  const otherToken = await createToken(company.employee, "invitation");
  await consumePasswordToken(await createToken(company.employee, "reset"), Date);
  expect(await getRefusal(consumePasswordToken(otherToken, Date))).toBe("link-expired");
});

test.for([
  ["reset", 1],
  ["invitation", 168],
])("the %s link expires after %i h", async ([purpose, hours], { company }) => {
  const token = await createToken(company.employee, purpose, createFixedClock(0));
  expect(await getRefusal(consumePasswordToken(token, createFixedClock(hours * HOUR)))).toBe(
    "link-expired",
  );
  expect(await consumePasswordToken(token, createFixedClock(hours * HOUR - 1))).toBe(
    company.employee.userId,
  );
});

test("a short password is refused and leaves the link usable", async ({ company }) => {
  const token = await createToken(company.employee, "reset");
  await expect(callOperation(null, "setPassword", { token, password: "short" })).rejects.toThrow(
    "at least 10",
  );
  expect(await consumePasswordToken(token, Date)).toBe(company.employee.userId);
});

test("setting a password ends earlier sessions at once", async ({ company }) => {
  const session = await createPasswordSession(company.employee);
  const token = await createToken(company.employee, "reset");
  await setPassword(
    { token, password: randomUUID() },
    buildDependencies({ clock: createFixedClock(Date.now() + 2000) }),
  );
  expect(await getRefusal(callOperation(session, "getServerTime", { companyId: company.id }))).toBe(
    "session-expired",
  );
});

test("a reset request replies alike for a known and an unknown address, even when mail fails", async ({
  company,
}) => {
  const dependencies = buildDependencies({ mailer: FAILING_MAILER });
  const replies = await Promise.all(
    [company.employee.email, generateEmail()].map((email) =>
      requestPasswordReset({ email }, dependencies),
    ),
  );
  expect(replies).toEqual([{}, {}]);
});

test.for([
  [10, "is copied to"],
  [120, "is hidden from"],
])(
  "a password change %i minutes ago %s a company that adds the person",
  async ([minutesAgo, outcome], { company }) => {
    const { employee } = await createTestCompany();
    const minAuthTime = Math.floor(Date.now() / 1000) - minutesAgo * 60;
    await admin.firestore.doc(`users/${employee.userId}`).update({ minAuthTime });
    const membership = await company.readRecord(
      "memberships",
      await invitePerson(company, employee.email),
    );
    expect(membership.minAuthTime).toBe(outcome === "is copied to" ? minAuthTime : 0);
  },
);
