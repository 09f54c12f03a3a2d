import {
  countLeaveDays,
  describeHalfDays,
  formatDateAs,
  formatDateRange,
  formatDays,
  formatLeaveYear,
  isActiveLeave,
  joinDetails,
  type DateRange,
  type LeaveRequest,
} from "@hourtide/domain";
import type { ReactNode } from "react";
import { useMembership, useToday } from "../../store";
import { Avatar, Banner, Card, Divider, Quote, Row, Stack, StatTile, Text } from "../../ui";
import { listOverdraftWarnings, useBalancePreviews } from "../balances/useBalancePreviews";
import type { Member } from "../team/useMember";
import { usePersonLeave } from "./leaveQueries";
import { LeaveStatusPills } from "./LeaveStatusPills";
import { useLeaveTypeName } from "./useLeaveTypeName";

function describeWeekdays({ startDate, endDate }: DateRange): string {
  const dates = startDate === endDate ? [startDate] : [startDate, endDate];
  return dates.map((date) => formatDateAs(date, "dddd")).join(" to ");
}

export function LeaveSummaryCard({
  request,
  owner,
}: {
  request: LeaveRequest;
  owner: Member;
}): ReactNode {
  const today = useToday();
  const isOwnRequest = useMembership().userId === owner.userId;
  const typeName = useLeaveTypeName(request.leaveTypeId);
  const ownerLeave = usePersonLeave(owner.userId);
  const balances = useBalancePreviews({
    member: owner,
    leaveRequests: ownerLeave.data,
    leaveTypeId: request.leaveTypeId,
    range: isActiveLeave(request) ? request : null,
  });

  return (
    <Card>
      {!isOwnRequest && (
        <>
          <Row gap="ms">
            <Avatar name={owner.displayName} />
            <Stack fill>
              <Text variant="subheading">{owner.displayName}</Text>
            </Stack>
          </Row>
          <Divider />
        </>
      )}
      <Stack gap="xxs">
        <Text variant="label" color="muted">
          {typeName}
        </Text>
        <Text role="heading" aria-level={2} variant="title">
          {formatDateRange(request, today)}
        </Text>
        <Text color="muted">
          {joinDetails(describeWeekdays(request), describeHalfDays(request))}
        </Text>
      </Stack>
      <Stack role="group" aria-label="Status">
        <LeaveStatusPills request={request} />
      </Stack>
      <Row wrap>
        <StatTile
          label="Length"
          value={formatDays(countLeaveDays(request, owner.calendar.isWorkingDay))}
        />
        {balances.map(({ left, leaveYear }) => (
          <StatTile
            key={leaveYear.startDate}
            label={`${left.lessThan(0) ? "Over" : "Left"} in ${formatLeaveYear(leaveYear)}`}
            value={formatDays(left.abs())}
            hint={request.decision === "pending" ? "if approved" : undefined}
            color={left.lessThan(0) ? "warning" : "default"}
          />
        ))}
      </Row>
      {listOverdraftWarnings(balances).map((warning) => (
        <Banner key={warning} tone="warning" message={warning} />
      ))}
      {!ownerLeave.data && Boolean(ownerLeave.error) && (
        <Banner message="The balance could not be loaded." />
      )}
      {request.note ? <Quote text={request.note} /> : null}
      {request.enteredByName !== null && (
        <Text variant="caption" color="muted">
          Entered by {request.enteredByName}
        </Text>
      )}
    </Card>
  );
}
