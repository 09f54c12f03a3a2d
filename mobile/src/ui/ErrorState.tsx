import { getErrorMessage, getRefusalCode } from "@hourtide/domain";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CloudOff from "lucide-react-native/icons/cloud-off";
import type { ReactNode } from "react";
import { EmptyState } from "./EmptyState";

interface ErrorStateProps {
  error: unknown;
  title?: string;
  onRetry?: () => void;
}

export function ErrorState({
  error,
  title = "Couldn't load this",
  onRetry,
}: ErrorStateProps): ReactNode {
  const isOffline = getRefusalCode(error) === "no-connection";
  return (
    <EmptyState
      icon={isOffline ? CloudOff : CircleAlert}
      tone={isOffline ? "neutral" : "danger"}
      title={title}
      message={getErrorMessage(error)}
      action={onRetry && { label: "Try again", onPress: onRetry }}
    />
  );
}
