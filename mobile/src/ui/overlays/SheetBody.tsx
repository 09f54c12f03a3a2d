import { useContext, type ReactNode } from "react";
import { View } from "react-native";
import { ErrorBanner } from "../ErrorBanner";
import { Footer } from "../Footer";
import { SheetContext } from "./sheetContext";
import { SheetScrollView } from "./SheetScrollView";
import { useSheetLayout } from "./useSheetLayout";

/** Takes the content from context, so that a change of it does not render `BottomSheet` again. */
export function SheetBody(): ReactNode {
  const sheet = useContext(SheetContext);
  const { maxHeight, paddingBottom, isKeyboardOpen } = useSheetLayout();
  if (!sheet) return null;
  const { fullHeight, footer, error, children } = sheet;
  return (
    <View style={[{ paddingBottom }, fullHeight ? { height: maxHeight } : { maxHeight }]}>
      {fullHeight ? (
        children
      ) : (
        <SheetScrollView isKeyboardOpen={isKeyboardOpen}>{children}</SheetScrollView>
      )}
      {footer ? (
        <Footer>
          <ErrorBanner error={error} />
          {footer}
        </Footer>
      ) : null}
    </View>
  );
}
