/** Orders names as the browser's language does, with "Site 2" before "Site 10". */
export const compareText = new Intl.Collator(undefined, { numeric: true }).compare;
