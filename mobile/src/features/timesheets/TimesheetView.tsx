import {
  addDays,
  calculatePayrollFigures,
  createWorkCalendar,
  findPeriod,
  formatDateRange,
  getAuthority,
  isEditableStatus,
  listTimesheetActions,
  summarizeDays,
  type DaySummary,
  type Period,
} from "@hourtide/domain";
import { useIsFocused } from "@react-navigation/native";
import { useMemo, useState, type ReactNode } from "react";
import { useCompany, useMembership, usePeriods, useRecords, useToday } from "../../store";
import { PeriodStepper, Screen } from "../../ui";
import { EntriesPlaceholder } from "../entries/EntriesPlaceholder";
import { HoursSummaryCard } from "../entries/HoursSummaryCard";
import { RangeFigures } from "../entries/RangeFigures";
import { ReadReceipt } from "../notifications/ReadReceipt";
import { LoadingState } from "../team/LoadingState";
import { RefreshErrorBanner } from "../team/RefreshErrorBanner";
import { CopyPeriodButton } from "./CopyPeriodButton";
import { DecisionSheet, type CommentedAction } from "./DecisionSheet";
import { describeRelativeRange } from "./describeRange";
import { StatusBanners } from "./StatusBanners";
import { TimesheetActions } from "./TimesheetActions";
import { TimesheetDays } from "./TimesheetDays";
import { TimesheetStatus } from "./TimesheetStatus";
import { useTimesheetRecords, type TimesheetRecords } from "./useTimesheetRecords";

interface TimesheetViewProps {
  userId: string;
  period: Period;
  /** For a screen that covers the tabs: adds a header with a back button, and pins the actions. */
  isDetail?: boolean;
  onChangePeriod: (period: Period) => void;
}

/** The result keeps its identity when only the timesheet's status changes. */
function useDaySummaries(period: Period, records: TimesheetRecords | null): DaySummary[] {
  const { owner, entries, leaveRequests } = records ?? {};
  const company = useCompany();
  const holidays = useRecords("companyHolidays");
  return useMemo(() => {
    if (!owner || !entries || !leaveRequests || !company) return [];
    const calendar = createWorkCalendar(company, owner, holidays);
    return summarizeDays(period, { calendar, entries, leaveRequests });
  }, [period, owner, entries, leaveRequests, company, holidays]);
}

/** A component, so that a change of focus does not render the timesheet. */
function FocusedReadReceipt({ timesheetId }: { timesheetId: string }): ReactNode {
  return useIsFocused() && <ReadReceipt key={timesheetId} targetIds={[timesheetId]} />;
}

/** One person's timesheet, for its owner and for whoever reviews it. */
export function TimesheetView({
  userId,
  period,
  isDetail,
  onChangePeriod,
}: TimesheetViewProps): ReactNode {
  const viewer = useMembership();
  const today = useToday();
  const periods = usePeriods();
  const { records, error, refetch } = useTimesheetRecords(userId, period);
  const days = useDaySummaries(period, records);
  const [commentedAction, setCommentedAction] = useState<CommentedAction | null>(null);

  const title = isDetail ? "Timesheet" : undefined;
  const previousPeriod = findPeriod(periods, addDays(period.startDate, -1));
  const nextPeriod = findPeriod(periods, addDays(period.endDate, 1));
  const stepper = (
    <PeriodStepper
      title={formatDateRange(period, today)}
      subtitle={describeRelativeRange(period, today)}
      hasPrevious={previousPeriod !== undefined}
      hasNext={nextPeriod !== undefined}
      onStep={(direction) =>
        onChangePeriod((direction < 0 ? previousPeriod : nextPeriod) ?? period)
      }
    />
  );

  if (!records) {
    return (
      <Screen title={title} onRefresh={refetch}>
        {stepper}
        {userId === viewer.userId ? (
          <EntriesPlaceholder range={period} />
        ) : (
          <LoadingState error={error} errorTitle="Couldn't load this timesheet" rowCount={5} />
        )}
      </Screen>
    );
  }

  const { owner, timesheet, failedEntries } = records;
  const authority = getAuthority(viewer, owner);
  const actions = listTimesheetActions(timesheet.status, authority);
  const figures = calculatePayrollFigures(days);
  const canCopy = authority.isOwner && isEditableStatus(timesheet.status);
  const actionButtons = actions.length > 0 && (
    <TimesheetActions
      timesheet={timesheet}
      figures={figures}
      actions={actions}
      onRequestComment={setCommentedAction}
    />
  );
  return (
    <Screen
      title={title}
      subtitle={owner.displayName}
      onRefresh={refetch}
      footer={isDetail && actionButtons}
    >
      {stepper}
      <FocusedReadReceipt timesheetId={timesheet.id} />
      <RefreshErrorBanner data={records} error={error} />
      <StatusBanners timesheet={timesheet} owner={owner} />
      <HoursSummaryCard figures={figures} accessory={<TimesheetStatus timesheet={timesheet} />}>
        <RangeFigures
          range={period}
          isClosed={!isEditableStatus(timesheet.status)}
          figures={figures}
          failedCount={failedEntries.length}
        />
        {canCopy && previousPeriod && (
          <CopyPeriodButton records={records} days={days} previousPeriod={previousPeriod} />
        )}
        {!isDetail && actionButtons}
      </HoursSummaryCard>
      <TimesheetDays records={records} days={days} authority={authority} />
      {commentedAction && (
        <DecisionSheet
          action={commentedAction}
          timesheet={timesheet}
          ownerName={owner.displayName}
          authority={authority}
          onClose={() => setCommentedAction(null)}
        />
      )}
    </Screen>
  );
}
