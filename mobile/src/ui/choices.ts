import { filterBySearchText } from "@hourtide/domain";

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

/** Keeps the options that contain every word of `query`, ignoring case and accents. */
export function filterOptions<T extends Option>(
  options: readonly T[],
  query: string,
): readonly T[] {
  return filterBySearchText(
    options,
    ({ label, description = "" }) => `${label} ${description}`,
    query,
  );
}
