import { radii, spacing, type Tone } from "@hourtide/tokens";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button, type Action } from "./Button";
import { Icon, type IconComponent } from "./Icon";
import { Text } from "./Text";
import { useTheme } from "./theme";
import { useAnnouncement } from "./useAnnouncement";

export const TONE_ICONS: Record<Tone, IconComponent> = {
  neutral: Info,
  brand: Info,
  info: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface BannerProps {
  message: string;
  title?: string;
  /** A "danger" banner is an alert, which screen readers announce. */
  tone?: Tone;
  icon?: IconComponent;
  action?: Action;
}

export function Banner({
  message,
  title,
  tone = "neutral",
  icon = TONE_ICONS[tone],
  action,
}: BannerProps): ReactNode {
  const backgroundColor = useTheme().tones[tone].fill;
  const isAlert = tone === "danger";
  useAnnouncement(isAlert ? message : undefined);
  return (
    <View role={isAlert ? "alert" : undefined} style={[styles.banner, { backgroundColor }]}>
      <Icon icon={icon} color={tone} />
      <View style={styles.texts}>
        {title ? (
          <Text variant="bodyStrong" color={tone}>
            {title}
          </Text>
        ) : null}
        <Text variant={title ? "caption" : "label"} color={tone}>
          {message}
        </Text>
        {action && <Button {...action} variant="outline" compact style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: "row", gap: 10, padding: spacing.ms, borderRadius: radii.control },
  texts: { flex: 1, justifyContent: "center", gap: spacing.xxs },
  action: { alignSelf: "flex-start", marginTop: spacing.sm },
});
