import type { LeaveAction } from "@hourtide/domain";
import Check from "lucide-react-native/icons/check";
import LockOpen from "lucide-react-native/icons/lock-open";
import type { ReactNode } from "react";
import { useIsOnline } from "../../store";
import { Button, Row, type ButtonVariant, type IconComponent } from "../../ui";

interface ActionButton {
  action: LeaveAction;
  label: string;
  variant: ButtonVariant;
  icon?: IconComponent;
}

/** In display order. */
const ACTION_BUTTONS: ActionButton[] = [
  { action: "reject", label: "Reject", variant: "dangerSoft" },
  { action: "approve", label: "Approve", variant: "primary", icon: Check },
  { action: "reopen", label: "Reopen", variant: "outline", icon: LockOpen },
  { action: "shorten", label: "Cancel from date", variant: "outline" },
  { action: "cancel", label: "Cancel all", variant: "dangerSoft" },
];

interface LeaveActionButtonsProps {
  actions: readonly LeaveAction[];
  /** The action that is awaiting the server's reply. */
  runningAction: LeaveAction | undefined;
  onPress: (action: LeaveAction) => void;
}

export function LeaveActionButtons({
  actions,
  runningAction,
  onPress,
}: LeaveActionButtonsProps): ReactNode {
  const isOnline = useIsOnline();
  return (
    <Row wrap>
      {ACTION_BUTTONS.filter(({ action }) => actions.includes(action)).map(
        ({ action, ...buttonProps }) => (
          <Button
            key={action}
            {...buttonProps}
            fill
            loading={action === runningAction}
            disabled={!isOnline || (runningAction !== undefined && action !== runningAction)}
            onPress={() => onPress(action)}
          />
        ),
      )}
    </Row>
  );
}
