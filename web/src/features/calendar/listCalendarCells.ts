import {
  allocateLeave,
  groupBy,
  listDates,
  type DateRange,
  type IsoDate,
  type LeavePortion,
  type ReportLeave,
} from "@hourtide/domain";

/** One day, or consecutive full days of one request. */
export interface CalendarCell extends DateRange {
  dayCount: number;
  isWorkingDay: boolean;
  /** None, one, or a morning and an afternoon of different requests. */
  portions: LeavePortion<ReportLeave>[];
}

function getFullDayRequest([portion]: CalendarCell["portions"]): ReportLeave | null {
  return portion?.part === "full" ? portion.request : null;
}

/** Covers `range` with the cells of one person's row. */
export function listCalendarCells(
  range: DateRange,
  requests: readonly ReportLeave[],
  isWorkingDay: (date: IsoDate) => boolean,
): CalendarCell[] {
  const portionsByDate = groupBy(allocateLeave(requests, range, isWorkingDay), ({ date }) => date);
  const cells: CalendarCell[] = [];
  for (const date of listDates(range)) {
    const portions = portionsByDate.get(date) ?? [];
    const request = getFullDayRequest(portions);
    const previousCell = cells.at(-1);
    if (request && previousCell && getFullDayRequest(previousCell.portions) === request) {
      previousCell.endDate = date;
      previousCell.dayCount += 1;
    } else {
      cells.push({
        startDate: date,
        endDate: date,
        dayCount: 1,
        isWorkingDay: isWorkingDay(date),
        portions,
      });
    }
  }
  return cells;
}
