import { getErrorMessage, getRefusalCode } from "@hourtide/domain";
import { CircleAlert, RotateCw, WifiOff } from "lucide-react";
import type { ReactElement } from "react";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  return (
    <div role="alert">
      <EmptyState
        icon={getRefusalCode(error) === "no-connection" ? WifiOff : CircleAlert}
        tone="danger"
        title="This could not be loaded"
        message={getErrorMessage(error)}
        action={
          <Button variant="secondary" icon={RotateCw} onClick={() => onRetry()}>
            Try again
          </Button>
        }
      />
    </div>
  );
}
