import {
  getProjectKey,
  type OperationReply,
  type Membership,
  type PersonReference,
  type ProjectImport,
} from "@hourtide/domain";
import type { PlainHoursRow } from "../reading/fileReader.worker";
import type { ItemResult } from "./sendBatches";

/** Someone whom the file names, with their entries. */
export interface FilePerson extends PersonReference {
  key: string;
  rows: PlainHoursRow[];
}

export interface MatchedPerson extends FilePerson {
  /** Null leaves the person's entries out. */
  match: Membership | "new" | null;
}

/** An entry of the file with the person whom it is imported for. */
export interface AssignedEntry extends Pick<PlainHoursRow, "date" | "hundredths"> {
  source: PlainHoursRow;
  userId: string;
  ownerName: string;
}

export type EntryResult = ItemResult<
  AssignedEntry,
  OperationReply<"importHours">["outcomes"][number]
>;

export function listEntries(
  results: readonly EntryResult[],
  action: "add" | "keep",
): AssignedEntry[] {
  return results.filter(({ outcome }) => outcome.action === action).map(({ item }) => item);
}

export function assignEntries(
  people: readonly MatchedPerson[],
  getNewUserId: (email: string) => string | null | undefined,
): AssignedEntry[] {
  return people.flatMap(({ match, email, displayName, rows }) => {
    const userId = match === "new" ? getNewUserId(email) : match?.userId;
    if (!match || !userId) return [];
    const ownerName = match === "new" ? displayName || email : match.displayName;
    return rows.map((source) => ({
      source,
      userId,
      ownerName,
      date: source.date,
      hundredths: source.hundredths,
    }));
  });
}

export interface KeyedProject {
  key: string;
  project: ProjectImport;
}

export function listDistinctProjects(entries: readonly AssignedEntry[]): KeyedProject[] {
  const rowsByNames = new Map(
    entries.map(({ source }) => [`${source.accountName}\n${source.projectName}`, source]),
  );
  return [...rowsByNames.values()].map(({ accountName, projectName }) => ({
    key: getProjectKey(accountName, projectName),
    project: { accountName, projectName, active: null },
  }));
}
