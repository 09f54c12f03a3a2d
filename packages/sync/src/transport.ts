import type {
  AccessRefusal,
  CollectionRecords,
  Company,
  EntryInput,
  PersonalHolidayInput,
} from "@hourtide/domain";

/** The record type of each collection in the local copy. `company` holds one record. */
export type CopyRecords = Omit<CollectionRecords, "memberships" | "auditEvents"> & {
  company: Company;
};
export type CopyName = keyof CopyRecords;

export interface ChangeQuery<Name extends CopyName> {
  companyId: string;
  collectionName: Name;
  /** The earliest `changedAt` to deliver. 0 requests every record. */
  changedSince: number;
}

/** Security rules give no reason for "denied". */
export type WriteResult = "accepted" | "denied";

export interface EntryWrite {
  entry: EntryInput;
  periodId: string;
  /** The stored version's period. Null creates the entry, which is denied if it exists. */
  storedPeriodId: string | null;
}

/** The server, as one user. Every promise settles within a timeout and rejects with RefusalError. */
export interface Transport {
  /**
   * Calls `onRecords` with every match once the server has answered, then with each later change.
   * `onError` ends the subscription. Returns the unsubscribe function.
   */
  watchChanges<Name extends CopyName>(
    query: ChangeQuery<Name>,
    onRecords: (records: CopyRecords[Name][]) => void,
    onError: (error: unknown) => void,
  ): () => void;
  fetchRecord<Name extends keyof CollectionRecords>(
    companyId: string,
    collectionName: Name,
    id: string,
  ): Promise<CollectionRecords[Name] | null>;
  fetchAccessRefusal(companyId: string): Promise<AccessRefusal | null>;
  fetchServerTime(companyId: string): Promise<number>;
  /** Concurrent writes reach the server in call order. */
  writeEntry(companyId: string, write: EntryWrite): Promise<WriteResult>;
  writeHoliday(companyId: string, holiday: PersonalHolidayInput): Promise<WriteResult>;
  writeReadMark(companyId: string, notificationId: string): Promise<WriteResult>;
  saveMemberEntry(companyId: string, entry: EntryInput): Promise<void>;
  /** Drops the current connections and opens new ones without back-off. */
  reconnect(): void;
}
