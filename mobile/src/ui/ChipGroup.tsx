import { spacing } from "@hourtide/tokens";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { Chip } from "./Chip";
import type { ChoiceProps } from "./choices";

/** A line of filter chips that scrolls across the screen's gutters. */
export function ChipGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.md },
  content: { gap: spacing.sm, paddingHorizontal: spacing.md },
});
