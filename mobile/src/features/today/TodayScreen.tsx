import { containsDate, getWeekRange, isEditableStatus } from "@hourtide/domain";
import type { LocalEntry } from "@hourtide/sync";
import Lock from "lucide-react-native/icons/lock";
import Play from "lucide-react-native/icons/play";
import Plus from "lucide-react-native/icons/plus";
import { memo, useCallback, useState, type ReactNode } from "react";
import { useAppNavigation } from "../../navigation/routes";
import {
  useActions,
  useCompany,
  useIsDamaged,
  useIsRangeComplete,
  useMemberEntries,
  useMembership,
  useRecords,
  useTimer,
  useToday,
} from "../../store";
import { Button, Row, Screen } from "../../ui";
import type { EditorTarget } from "../entries/editorForm";
import { EntriesPlaceholder } from "../entries/EntriesPlaceholder";
import { EntryEditor } from "../entries/EntryEditor";
import { NoProjectsBanner } from "../entries/NoProjectsBanner";
import { useOpenProjects } from "../entries/projectHooks";
import { RecentProjects } from "../timer/RecentProjects";
import { RunningTimerCard } from "../timer/RunningTimerCard";
import { useTimerControls } from "../timer/useTimerControls";
import { DamagedCopyCard } from "./DamagedCopyCard";
import { EmptyDayCard } from "./EmptyDayCard";
import { EntrySection } from "./EntrySection";
import { FailedEntries } from "./FailedEntries";
import { LongTimerBanner } from "./LongTimerBanner";
import { OverdueTimesheetBanner } from "./OverdueTimesheetBanner";
import { ReminderBanner } from "./ReminderBanner";
import { TodayEntries } from "./TodayEntries";
import { TodaySummary } from "./TodaySummary";

export function TodayScreen(): ReactNode {
  const [editorTarget, setEditorTarget] = useState<EditorTarget | null>(null);
  return (
    <>
      <TodayContent onOpenEditor={setEditorTarget} />
      {editorTarget && <EntryEditor target={editorTarget} onClose={() => setEditorTarget(null)} />}
    </>
  );
}

interface TodayContentProps {
  onOpenEditor: (target: EditorTarget) => void;
}

/** Its sections read the user's entries themselves, so that a save renders only those. */
const TodayContent = memo(function TodayContent({ onOpenEditor }: TodayContentProps): ReactNode {
  const navigation = useAppNavigation();
  const { userId } = useMembership();
  const { sendNow } = useActions();
  const today = useToday();
  const timer = useTimer();
  const controls = useTimerControls();
  const weekRange = getWeekRange(today, useCompany()?.weekStart ?? 0);
  const isWeekComplete = useIsRangeComplete(weekRange);
  const isDamaged = useIsDamaged();
  const memberEntries = useMemberEntries();
  const hasProjects = useOpenProjects().size > 0;
  const closedTimesheet = useRecords("timesheets").find(
    (timesheet) => containsDate(timesheet, today) && !isEditableStatus(timesheet.status),
  );

  const openEntry = useCallback(
    (entry: LocalEntry) => {
      const member = { userId: entry.userId, displayName: entry.ownerName ?? "Team member" };
      onOpenEditor({
        date: entry.date,
        entry,
        member: entry.userId === userId ? undefined : member,
      });
    },
    [onOpenEditor, userId],
  );

  const loggingButtons = (
    <Row wrap>
      {!timer && (
        <Button
          fill
          compact
          icon={Play}
          label="Start timer"
          disabled={!hasProjects}
          onPress={controls.chooseProject}
        />
      )}
      <Button
        fill
        compact
        variant="secondary"
        icon={Plus}
        label="Add hours"
        disabled={!hasProjects}
        onPress={() => onOpenEditor({ date: today })}
      />
    </Row>
  );

  return (
    <Screen onRefresh={sendNow}>
      {timer && <LongTimerBanner startedAt={timer.startedAt} />}
      {timer && <RunningTimerCard timer={timer} onStop={controls.stopTimer} />}
      {!isWeekComplete && !isDamaged && <EntriesPlaceholder range={weekRange} />}
      {!isWeekComplete && isDamaged && <DamagedCopyCard>{loggingButtons}</DamagedCopyCard>}
      {isWeekComplete && (
        <>
          <TodaySummary weekRange={weekRange}>{loggingButtons}</TodaySummary>
          {!hasProjects && <NoProjectsBanner />}
          {closedTimesheet && (
            <ReminderBanner
              icon={Lock}
              tone="neutral"
              title={`Today's timesheet is ${closedTimesheet.status}`}
              message="New hours can't count until it is open again."
              onPress={() =>
                navigation.navigate("Tabs", { screen: "Timesheet", params: { date: today } })
              }
            />
          )}
          <OverdueTimesheetBanner />
        </>
      )}
      {(isWeekComplete || isDamaged) && (
        <>
          <FailedEntries onOpen={openEntry} />
          <RecentProjects onStart={controls.startTimer} />
          <TodayEntries
            empty={isWeekComplete && !timer && hasProjects && !closedTimesheet && <EmptyDayCard />}
            onOpen={openEntry}
          />
          <EntrySection
            title="For your team"
            entries={memberEntries}
            showContext
            onOpen={openEntry}
          />
        </>
      )}
      {controls.sheets}
    </Screen>
  );
});
