import { useNavigation } from "@react-navigation/native";
import { useEffect, useState, type ReactNode } from "react";
import { createStore } from "zustand";
import { ScreenStoreContext, useEngine } from "./storeContext";

/** Longer than a sheet's or a screen's animation. */
const HIDDEN_UPDATE_DELAY_MILLISECONDS = 600;

/**
 * Gives a screen its own copy of the sync state. While the screen is hidden, its copy is updated
 * after a delay, so that a change renders only the focused screen before the next frame.
 */
export function ScreenStoreProvider({ children }: { children: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const { store } = useEngine();
  const [screenStore] = useState(() => createStore(store.getState));

  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout> | undefined;

    function copyState(): void {
      clearTimeout(timeoutId);
      timeoutId = undefined;
      screenStore.setState(store.getState(), true);
    }

    copyState();
    const removeFocusListener = navigation.addListener("focus", copyState);
    const unsubscribe = store.subscribe(() => {
      if (navigation.isFocused()) copyState();
      else timeoutId ??= setTimeout(copyState, HIDDEN_UPDATE_DELAY_MILLISECONDS);
    });
    return () => {
      clearTimeout(timeoutId);
      removeFocusListener();
      unsubscribe();
    };
  }, [navigation, store, screenStore]);

  return <ScreenStoreContext value={screenStore}>{children}</ScreenStoreContext>;
}
