import { splitIntoChunks } from "@hourtide/domain";

/** The most values that Firestore accepts in an "in" filter. */
export const MAX_IN_FILTER_VALUES = 30;

/** Runs an "in" query for any number of `values`, with its chunks in parallel. */
export async function queryInChunks<T>(
  values: readonly string[],
  runQuery: (chunk: string[]) => Promise<T[]>,
): Promise<T[]> {
  return (await Promise.all(splitIntoChunks(values, MAX_IN_FILTER_VALUES).map(runQuery))).flat();
}
