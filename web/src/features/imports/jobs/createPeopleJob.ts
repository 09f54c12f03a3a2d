import {
  IMPORT_ROW_LIMITS,
  MAX_INVITATION_COUNT,
  planPeopleImport,
  REFUSAL_MESSAGES,
  resolveSupervisors,
  splitIntoChunks,
  type Membership,
  type OperationReply,
  type PeopleImportState,
  type PersonFileRow,
  type PersonImport,
  type ResolvedPersonRow,
} from "@hourtide/domain";
import type { ReadResult } from "@hourtide/files";
import { formatCount, formatQuantity } from "../../../ui/formatCount";
import type { ImportJob, ImportTarget, ProgressListener } from "./importJob";
import {
  createLine,
  createOutcomeLine,
  createProblemLines,
  type ImportReport,
  type ReportLine,
} from "./importReport";
import { pairOutcomes, sendBatches, type ItemResult } from "./sendBatches";

type PersonResult<Item = ResolvedPersonRow> = ItemResult<
  Item,
  OperationReply<"importPeople">["outcomes"][number]
>;

export function sendPeople<Item extends { person: PersonImport }>(
  { client, ...request }: ImportTarget,
  items: readonly Item[],
  onProgress: ProgressListener,
  label = "Importing people",
): Promise<PersonResult<Item>[]> {
  return sendBatches(label, splitIntoChunks(items, IMPORT_ROW_LIMITS.people), onProgress, (batch) =>
    client.callOperation("importPeople", { ...request, people: batch.map(({ person }) => person) }),
  );
}

/**
 * Orders the requests so that none depends on a later one: supervisors exist before their teams
 * refer to them, and lose the role only after their teams have moved.
 */
async function sendInDependencyOrder(
  target: ImportTarget,
  rows: readonly ResolvedPersonRow[],
  membersByEmail: ReadonlyMap<string, Membership>,
  onProgress: ProgressListener,
): Promise<PersonResult[]> {
  if (rows.length <= IMPORT_ROW_LIMITS.people) return sendPeople(target, rows, onProgress);

  const wasSupervisor = ({ person }: ResolvedPersonRow): boolean =>
    membersByEmail.get(person.email)?.role === "supervisor";
  const isDemoted = (row: ResolvedPersonRow): boolean =>
    row.person.role === "employee" && wasSupervisor(row);
  const newSupervisors = rows
    .filter((row) => row.person.role === "supervisor" && !wasSupervisor(row))
    .map(({ person }) => ({ person: { ...person, supervisorEmail: null } }));
  const earlyResults = await sendPeople(
    target,
    newSupervisors,
    onProgress,
    "Importing supervisors",
  );
  const earlyOutcomes = new Map(
    earlyResults.map(({ item, outcome }) => [item.person.email, outcome]),
  );

  const orderedRows = [...rows.filter((row) => !isDemoted(row)), ...rows.filter(isDemoted)];
  return (await sendPeople(target, orderedRows, onProgress)).map(({ item, outcome }) => {
    const earlyOutcome = earlyOutcomes.get(item.person.email);
    return { item, outcome: earlyOutcome?.userId && outcome.userId ? earlyOutcome : outcome };
  });
}

async function invitePeople(
  { client, companyId }: ImportTarget,
  results: readonly PersonResult[],
  onProgress: ProgressListener,
): Promise<ImportReport> {
  const invitees = results.flatMap(({ item, outcome: { userId } }) =>
    userId ? { ...item, userId } : [],
  );
  const batches = splitIntoChunks(invitees, MAX_INVITATION_COUNT);
  const invitations = await sendBatches(
    "Sending invitations",
    batches,
    onProgress,
    async (batch) => {
      const userIds = batch.map(({ userId }) => userId);
      return {
        outcomes: (await client.callOperation("sendInvitations", { companyId, userIds })).results,
      };
    },
  );
  const lines = invitations.flatMap(({ item: { row, person }, outcome: { refusal } }) => {
    if (!refusal) return [];
    const detail = `Not invited. ${REFUSAL_MESSAGES[refusal]}`;
    return createLine({ action: "notice", row, title: person.email, detail });
  });
  const sentCount = invitations.length - lines.length;
  const sentFact = { label: "Invitations sent", value: formatCount(sentCount) };
  return { lines, facts: invitations.length > 0 ? [sentFact] : [] };
}

export function createPeopleJob(
  target: ImportTarget,
  { rows, problems, layout }: ReadResult<PersonFileRow>,
  state: Omit<PeopleImportState, "members"> & { members: readonly Membership[] },
): ImportJob {
  const membersByEmail = new Map(state.members.map((member) => [member.email, member]));
  const resolvedRows = resolveSupervisors(rows, state.members);
  const plannedRows = resolvedRows.filter(({ refusal }) => !refusal);
  const plan = planPeopleImport(
    plannedRows.map(({ person }) => person),
    state,
  );
  const previewResults = [
    ...resolvedRows.flatMap((item) => (item.refusal ? { item, outcome: item.refusal } : [])),
    ...pairOutcomes(
      plannedRows,
      plan.map(({ outcome }) => outcome),
    ),
  ];
  const refusedResults = previewResults.filter(({ outcome }) => outcome.action === "refuse");
  const acceptedRows = previewResults.flatMap(({ item, outcome }) =>
    outcome.action === "refuse" ? [] : item,
  );

  function isUninvited({ person }: ResolvedPersonRow): boolean {
    const member = membersByEmail.get(person.email);
    return !member || (member.invitedAt === null && !member.isAdministrator);
  }

  function buildLines(results: readonly ItemResult<ResolvedPersonRow>[]): ReportLine[] {
    const lines = results.map(({ item: { row, person }, outcome }) => {
      const title =
        person.displayName ?? membersByEmail.get(person.email)?.displayName ?? "No name";
      return createOutcomeLine(outcome, layout, { row, title, subtitle: person.email });
    });
    return [...createProblemLines(problems), ...lines];
  }

  const uninvitedCount = acceptedRows.filter(isUninvited).length;
  const option = {
    label: `Email an invitation to ${formatQuantity(uninvitedCount, "person", "people")}`,
    hint: "Otherwise nobody gets an email. You can invite them later from People.",
  };
  return {
    option: uninvitedCount > 0 ? option : undefined,
    preview: async () => ({ lines: buildLines(previewResults), facts: [] }),
    run: async (onProgress, shouldInvite) => {
      const results = await sendInDependencyOrder(target, acceptedRows, membersByEmail, onProgress);
      const invitees = results.filter(({ item }) => shouldInvite && isUninvited(item));
      const { lines, facts } = await invitePeople(target, invitees, onProgress);
      return { lines: [...buildLines([...refusedResults, ...results]), ...lines], facts };
    },
  };
}
