import type { Unstamped } from "../model/fields";
import type { CompanyHoliday, HolidayFields } from "../model/holiday";
import { acceptRow, type ImportOutcome } from "./importOutcomes";

export interface HolidayImportPlan {
  /** One for each row, in order. */
  outcomes: ImportOutcome[];
  /** The records to write. */
  holidays: Unstamped<CompanyHoliday>[];
}

/** A date gets one holiday: the active one that it has, or else the first of `rows`. */
export function planHolidayImport(
  rows: readonly HolidayFields[],
  storedHolidays: readonly Unstamped<CompanyHoliday>[],
  createId: () => string,
): HolidayImportPlan {
  const idsByDate = new Map(storedHolidays.map(({ date, id }) => [date, id]));
  const activeNamesByDate = new Map(
    storedHolidays.filter(({ active }) => active).map(({ date, name }) => [date, name]),
  );
  const holidays: Unstamped<CompanyHoliday>[] = [];

  const outcomes = rows.map(({ date, name }) => {
    const activeName = activeNamesByDate.get(date);
    if (activeName !== undefined) {
      return acceptRow("keep", activeName === name ? "" : `This day is “${activeName}”`);
    }
    const archivedId = idsByDate.get(date);
    holidays.push({ id: archivedId ?? createId(), date, name, active: true });
    activeNamesByDate.set(date, name);
    return archivedId ? acceptRow("change", "Restored") : acceptRow("add");
  });
  return { outcomes, holidays };
}
