import { LONG_TIMER_MILLISECONDS, MILLISECONDS_PER_MINUTE } from "@hourtide/domain";
import AlarmClock from "lucide-react-native/icons/alarm-clock";
import type { ReactNode } from "react";
import { useAppNavigation } from "../../navigation/routes";
import { useElapsedMilliseconds } from "../timer/useElapsedMilliseconds";
import { ReminderBanner } from "./ReminderBanner";

export function LongTimerBanner({ startedAt }: { startedAt: number }): ReactNode {
  const navigation = useAppNavigation();
  const milliseconds = useElapsedMilliseconds(startedAt, MILLISECONDS_PER_MINUTE);
  if (milliseconds <= LONG_TIMER_MILLISECONDS) return null;
  return (
    <ReminderBanner
      icon={AlarmClock}
      tone="warning"
      title="Still working?"
      message="The timer is past 12 hours."
      onPress={() => navigation.navigate("Timer")}
    />
  );
}
