import { v7 as createUuid } from "uuid";

/**
 * Version 7 ids sort by creation time, which is how unsent entries of one day are ordered.
 * On Hermes, the entry point must first import react-native-get-random-values.
 */
export function createId(): string {
  return createUuid();
}
