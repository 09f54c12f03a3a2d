import {
  findTeamOverlaps,
  listAbsences,
  type Absence,
  type DateRange,
  type LeaveRequest,
} from "@hourtide/domain";
import { useMemo } from "react";
import type { Loadable } from "./teamCache";
import { useTeamLeave } from "./teamQueries";
import { useActiveMembers, type Member } from "./useMember";

export function useTeamAbsences(range: DateRange): Loadable<Absence<Member>[]> {
  const members = useActiveMembers();
  const { data: requests, error } = useTeamLeave(range.startDate);
  const data = useMemo(
    () => members && requests && listAbsences(members, requests, range),
    [members, requests, range],
  );
  return { data, error };
}

/** The rest of the team's absences during `owner`'s `request`. */
export function useTeamOverlaps(owner: Member, request: LeaveRequest): Loadable<Absence<Member>[]> {
  const members = useActiveMembers();
  const { data: requests, error } = useTeamLeave(request.startDate);
  const data = useMemo(
    () => members && requests && findTeamOverlaps(owner, request, members, requests),
    [owner, request, members, requests],
  );
  return { data, error };
}
