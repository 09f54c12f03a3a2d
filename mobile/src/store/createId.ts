import { v4 as createUuid } from "uuid";

/** On Hermes, the entry point must first import react-native-get-random-values. */
export function createId(): string {
  return createUuid();
}
