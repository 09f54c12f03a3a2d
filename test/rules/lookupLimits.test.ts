// Production denies a request whose rules look up more than 10 documents (20 for a batch). The
// emulator does not, so these tests count the paths in its coverage report.
import {
  collection,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
  writeBatch,
} from "firebase/firestore/lite";
import { beforeAll, beforeEach, expect, test } from "vitest";
import { getLoopbackUrl } from "../../dev/addresses";
import { ports } from "../support/environment";
import {
  COMPANY_PATH,
  connectAs,
  entry,
  notification,
  periods,
  personalHoliday,
  seedCompany,
  seedRecords,
  timesheet,
} from "./fixtures";
import { loadRules, projectId, toClientData } from "./rulesEnvironment";

const nextPeriod = periods[2];
const ownerFirestore = connectAs("owner");
const supervisorFirestore = connectAs("supervisor");

function listEvaluatedPaths({ values = [], children = [] }) {
  const paths = values.flatMap(({ value }) =>
    value.pathValue ? JSON.stringify(value.pathValue) : [],
  );
  return [...paths, ...children.flatMap(listEvaluatedPaths)];
}

/** Counts the distinct documents that the rules have named since they were loaded. */
async function countLookups() {
  const projectUrl = `${getLoopbackUrl(ports.firestore)}/emulator/v1/projects/${projectId}`;
  const { report } = await (await fetch(`${projectUrl}:ruleCoverage`)).json();
  return new Set(report.flatMap(listEvaluatedPaths)).size;
}

beforeAll(async () => {
  await seedCompany();
  await seedRecords("periods", nextPeriod);
  await seedRecords("timesheets", timesheet, { ...timesheet, id: `owner_${nextPeriod.id}` });
  await seedRecords("timeEntries", entry);
});
beforeEach(loadRules);

test.each(["timeEntries", "timesheets", "leaveRequests"])(
  "a supervisor's query of a member's %s looks up 2 documents",
  async (collectionName) => {
    const records = collection(supervisorFirestore, COMPANY_PATH, collectionName);
    await getDocs(query(records, where("userId", "==", "owner")));
    expect(await countLookups()).toBe(2);
  },
);

test.each([
  "accounts",
  "auditEvents",
  "companyHolidays",
  "leaveRequests",
  "leaveTypes",
  "memberships",
  "periods",
  "projects",
  "timeEntries",
  "timesheets",
])("an administrator's query of all %s looks up 1 document", async (collectionName) => {
  await getDocs(collection(connectAs("administrator"), COMPANY_PATH, collectionName));
  expect(await countLookups()).toBe(1);
});

test("listing a team of any size looks up 1 document", async () => {
  const memberships = collection(supervisorFirestore, COMPANY_PATH, "memberships");
  await getDocs(query(memberships, where("supervisorId", "==", "supervisor")));
  expect(await countLookups()).toBe(1);
});

test("reading a team member's timesheet and its events looks up 2 documents", async () => {
  const reference = doc(supervisorFirestore, COMPANY_PATH, "timesheets", timesheet.id);
  await getDoc(reference);
  await getDocs(collection(reference, "events"));
  expect(await countLookups()).toBe(2);
});

test("moving an entry between two stored timesheets looks up 5 documents", async () => {
  await updateDoc(doc(ownerFirestore, COMPANY_PATH, "timeEntries", entry.id), {
    periodId: nextPeriod.id,
    date: nextPeriod.startDate,
    changedAt: serverTimestamp(),
  });
  expect(await countLookups()).toBe(5);
});

test("saving a personal holiday looks up 1 document", async () => {
  const reference = doc(ownerFirestore, COMPANY_PATH, "personalHolidays", personalHoliday.id);
  await setDoc(reference, toClientData(personalHoliday));
  expect(await countLookups()).toBe(1);
});

test("marking 30 notifications read in one batch looks up 1 document", async () => {
  const notifications = Array.from({ length: 30 }, (_, index) => ({
    ...notification,
    id: `n${index}`,
  }));
  await seedRecords("notifications", ...notifications);
  const batch = writeBatch(ownerFirestore);
  for (const { id } of notifications) {
    const reference = doc(ownerFirestore, COMPANY_PATH, "notifications", id);
    batch.update(reference, { read: true, changedAt: serverTimestamp() });
  }
  await batch.commit();
  expect(await countLookups()).toBe(1);
});
