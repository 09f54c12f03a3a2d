import type { ReactNode } from "react";
import type { Control, FieldPath, FieldValues } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { useIsLargeText } from "../largeText";
import { Text } from "../Text";
import { useAnnouncement } from "../useAnnouncement";

interface FieldLabelProps {
  label: string;
  hint?: string;
  optional?: boolean;
  /** Shares the width of a `FieldRow` with its siblings. */
  fill?: boolean;
}

/** The props that bind a field to a React Hook Form value. */
export interface FieldProps<Values extends FieldValues, Output> extends FieldLabelProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  disabled?: boolean;
}

interface FieldFrameProps extends FieldLabelProps {
  errorMessage?: string;
  children: ReactNode;
}

/** Puts a label above a control, and its error or hint under it. */
export function FieldFrame({
  label,
  hint,
  optional,
  fill,
  errorMessage,
  children,
}: FieldFrameProps): ReactNode {
  const isLargeText = useIsLargeText();
  useAnnouncement(errorMessage);
  return (
    <View style={[styles.field, fill && (isLargeText ? styles.fullWidth : styles.fill)]}>
      <Text variant="label">
        {label}
        {optional && (
          <Text variant="caption" color="muted">
            {" (optional)"}
          </Text>
        )}
      </Text>
      {children}
      {errorMessage ? (
        <Text role="alert" variant="caption" color="danger">
          {errorMessage}
        </Text>
      ) : null}
      {hint && !errorMessage ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  fill: { flex: 1, alignSelf: "flex-start" },
  fullWidth: { width: "100%" },
});
