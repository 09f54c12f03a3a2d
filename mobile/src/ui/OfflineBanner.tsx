import { radii, spacing } from "@hourtide/tokens";
import CloudOff from "lucide-react-native/icons/cloud-off";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useIsDamaged, useIsDownloaded, useIsOnline } from "../store";
import { MAX_PINNED_FONT_SCALE } from "./HeaderTitle";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { createStyles } from "./theme";

export function OfflineBanner(): ReactNode {
  const isOnline = useIsOnline();
  return isOnline ? null : <OfflineMessage />;
}

function OfflineMessage(): ReactNode {
  const styles = useStyles();
  const isDownloaded = useIsDownloaded();
  const isDamaged = useIsDamaged();
  const canLogHours = isDownloaded || isDamaged;
  return (
    <View aria-live="polite" style={styles.banner}>
      <Icon icon={CloudOff} size="sm" color="neutral" />
      <Text
        variant="label"
        color="neutral"
        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        style={styles.message}
      >
        {canLogHours ? "You're offline. Hours still save." : "You're offline."}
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
