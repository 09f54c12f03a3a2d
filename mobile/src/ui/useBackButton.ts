import { useEffect } from "react";
import { BackHandler, Platform } from "react-native";

/** While `onPress` is defined, Android's back button calls it instead of navigating. */
export function useBackButton(onPress: (() => void) | undefined): void {
  useEffect(() => {
    if (Platform.OS !== "android" || !onPress) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  }, [onPress]);
}
