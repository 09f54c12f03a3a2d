import { fetchRecord } from "@hourtide/client";
import { fetchCompany } from "@hourtide/client/office";
import { selectIsDownloaded } from "@hourtide/sync";
import { expect, test } from "vitest";
import { admin, createTestCompany, waitForTwoStepCode } from "../support";
import { openOfficeClient } from "./openOfficeClient";
import { openStoredEngine, openTestClient, openTestPhone } from "./openTestPhone";

async function openPhoneWithQueuedEntry(company) {
  const phone = await openTestPhone(company);
  phone.setLinkMode("stall");
  await phone.saveEntry();
  return phone;
}

test("a wrong password and an unknown address get the same refusal", async () => {
  const { employee } = await createTestCompany();
  const { client } = await openTestClient();
  for (const email of [employee.email, "nobody@example.test"]) {
    await expect(client.session.signIn({ email, password: "incorrect" })).rejects.toMatchObject({
      code: "wrong-credentials",
    });
  }
});

test("signing in without a connection is refused as no-connection", async () => {
  const { employee } = await createTestCompany();
  const { client, setLinkMode } = await openTestClient();
  setLinkMode("cut");
  await expect(client.session.signIn(employee)).rejects.toMatchObject({ code: "no-connection" });
});

test("a two-step company holds no credentials until the code is verified", async () => {
  const company = await createTestCompany({ requireTwoStep: true });
  const { client, connection } = await openTestClient();
  await client.session.signIn(company.employee);
  expect(client.session.store.getState().status).toBe("two-step");
  expect(connection.auth.currentUser).toBeNull();

  await client.session.verifyCode(await waitForTwoStepCode(company.employee.email));
  const { id: periodId } = company.currentPeriod;
  expect(await fetchRecord(client, company.id, "periods", periodId)).toMatchObject({
    id: periodId,
  });
});

test("the administrator who turns two-step on stays signed in", async () => {
  const { id: companyId, administrator } = await createTestCompany();
  const client = await openOfficeClient(administrator);
  const { challengeId } = await client.callOperation("sendTwoStepTestCode", { companyId });
  const code = await waitForTwoStepCode(administrator.email);
  await client.session.replaceToken(() =>
    client.callOperation("enableTwoStep", { companyId, challengeId, code }),
  );
  await expect
    .poll(client.session.store.getState)
    .toMatchObject({ status: "signed-in", memberships: [{ requireTwoStep: true }] });
  expect(await fetchCompany(client, companyId)).toMatchObject({ requireTwoStep: true });
});

test("newly required two-step returns to sign-in, and the queue is sent after the code", async () => {
  const company = await createTestCompany();
  const phone = await openPhoneWithQueuedEntry(company);
  await company.updateRecord("memberships", company.employee.id, { requireTwoStep: true });
  phone.setLinkMode("forward");
  await expect
    .poll(phone.getSession)
    .toEqual({ status: "signed-out", notice: "two-step-required" });

  await phone.client.session.signIn(company.employee);
  await phone.client.session.verifyCode(await waitForTwoStepCode(company.employee.email));
  await expect.poll(() => company.readRecords("timeEntries")).toHaveLength(1);
});

test("an expired session returns to sign-in, and the queue is sent after the next one", async () => {
  const company = await createTestCompany();
  const phone = await openPhoneWithQueuedEntry(company);
  const minAuthTime = (await phone.client.session.getClaims()).authTime + 1;
  await company.updateRecord("memberships", company.employee.id, { minAuthTime });
  phone.setLinkMode("forward");
  await expect.poll(phone.getSession).toEqual({ status: "signed-out", notice: "session-expired" });

  await expect.poll(Date.now).toBeGreaterThan(minAuthTime * 1000);
  await phone.signIn(company.employee);
  await expect.poll(() => company.readRecords("timeEntries")).toHaveLength(1);
});

test("a refused token refresh returns to sign-in, and a failed one does not", async () => {
  const company = await createTestCompany();
  const phone = await openTestPhone(company);
  const user = phone.connection.auth.currentUser;
  await admin.auth.updateUser(user.uid, { disabled: true });
  phone.setLinkMode("cut");
  await expect(user.getIdToken(true)).rejects.toThrow("network-request-failed");
  expect(phone.connection.auth.currentUser).toBe(user);

  phone.setLinkMode("forward");
  await expect(user.getIdToken(true)).rejects.toThrow("user-disabled");
  await expect.poll(phone.getSession).toEqual({ status: "signed-out", notice: "session-expired" });
});

test("signing out offline clears the local copy and keeps the queue", async () => {
  const phone = await openPhoneWithQueuedEntry(await createTestCompany());
  const listKeys = (part) => [...phone.storage.texts.keys()].filter((key) => key.includes(part));
  await phone.client.session.signOut();
  await expect.poll(() => listKeys("/copy/")).toEqual([]);
  expect(listKeys("/queue/")).toHaveLength(1);
});

test("the next user's sign-in does not send the previous user's write", async () => {
  const company = await createTestCompany();
  const phone = await openPhoneWithQueuedEntry(company);
  await phone.client.session.signOut();
  phone.setLinkMode("forward");
  await phone.signIn(company.supervisor);
  await phone.saveEntry();
  await phone.waitForEmptyQueue();
  expect(await company.readRecords("timeEntries")).toMatchObject([
    { userId: company.supervisor.id },
  ]);
});

test("a start shows the last user's data before Firebase Auth has answered", async () => {
  const company = await createTestCompany();
  const { storage } = await openPhoneWithQueuedEntry(company);
  const state = (await openStoredEngine(storage)).store.getState();
  expect(selectIsDownloaded(state, company.id)).toBe(true);
  expect(state.queue).toHaveLength(1);
});
