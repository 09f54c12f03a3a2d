import { radii, spacing } from "@hourtide/tokens";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { Button } from "../Button";
import { Card } from "../Card";
import { Row } from "../Stack";
import { Text } from "../Text";
import { createStyles } from "../theme";
import { useAnnouncement } from "../useAnnouncement";
import { Backdrop } from "./Backdrop";

export interface ConfirmOptions {
  title: string;
  message?: string;
  /** Shown under the message, such as a banner for each warning. */
  details?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface ConfirmDialogProps extends ConfirmOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({
  title,
  message,
  details,
  confirmLabel,
  cancelLabel = "Cancel",
  destructive,
  onAnswer,
}: ConfirmDialogProps): ReactNode {
  const styles = useStyles();
  useAnnouncement(title);
  return (
    <View style={styles.container}>
      <Backdrop onPress={() => onAnswer(false)} />
      <Card role="alertdialog" aria-modal aria-label={title} style={styles.dialog}>
        <ScrollView tabIndex={0} alwaysBounceVertical={false} contentContainerStyle={styles.body}>
          <Text role="heading" aria-level={2} variant="heading">
            {title}
          </Text>
          {message ? <Text color="muted">{message}</Text> : null}
          {details}
        </ScrollView>
        <Row wrap>
          <Button fill variant="outline" label={cancelLabel} onPress={() => onAnswer(false)} />
          <Button
            fill
            variant={destructive ? "danger" : "primary"}
            label={confirmLabel}
            onPress={() => onAnswer(true)}
          />
        </Row>
      </Card>
    </View>
  );
}

const useStyles = createStyles(({ shadows }) => ({
  container: { flex: 1, alignItems: "center", justifyContent: "center", padding: spacing.md },
  dialog: {
    width: "100%",
    maxWidth: 344,
    maxHeight: "85%",
    gap: spacing.lg,
    padding: 20,
    borderRadius: radii.sheet,
    boxShadow: shadows.raised,
  },
  body: { gap: spacing.sm },
}));
