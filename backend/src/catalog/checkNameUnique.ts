import { getMatchKey, RefusalError } from "@hourtide/domain";

interface NamedRecord {
  id: string;
  name: string;
}

/** Compares names as an import does, so that a name in a file means one record. */
export function checkNameUnique(record: NamedRecord, storedRecords: readonly NamedRecord[]): void {
  const key = getMatchKey(record.name);
  if (storedRecords.some(({ id, name }) => id !== record.id && getMatchKey(name) === key)) {
    throw new RefusalError("name-taken");
  }
}
