import { motion } from "@hourtide/tokens";
import { useState, type ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import Animated, { useSharedValue, withSpring } from "react-native-reanimated";
import { useDevice } from "../device/deviceContext";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface SpringPressableProps extends Omit<PressableProps, "style" | "children" | "onPress"> {
  onPress: () => void;
  style: StyleProp<ViewStyle>;
  pressedStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Plays a spring animation and a haptic on press. List rows use a plain Pressable, which is cheaper. */
export function SpringPressable({
  onPress,
  style,
  pressedStyle,
  ...pressableProps
}: SpringPressableProps): ReactNode {
  const { playHaptic } = useDevice();
  const scale = useSharedValue(1);
  const [isPressed, setIsPressed] = useState(false);

  function changePressed(nextIsPressed: boolean): void {
    setIsPressed(nextIsPressed);
    scale.set(withSpring(nextIsPressed ? motion.pressedScale : 1, motion.pressSpring));
  }

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      onPressIn={() => changePressed(true)}
      onPressOut={() => changePressed(false)}
      onPress={() => {
        playHaptic("press");
        onPress();
      }}
      style={[style, isPressed && pressedStyle, { transform: [{ scale }] }]}
    />
  );
}
