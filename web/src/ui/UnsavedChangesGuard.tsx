import type { ReactElement } from "react";
import { useBeforeUnload, useBlocker } from "react-router";
import { Button } from "./Button";
import { Dialog } from "./Dialog";

interface UnsavedChangesGuardProps {
  isCloseRequested: boolean;
  onKeepEditing: () => void;
  onDiscard: () => void;
}

function requestUnloadConfirmation(event: BeforeUnloadEvent): void {
  event.preventDefault();
}

/** While mounted, asks before a close, a navigation or a reload drops the form's input. */
export function UnsavedChangesGuard({
  isCloseRequested,
  onKeepEditing,
  onDiscard,
}: UnsavedChangesGuardProps): ReactElement | null {
  const blocker = useBlocker(true);
  useBeforeUnload(requestUnloadConfirmation);

  function keepEditing(): void {
    blocker.reset?.();
    onKeepEditing();
  }

  function discardChanges(): void {
    blocker.proceed?.();
    onDiscard();
  }

  if (!isCloseRequested && blocker.state !== "blocked") return null;
  return (
    <Dialog
      role="alertdialog"
      size="small"
      title="Discard your changes?"
      description="What you entered has not been saved."
      onClose={keepEditing}
      footer={
        <>
          <Button variant="secondary" onClick={keepEditing}>
            Keep editing
          </Button>
          <Button variant="danger" onClick={discardChanges}>
            Discard
          </Button>
        </>
      }
    />
  );
}
