import type { Option } from "../../ui";

const collator = new Intl.Collator(undefined, { numeric: true });

/** Returns the options of a select, sorted by name. */
export function toSortedOptions(records: readonly { id: string; name: string }[]): Option[] {
  return records
    .map(({ id, name }) => ({ value: id, label: name }))
    .sort((first, second) => collator.compare(first.label, second.label));
}
