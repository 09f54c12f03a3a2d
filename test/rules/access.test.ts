import { collectionSchemas } from "@hourtide/domain";
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from "firebase/firestore/lite";
import { randomUUID } from "node:crypto";
import { beforeAll, describe, expect, test } from "vitest";
import { listCollectionNamesInSource } from "../production/sourceQueries";
import * as fixtures from "./fixtures";
import { buildMember, COMPANY_ID, connectAs, MIN_AUTH_TIME, seedCompany } from "./fixtures";
import {
  connectWithToken,
  isAllowed,
  loadRules,
  rules,
  seedDocuments,
  toClientData,
} from "./rulesEnvironment";

/** The callers who would have access to the owner's records if `companyId` or `claims` allowed. */
function listRefusedCallers(description: string, companyId: string, claims = {}) {
  return ["owner", "supervisor", "administrator"].map((userId) => ({
    name: `${userId}, ${description}`,
    role: userId === "owner" ? "refused owner" : "none",
    companyId,
    firestore: connectAs(userId, claims),
  }));
}

const CALLERS = [
  { name: "owner", role: "owner", firestore: connectAs("owner") },
  { name: "colleague", role: "member", firestore: connectAs("colleague") },
  { name: "supervisor", role: "supervisor", firestore: connectAs("supervisor") },
  { name: "another supervisor", role: "member", firestore: connectAs("other-supervisor") },
  { name: "administrator", role: "administrator", firestore: connectAs("administrator") },
  { name: "administrator of another company", role: "none", firestore: connectAs("outsider") },
  { name: "signed out", role: "none", firestore: connectWithToken() },
  {
    name: "owner, with two-step",
    role: "owner",
    companyId: "two-step",
    firestore: connectAs("owner", { twoStep: true }),
  },
  ...listRefusedCallers("password only", "two-step"),
  ...listRefusedCallers("deactivated", "deactivated"),
  ...listRefusedCallers("before minAuthTime", COMPANY_ID, { auth_time: MIN_AUTH_TIME - 1 }),
  ...listRefusedCallers("with a code from before minAuthTime", COMPANY_ID, {
    codeTime: MIN_AUTH_TIME - 1,
  }),
];

const OWNER = ["owner"];
const SIGNED_IN_OWNER = ["owner", "refused owner"];
const ADMINISTRATOR = ["administrator"];
const REVIEWERS = ["supervisor", "administrator"];
const MEMBERS = [...OWNER, ...REVIEWERS, "member"];

const SHARED = { get: MEMBERS, list: MEMBERS, listAll: MEMBERS };
const PRIVATE = { get: OWNER, list: OWNER };
const REVIEWED = {
  get: [...OWNER, ...REVIEWERS],
  list: [...OWNER, ...REVIEWERS],
  listAll: ADMINISTRATOR,
};
const OWNER_WRITES = { create: OWNER, update: OWNER };

/** Names the owner, so that a rule which trusted `userId` or the document id would admit them. */
const serverRecord = { id: "owner", userId: "owner" };

