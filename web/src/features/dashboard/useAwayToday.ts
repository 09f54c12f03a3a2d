import {
  allocateLeave,
  compareText,
  groupBy,
  isApprovedPortion,
  type ReportLeave,
} from "@hourtide/domain";
import { useToday } from "../../hooks/companyData";
import { useLeaveRows } from "../leave/useLeaveRows";
import type { PersonLink } from "./PersonLinkList";

/** Returns one link for each active person who has approved leave on a working day today. */
export function useAwayToday(requests: readonly ReportLeave[]): PersonLink[] {
  const today = useToday();
  const absences = useLeaveRows(requests)
    .filter(({ person }) => person.active)
    .flatMap(({ request, person, leaveType, calendar }) =>
      allocateLeave([request], { startDate: today, endDate: today }, calendar.isWorkingDay)
        .filter(isApprovedPortion)
        .map(({ part }) => ({
          person,
          label: part === "full" ? leaveType.name : `${leaveType.name}, ${part}`,
        })),
    );
  return [...groupBy(absences, ({ person }) => person)]
    .map(([{ userId, displayName }, ownAbsences]) => ({
      key: userId,
      name: displayName,
      detail: [...new Set(ownAbsences.map(({ label }) => label))].join(" · "),
      to: `/people/${userId}`,
    }))
    .sort((first, second) => compareText(first.name, second.name));
}
