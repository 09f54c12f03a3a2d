import { intersectRanges, listDates } from "../dates/calendarDates";
import type { DateRange, IsoDate } from "../model/fields";
import type { LeaveRange, LeaveRequest } from "../model/leave";
import { compareKeys } from "../utilities/compareKeys";
import { getDayPart, type DayPart } from "./leaveDays";
import { isActiveLeave } from "./leaveStatus";

export type CountableLeave = LeaveRange &
  Pick<LeaveRequest, "id" | "leaveTypeId" | "decision" | "decidedAt" | "cancelled">;

/** The part of one working day that counts for one request. */
export interface LeavePortion<T extends CountableLeave = CountableLeave> {
  date: IsoDate;
  part: DayPart;
  request: T;
}

/** Orders pending requests first, then approved ones by the time of their decision. */
function compareByPrecedence(first: CountableLeave, second: CountableLeave): number {
  return (first.decidedAt ?? 0) - (second.decidedAt ?? 0) || compareKeys(first.id, second.id);
}

/**
 * Assigns each half of each working day in `range` to at most one of a person's requests: the
 * approved one that was decided last, else a pending one. The result is ordered by date.
 */
export function allocateLeave<T extends CountableLeave>(
  requests: readonly T[],
  range: DateRange,
  isWorkingDay: (date: IsoDate) => boolean,
): LeavePortion<T>[] {
  const halvesByDate = new Map<IsoDate, { morning?: T; afternoon?: T }>();
  for (const request of requests.filter(isActiveLeave).sort(compareByPrecedence)) {
    const overlap = intersectRanges(request, range);
    if (!overlap) continue;
    for (const date of listDates(overlap).filter((day) => isWorkingDay(day))) {
      const part = getDayPart(request, date);
      const halves = halvesByDate.get(date) ?? {};
      if (part !== "afternoon") halves.morning = request;
      if (part !== "morning") halves.afternoon = request;
      halvesByDate.set(date, halves);
    }
  }

  const portions: LeavePortion<T>[] = [];
  for (const [date, { morning, afternoon }] of halvesByDate) {
    if (morning && morning === afternoon) {
      portions.push({ date, part: "full", request: morning });
      continue;
    }
    if (morning) portions.push({ date, part: "morning", request: morning });
    if (afternoon) portions.push({ date, part: "afternoon", request: afternoon });
  }
  return portions.sort((first, second) => compareKeys(first.date, second.date));
}

export function isApprovedPortion({ request }: LeavePortion): boolean {
  return request.decision === "approved";
}
