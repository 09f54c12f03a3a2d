import { getWeekdayName, PERIOD_TYPE_LABELS, periodSettingsSchema } from "@hourtide/domain";
import type { ComboboxOption } from "../../ui/forms/Combobox";

export const PERIOD_TYPE_OPTIONS = periodSettingsSchema.shape.periodType.options.map((value) => ({
  value,
  label: PERIOD_TYPE_LABELS[value],
}));

const MONDAY = 1;

/** Returns the seven weekday numbers in order from `weekStart`. Sunday is 0. */
export function listWeekdays(weekStart: number): number[] {
  return Array.from({ length: 7 }, (_, offset) => (weekStart + offset) % 7);
}

export const WEEK_START_OPTIONS = listWeekdays(MONDAY).map((value) => ({
  value,
  label: getWeekdayName(value),
}));

/** Returns "America / New York". */
export function formatTimeZone(timeZone: string): string {
  return timeZone.replaceAll("_", " ").replaceAll("/", " / ");
}

/** Starts with `currentTimeZone`, which the browser may list under another name. */
export function listTimeZoneOptions(currentTimeZone: string): ComboboxOption[] {
  const timeZones = new Set([currentTimeZone, "UTC", ...Intl.supportedValuesOf("timeZone")]);
  return [...timeZones].map((value) => ({ value, label: formatTimeZone(value) }));
}
