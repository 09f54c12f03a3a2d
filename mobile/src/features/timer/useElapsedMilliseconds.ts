import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";

/**
 * The time since `startedAt`, updated at each whole `stepMilliseconds` while the screen is focused.
 * Call it in a leaf component, so that a tick renders nothing else.
 */
export function useElapsedMilliseconds(startedAt: number, stepMilliseconds: number): number {
  const isFocused = useIsFocused();
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    if (!isFocused) return;
    let timeoutId: ReturnType<typeof setTimeout>;
    function updateNow(): void {
      const instant = Date.now();
      setNow(instant);
      const stepProgress = Math.max(0, instant - startedAt) % stepMilliseconds;
      timeoutId = setTimeout(updateNow, stepMilliseconds - stepProgress);
    }
    updateNow();
    return () => clearTimeout(timeoutId);
  }, [isFocused, startedAt, stepMilliseconds]);

  return Math.max(0, now - startedAt);
}
