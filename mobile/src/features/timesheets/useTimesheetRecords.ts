import {
  resolveTimesheet,
  type LeaveRequest,
  type Membership,
  type OperationReply,
  type Period,
  type Timesheet,
} from "@hourtide/domain";
import { overlayEntries, type EntryView } from "@hourtide/sync";
import { skipToken, useQuery, type QueryKey } from "@tanstack/react-query";
import { useMemo } from "react";
import {
  useClient,
  useEntries,
  useMemberEntries,
  useMembership,
  useRecords,
  useRecordsById,
} from "../../store";
import { EMPTY_RANGE } from "../entries/useOwnDays";
import { useTeamQueryKey } from "../team/teamCache";

/** One person's timesheet with the hours and leave of its period. */
export interface TimesheetRecords extends EntryView {
  owner: Membership;
  timesheet: Timesheet;
  leaveRequests: readonly LeaveRequest[];
}

export type MemberTimesheet = OperationReply<"getMemberTimesheet">;

interface TimesheetRecordsResult {
  /** Null until every record is loaded. */
  records: TimesheetRecords | null;
  error?: unknown;
  /** Absent for the user's own records, which stay current by themselves. */
  refetch?: () => Promise<unknown>;
}

/** Returns a function that gives the query key of a member's timesheet with its entries. */
export function useMemberTimesheetKey(): (userId: string, periodId?: string) => QueryKey {
  const keyPrefix = useTeamQueryKey("timeEntries", "timesheet");
  return (userId, periodId) => [...keyPrefix, userId, periodId];
}

function useOwnRecords(period: Period | undefined): TimesheetRecords | null {
  const owner = useMembership();
  const timesheetsById = useRecordsById("timesheets");
  const leaveRequests = useRecords("leaveRequests");
  const { entries, failedEntries, isComplete } = useEntries(period ?? EMPTY_RANGE);
  return useMemo(() => {
    if (!period || !isComplete) return null;
    const timesheet = resolveTimesheet(timesheetsById, owner.userId, period);
    return { owner, timesheet, entries, failedEntries, leaveRequests };
  }, [period, isComplete, timesheetsById, owner, entries, failedEntries, leaveRequests]);
}

function useMemberRecords(userId: string, period: Period | undefined): TimesheetRecordsResult {
  const client = useClient();
  const { companyId } = useMembership();
  const queuedEntries = useMemberEntries();
  const getQueryKey = useMemberTimesheetKey();
  const { data, error, refetch } = useQuery({
    queryKey: getQueryKey(userId, period?.id),
    queryFn: period
      ? () => client.callOperation("getMemberTimesheet", { companyId, userId, periodId: period.id })
      : skipToken,
    staleTime: 0,
  });
  const confirmedEntries = data?.entries;
  const entryView = useMemo(() => {
    if (!period || !confirmedEntries) return null;
    const memberEntries = queuedEntries.filter((entry) => entry.userId === userId);
    return overlayEntries(companyId, period, confirmedEntries, memberEntries);
  }, [period, confirmedEntries, queuedEntries, companyId, userId]);
  const records = data && entryView ? { ...data, ...entryView } : null;
  return { records, error, refetch };
}

/** Reads the user's own timesheet from the local copy, and anyone else's from the server. */
export function useTimesheetRecords(
  userId: string,
  period: Period | undefined,
): TimesheetRecordsResult {
  const isOwner = useMembership().userId === userId;
  const ownRecords = useOwnRecords(isOwner ? period : undefined);
  const memberResult = useMemberRecords(userId, isOwner ? undefined : period);
  return isOwner ? { records: ownRecords } : memberResult;
}
