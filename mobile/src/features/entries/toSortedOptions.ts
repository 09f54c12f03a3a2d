import { compareText } from "@hourtide/domain";
import type { Option } from "../../ui";

/** Returns the options of a select, sorted by name. */
export function toSortedOptions(records: readonly { id: string; name: string }[]): Option[] {
  return records
    .map(({ id, name }) => ({ value: id, label: name }))
    .sort((first, second) => compareText(first.label, second.label));
}
