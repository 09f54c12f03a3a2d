import { useCallback, useEffect, useId } from "react";
import { Keyboard } from "react-native";
import { ConfirmDialog, type ConfirmOptions } from "./ConfirmDialog";
import { useOverlayStore } from "./overlayStore";

/** Returns a function that asks a question in a dialog. The dialog closes if the caller unmounts. */
export function useConfirm(): (options: ConfirmOptions) => Promise<boolean> {
  const id = useId();
  const { showOverlay, closeOverlay } = useOverlayStore().getState();

  useEffect(() => () => closeOverlay(id), [id, closeOverlay]);

  return useCallback(
    (options) =>
      new Promise((resolve) => {
        function handleAnswer(isConfirmed: boolean): void {
          closeOverlay(id);
          resolve(isConfirmed);
        }
        Keyboard.dismiss();
        showOverlay({
          id,
          content: <ConfirmDialog {...options} onAnswer={handleAnswer} />,
          onRequestClose: () => handleAnswer(false),
        });
      }),
    [id, showOverlay, closeOverlay],
  );
}
