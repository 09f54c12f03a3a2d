import { spacing } from "@hourtide/tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button, type Action } from "./Button";
import { Pill } from "./Pill";
import { Row } from "./Stack";
import { Text } from "./Text";

interface SyncStatusProps {
  state: "synced" | "pending" | "failed";
  /** Why the record failed, in the user's words. */
  reason?: string | null;
  /** Offered while the record is failed. */
  actions?: readonly (Action & { disabled?: boolean; loading?: boolean })[];
  /** The record's `ListRow`. */
  children: ReactNode;
}

/** Marks a row whose record is waiting in the write queue or was refused. */
export function SyncStatus({ state, reason, actions = [], children }: SyncStatusProps): ReactNode {
  return (
    <>
      {children}
      {state === "pending" && (
        <View style={styles.status}>
          <Pill label="Waiting to send" tone="warning" />
        </View>
      )}
      {state === "failed" && (
        <View style={styles.status}>
          <Pill label="Failed" tone="danger" />
          <Text variant="caption" color="danger">
            {reason}
          </Text>
          {actions.length > 0 && (
            <Row wrap style={styles.actions}>
              {actions.map((action) => (
                <Button key={action.label} {...action} variant="outline" compact />
              ))}
            </Row>
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  status: {
    alignItems: "flex-start",
    gap: spacing.sm,
    marginTop: -spacing.xs,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.ms,
  },
  actions: { alignSelf: "stretch" },
});
