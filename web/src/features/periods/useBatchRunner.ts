import { MAX_BATCH_SIZE, splitIntoChunks } from "@hourtide/domain";
import { useEffect, useRef, useState } from "react";
import { useRefresh } from "../../hooks/companyData";

export interface BatchResult {
  changedCount: number;
  /** The items that were never sent, because the run was stopped. */
  remainingCount: number;
}

export interface BatchRunner {
  /** Null while no run is under way. */
  progress: { sentCount: number; totalCount: number } | null;
  /** Sends `items` in batches and then refreshes the page. `sendBatch` counts what it changed. */
  runBatches: <Item>(
    items: readonly Item[],
    sendBatch: (batch: Item[]) => Promise<number>,
  ) => Promise<BatchResult>;
  /** Ends the run after the current batch. Unmounting does the same. */
  stopRun: () => void;
}

export function useBatchRunner(): BatchRunner {
  const refresh = useRefresh();
  const [progress, setProgress] = useState<BatchRunner["progress"]>(null);
  const isStoppedRef = useRef(false);

  function stopRun(): void {
    isStoppedRef.current = true;
  }
  useEffect(() => stopRun, []);

  async function runBatches<Item>(
    items: readonly Item[],
    sendBatch: (batch: Item[]) => Promise<number>,
  ): Promise<BatchResult> {
    isStoppedRef.current = false;
    const totalCount = items.length;
    let sentCount = 0;
    let changedCount = 0;
    setProgress({ sentCount, totalCount });
    try {
      for (const batch of splitIntoChunks(items, MAX_BATCH_SIZE)) {
        if (isStoppedRef.current) break;
        changedCount += await sendBatch(batch);
        sentCount += batch.length;
        setProgress({ sentCount, totalCount });
      }
      return { changedCount, remainingCount: totalCount - sentCount };
    } finally {
      await refresh("activity");
      setProgress(null);
    }
  }

  return { progress, runBatches, stopRun };
}
