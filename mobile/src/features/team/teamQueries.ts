import { fetchTeamQueue } from "@hourtide/client";
import {
  addMonths,
  getEarlierDate,
  getMonthRange,
  isAwaitingDecision,
  MAX_DATE,
  type DateRange,
  type IsoDate,
  type LeaveRequest,
  type Membership,
  type TeamRecords,
  type Timesheet,
} from "@hourtide/domain";
import { useQuery, type QueryKey, type UseQueryResult } from "@tanstack/react-query";
import { useClient, useMembership, useToday } from "../../store";
import { useTeamRecordsKey } from "./teamCache";

interface TeamQueue {
  /** By name, deactivated members included. */
  members: Membership[];
  submittedTimesheets: Timesheet[];
  pendingLeave: LeaveRequest[];
  /** Of every status, including all that overlap a submitted timesheet or a pending request. */
  leaveRequests: LeaveRequest[];
}

interface TeamQueueOptions {
  /** `leaveRequests` includes all that end on or after this date, or the start of last month. */
  leaveStartDate?: IsoDate;
  /** When false, the query only reports what its other readers have fetched. */
  enabled?: boolean;
}

/**
 * Returns an open-ended range that covers `startDate`. It is the same for every date from last month
 * on, so that screens and months share one query.
 */
export function useQueryRange(startDate: IsoDate): DateRange {
  const earliestDate = getEarlierDate(startDate, addMonths(useToday(), -1));
  return { startDate: getMonthRange(earliestDate).startDate, endDate: MAX_DATE };
}

/** Has no date, so that the queue stays cached when the month changes. */
export function useTeamQueueKey(): QueryKey {
  return useTeamRecordsKey("queue");
}

function selectQueue({ members, timesheets, leaveRequests }: TeamRecords): TeamQueue {
  return {
    members,
    submittedTimesheets: timesheets.filter(({ status }) => status === "submitted"),
    pendingLeave: leaveRequests.filter(isAwaitingDecision),
    leaveRequests,
  };
}

/** One call serves the badge, both review lists, overlaps and the calendar. Idle for employees. */
export function useTeamQueue(options: TeamQueueOptions = {}): UseQueryResult<TeamQueue> {
  const { leaveStartDate = MAX_DATE, enabled = true } = options;
  const client = useClient();
  const { companyId, role } = useMembership();
  const queueKey = useTeamQueueKey();
  const defaultRange = useQueryRange(MAX_DATE);
  const { startDate } = useQueryRange(leaveStartDate);
  return useQuery({
    queryKey: startDate === defaultRange.startDate ? queueKey : [...queueKey, startDate],
    queryFn: () => fetchTeamQueue(client, { companyId, leaveStartDate: startDate }),
    select: selectQueue,
    enabled: enabled && role === "supervisor",
  });
}
