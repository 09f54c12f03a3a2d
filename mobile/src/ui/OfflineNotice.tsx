import type { ReactNode } from "react";
import { useIsOnline } from "../store";
import { Text } from "./Text";

/** Explains a button that is disabled offline. `action` completes "You need a connection to …". */
export function OfflineNotice({ action }: { action: string }): ReactNode {
  if (useIsOnline()) return null;
  return (
    <Text variant="caption" color="muted" centered>
      You need a connection to {action}.
    </Text>
  );
}
