import {
  createOpenTimesheet,
  formatDateRange,
  isAwaitingSubmission,
  type OperationReply,
  type Period,
  type ReportLeave,
  type ReportTimesheet,
} from "@hourtide/domain";
import { CalendarClock, Hourglass, PencilLine, TreePalm } from "lucide-react";
import type { ReactElement, ReactNode } from "react";
import { useRecordsById, useToday } from "../../hooks/companyData";
import { formatCount, formatQuantity } from "../../ui/formatCount";
import { Section } from "../../ui/Section";
import { StatCard, StatGrid } from "../../ui/StatCard";
import { getPeriodPath, getTimesheetPath } from "../periods/periodPaths";
import { PersonLinkList, type PersonLink } from "./PersonLinkList";
import { useAwayToday } from "./useAwayToday";

const MAX_AWAY_LINK_COUNT = 5;

export interface OverviewProps {
  period: Period;
  overview: OperationReply<"getOverview">;
  /** The requests that cover today. */
  leaveRequests: ReportLeave[];
}

export function OverviewStats({ period, overview, leaveRequests }: OverviewProps): ReactElement {
  const today = useToday();
  const activeMembers = [...useRecordsById("memberships").values()].filter(({ active }) => active);
  const awayCount = useAwayToday(leaveRequests).length;
  const timesheetsByUserId = new Map(
    overview.periodTimesheets.map((timesheet) => [timesheet.userId, timesheet]),
  );
  const unsubmittedCount = activeMembers.filter((member) =>
    isAwaitingSubmission(
      timesheetsByUserId.get(member.userId) ?? createOpenTimesheet(member.userId, period),
      member,
    ),
  ).length;
  return (
    <StatGrid>
      <StatCard
        label="Awaiting decision"
        value={formatCount(overview.submittedCount)}
        caption={overview.submittedCount === 1 ? "Timesheet" : "Timesheets"}
        icon={Hourglass}
        tone="info"
        to={getPeriodPath(overview.oldestSubmitted[0]?.periodId ?? period.id, "submitted")}
      />
      <StatCard
        label="Not submitted"
        value={formatCount(unsubmittedCount)}
        caption={formatDateRange(period, today)}
        icon={PencilLine}
        to={getPeriodPath(period.id, "unsubmitted")}
      />
      <StatCard
        label="Leave to decide"
        value={formatCount(overview.pendingLeaveCount)}
        caption={overview.pendingLeaveCount === 1 ? "Request" : "Requests"}
        icon={CalendarClock}
        tone="warning"
        to="/leave"
      />
      <StatCard
        label="Away today"
        value={formatCount(awayCount)}
        caption={`Of ${formatQuantity(activeMembers.length, "person", "people")}`}
        icon={TreePalm}
        tone="success"
        to="/calendar"
      />
    </StatGrid>
  );
}

function renderRemainder(count: number): ReactNode {
  return count > 0 && <p className="text-caption text-text-muted">And {formatCount(count)} more</p>;
}

export function OverviewLists({
  overview,
  leaveRequests,
}: Omit<OverviewProps, "period">): ReactElement {
  const today = useToday();
  const membersById = useRecordsById("memberships");
  const awayLinks = useAwayToday(leaveRequests);

  function toLink(timesheet: ReportTimesheet, label: string): PersonLink {
    const to = getTimesheetPath(timesheet);
    const name = membersById.get(timesheet.userId)?.displayName ?? "New person";
    return {
      key: `${label} ${to}`,
      name,
      detail: `${label} ${formatDateRange(timesheet, today)}`,
      to,
    };
  }
  const reviewLinks = [
    ...overview.reopenRequests.map((timesheet) => toLink(timesheet, "Asks to reopen")),
    ...overview.oldestSubmitted.map((timesheet) => toLink(timesheet, "Submitted")),
  ];

  return (
    <>
      <Section title="Timesheets to review">
        {reviewLinks.length > 0 ? (
          <PersonLinkList links={reviewLinks} />
        ) : (
          <p className="text-text-muted">Nothing to review.</p>
        )}
        {renderRemainder(overview.submittedCount - overview.oldestSubmitted.length)}
      </Section>
      <Section title="Away today">
        {awayLinks.length > 0 ? (
          <PersonLinkList links={awayLinks.slice(0, MAX_AWAY_LINK_COUNT)} />
        ) : (
          <p className="text-text-muted">Nobody is on leave today.</p>
        )}
        {renderRemainder(awayLinks.length - MAX_AWAY_LINK_COUNT)}
      </Section>
    </>
  );
}
