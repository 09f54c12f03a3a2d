import { addDays, getDateInZone, idSchema, membershipSchema } from "@hourtide/domain";
import { z } from "zod";
import { decodeRecord } from "./storage/recordStore";
import {
  ACTIVE_COMPANY_KEY,
  CLOCK_OFFSET_KEY,
  MEMBERSHIPS_KEY,
  TEAM_SUMMARIES_KEY,
} from "./storage/userStorage";
import type { SyncContext } from "./syncContext";
import { selectActiveMemberships } from "./syncState";
import { teamSummariesSchema } from "./teamSummaries";
import { listQueuedEntries } from "./views/localEntries";

/** Offsets from today, in days, whose months of entries are loaded at start. */
const PRELOADED_DAY_OFFSETS = [-28, 0, 14];

async function loadCompany({ store, copy, clock }: SyncContext, companyId: string): Promise<void> {
  const today = getDateInZone(clock.now(), clock.getTimeZone());
  const queuedEntries = listQueuedEntries(store.getState().queue).filter(
    (entry) => entry.companyId === companyId,
  );
  await copy.loadCompany(companyId, [
    ...PRELOADED_DAY_OFFSETS.map((offset) => addDays(today, offset)),
    ...queuedEntries.map(({ date }) => date),
  ]);
  // A refused change is shown, edited and deleted together with its confirmed version.
  const failedIds = queuedEntries.filter(({ failure }) => failure).map(({ id }) => id);
  await copy.getCollection(companyId, "timeEntries").loadRecords(failedIds);
}

/** Fills the store from the device's storage. */
export async function loadStoredState(
  context: SyncContext,
  storedKeys: readonly string[],
): Promise<void> {
  const { store, records, queue } = context;
  const [texts] = await Promise.all([
    records.readTexts([MEMBERSHIPS_KEY, ACTIVE_COMPANY_KEY, CLOCK_OFFSET_KEY, TEAM_SUMMARIES_KEY]),
    queue.load(storedKeys),
  ]);
  store.setState({
    memberships: decodeRecord(z.array(membershipSchema), texts.get(MEMBERSHIPS_KEY)) ?? null,
    activeCompanyId: decodeRecord(idSchema, texts.get(ACTIVE_COMPANY_KEY)) ?? null,
    clockOffset: decodeRecord(z.int(), texts.get(CLOCK_OFFSET_KEY)) ?? 0,
    teamSummaries: decodeRecord(teamSummariesSchema, texts.get(TEAM_SUMMARIES_KEY)) ?? {},
  });
  await loadCompanies(context);
}

/** Loads the stored copy of each company that the user belongs to. */
export async function loadCompanies(context: SyncContext): Promise<void> {
  const memberships = selectActiveMemberships(context.store.getState());
  await Promise.all(memberships.map(({ companyId }) => loadCompany(context, companyId)));
}
