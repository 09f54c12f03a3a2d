import { radii, spacing } from "@hourtide/tokens";
import CloudOff from "lucide-react-native/icons/cloud-off";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useIsOnline } from "../store";
import { MAX_PINNED_FONT_SCALE } from "./HeaderTitle";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { createStyles } from "./theme";

export function OfflineBanner(): ReactNode {
  const styles = useStyles();
  const isOnline = useIsOnline();
  if (isOnline) return null;
  return (
    <View aria-live="polite" style={styles.banner}>
      <Icon icon={CloudOff} size="sm" color="neutral" />
      <Text
        variant="label"
        color="neutral"
        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        style={styles.message}
      >
        You're offline. Hours still save.
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ tones }) => ({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    marginHorizontal: spacing.md,
    marginBottom: spacing.xs,
    padding: 6,
    borderRadius: radii.md,
    backgroundColor: tones.neutral.fill,
  },
  message: { flexShrink: 1 },
}));
