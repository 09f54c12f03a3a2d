import type { ImportOutcome } from "@hourtide/domain";
import type { ProgressListener } from "./importJob";

export interface ItemResult<Item, Outcome = ImportOutcome> {
  item: Item;
  outcome: Outcome;
}

export function pairOutcomes<Item, Outcome>(
  items: readonly Item[],
  outcomes: readonly Outcome[],
): ItemResult<Item, Outcome>[] {
  return items.map((item, index) => {
    const outcome = outcomes[index];
    if (!outcome) throw new Error(`Got ${outcomes.length} outcomes for ${items.length} items.`);
    return { item, outcome };
  });
}

/** Sends one batch at a time, and pairs each item with its outcome. */
export async function sendBatches<Item, Outcome>(
  label: string,
  batches: readonly Item[][],
  onProgress: ProgressListener,
  sendBatch: (batch: Item[]) => Promise<{ outcomes: Outcome[] }>,
): Promise<ItemResult<Item, Outcome>[]> {
  const max = batches.reduce((total, batch) => total + batch.length, 0);
  const results: ItemResult<Item, Outcome>[] = [];
  for (const batch of batches) {
    onProgress({ label, value: results.length, max });
    results.push(...pairOutcomes(batch, (await sendBatch(batch)).outcomes));
  }
  return results;
}
