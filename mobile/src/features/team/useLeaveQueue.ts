import {
  compareKeys,
  findTeamOverlaps,
  indexById,
  isActiveLeave,
  type LeaveRequest,
} from "@hourtide/domain";
import { useToday } from "../../store";
import type { Loadable } from "./teamCache";
import { useTeamQueue } from "./teamQueries";
import { useMembers, type Member } from "./useMember";

interface OwnedRequest {
  owner: Member;
  request: LeaveRequest;
}

interface LeaveQueue {
  pending: OwnedRequest[];
  /** Approved requests that have not ended. */
  upcoming: OwnedRequest[];
  hasActiveMembers: boolean;
  /** Computes on demand, because a virtualised list needs the names of only a few rows. */
  listOverlapNames: (item: OwnedRequest) => string[];
}

/** The team's current requests, by start date. */
export function useLeaveQueue(): Loadable<LeaveQueue> {
  const today = useToday();
  const { data: queue, error } = useTeamQueue();
  const members = useMembers(queue?.members);
  if (!queue || !members) return { data: undefined, error };

  const teamRequests = queue.leaveRequests;
  const activeMembers = members.filter(({ active }) => active);
  const membersById = indexById(members);

  function attachOwners(requests: readonly LeaveRequest[]): OwnedRequest[] {
    return requests
      .flatMap((request) => {
        const owner = membersById.get(request.userId);
        return owner ? [{ owner, request }] : [];
      })
      .sort((first, second) => compareKeys(first.request.startDate, second.request.startDate));
  }

  function isUpcoming(request: LeaveRequest): boolean {
    return isActiveLeave(request) && request.decision === "approved" && request.endDate >= today;
  }

  function listOverlapNames({ owner, request }: OwnedRequest): string[] {
    const overlaps = findTeamOverlaps(owner, request, activeMembers, teamRequests);
    return [...new Set(overlaps.map(({ person }) => person))].map(({ displayName }) => displayName);
  }

  const pending = attachOwners(queue.pendingLeave);
  const upcoming = attachOwners(teamRequests.filter(isUpcoming)).filter(
    ({ owner }) => owner.active,
  );
  const hasActiveMembers = activeMembers.length > 0;
  return { data: { pending, upcoming, hasActiveMembers, listOverlapNames }, error };
}
