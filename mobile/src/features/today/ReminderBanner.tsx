import { opacities, radii, spacing, type Tone } from "@hourtide/tokens";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { Icon, Text, useTheme, type IconComponent } from "../../ui";

interface ReminderBannerProps {
  icon: IconComponent;
  tone: Tone;
  title: string;
  message: string;
  onPress: () => void;
}

/** A reminder that opens the screen on which to act. */
export function ReminderBanner({
  icon,
  tone,
  title,
  message,
  onPress,
}: ReminderBannerProps): ReactNode {
  const backgroundColor = useTheme().tones[tone].fill;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.banner, { backgroundColor }, pressed && styles.pressed]}
    >
      <Icon icon={icon} color={tone} />
      <View style={styles.texts}>
        <Text variant="bodyStrong" color={tone}>
          {title}
        </Text>
        <Text variant="caption" color={tone}>
          {message}
        </Text>
      </View>
      <Icon icon={ChevronRight} size="sm" color={tone} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.ms,
    padding: spacing.ms,
    borderRadius: radii.control,
  },
  texts: { flex: 1 },
  pressed: { opacity: opacities.pressed },
});
