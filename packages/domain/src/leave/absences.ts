import { intersectRanges } from "../dates/calendarDates";
import type { DateRange } from "../model/fields";
import type { LeaveRange, LeaveRequest } from "../model/leave";
import type { WorkCalendar } from "../schedules/workCalendar";
import { groupBy } from "../utilities/arrays";
import { compareKeys } from "../utilities/compareKeys";
import { allocateLeave, type LeavePortion } from "./leaveAllocation";
import { getDayPart } from "./leaveDays";

interface ScheduledPerson {
  userId: string;
  calendar: Pick<WorkCalendar, "isWorkingDay">;
}

/** One pending or approved request, with the working days that it takes within some range. */
export interface Absence<Person> {
  person: Person;
  request: LeaveRequest;
  portions: LeavePortion[];
}

/** Ordered by start date, then as in `people`. Omits requests that take no working day of `range`. */
export function listAbsences<Person extends ScheduledPerson>(
  people: readonly Person[],
  requests: readonly LeaveRequest[],
  range: DateRange,
): Absence<Person>[] {
  const requestsByUserId = groupBy(
    requests.filter((request) => intersectRanges(request, range)),
    ({ userId }) => userId,
  );
  return people
    .flatMap((person) => {
      const ownRequests = requestsByUserId.get(person.userId) ?? [];
      const allPortions = allocateLeave(ownRequests, range, person.calendar.isWorkingDay);
      const portionsByRequest = groupBy(allPortions, ({ request }) => request);
      return [...portionsByRequest].map(([request, portions]) => ({ person, request, portions }));
    })
    .sort((first, second) => compareKeys(first.request.startDate, second.request.startDate));
}

/** Returns the absences of the others in `team` during the working time that `owner` takes off. */
export function findTeamOverlaps<Person extends ScheduledPerson>(
  owner: ScheduledPerson,
  range: LeaveRange,
  team: readonly Person[],
  requests: readonly LeaveRequest[],
): Absence<Person>[] {
  function isOwnerAway({ date, part }: LeavePortion): boolean {
    const ownerPart = getDayPart(range, date);
    const sharesPart = part === "full" || ownerPart === "full" || part === ownerPart;
    return sharesPart && owner.calendar.isWorkingDay(date);
  }
  const colleagues = team.filter(({ userId }) => userId !== owner.userId);
  return listAbsences(colleagues, requests, range).filter(({ portions }) =>
    portions.some(isOwnerAway),
  );
}
