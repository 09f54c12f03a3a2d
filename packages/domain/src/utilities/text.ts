const STARTS_WITH_ASCII_PUNCTUATION = /^[!-/:-@[-`{-~]/;

/** Created on first use, because loading the collation tables would delay the start. */
let collator: Intl.Collator | undefined;

/** Orders names as the device's language does, with "Site 2" before "Site 10". */
export function compareText(first: string, second: string): number {
  collator ??= new Intl.Collator(undefined, { numeric: true });
  return collator.compare(first, second);
}

export function removeAccents(text: string): string {
  return text.normalize("NFD").replace(/[\u0300-\u036f]/g, "");
}

/** Returns the items whose text has every word of `searchText`, ignoring case and accents. */
export function filterBySearchText<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
  searchText: string,
): Item[] {
  const words = removeAccents(searchText).toLowerCase().match(/\S+/g);
  if (!words) return [...items];
  return items.filter((item) => {
    const text = removeAccents(getText(item)).toLowerCase();
    return words.every((word) => text.includes(word));
  });
}

/** Returns the initials of the first and the last word, skipping words such as "(HR)" and "&". */
export function getInitials(name: string): string {
  const [firstInitial = "", ...otherInitials] = (name.match(/\S+/g) ?? [])
    .filter((word) => !STARTS_WITH_ASCII_PUNCTUATION.test(word))
    .map((word) => Array.from(word)[0]);
  return (firstInitial + (otherInitials.at(-1) ?? "")).toUpperCase();
}