// Columns: collection path, a record in it, and the roles that each operation admits. `~` is the
// company. "list" filters on the owner's `userId` where the record has one, and "listAll" does not.
const ACCESS_TABLE = [
  ["users", { id: "owner", email: "owner@example.test" }, { get: SIGNED_IN_OWNER }],
  ["twoStepChallenges", serverRecord, {}],
  ["passwordTokens", serverRecord, {}],
  ["rateLimits", serverRecord, {}],
  ["companies", { ...fixtures.company, id: null }, { get: MEMBERS }],
  [
    "~/memberships",
    fixtures.owner,
    {
      ...REVIEWED,
      get: [...SIGNED_IN_OWNER, ...REVIEWERS],
      list: [...SIGNED_IN_OWNER, ...ADMINISTRATOR],
    },
  ],
  ["~/accounts", fixtures.account, SHARED],
  ["~/projects", fixtures.project, SHARED],
  ["~/periods", fixtures.period, SHARED],
  ["~/leaveTypes", fixtures.leaveType, SHARED],
  ["~/companyHolidays", fixtures.companyHoliday, SHARED],
  ["~/timeEntries", fixtures.entry, { ...REVIEWED, ...OWNER_WRITES }],
  ["~/timesheets", fixtures.timesheet, REVIEWED],
  [
    `~/timesheets/${fixtures.timesheet.id}/events`,
    { id: "1" },
    { ...REVIEWED, listAll: REVIEWED.list },
  ],
  ["~/leaveRequests", fixtures.leaveRequest, REVIEWED],
  ["~/personalHolidays", fixtures.personalHoliday, { ...PRIVATE, ...OWNER_WRITES }],
  ["~/notifications", { ...fixtures.notification, read: true }, { ...PRIVATE, update: OWNER }],
  [
    "~/auditEvents",
    serverRecord,
    { get: ADMINISTRATOR, list: ADMINISTRATOR, listAll: ADMINISTRATOR },
  ],
  ["~/reminderRuns", serverRecord, {}],
];

function resolvePaths(pathPattern: string, record, companyId: string) {
  const collectionPath = pathPattern.replace("~", `companies/${companyId}`);
  return { collectionPath, documentPath: `${collectionPath}/${record.id ?? companyId}` };
}

async function listAllowedOperations({ firestore, companyId = COMPANY_ID }, pathPattern, record) {
  const { collectionPath, documentPath } = resolvePaths(pathPattern, record, companyId);
  const records = collection(firestore, collectionPath);
  const reference = doc(firestore, documentPath);
  const requests = Object.entries({
    get: getDoc(reference),
    list: getDocs(record.userId ? query(records, where("userId", "==", record.userId)) : records),
    listAll: getDocs(records),
    create: setDoc(doc(records, randomUUID()), toClientData(record)),
    update: updateDoc(reference, { changedAt: serverTimestamp() }),
    delete: deleteDoc(reference),
  });
  const results = await Promise.all(requests.map(([, request]) => isAllowed(request)));
  return requests.filter((_, index) => results[index]).map(([operation]) => operation);
}

beforeAll(async () => {
  await loadRules();
  const membershipFieldsByCompany = {
    [COMPANY_ID]: {},
    "two-step": { requireTwoStep: true },
    deactivated: { active: false },
  };
  for (const [companyId, membershipFields] of Object.entries(membershipFieldsByCompany)) {
    const documents = ACCESS_TABLE.map(([pathPattern, record]) => [
      resolvePaths(pathPattern, record, companyId).documentPath,
      record,
    ]);
    await seedDocuments(Object.fromEntries(documents));
    await seedCompany(companyId, membershipFields);
  }
  const outsider = buildMember("outsider", { role: "supervisor", isAdministrator: true });
  await seedDocuments({ "companies/other/memberships/outsider": outsider });
});

describe.each(ACCESS_TABLE)("%s", (pathPattern, record, rolesByOperation) => {
  test.each(CALLERS)("allows only the table's operations to $name", async (caller) => {
    const expected = Object.keys(rolesByOperation).filter((operation) =>
      rolesByOperation[operation].includes(caller.role),
    );

    const allowed = await listAllowedOperations(caller, pathPattern, record);

    expect(new Set(allowed)).toEqual(new Set(expected));
  });
});

test("every collection in the domain, the rules or the source has a row", () => {
  const namesInRules = [...rules.matchAll(/match \S*\/(\w+)\/\{\w+\} /g)].map(([, name]) => name);
  const expected = [
    ...Object.keys(collectionSchemas),
    ...namesInRules,
    ...listCollectionNamesInSource(),
  ];

  const namesInTable = ACCESS_TABLE.map(([pathPattern]) => pathPattern.split("/").at(-1));

  expect(new Set(namesInTable)).toEqual(new Set(expected));
});
