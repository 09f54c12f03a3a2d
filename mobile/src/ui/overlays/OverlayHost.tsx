import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { ErrorBoundary } from "../ErrorBoundary";
import { useBackButton } from "../useBackButton";
import { createOverlayStore, IsClosingContext, OverlayStoreContext } from "./overlayStore";

/**
 * Draws sheets and dialogs over `children`, and gives only the top one touches, the screen reader
 * and Android's back button. They are plain views, because iOS presents one native modal at a time.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const [store] = useState(createOverlayStore);
  const entries = useStore(store, (state) => state.entries);
  const topEntry = entries.filter((entry) => !entry.isClosing).pop();

  useBackButton(topEntry?.onRequestClose);

  return (
    <OverlayStoreContext value={store}>
      <View collapsable={false} aria-hidden={topEntry !== undefined} style={styles.base}>
        {children}
      </View>
      {entries.map((entry) => (
        <View
          key={entry.id}
          collapsable={false}
          aria-hidden={entry !== topEntry}
          onAccessibilityEscape={entry.onRequestClose}
          style={[StyleSheet.absoluteFill, entry.isClosing && styles.closing]}
        >
          <ErrorBoundary exitAction={{ label: "Close", onPress: entry.onRequestClose }}>
            <IsClosingContext value={entry.isClosing}>{entry.content}</IsClosingContext>
          </ErrorBoundary>
        </View>
      ))}
    </OverlayStoreContext>
  );
}

const styles = StyleSheet.create({
  base: { flex: 1 },
  closing: { pointerEvents: "none" },
});
