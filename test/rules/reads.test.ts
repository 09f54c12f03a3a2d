import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import {
  collection,
  collectionGroup,
  doc,
  getDoc,
  getDocs,
  query,
  where,
} from "firebase/firestore/lite";
import { beforeAll, beforeEach, describe, expect, test } from "vitest";
import {
  COMPANY_PATH,
  connectAs,
  entry,
  owner,
  seedCompany,
  seedRecords,
  supervisor,
} from "./fixtures";
import { connectWithToken, loadRules } from "./rulesEnvironment";

function getDocumentAs(userId: string, path: string) {
  return getDoc(doc(connectAs(userId), `${COMPANY_PATH}/${path}`));
}

function queryAs(userId: string, collectionName: string, constraint) {
  return getDocs(query(collection(connectAs(userId), COMPANY_PATH, collectionName), constraint));
}

function queryMemberships(firestore, ...constraints) {
  return getDocs(query(collectionGroup(firestore, "memberships"), ...constraints));
}

beforeAll(async () => {
  await loadRules();
  await seedCompany("two-step", { requireTwoStep: true });
  await seedCompany("deactivated", { active: false });
  await seedRecords("timeEntries", entry);
});
beforeEach(() => seedCompany());

describe("memberships across companies", () => {
  const ownerFilter = where("userId", "==", "owner");

  test("a password alone lists one's own, ended and two-step ones included", async () => {
    const { docs } = await queryMemberships(connectAs("owner"), ownerFilter);
    const companyIds = docs.map((snapshot) => snapshot.get("companyId"));
    expect(companyIds).toEqual(["deactivated", "standard", "two-step"]);
  });

  test("an administrator cannot list a member's other companies", () =>
    assertFails(queryMemberships(connectAs("administrator"), ownerFilter)));

  test("a signed-out caller cannot list them", () =>
    assertFails(queryMemberships(connectWithToken(), ownerFilter)));

  test("nobody can list them without a filter", () =>
    assertFails(queryMemberships(connectAs("administrator"))));
});

describe("a supervisor", () => {
  const teamFilter = where("supervisorId", "==", "supervisor");

  test("lists their own team", () =>
    assertSucceeds(queryAs("supervisor", "memberships", teamFilter)));

  test("cannot list another team", () =>
    assertFails(queryAs("other-supervisor", "memberships", teamFilter)));

  test("queries the records of several team members at once", () =>
    assertSucceeds(
      queryAs("supervisor", "timeEntries", where("userId", "in", ["owner", "colleague"])),
    ));

  test("cannot include someone outside the team in that query", () =>
    assertFails(
      queryAs("supervisor", "timeEntries", where("userId", "in", ["owner", "administrator"])),
    ));

  test("loses access to a moved member, and the new supervisor gains it", async () => {
    await seedRecords("memberships", { ...owner, supervisorId: "other-supervisor" });
    await assertFails(getDocumentAs("supervisor", `timeEntries/${entry.id}`));
    await assertSucceeds(getDocumentAs("other-supervisor", `timeEntries/${entry.id}`));
  });

  test("loses access with the role, although members still name them", async () => {
    await seedRecords("memberships", { ...supervisor, role: "employee" });
    await assertFails(getDocumentAs("supervisor", `timeEntries/${entry.id}`));
  });
});

describe("an absent document", () => {
  const ABSENT_PATHS = [
    "timeEntries/absent",
    "personalHolidays/absent",
    "leaveRequests/absent",
    "timesheets/owner_absent",
  ];

  test.each(ABSENT_PATHS)("%s reads as absent for a member", async (path) => {
    expect((await getDocumentAs("owner", path)).exists()).toBe(false);
  });

  test.each(ABSENT_PATHS)("%s is denied to a non-member", (path) =>
    assertFails(getDocumentAs("outsider", path)),
  );

  test("a timesheet reads as absent for the owner's supervisor", () =>
    assertSucceeds(getDocumentAs("supervisor", "timesheets/owner_absent")));

  test("a timesheet is denied to a colleague, who would learn that it is open", () =>
    assertFails(getDocumentAs("colleague", "timesheets/owner_absent")));
});

test.each([false, "true", 1])(
  "a twoStep claim of %j does not satisfy a two-step company",
  (twoStep) => assertFails(getDoc(doc(connectAs("owner", { twoStep }), "companies/two-step"))),
);
