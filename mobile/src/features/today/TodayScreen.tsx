import { containsDate, formatDateAs, getWeekRange, isEditableStatus } from "@hourtide/domain";
import type { LocalEntry } from "@hourtide/sync";
import Lock from "lucide-react-native/icons/lock";
import Play from "lucide-react-native/icons/play";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactNode } from "react";
import { useAppNavigation } from "../../navigation/routes";
import {
  useActions,
  useCompany,
  useFailedEntries,
  useMemberEntries,
  useMembership,
  useRecords,
  useTimer,
  useToday,
} from "../../store";
import { Button, Row, Screen } from "../../ui";
import { EntriesPlaceholder } from "../entries/EntriesPlaceholder";
import type { EditorTarget } from "../entries/editorForm";
import { EntryEditor } from "../entries/EntryEditor";
import { HoursSummaryCard } from "../entries/HoursSummaryCard";
import { NoProjectsBanner } from "../entries/NoProjectsBanner";
import { useOpenProjects } from "../entries/projectHooks";
import { useOwnDays } from "../entries/useOwnDays";
import { RecentProjects } from "../timer/RecentProjects";
import { RunningTimerCard } from "../timer/RunningTimerCard";
import { useTimerControls } from "../timer/useTimerControls";
import { CopyDayButton } from "./CopyDayButton";
import { EmptyDayCard } from "./EmptyDayCard";
import { EntrySection } from "./EntrySection";
import { LongTimerNudge } from "./LongTimerNudge";
import { Nudge } from "./Nudge";
import { SubmissionNudge } from "./SubmissionNudge";
import { WeekBars } from "./WeekBars";

export function TodayScreen(): ReactNode {
  const navigation = useAppNavigation();
  const { userId } = useMembership();
  const { sendNow } = useActions();
  const today = useToday();
  const timer = useTimer();
  const controls = useTimerControls();
  const weekRange = getWeekRange(today, useCompany()?.weekStart ?? 0);
  const week = useOwnDays(weekRange);
  const failedEntries = useFailedEntries();
  const memberEntries = useMemberEntries();
  const hasProjects = useOpenProjects().size > 0;
  const closedTimesheet = useRecords("timesheets").find(
    (timesheet) => containsDate(timesheet, today) && !isEditableStatus(timesheet.status),
  );
  const [editorTarget, setEditorTarget] = useState<EditorTarget | null>(null);

  const day = week?.days.find(({ date }) => date === today);
  // Newest first, so that a save shows without scrolling.
  const entries = week?.entries.filter(({ date }) => date === today).reverse() ?? [];

  function openEntry(entry: LocalEntry): void {
    const member = { userId: entry.userId, displayName: entry.ownerName ?? "Team member" };
    setEditorTarget({
      date: entry.date,
      entry,
      member: entry.userId === userId ? undefined : member,
    });
  }

  return (
    <Screen onRefresh={sendNow}>
      {timer && <LongTimerNudge startedAt={timer.startedAt} />}
      {timer && <RunningTimerCard timer={timer} onStop={controls.stopTimer} />}
      {!week && <EntriesPlaceholder range={weekRange} />}
      {week && day && (
        <>
          <HoursSummaryCard
            title={formatDateAs(today, "dddd D MMM")}
            figures={day}
            accessory={<WeekBars days={week.days} />}
          >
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
                onPress={() => setEditorTarget({ date: today })}
              />
            </Row>
          </HoursSummaryCard>
          {!hasProjects && <NoProjectsBanner />}
          {closedTimesheet && (
            <Nudge
              icon={Lock}
              tone="neutral"
              title={`Today's timesheet is ${closedTimesheet.status}`}
              message="New hours can't count until it is open again."
              onPress={() =>
                navigation.navigate("Tabs", { screen: "Timesheet", params: { date: today } })
              }
            />
          )}
          <SubmissionNudge />
          <EntrySection
            title="Needs attention"
            entries={failedEntries}
            showContext
            onOpen={openEntry}
          />
          <RecentProjects onStart={controls.startTimer} />
          <EntrySection title="Today's hours" entries={entries} onOpen={openEntry} />
          {entries.length === 0 && !timer && hasProjects && !closedTimesheet && (
            <EmptyDayCard>
              <CopyDayButton day={day} failedEntries={week.failedEntries} />
            </EmptyDayCard>
          )}
          <EntrySection
            title="For your team"
            entries={memberEntries}
            showContext
            onOpen={openEntry}
          />
        </>
      )}
      {controls.sheets}
      {editorTarget && <EntryEditor target={editorTarget} onClose={() => setEditorTarget(null)} />}
    </Screen>
  );
}
