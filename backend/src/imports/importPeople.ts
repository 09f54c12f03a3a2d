import {
  getDateInZone,
  isWrittenOutcome,
  planPeopleImport,
  splitIntoChunks,
  userSchema,
  type IsoDate,
  type LeaveRequest,
  type Membership,
  type OperationReply,
  type ParsedRequest,
  type PersonImport,
  type User,
} from "@hourtide/domain";
import { getFirestore, type Transaction } from "firebase-admin/firestore";
import { recordAuditEvent } from "../audit/auditLog";
import { createUser } from "../auth/users";
import { createMembership } from "../people/createMembership";
import { parseSnapshot, runCompanyTransaction, type CompanyReader } from "../platform/companyStore";
import type { MemberContext } from "../platform/handlers";
import { MAX_IN_FILTER_VALUES } from "../platform/queryLimits";
import { hasLockedTimesheet } from "../timesheets/hasLockedTimesheet";
import { loadRelatedMembers } from "./loadRelatedMembers";

async function findUsersByEmail(
  transaction: Transaction,
  emails: readonly string[],
): Promise<Map<string, User>> {
  const snapshots = await Promise.all(
    splitIntoChunks(emails, MAX_IN_FILTER_VALUES).map((chunk) =>
      transaction.get(getFirestore().collection("users").where("email", "in", chunk)),
    ),
  );
  const users = snapshots.flatMap(({ docs }) =>
    docs.map((document) => parseSnapshot(userSchema, document)),
  );
  return new Map(users.map((user) => [user.email, user]));
}

/** Returns the leave requests of the members whom `rows` give an opening balance. */
async function loadLeaveRequests(
  reader: CompanyReader,
  rows: readonly PersonImport[],
  members: readonly Membership[],
): Promise<LeaveRequest[]> {
  const emails = new Set(
    rows.filter((row) => row.openingBalances.length > 0).map((row) => row.email),
  );
  const userIds = members.filter(({ email }) => emails.has(email)).map(({ userId }) => userId);
  const chunks = await Promise.all(
    splitIntoChunks(userIds, MAX_IN_FILTER_VALUES).map((chunk) =>
      reader.list("leaveRequests", (query) => query.where("userId", "in", chunk)),
    ),
  );
  return chunks.flat();
}

/** Checks only the members whose past `rows` could change: those added `today` and given hours. */
async function loadLockedUserIds(
  reader: CompanyReader,
  rows: readonly PersonImport[],
  members: readonly Membership[],
  today: IsoDate,
): Promise<string[]> {
  const emails = new Set(
    rows.filter((row) => row.dailyHundredths !== null || row.schedule).map((row) => row.email),
  );
  const userIds = members
    .filter(({ addedDate, email }) => addedDate === today && emails.has(email))
    .map(({ userId }) => userId);
  const lockFlags = await Promise.all(userIds.map((userId) => hasLockedTimesheet(reader, userId)));
  return userIds.filter((_userId, index) => lockFlags[index]);
}

export function importPeople(
  { companyId, sourceName, people: rows }: ParsedRequest<"importPeople">,
  context: MemberContext,
): Promise<OperationReply<"importPeople">> {
  return runCompanyTransaction(companyId, async (store) => {
    const [company, members, leaveTypes, holidays] = await Promise.all([
      store.getCompany(),
      loadRelatedMembers(store, rows),
      store.list("leaveTypes"),
      store.list("companyHolidays"),
    ]);
    const today = getDateInZone(context.clock.now(), company.timeZone);
    const plan = planPeopleImport(rows, {
      company,
      members,
      leaveTypes,
      holidays,
      leaveRequests: await loadLeaveRequests(store, rows, members),
      lockedUserIds: await loadLockedUserIds(store, rows, members, today),
      today,
    });
    const newPeople = plan
      .filter(({ outcome }) => outcome.action === "add")
      .map(({ person }) => person);
    const storedUsers = await findUsersByEmail(
      store.transaction,
      newPeople.map(({ email }) => email),
    );

    const usersByPlannedId = new Map(
      newPeople.map(({ userId, email, displayName }) => [
        userId,
        storedUsers.get(email) ?? createUser(store.transaction, email, displayName),
      ]),
    );
    const getUserId = (plannedId: string): string =>
      usersByPlannedId.get(plannedId)?.id ?? plannedId;

    for (const { person, changes } of plan.filter(({ outcome }) => isWrittenOutcome(outcome))) {
      const { userId: plannedId, supervisorId, ...otherFields } = person;
      const fields = { ...otherFields, supervisorId: supervisorId && getUserId(supervisorId) };
      const newUser = usersByPlannedId.get(plannedId);
      if (newUser)
        store.save("memberships", createMembership(company, newUser, fields, context.clock));
      else store.update("memberships", plannedId, fields);
      recordAuditEvent(store, context, {
        category: "imports",
        summary: `${newUser ? "Added" : "Changed"} ${person.displayName} from ${sourceName}`,
        changes: newUser
          ? [{ label: "Email", before: null, after: person.email }, ...changes]
          : changes,
      });
    }
    return {
      outcomes: plan.map(({ outcome, person }) => ({
        ...outcome,
        userId: outcome.action === "refuse" ? null : getUserId(person.userId),
      })),
    };
  });
}
