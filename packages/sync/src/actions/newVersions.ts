import { RefusalError } from "@hourtide/domain";
import type { z } from "zod";
import type { SyncContext } from "../syncContext";

/** Returns the estimated server time, but always a time later than each known version. */
export function getNextUpdatedAt(
  { clock, store }: SyncContext,
  knownVersions: readonly ({ updatedAt: number } | undefined)[],
): number {
  return Math.max(
    clock.now() + store.getState().clockOffset,
    ...knownVersions.map((version) => (version?.updatedAt ?? 0) + 1),
  );
}

/** A record that fails its schema would be unreadable after a restart, so it is refused now. */
export function parseInput<T>(schema: z.ZodType<T>, value: unknown): T {
  const result = schema.safeParse(value);
  if (!result.success) throw new RefusalError("invalid-request");
  return result.data;
}
