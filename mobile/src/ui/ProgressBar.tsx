import { radii } from "@hourtide/tokens";
import type { ReactNode } from "react";
import { View } from "react-native";
import { createStyles } from "./theme";

interface ProgressBarProps {
  label: string;
  value: number;
  max: number;
  /** A chart or tone colour from the theme. */
  color?: string;
}

export function ProgressBar({ label, value, max, color }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const percent = value > 0 ? Math.round((value / Math.max(value, max)) * 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View
        style={[styles.bar, { width: `${percent}%` }, color ? { backgroundColor: color } : null]}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  track: { borderRadius: radii.full, backgroundColor: colors.surfaceMuted },
  bar: { height: 8, borderRadius: radii.full, backgroundColor: tones.brand.solid },
}));
