import {
  findTeamOverlaps,
  listAbsences,
  type Absence,
  type DateRange,
  type LeaveRequest,
} from "@hourtide/domain";
import { useMemo } from "react";
import type { Loadable } from "./teamCache";
import { useTeamQueue } from "./teamQueries";
import { useActiveMembersOf, type Member } from "./useMember";

export function useTeamAbsences(range: DateRange): Loadable<Absence<Member>[]> {
  const { data: queue, error } = useTeamQueue({ leaveStartDate: range.startDate });
  const members = useActiveMembersOf(queue?.members);
  const requests = queue?.leaveRequests;
  const data = useMemo(
    () => members && requests && listAbsences(members, requests, range),
    [members, requests, range],
  );
  return { data, error };
}

/** The rest of the team's absences during `owner`'s `request`. */
export function useTeamOverlaps(owner: Member, request: LeaveRequest): Loadable<Absence<Member>[]> {
  const { data: queue, error } = useTeamQueue({ leaveStartDate: request.startDate });
  const members = useActiveMembersOf(queue?.members);
  const requests = queue?.leaveRequests;
  const data = useMemo(
    () => members && requests && findTeamOverlaps(owner, request, members, requests),
    [owner, request, members, requests],
  );
  return { data, error };
}
