import { spacing } from "@hourtide/tokens";
import { useRef, type ReactNode } from "react";
import { ScrollView, StyleSheet, TextInput, View, type LayoutChangeEvent } from "react-native";

interface SheetScrollViewProps {
  isKeyboardOpen: boolean;
  children: ReactNode;
}

/** Keeps the focused input and its error in view when the keyboard shrinks the sheet. */
export function SheetScrollView({ isKeyboardOpen, children }: SheetScrollViewProps): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  function revealFocusedInput({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!isKeyboardOpen || !contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) =>
        scrollRef.current?.scrollTo({ y: Math.max(0, top + height + spacing.xl - layout.height) }),
    );
  }

  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      onLayout={revealFocusedInput}
    >
      <View ref={contentRef} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.md, paddingTop: spacing.sm },
});
