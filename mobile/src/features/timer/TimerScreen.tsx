import Play from "lucide-react-native/icons/play";
import CircleStop from "lucide-react-native/icons/circle-stop";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { useAppNavigation } from "../../navigation/routes";
import { useTimer, useToday } from "../../store";
import { Button, IconButton, Screen } from "../../ui";
import { DownloadPlaceholder } from "../entries/DownloadPlaceholder";
import { NoProjectsBanner } from "../entries/NoProjectsBanner";
import { useOpenProjects } from "../entries/projectHooks";
import { useOwnDays } from "../entries/useOwnDays";
import { DayProgressRing } from "./DayProgressRing";
import { RecentProjects } from "./RecentProjects";
import { TimerDetails } from "./TimerDetails";
import { useDiscardTimer } from "./useDiscardTimer";
import { useTimerControls } from "./useTimerControls";

export function TimerScreen(): ReactNode {
  const navigation = useAppNavigation();
  const today = useToday();
  const timer = useTimer();
  const day = useOwnDays({ startDate: today, endDate: today })?.days[0];
  const hasProjects = useOpenProjects().size > 0;
  const discardTimer = useDiscardTimer();
  // Today lists the new entries, and any that could not be accepted.
  const controls = useTimerControls(() => navigation.popTo("Tabs", { screen: "Today" }));

  return (
    <Screen
      title="Timer"
      headerAction={
        timer && (
          <IconButton icon={Trash} color="danger" label="Discard timer" onPress={discardTimer} />
        )
      }
      footer={
        timer ? (
          <Button icon={CircleStop} label="Stop" onPress={controls.stopTimer} />
        ) : (
          <Button
            icon={Play}
            label="Start timer"
            disabled={!hasProjects}
            onPress={controls.chooseProject}
          />
        )
      }
    >
      {day ? <DayProgressRing day={day} timer={timer} /> : <DownloadPlaceholder />}
      {timer ? (
        <TimerDetails timer={timer} />
      ) : (
        <RecentProjects stacked onStart={controls.startTimer} />
      )}
      {day && !timer && !hasProjects && <NoProjectsBanner />}
      {controls.sheets}
    </Screen>
  );
}
