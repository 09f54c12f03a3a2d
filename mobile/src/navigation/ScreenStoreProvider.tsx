import { useNavigation } from "@react-navigation/native";
import { useLayoutEffect, useState, type ReactNode } from "react";
import { createStore } from "zustand";
import { ScreenStoreContext, useEngine } from "../store/storeContext";
import { useHasOpenOverlay } from "../ui";

/** Longer than a sheet's or a screen's animation. */
const COVERED_UPDATE_DELAY_MILLISECONDS = 500;

/**
 * Gives a screen its own copy of the sync state. While another screen or a sheet covers it, the copy
 * is updated after a delay, so that a change renders only the top screen before the next frame.
 */
export function ScreenStoreProvider({ children }: { children: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const hasOpenOverlay = useHasOpenOverlay();
  const { store } = useEngine();
  const [screenStore] = useState(() => createStore(store.getState));

  useLayoutEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout> | undefined;

    function copyState(): void {
      clearTimeout(timeoutId);
      timeoutId = undefined;
      screenStore.setState(store.getState(), true);
    }

    function scheduleCopy(): void {
      if (navigation.isFocused() && !hasOpenOverlay) copyState();
      else timeoutId = timeoutId ?? setTimeout(copyState, COVERED_UPDATE_DELAY_MILLISECONDS);
    }

    scheduleCopy();
    const removeFocusListener = navigation.addListener("focus", copyState);
    const unsubscribe = store.subscribe(scheduleCopy);
    return () => {
      clearTimeout(timeoutId);
      removeFocusListener();
      unsubscribe();
    };
  }, [navigation, hasOpenOverlay, store, screenStore]);

  return <ScreenStoreContext value={screenStore}>{children}</ScreenStoreContext>;
}
