import { addDays, getEarlierDate, getLaterDate, intersectRanges } from "../dates/calendarDates";
import { MAX_DATE, MIN_DATE, type DateRange, type IsoDate } from "../model/fields";
import type { Membership } from "../model/membership";

export type Employment = Pick<
  Membership,
  "employmentStart" | "employmentEnd" | "earlierEmployments"
>;

/** Returns the latest employment. */
export function getEmploymentRange({ employmentStart, employmentEnd }: Employment): DateRange {
  return { startDate: employmentStart ?? MIN_DATE, endDate: employmentEnd ?? MAX_DATE };
}

export function hasValidEmploymentDates(member: Employment): boolean {
  const { startDate, endDate } = getEmploymentRange(member);
  return startDate <= endDate;
}

/** Returns disjoint ranges, oldest first. Moving `employmentStart` back overrides earlier ones. */
export function listEmploymentRanges(member: Employment): DateRange[] {
  const latest = getEmploymentRange(member);
  const dayBefore = addDays(latest.startDate, -1);
  const earlier = (member.earlierEmployments ?? [])
    .filter(({ startDate }) => startDate <= dayBefore)
    .map(({ startDate, endDate }) => ({ startDate, endDate: getEarlierDate(endDate, dayBefore) }));
  return [...earlier, latest];
}

export function overlapsEmployment(member: Employment, range: DateRange): boolean {
  return listEmploymentRanges(member).some((employment) => intersectRanges(employment, range));
}

/** Without a first day, a person is not known to be employed before the day they were added. */
export function isBeforeKnownEmployment(
  member: Employment & Pick<Membership, "addedDate">,
  range: DateRange,
): boolean {
  return (
    range.endDate < member.addedDate && listEmploymentRanges(member)[0]?.startDate === MIN_DATE
  );
}

/** Someone who was deactivated by the day they were added or were to start never counts. */
export function isEmployedDuring(
  member: Employment & Pick<Membership, "active" | "addedDate">,
  range: DateRange,
): boolean {
  if (isBeforeKnownEmployment(member, range)) return false;
  const { active, addedDate, employmentEnd } = member;
  const firstDate = getLaterDate(
    addedDate,
    listEmploymentRanges(member)[0]?.startDate ?? addedDate,
  );
  const wasMember =
    employmentEnd !== null && firstDate < employmentEnd && addedDate <= range.endDate;
  return (active || wasMember) && overlapsEmployment(member, range);
}

/** Returns the fields that change when `member` is deactivated or reactivated on `today`. */
export function getEmploymentChanges(
  member: Employment & Pick<Membership, "active">,
  active: boolean,
  today: IsoDate,
): Partial<Employment> {
  const { employmentStart, employmentEnd } = member;
  if (active === member.active) return {};
  if (!active) {
    const hasStarted = employmentStart === null || employmentStart <= today;
    return { employmentEnd: hasStarted ? (employmentEnd ?? today) : employmentStart };
  }
  if (!employmentEnd) return {};
  // A last day that equals a future first day was set by the deactivation, not by an administrator.
  if (employmentEnd > today && employmentEnd !== employmentStart) return {};
  if (employmentEnd >= addDays(today, -1)) return { employmentEnd: null };
  return {
    earlierEmployments: listEmploymentRanges(member).filter(
      ({ startDate, endDate }) => startDate < endDate,
    ),
    employmentStart: today,
    employmentEnd: null,
  };
}
