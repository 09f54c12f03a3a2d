import {
  addDays,
  addMonths,
  containsDate,
  countDates,
  getMonthRange,
  type DateRange,
  type IsoDate,
} from "@hourtide/domain";
import moment from "moment";

export function getRangeUnit(range: DateRange): "week" | "month" | "period" {
  if (countDates(range) === 7) return "week";
  const month = getMonthRange(range.startDate);
  const isMonth = month.startDate === range.startDate && month.endDate === range.endDate;
  return isMonth ? "month" : "period";
}

/** Returns "This week", "Last month", "3 weeks ago" or "Earlier period". */
export function describeRelativeRange(range: DateRange, today: IsoDate): string {
  const unit = getRangeUnit(range);
  const shiftToday = (direction: number): IsoDate =>
    unit === "month" ? addMonths(today, direction) : addDays(today, direction * countDates(range));
  if (containsDate(range, today)) return `This ${unit}`;
  if (containsDate(range, shiftToday(-1))) return `Last ${unit}`;
  if (containsDate(range, shiftToday(1))) return `Next ${unit}`;
  const isPast = range.endDate < today;
  if (unit === "period") return isPast ? "Earlier period" : "Later period";
  const offset = moment.utc(range.startDate).diff(moment.utc(today), unit, true);
  const unitCount = Math.abs(Math.ceil(offset));
  return isPast ? `${unitCount} ${unit}s ago` : `In ${unitCount} ${unit}s`;
}
