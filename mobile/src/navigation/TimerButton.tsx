import { motion, radii } from "@hourtide/tokens";
import Play from "lucide-react-native/icons/play";
import Timer from "lucide-react-native/icons/timer";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import Animated, { useReducedMotion, type CSSAnimationProperties } from "react-native-reanimated";
import { useTimer } from "../store";
import { createStyles, Icon, SpringPressable } from "../ui";
import { useAppNavigation } from "./routes";

export const TIMER_BUTTON_SIZE = 60;

const PULSE_ANIMATION: CSSAnimationProperties = {
  animationName: {
    from: { opacity: 0.55, transform: [{ scale: 1 }] },
    to: { opacity: 0, transform: [{ scale: 1.4 }] },
  },
  animationDuration: motion.durations.pulse,
  animationIterationCount: "infinite",
  animationTimingFunction: "ease-out",
};

export const TimerButton = memo(function TimerButton(): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isRunning = useTimer() !== null;
  const isMotionReduced = useReducedMotion();

  return (
    <View style={styles.container}>
      {isRunning && (
        <Animated.View style={[styles.circle, styles.halo, !isMotionReduced && PULSE_ANIMATION]} />
      )}
      <SpringPressable
        aria-label={isRunning ? "Timer, running" : "Timer"}
        onPress={() => navigation.navigate("Timer")}
        style={[styles.circle, styles.button]}
        pressedStyle={styles.pressed}
      >
        <Icon icon={isRunning ? Timer : Play} size="lg" color="onPrimary" />
      </SpringPressable>
    </View>
  );
});

const useStyles = createStyles(({ colors, shadows }) => ({
  container: { position: "absolute", top: 0, alignSelf: "center" },
  circle: { width: TIMER_BUTTON_SIZE, height: TIMER_BUTTON_SIZE, borderRadius: radii.full },
  halo: {
    position: "absolute",
    opacity: 0.3,
    transform: [{ scale: 1.16 }],
    backgroundColor: colors.accent,
    pointerEvents: "none",
  },
  button: {
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.primary,
    boxShadow: shadows.glow,
  },
  pressed: { backgroundColor: colors.primaryPressed },
}));
