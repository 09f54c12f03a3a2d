import { formatDateRange, formatHours, groupBy, sumBy } from "@hourtide/domain";
import CheckCheck from "lucide-react-native/icons/check-check";
import Users from "lucide-react-native/icons/users";
import { useState, type ReactNode } from "react";
import { useAppNavigation } from "../../navigation/routes";
import { useIsOnline, useToday } from "../../store";
import {
  Button,
  EmptyState,
  IconTile,
  ListGroup,
  ListRow,
  OfflineNotice,
  SectionListScreen,
  useConfirm,
  type ListSection,
} from "../../ui";
import { ApprovalResultsSheet } from "./ApprovalResultsSheet";
import { LoadingState } from "./LoadingState";
import { RefreshErrorBanner } from "./RefreshErrorBanner";
import { SubmissionCard } from "./SubmissionCard";
import { useRefreshTeam } from "./teamCache";
import { useApproveTimesheets } from "./useApproveTimesheets";
import { useTimesheetQueue, type Submission } from "./useTimesheetQueue";

function describeSubmissions(submissions: readonly Submission[]): string {
  const totalHundredths = sumBy(submissions, ({ timesheet }) => timesheet.totalHundredths);
  const differingCount = submissions.filter(
    ({ timesheet, expectedHundredths }) => expectedHundredths !== timesheet.totalHundredths,
  ).length;
  const total = `${formatHours(totalHundredths)} in total.`;
  if (differingCount === 0) return total;
  const subject =
    differingCount === 1 ? "1 timesheet differs" : `${differingCount} timesheets differ`;
  return `${total} ${subject} from the expected hours.`;
}

export function TimesheetsTab(): ReactNode {
  const navigation = useAppNavigation();
  const today = useToday();
  const isOnline = useIsOnline();
  const confirm = useConfirm();
  const refreshTeam = useRefreshTeam();
  const queue = useTimesheetQueue();
  const approval = useApproveTimesheets();
  const [selectedKeys, setSelectedKeys] = useState<ReadonlySet<string>>(new Set());

  const submissions = queue.data ?? [];
  const selection = submissions.filter(({ key }) => selectedKeys.has(key));
  const targets = selection.length > 0 ? selection : submissions;

  function changeSelection(changedSubmissions: Submission[], isSelected: boolean): void {
    const nextKeys = new Set(selectedKeys);
    for (const { key } of changedSubmissions) {
      if (isSelected) nextKeys.add(key);
      else nextKeys.delete(key);
    }
    setSelectedKeys(nextKeys);
  }

  async function approveTargets(): Promise<void> {
    const isConfirmed = await confirm({
      title:
        targets.length === 1 ? "Approve 1 timesheet?" : `Approve ${targets.length} timesheets?`,
      message: describeSubmissions(targets),
      confirmLabel: "Approve",
    });
    if (isConfirmed) approval.mutate(targets);
  }

  function getApproveLabel(): string {
    if (selection.length > 0) return `Approve ${selection.length} selected`;
    return submissions.length === 1 ? "Approve 1 timesheet" : `Approve all ${submissions.length}`;
  }

  function createSection([title, items]: [string, Submission[]]): ListSection<Submission> {
    const isSelected = items.every(({ key }) => selectedKeys.has(key));
    const label = isSelected ? "Clear" : "Select all";
    const accessory = items.length > 1 && (
      <Button
        label={label}
        accessibilityLabel={`${label}, ${title}`}
        variant="text"
        compact
        onPress={() => changeSelection(items, !isSelected)}
      />
    );
    return { title, accessory, items };
  }

  const submissionsByPeriod = groupBy(submissions, ({ timesheet }) =>
    formatDateRange(timesheet, today),
  );

  return (
    <>
      <SectionListScreen
        onRefresh={refreshTeam}
        sections={[...submissionsByPeriod].map(createSection)}
        initialNumToRender={7}
        keyExtractor={({ key }) => key}
        renderItem={(submission) => (
          <SubmissionCard
            submission={submission}
            periodLabel={formatDateRange(submission.timesheet, today)}
            isSelected={selectedKeys.has(submission.key)}
            onSelectedChange={(isSelected) => changeSelection([submission], isSelected)}
          />
        )}
        empty={
          queue.data ? (
            <EmptyState
              icon={CheckCheck}
              title="Nothing to review"
              message="Timesheets that your team submits show up here."
            />
          ) : (
            <LoadingState error={queue.error} />
          )
        }
        footer={
          targets.length > 0 && (
            <>
              <OfflineNotice action="approve" />
              <Button
                label={getApproveLabel()}
                icon={CheckCheck}
                disabled={!isOnline}
                loading={approval.isPending}
                onPress={approveTargets}
              />
            </>
          )
        }
      >
        <RefreshErrorBanner {...queue} />
        <ListGroup>
          <ListRow
            leading={<IconTile icon={Users} />}
            title="Whole team"
            subtitle="Hours and status by period"
            chevron
            onPress={() => navigation.navigate("TeamPeriod")}
          />
        </ListGroup>
      </SectionListScreen>
      {approval.data && <ApprovalResultsSheet results={approval.data} onClose={approval.reset} />}
    </>
  );
}
