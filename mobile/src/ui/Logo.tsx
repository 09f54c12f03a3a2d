import { mark, palettes, radii } from "@hourtide/tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

// The logo matches the app icon in both colour schemes.
const { colors, shadows } = palettes.light;

export function Logo(): ReactNode {
  return (
    <View aria-hidden style={styles.tile}>
      <Svg width={42} height={42} viewBox={mark.viewBox}>
        <Path
          d={`${mark.dialPath} ${mark.handsPath}`}
          fill="none"
          stroke={colors.onPrimary}
          strokeWidth={mark.strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Path d={mark.tidePath} fill={colors.onPrimary} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 64,
    height: 64,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.card,
    backgroundColor: colors.primary,
    boxShadow: shadows.glow,
  },
});
