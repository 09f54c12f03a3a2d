import {
  collectionSchemas,
  companySchema,
  groupBy,
  indexById,
  parseDocument,
  RefusalError,
  type CollectionName,
  type CollectionRecords,
  type Company,
  type RefusalCode,
  type Unstamped,
} from "@hourtide/domain";
import {
  FieldValue,
  getFirestore,
  type CollectionReference,
  type DocumentData,
  type DocumentReference,
  type DocumentSnapshot,
  type Query,
  type Transaction,
  type WithFieldValue,
} from "firebase-admin/firestore";
import type { z } from "zod";

type SyncedCollectionName = Exclude<CollectionName, "auditEvents">;
type StoredFields<Name extends SyncedCollectionName> = WithFieldValue<
  Omit<CollectionRecords[Name], "id" | "changedAt">
>;

/** For each collection, its records by id. */
export type RecordsByCollection<Names extends CollectionName> = {
  [Name in Names]: Map<string, CollectionRecords[Name]>;
};

export function parseSnapshot<T>(schema: z.ZodType<T>, snapshot: DocumentSnapshot): T {
  return parseDocument(schema, snapshot.id, snapshot.data() ?? {});
}

function parseRecords<Name extends CollectionName>(
  name: Name,
  snapshots: readonly DocumentSnapshot[],
): Map<string, CollectionRecords[Name]> {
  return indexById(snapshots.map((snapshot) => parseSnapshot(collectionSchemas[name], snapshot)));
}

function toStampedFields({ id, ...fields }: { id: string }): DocumentData {
  return { ...fields, changedAt: FieldValue.serverTimestamp() };
}

/** Typed reads of one company's documents. */
export class CompanyReader {
  readonly companyReference: DocumentReference;

  constructor(
    readonly companyId: string,
    private readonly readTransaction?: Transaction,
  ) {
    this.companyReference = getFirestore().collection("companies").doc(companyId);
  }

  getCollection(name: CollectionName): CollectionReference {
    return this.companyReference.collection(name);
  }

  async findCompany(): Promise<Company | undefined> {
    const [snapshot] = await this.readExistingDocuments([this.companyReference]);
    return snapshot && parseSnapshot(companySchema, snapshot);
  }

  async getCompany(): Promise<Company> {
    const company = await this.findCompany();
    if (!company) throw new RefusalError("not-found");
    return company;
  }

  /**
   * Reads from several collections in one round trip. Parallel `findMany` calls take two at the
   * start of a transaction, because the SDK holds back every other read until the first returns.
   */
  async findInCollections<Names extends CollectionName>(
    idsByCollection: Record<Names, readonly string[]>,
  ): Promise<RecordsByCollection<Names>> {
    const names = Object.keys(idsByCollection) as Names[];
    const snapshots = await this.readExistingDocuments(
      names.flatMap((name) => this.getReferences(name, idsByCollection[name])),
    );
    const snapshotsByName = groupBy(snapshots, ({ ref }) => ref.parent.id);
    return Object.fromEntries(
      names.map((name) => [name, parseRecords(name, snapshotsByName.get(name) ?? [])]),
    ) as RecordsByCollection<Names>;
  }

  /** Returns the records that exist, by id. */
  async findMany<Name extends CollectionName>(
    name: Name,
    ids: readonly string[],
  ): Promise<Map<string, CollectionRecords[Name]>> {
    return parseRecords(name, await this.readExistingDocuments(this.getReferences(name, ids)));
  }

  async find<Name extends CollectionName>(
    name: Name,
    id: string,
  ): Promise<CollectionRecords[Name] | undefined> {
    return (await this.findMany(name, [id])).get(id);
  }

  /** @throws RefusalError with `missingCode` if the record does not exist. */
  async get<Name extends CollectionName>(
    name: Name,
    id: string,
    missingCode: RefusalCode = "not-found",
  ): Promise<CollectionRecords[Name]> {
    const record = await this.find(name, id);
    if (!record) throw new RefusalError(missingCode);
    return record;
  }

  async list<Name extends CollectionName>(
    name: Name,
    buildQuery: (query: Query) => Query = (query) => query,
  ): Promise<CollectionRecords[Name][]> {
    const query = buildQuery(this.getCollection(name));
    const snapshot = await (this.readTransaction ? this.readTransaction.get(query) : query.get());
    return snapshot.docs.map((document) => parseSnapshot(collectionSchemas[name], document));
  }

  private getReferences(name: CollectionName, ids: readonly string[]): DocumentReference[] {
    return [...new Set(ids)].map((id) => this.getCollection(name).doc(id));
  }

  private async readExistingDocuments(
    references: DocumentReference[],
  ): Promise<DocumentSnapshot[]> {
    if (references.length === 0) return [];
    const snapshots = await (this.readTransaction ?? getFirestore()).getAll(...references);
    return snapshots.filter(({ exists }) => exists);
  }
}

/** Reads and writes of one company in one transaction. Every write sets `changedAt`. */
export class CompanyTransaction extends CompanyReader {
  constructor(
    companyId: string,
    readonly transaction: Transaction,
  ) {
    super(companyId, transaction);
  }

  saveCompany(company: Unstamped<Company>): void {
    this.transaction.set(this.companyReference, toStampedFields(company));
  }

  save<Name extends SyncedCollectionName>(
    name: Name,
    record: { id: string } & StoredFields<Name>,
  ): void {
    this.transaction.set(this.getCollection(name).doc(record.id), toStampedFields(record));
  }

  update<Name extends SyncedCollectionName>(
    name: Name,
    id: string,
    fields: Partial<StoredFields<Name>>,
  ): void {
    this.transaction.update(this.getCollection(name).doc(id), {
      ...fields,
      changedAt: FieldValue.serverTimestamp(),
    });
  }
}

/** `run` is retried on contention, so it must have no effect outside `store`. Reads come first. */
export function runCompanyTransaction<T>(
  companyId: string,
  run: (store: CompanyTransaction) => Promise<T>,
): Promise<T> {
  return getFirestore().runTransaction((transaction) =>
    run(new CompanyTransaction(companyId, transaction)),
  );
}
