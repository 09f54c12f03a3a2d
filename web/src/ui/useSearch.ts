import { useMemo } from "react";

function normalizeText(text: string): string {
  return text.normalize("NFD").replace(/\p{M}/gu, "").toLowerCase();
}

/** Returns the items whose text has every word of `searchText`, ignoring case and accents. */
export function useSearch<Item>(
  items: readonly Item[],
  getText: ((item: Item) => string) | undefined,
  searchText: string,
): Item[] {
  return useMemo(() => {
    const words = normalizeText(searchText).match(/\S+/g);
    if (!words || !getText) return [...items];
    return items.filter((item) => {
      const text = normalizeText(getText(item));
      return words.every((word) => text.includes(word));
    });
  }, [items, getText, searchText]);
}
