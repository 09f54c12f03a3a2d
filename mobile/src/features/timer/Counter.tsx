import { MILLISECONDS_PER_SECOND } from "@hourtide/domain";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Text, type ContentColor } from "../../ui";
import { useElapsedMilliseconds } from "./useElapsedMilliseconds";

/** Returns H:MM:SS. The hours do not wrap at 24. */
function formatElapsedTime(milliseconds: number): string {
  const seconds = Math.floor(milliseconds / MILLISECONDS_PER_SECOND);
  const minutes = Math.floor(seconds / 60);
  const padUnit = (count: number): string => String(count % 60).padStart(2, "0");
  return `${Math.floor(minutes / 60)}:${padUnit(minutes)}:${padUnit(seconds)}`;
}

interface CounterTextProps {
  milliseconds: number;
  color?: ContentColor;
}

export function CounterText({ milliseconds, color }: CounterTextProps): ReactNode {
  return (
    <Text
      role="timer"
      variant="display"
      color={color}
      tabular
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={1.2}
      style={styles.counter}
    >
      {formatElapsedTime(milliseconds)}
    </Text>
  );
}

export function Counter({
  startedAt,
  color,
}: {
  startedAt: number;
  color?: ContentColor;
}): ReactNode {
  const milliseconds = useElapsedMilliseconds(startedAt, MILLISECONDS_PER_SECOND);
  return <CounterText milliseconds={milliseconds} color={color} />;
}

const styles = StyleSheet.create({ counter: { fontSize: 40, lineHeight: 48 } });
