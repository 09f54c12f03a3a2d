import { compareKeys } from "@hourtide/domain";

/** Returns the lowest and the highest user id, in Firestore's order. */
export function getUserIdBounds(members: readonly { userId: string }[]): [string, string] {
  const userIds = members.map(({ userId }) => userId).sort(compareKeys);
  return [userIds[0] ?? "", userIds.at(-1) ?? ""];
}
