import type { DateRange, IsoDate } from "../model/fields";
import { splitIntoChunks } from "../utilities/arrays";
import { getWeekRange, listDates } from "./calendarDates";

/** Returns the full weeks that cover `month`. The first and last may reach into other months. */
export function listMonthWeeks(month: DateRange, weekStart: number): IsoDate[][] {
  const { startDate } = getWeekRange(month.startDate, weekStart);
  const { endDate } = getWeekRange(month.endDate, weekStart);
  return splitIntoChunks(listDates({ startDate, endDate }), 7);
}
