import { getInitials } from "@hourtide/domain";
import { radii, type Tone } from "@hourtide/tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "./Text";
import { useTheme } from "./theme";

const AVATAR_TONES: readonly Tone[] = ["brand", "info", "success", "warning"];
const TEXT_VARIANTS = { sm: "micro", md: "bodyStrong", lg: "heading" } as const;

function getNameTone(name: string): Tone {
  const hash = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_TONES[hash % AVATAR_TONES.length] ?? "brand";
}

interface AvatarProps {
  name: string;
  size?: keyof typeof TEXT_VARIANTS;
}

export function Avatar({ name, size = "md" }: AvatarProps): ReactNode {
  const tone = getNameTone(name);
  const backgroundColor = useTheme().tones[tone].fill;
  return (
    <View aria-hidden style={[styles.circle, styles[size], { backgroundColor }]}>
      <Text variant={TEXT_VARIANTS[size]} color={tone} allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: "center", justifyContent: "center", borderRadius: radii.full },
  sm: { width: 28, height: 28 },
  md: { width: 40, height: 40 },
  lg: { width: 56, height: 56 },
});
