import { useNavigation } from "@react-navigation/native";
import { useLayoutEffect, useState, type ReactNode } from "react";
import { createStore } from "zustand";
import { ScreenStoreContext, useEngine } from "../store/storeContext";
import { selectHasOpenOverlay, useOverlayStore } from "../ui";

/** Longer than a sheet's or a screen's animation. */
const COVERED_UPDATE_DELAY_MILLISECONDS = 500;

/**
 * Gives a screen its own copy of the sync state. While another screen or a sheet covers it, the copy
 * is updated after a delay, so that a change renders only the top screen before the next frame.
 */
export function ScreenStoreProvider({ children }: { children: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const overlayStore = useOverlayStore();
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
      if (navigation.isFocused() && !selectHasOpenOverlay(overlayStore.getState())) copyState();
      else timeoutId = timeoutId ?? setTimeout(copyState, COVERED_UPDATE_DELAY_MILLISECONDS);
    }

    scheduleCopy();
    const removeFocusListener = navigation.addListener("focus", copyState);
    const unsubscribeFromOverlays = overlayStore.subscribe(scheduleCopy);
    const unsubscribeFromEngine = store.subscribe(scheduleCopy);
    return () => {
      clearTimeout(timeoutId);
      removeFocusListener();
      unsubscribeFromOverlays();
      unsubscribeFromEngine();
    };
  }, [navigation, overlayStore, store, screenStore]);

  return <ScreenStoreContext value={screenStore}>{children}</ScreenStoreContext>;
}
