import { fetchTimesheetsInRange } from "@hourtide/client";
import {
  countLeaveDays,
  describeHalfDays,
  describeLeaveConflict,
  findLeaveConflicts,
  formatDateRange,
  formatDays,
  formatLeaveYear,
  isAwaitingDecision,
  joinDetails,
  LEAVE_EVENT_LABELS,
  type LeaveEvent,
  type LeaveRequest,
} from "@hourtide/domain";
import type { ReactElement } from "react";
import { useActivityQuery, useCompany, useToday } from "../../hooks/companyData";
import { Banner } from "../../ui/Banner";
import { DetailList } from "../../ui/DetailList";
import { HistoryList } from "../../ui/HistoryList";
import { useMemberLeaveQuery } from "./leaveQueries";
import { LeaveStatusPills } from "./LeaveStatusPills";
import { useBalancePreviews } from "./useBalancePreviews";
import type { LeaveRow } from "./useLeaveRows";

/** What approving the request would leave of the balance, and what it conflicts with. */
function DecisionNotices({ row }: { row: LeaveRow }): ReactElement {
  const { request, person } = row;
  const today = useToday();
  const previews = useBalancePreviews(row) ?? [];
  const { data: requests = [] } = useMemberLeaveQuery(person.userId);
  const { data: timesheets = [] } = useActivityQuery(
    ["leaveTimesheets", request.id],
    (client, companyId) => fetchTimesheetsInRange(client, companyId, person.userId, request),
  );
  const conflicts = findLeaveConflicts(
    request,
    requests.filter(({ id }) => id !== request.id),
    timesheets,
  );
  return (
    <>
      {previews.map(({ leaveYear, left }) => (
        <Banner key={leaveYear.startDate} tone={left.lessThan(0) ? "warning" : "brand"}>
          {left.lessThan(0)
            ? `This goes ${formatDays(left.abs())} over the balance for ${formatLeaveYear(leaveYear)}.`
            : `${formatDays(left)} would be left for ${formatLeaveYear(leaveYear)}.`}
        </Banner>
      ))}
      {conflicts.length > 0 && (
        <Banner tone="warning">
          {conflicts.map((conflict) => describeLeaveConflict(conflict, today)).join(" ")}
        </Banner>
      )}
    </>
  );
}

function getEventLabel({ action, range }: LeaveEvent): string {
  const label = LEAVE_EVENT_LABELS[action];
  if (action === "request") return `${label} ${formatDateRange(range)}`;
  return action === "shorten" ? `${label} to ${formatDateRange(range)}` : label;
}

export function LeaveDetails({ row }: { row: LeaveRow & { request: LeaveRequest } }): ReactElement {
  const { request, leaveType, calendar } = row;
  const { timeZone } = useCompany();
  const length = joinDetails(
    formatDays(countLeaveDays(request, calendar.isWorkingDay)),
    describeHalfDays(request),
  );
  return (
    <>
      <DetailList
        details={[
          { label: "Type", value: leaveType.name },
          { label: "Status", value: <LeaveStatusPills request={request} /> },
          { label: "Dates", value: formatDateRange(request) },
          { label: "Length", value: length },
        ]}
      />
      {request.note && (
        <p className="rounded-control bg-surface-muted px-4 py-3 whitespace-pre-line">
          {request.note}
        </p>
      )}
      {isAwaitingDecision(request) && <DecisionNotices row={row} />}
      <h3 className="border-t pt-4 text-label text-text-muted">History</h3>
      <HistoryList
        events={request.history.map((event) => ({ ...event, label: getEventLabel(event) }))}
        timeZone={timeZone}
      />
    </>
  );
}
