import type { ReactNode } from "react";
import { Pressable, StyleSheet } from "react-native";
import { useTheme } from "../theme";

/** Hidden from screen readers and the keyboard, which use the overlay's own close button. */
export function Backdrop({ onPress }: { onPress: () => void }): ReactNode {
  const { colors } = useTheme();
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={() => onPress()}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.overlay }]}
    />
  );
}
