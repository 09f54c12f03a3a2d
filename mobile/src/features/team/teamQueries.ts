import {
  fetchLeaveInRange,
  fetchPendingLeave,
  fetchSubmittedTimesheets,
  type Client,
} from "@hourtide/client";
import {
  addMonths,
  getEarlierDate,
  getMonthRange,
  isAwaitingDecision,
  MAX_DATE,
  type CollectionName,
  type DateRange,
  type IsoDate,
  type LeaveRequest,
  type Membership,
  type Timesheet,
} from "@hourtide/domain";
import { skipToken, useQuery } from "@tanstack/react-query";
import { useClient, useMembership, useToday } from "../../store";
import { useTeamQueryKey, type FetchPolicy, type Loadable } from "./teamCache";
import { useTeam } from "./useTeam";

interface MemberRecordsOptions<T> extends FetchPolicy {
  /** The query is idle while `members.data` is undefined. */
  members: Loadable<readonly Pick<Membership, "userId">[]>;
  collectionName: CollectionName;
  /** Identifies what `fetchRecords` reads, within the collection. */
  filterKey: unknown;
  fetchRecords: (client: Client, companyId: string, userIds: string[]) => Promise<T[]>;
  select?: (records: T[]) => T[];
}

interface MemberRecords<T> extends Loadable<T[]> {
  isFetching: boolean;
}

export function useMemberRecords<T>(options: MemberRecordsOptions<T>): MemberRecords<T> {
  const { members, collectionName, filterKey, fetchRecords, ...queryOptions } = options;
  const client = useClient();
  const { companyId } = useMembership();
  const userIds = members.data?.map(({ userId }) => userId);
  const { data, error, isFetching } = useQuery({
    queryKey: useTeamQueryKey(collectionName, filterKey, userIds),
    queryFn: userIds ? () => fetchRecords(client, companyId, userIds) : skipToken,
    ...queryOptions,
  });
  return { data, error: members.error ?? error, isFetching };
}

function selectSubmitted(timesheets: Timesheet[]): Timesheet[] {
  return timesheets.filter(({ status }) => status === "submitted");
}

export function useSubmittedTimesheets(policy?: FetchPolicy): MemberRecords<Timesheet> {
  return useMemberRecords({
    ...policy,
    members: useTeam(policy),
    collectionName: "timesheets",
    filterKey: "submitted",
    fetchRecords: fetchSubmittedTimesheets,
    select: selectSubmitted,
  });
}

function selectPending(requests: LeaveRequest[]): LeaveRequest[] {
  return requests.filter(isAwaitingDecision);
}

export function usePendingLeave(policy?: FetchPolicy): MemberRecords<LeaveRequest> {
  return useMemberRecords({
    ...policy,
    members: useTeam(policy),
    collectionName: "leaveRequests",
    filterKey: "pending",
    fetchRecords: fetchPendingLeave,
    select: selectPending,
  });
}

/**
 * Returns an open-ended range that covers `startDate`. It is the same for every date from last month
 * on, so that screens and months share one query.
 */
export function useQueryRange(startDate: IsoDate): DateRange {
  const earliestDate = getEarlierDate(startDate, addMonths(useToday(), -1));
  return { startDate: getMonthRange(earliestDate).startDate, endDate: MAX_DATE };
}

/** The team's requests of every status, including all that end on or after `startDate`. */
export function useTeamLeave(startDate: IsoDate): Loadable<LeaveRequest[]> {
  const range = useQueryRange(startDate);
  return useMemberRecords({
    members: useTeam(),
    collectionName: "leaveRequests",
    filterKey: range,
    fetchRecords: (...scope) => fetchLeaveInRange(...scope, range),
  });
}

/** Returns `MAX_DATE` if there are no ranges. */
export function getEarliestStartDate(ranges: readonly DateRange[] = []): IsoDate {
  return ranges.map(({ startDate }) => startDate).reduce(getEarlierDate, MAX_DATE);
}
