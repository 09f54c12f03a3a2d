import type { IsoDate } from "@hourtide/domain";
import type { RecordStore } from "../storage/recordStore";
import { COPY_PREFIX } from "../storage/userStorage";
import { selectCollection, type SyncState, type SyncStore } from "../syncState";
import type { CopyName } from "../transport";
import { CollectionCopy } from "./collectionCopy";
import { COPY_NAMES, getMonthKey } from "./copyLayouts";

type CompanyCopy<Names extends CopyName = CopyName> = { [Name in Names]?: CollectionCopy<Name> };

/** No figure depends on notifications, and entries are checked by month. */
const FIGURE_INPUT_NAMES = COPY_NAMES.filter(
  (name) => name !== "notifications" && name !== "timeEntries",
);

/** Whether any of `collectionNames` lacks records because a stored shard could not be read. */
export function selectIsDamaged(
  state: SyncState,
  companyId: string,
  collectionNames = COPY_NAMES,
): boolean {
  return collectionNames.some((name) => selectCollection(state, companyId, name).isDamaged);
}

/**
 * Whether balances, expected hours and statuses can be computed: the first download of every
 * collection has completed, and no damaged shard of their inputs is waiting to be fetched again.
 */
export function selectIsDownloaded(state: SyncState, companyId: string): boolean {
  return (
    selectCollection(state, companyId, "company").records.length > 0 &&
    COPY_NAMES.every((name) => selectCollection(state, companyId, name).isDownloaded) &&
    !selectIsDamaged(state, companyId, FIGURE_INPUT_NAMES)
  );
}

/** One user's confirmed records, by company and collection. Publishes them to `store`. */
export class LocalCopy {
  private readonly companies = new Map<string, CompanyCopy>();

  constructor(
    private readonly store: SyncStore,
    private readonly records: RecordStore,
    private readonly storedKeys: readonly string[],
    private readonly onDamage: (companyId: string, collectionName: CopyName) => void,
  ) {}

  getCollection<Name extends CopyName>(
    companyId: string,
    collectionName: Name,
  ): CollectionCopy<Name> {
    const company = this.companies.get(companyId) ?? {};
    this.companies.set(companyId, company);
    const collections: CompanyCopy<Name> = company;
    return (collections[collectionName] ??= new CollectionCopy({
      collectionName,
      records: this.records,
      keyPrefix: `${COPY_PREFIX}${companyId}/${collectionName}/`,
      storedKeys: this.storedKeys,
      onDamage: () => this.onDamage(companyId, collectionName),
      onChange: (snapshot) =>
        this.store.setState(({ copies }) => ({
          copies: { ...copies, [companyId]: { ...copies[companyId], [collectionName]: snapshot } },
        })),
    }));
  }

  /** Loads every collection, but of the entries only the months of `entryDates`. */
  async loadCompany(companyId: string, entryDates: readonly IsoDate[]): Promise<void> {
    await Promise.all(
      COPY_NAMES.map((name) =>
        name === "timeEntries"
          ? this.loadEntryMonths(companyId, entryDates)
          : this.getCollection(companyId, name).loadShards(),
      ),
    );
  }

  loadEntryMonths(companyId: string, dates: readonly IsoDate[]): Promise<void> {
    return this.getCollection(companyId, "timeEntries").loadShards(dates.map(getMonthKey));
  }

  async clearCompany(companyId: string): Promise<void> {
    await Promise.all(COPY_NAMES.map((name) => this.getCollection(companyId, name).clear()));
  }
}
