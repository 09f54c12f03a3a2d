import { motion } from "@hourtide/tokens";
import { useId, useLayoutEffect } from "react";
import { Keyboard } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useOverlayStore } from "./overlayStore";
import type { SheetContentProps } from "./sheetContext";
import { SheetPanel } from "./SheetPanel";
import { useConfirm } from "./useConfirm";

interface SheetProps extends SheetContentProps {
  /** Must unmount the sheet. */
  onClose: () => void;
}

/**
 * A bottom sheet that is open while it is mounted. Its content renders in `OverlayHost`, so it sees
 * the app's contexts but not the screen's: pass a form's `control` and route params as props.
 */
export function Sheet({ onClose, ...contentProps }: SheetProps): null {
  const id = useId();
  const confirm = useConfirm();
  const { showOverlay, closeOverlay } = useOverlayStore().getState();
  const exitMilliseconds = useReducedMotion() ? 0 : motion.durations.normal;

  async function requestClose(): Promise<void> {
    if (contentProps.isDirty) {
      const isDiscarded = await confirm({
        title: "Discard changes?",
        message: "What you entered here has not been saved.",
        confirmLabel: "Discard",
        cancelLabel: "Keep editing",
        destructive: true,
      });
      if (!isDiscarded) return;
    }
    onClose();
  }

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => {
      Keyboard.dismiss();
      closeOverlay(id, exitMilliseconds);
    };
  }, [id, closeOverlay, exitMilliseconds]);

  useLayoutEffect(() => {
    showOverlay({
      id,
      content: <SheetPanel {...contentProps} onRequestClose={requestClose} />,
      onRequestClose: requestClose,
    });
  });

  return null;
}
