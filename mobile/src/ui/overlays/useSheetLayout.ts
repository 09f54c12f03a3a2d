import { spacing } from "@hourtide/tokens";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";
import { useBottomMargin } from "../layout";

/** Room under the status bar for the sheet's header at its largest text size. */
const HEADER_ALLOWANCE = 84;

interface SheetLayout {
  /** The height available to the content and footer, between the header and the keyboard. */
  maxHeight: number;
  paddingBottom: number;
  isKeyboardOpen: boolean;
}

export function useSheetLayout(): SheetLayout {
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const bottomMargin = useBottomMargin();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const isKeyboardOpen = keyboardHeight > 0;
  return {
    maxHeight: frame.height - insets.top - HEADER_ALLOWANCE - keyboardHeight,
    paddingBottom: isKeyboardOpen ? spacing.ms : bottomMargin,
    isKeyboardOpen,
  };
}
