import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useTheme } from "../../ui";

const WAVE_PATHS = [
  "M0 44C60 4 124 6 196 38S330 70 390 26V200H0Z",
  "M0 84C70 122 136 116 208 88S336 62 390 98V200H0Z",
];

export function TideBackground(): ReactNode {
  const { fill } = useTheme().tones.brand;
  return (
    <View aria-hidden style={styles.container}>
      <Svg width="100%" height="100%" viewBox="0 0 390 200" preserveAspectRatio="none">
        {WAVE_PATHS.map((path) => (
          <Path key={path} d={path} fill={fill} fillOpacity={0.6} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: "absolute", left: 0, right: 0, bottom: 0, height: "17%" },
});
