import { fetchRecord } from "@hourtide/client";
import {
  createWorkCalendar,
  RefusalError,
  type Membership,
  type WorkCalendar,
} from "@hourtide/domain";
import { useQuery } from "@tanstack/react-query";
import { useCallback, useMemo } from "react";
import {
  useClient,
  useCompany,
  useIsDownloaded,
  useMembership,
  useRecords,
  useWorkCalendar,
} from "../../store";
import { useTeamQueryKey, type Loadable } from "./teamCache";
import { useTeam } from "./useTeam";

export interface Member extends Membership {
  calendar: WorkCalendar;
}

function useCreateMember(): (membership: Membership) => Member {
  const company = useCompany();
  const holidays = useRecords("companyHolidays");
  return useCallback(
    (membership) => ({
      ...membership,
      calendar: createWorkCalendar(company ?? { schedules: [] }, membership, holidays),
    }),
    [company, holidays],
  );
}

export function useOwnMember(): Member {
  const membership = useMembership();
  const calendar = useWorkCalendar();
  return useMemo(() => ({ ...membership, calendar }), [membership, calendar]);
}

/** Adds work calendars. Waits for the first download, on which the calendars depend. */
export function useMembers(memberships: readonly Membership[] | undefined): Member[] | undefined {
  const isDownloaded = useIsDownloaded();
  const createMember = useCreateMember();
  const members = useMemo(() => memberships?.map(createMember), [memberships, createMember]);
  return isDownloaded ? members : undefined;
}

/** `useMembers` without those who are deactivated. */
export function useActiveMembersOf(
  memberships: readonly Membership[] | undefined,
): Member[] | undefined {
  const members = useMembers(memberships);
  return useMemo(() => members?.filter(({ active }) => active), [members]);
}

/** The active members of `useTeam`. */
export function useActiveMembers(): Member[] | undefined {
  return useActiveMembersOf(useTeam().data);
}

/** The user, one of their team, or anyone whose membership they may read as an administrator. */
export function useMember(userId: string): Loadable<Member> {
  const client = useClient();
  const viewer = useMembership();
  const isDownloaded = useIsDownloaded();
  const createMember = useCreateMember();
  const { data: team = [] } = useTeam();
  const loadedMembership = [viewer, ...team].find((candidate) => candidate.userId === userId);
  const query = useQuery({
    queryKey: useTeamQueryKey("memberships", userId),
    queryFn: async () => {
      const record = await fetchRecord(client, viewer.companyId, "memberships", userId);
      if (!record) throw new RefusalError("not-my-team");
      return record;
    },
    enabled: !loadedMembership,
  });
  const membership = loadedMembership ?? query.data;
  const member = useMemo(() => membership && createMember(membership), [membership, createMember]);
  return { data: isDownloaded ? member : undefined, error: loadedMembership ? null : query.error };
}
