export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  /** A second line in a select's list, which search also matches. */
  description?: string;
}

/** The props of a control that chooses one of several options. */
export interface ChoiceProps<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
}

function normalizeSearchText(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();
}

/** Keeps the options that contain every word of `query`, ignoring case and accents. */
export function filterOptions<T extends Option>(
  options: readonly T[],
  query: string,
): readonly T[] {
  const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return options;
  return options.filter(({ label, description = "" }) => {
    const text = normalizeSearchText(`${label} ${description}`);
    return words.every((word) => text.includes(word));
  });
}
