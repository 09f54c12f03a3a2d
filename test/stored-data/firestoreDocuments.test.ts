// The fixture is what deployed projects hold. A schema change must keep reading it unchanged.
import { fetchRecord, fetchTimesheetEvents } from "@hourtide/client";
import { fetchCompany } from "@hourtide/client/office";
import { collectionSchemas, twoStepChallengeSchema } from "@hourtide/domain";
import { Timestamp } from "firebase-admin/firestore";
import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { admin } from "../support";
import { openOfficeClient } from "../sync/openOfficeClient";
import { openTestClient } from "../sync/openTestPhone";
import fixture from "./fixtures/firestoreDocuments.json";

/** The fixture's `passwordTokens` document is stored under this token's hash. */
const PASSWORD_TOKEN = "a".repeat(43);

/** Writes the fixture with unique company and user ids, and signs in as one of its users. */
async function openFixtureAs(userName: "employee" | "supervisor") {
  const prefix = `${randomUUID()}-`;
  const documentsByPath = JSON.parse(
    JSON.stringify(fixture).replaceAll("fixture-", prefix),
    (_, value) => (value?.timestamp ? Timestamp.fromDate(new Date(value.timestamp)) : value),
  );
  const batch = admin.firestore.batch();
  for (const [path, data] of Object.entries(documentsByPath)) {
    batch.set(admin.firestore.doc(path), data);
  }
  await batch.commit();

  const uid = prefix + userName;
  const { email } = documentsByPath[`users/${uid}`];
  const password = randomUUID();
  await admin.auth.createUser({ uid, email, password });
  const { client } = await openTestClient();
  await client.session.signIn({ email, password });
  const ids = { companyId: `${prefix}company`, employeeId: `${prefix}employee` };
  return { ...ids, client, email, password, documentsByPath };
}

test.each(Object.keys(collectionSchemas))("a stored %s document opens", async (name) => {
  const reader = name === "auditEvents" ? "supervisor" : "employee";
  const { client, companyId, documentsByPath } = await openFixtureAs(reader);
  const path = Object.keys(documentsByPath).find((candidate) => candidate.split("/")[2] === name);
  const { changedAt, createdAt, ...fields } = documentsByPath[path];
  const record = await fetchRecord(client, companyId, name, path.split("/")[3]);
  expect(record).toMatchObject(fields);
  expect(record.changedAt).toBe(changedAt?.toMillis());
  expect(record.createdAt).toBe(createdAt?.toMillis());
});

test("a stored company opens", async () => {
  const { companyId, email, password } = await openFixtureAs("employee");
  const client = await openOfficeClient({ email, password });
  expect(await fetchCompany(client, companyId)).toMatchObject({ name: "Müller & Söhne" });
});

test("a function continues the history of a stored timesheet", async () => {
  const { client, companyId, employeeId } = await openFixtureAs("supervisor");
  const { timesheet } = await client.callOperation("changeTimesheet", {
    companyId,
    asAdministrator: true,
    userId: employeeId,
    periodId: "20261221-20261227",
    seenRevision: 3,
    action: "reopen",
    comment: "Late hours",
  });
  const events = await fetchTimesheetEvents(client, companyId, timesheet.id);
  expect(events.map(({ action }) => action)).toEqual(["submit", "approve", "lock", "reopen"]);
});

test("a stored password token sets its user's password", async () => {
  const { client, email } = await openFixtureAs("employee");
  const request = { token: PASSWORD_TOKEN, password: randomUUID() };
  expect(await client.callOperation("setPassword", request)).toEqual({ email });
});

test("a stored two-step challenge opens", () => {
  const challenge = fixture["twoStepChallenges/fixture-employee"];
  expect(twoStepChallengeSchema.parse(challenge)).toEqual(challenge);
});
