import { createHash } from "node:crypto";

export function getRequired<T>(
  items: readonly T[],
  predicate: (item: T, index: number) => boolean,
): T {
  const item = items.find(predicate);
  if (item === undefined) throw new Error(`No item of the demo profile satisfies ${predicate}.`);
  return item;
}

/** Picks an arbitrary item. The same `seed` always gives the same one. */
export function pickItem<T>(items: readonly T[], seed: string): T {
  const hash = createHash("sha256").update(seed).digest().readUInt32BE();
  return getRequired(items, (_, index) => index === hash % items.length);
}
