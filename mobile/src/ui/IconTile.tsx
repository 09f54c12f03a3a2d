import { radii, type Tone } from "@hourtide/tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, type IconComponent } from "./Icon";
import { useTheme } from "./theme";

interface IconTileProps {
  icon: IconComponent;
  tone?: Tone;
  size?: "md" | "xl";
}

export function IconTile({ icon, tone = "brand", size = "md" }: IconTileProps): ReactNode {
  const { tones } = useTheme();
  return (
    <View style={[styles.tile, styles[size], { backgroundColor: tones[tone].fill }]}>
      <Icon icon={icon} size={size} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
  md: { width: 40, height: 40, borderRadius: radii.md },
  xl: { width: 64, height: 64, borderRadius: radii.card },
});
