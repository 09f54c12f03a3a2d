import { filterBySearchText } from "@hourtide/domain";
import { useMemo } from "react";

/** Returns the items whose text has every word of `searchText`, ignoring case and accents. */
export function useSearch<Item>(
  items: readonly Item[],
  getText: ((item: Item) => string) | undefined,
  searchText: string,
): Item[] {
  return useMemo(
    () => (getText ? filterBySearchText(items, getText, searchText) : [...items]),
    [items, getText, searchText],
  );
}
