import { getRefusalCode, groupBy } from "@hourtide/domain";
import type { SyncContext } from "../syncContext";
import type { QueueItem } from "./queueItems";
import { sendItem, type SendResult } from "./sendItem";

type ItemResult = SendResult & { item: QueueItem };

/** The copy is saved before the queue, so that a restart in between only causes a replay. */
async function saveResults(
  { copy, queue, store }: SyncContext,
  results: readonly ItemResult[],
): Promise<void> {
  for (const [companyId, group] of groupBy(results, ({ item }) => item.companyId)) {
    const entries = group.flatMap(({ entry }) => entry ?? []);
    const holidays = group.flatMap(({ holiday }) => holiday ?? []);
    const notifications = group.flatMap(({ notification }) => notification ?? []);
    await copy.getCollection(companyId, "timeEntries").mergeRecords(entries);
    await copy.getCollection(companyId, "personalHolidays").mergeRecords(holidays);
    await copy.getCollection(companyId, "notifications").mergeRecords(notifications);
  }
  await queue.runExclusive(async () => {
    // An item that was edited during its send has been replaced, and the replacement stays.
    const currentItems = new Set(store.getState().queue);
    const current = results.filter(({ item }) => currentItems.has(item));
    await queue.removeItems(current.flatMap(({ item, failure }) => (failure ? [] : item)));
    await queue.saveItems(
      current.flatMap(({ item, failure }) => (failure ? { ...item, failure } : [])),
    );
  });
}

/** Sends `items` concurrently and saves the results together. Unresolved items stay pending. */
export async function sendBatch(
  context: SyncContext,
  items: readonly QueueItem[],
): Promise<{ isConnected: boolean }> {
  const sendContext = { ...context, state: context.store.getState() };
  const outcomes = await Promise.allSettled(
    items.map(async (item) => ({ ...(await sendItem(sendContext, item)), item })),
  );
  const results = outcomes.flatMap((outcome) =>
    outcome.status === "fulfilled" ? outcome.value : [],
  );
  // If storage fails, the items stay pending and their replay is harmless.
  await saveResults(context, results).catch(() => undefined);
  return {
    isConnected: outcomes.some(
      (outcome) =>
        outcome.status === "fulfilled" || getRefusalCode(outcome.reason) !== "no-connection",
    ),
  };
}
