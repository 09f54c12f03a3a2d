import { NavigationContext } from "@react-navigation/native";
import { useContext, useEffect, useRef } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** Has the screen reader speak `message` whenever it appears or changes, except on a hidden screen. */
export function useAnnouncement(message: string | undefined): void {
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    const isHidden = navigation?.isFocused() === false;
    if (message && !isHidden) AccessibilityInfo.announceForAccessibility(message);
  }, [message, navigation]);
}

/** Has VoiceOver speak each change of an `aria-live` region's `text`. iOS ignores that prop. */
export function useLiveRegion(text: string): void {
  const previousTextRef = useRef(text);
  useEffect(() => {
    const hasChanged = text !== previousTextRef.current;
    previousTextRef.current = text;
    if (hasChanged && Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
