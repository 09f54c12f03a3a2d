import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { deleteField, doc, serverTimestamp, Timestamp, updateDoc } from "firebase/firestore/lite";
import { beforeAll, beforeEach, test } from "vitest";
import { COMPANY_PATH, connectAs, notification, seedCompany, seedRecords } from "./fixtures";
import { loadRules } from "./rulesEnvironment";

const reference = doc(connectAs("owner"), COMPANY_PATH, "notifications", notification.id);

function markRead(fields = {}) {
  return updateDoc(reference, { read: true, changedAt: serverTimestamp(), ...fields });
}

beforeAll(async () => {
  await loadRules();
  await seedCompany();
});
beforeEach(() => seedRecords("notifications", notification));

test("the recipient marks a notification read", () => assertSucceeds(markRead()));

test("marking it read again is accepted", async () => {
  await markRead();
  await assertSucceeds(markRead());
});

test("marking it read without a new changedAt is refused, as other devices would miss it", () =>
  assertFails(updateDoc(reference, { read: true })));

test.each([
  ["marks it unread", { read: false }],
  ["sets read to text", { read: "true" }],
  ["forges changedAt", { changedAt: Timestamp.fromMillis(0) }],
  ["changes another field", { kind: "timesheet_approved" }],
  ["changes the recipient", { userId: "colleague" }],
  ["adds a field", { pinned: true }],
  ["removes a field", { comment: deleteField() }],
])("an update that %s is refused", (_, fields) => assertFails(markRead(fields)));
