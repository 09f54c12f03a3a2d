import BottomSheet, {
  BottomSheetView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from "@gorhom/bottom-sheet";
import { motion, radii } from "@hourtide/tokens";
import { useContext, useEffect, useRef, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { Easing, useAnimatedStyle } from "react-native-reanimated";
import { ErrorBanner } from "../ErrorBanner";
import { Footer } from "../Footer";
import { createStyles } from "../theme";
import { useAnnouncement } from "../useAnnouncement";
import { Backdrop } from "./Backdrop";
import { IsClosingContext } from "./overlayStore";
import { SheetContext } from "./sheetContext";
import { SheetHeader } from "./SheetHeader";
import { SheetScrollView } from "./SheetScrollView";
import { useSheetLayout } from "./useSheetLayout";

const ANIMATION = { duration: motion.durations.normal, easing: Easing.out(Easing.cubic) };

export interface SheetContentProps {
  title: string;
  subtitle?: string;
  /** Asks before closing by the back button, the close button, a swipe or the backdrop. */
  isDirty?: boolean;
  /** Pinned under the content and above the keyboard. */
  footer?: ReactNode;
  /** A failed submission, shown above `footer`. */
  error?: unknown;
  /** Takes the full height and leaves scrolling and padding to `children`, such as a FlashList. */
  fullHeight?: boolean;
  children: ReactNode;
}

export function SheetPanel({
  title,
  subtitle,
  isDirty,
  footer,
  error,
  fullHeight,
  onRequestClose,
  children,
}: SheetContentProps & { onRequestClose: () => void }): ReactNode {
  const sheetRef = useRef<BottomSheet>(null);
  const isClosing = useContext(IsClosingContext);
  const { topInset, maxHeight, paddingBottom, isKeyboardOpen } = useSheetLayout();
  useAnnouncement(title);

  useEffect(() => {
    if (isClosing) sheetRef.current?.forceClose();
  }, [isClosing]);

  function handleSwipeClose(): void {
    if (isClosing) return;
    if (isDirty) sheetRef.current?.expand();
    onRequestClose();
  }

  return (
    <SheetContext value={{ title, subtitle, onRequestClose }}>
      <View role="dialog" aria-modal aria-label={title} style={StyleSheet.absoluteFill}>
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animationConfigs={ANIMATION}
          topInset={topInset}
          enablePanDownToClose
          enableContentPanningGesture={false}
          enableBlurKeyboardOnGesture
          keyboardBlurBehavior="restore"
          handleComponent={SheetHeader}
          backdropComponent={SheetBackdrop}
          backgroundComponent={SheetBackground}
          onClose={handleSwipeClose}
        >
          <BottomSheetView>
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
          </BottomSheetView>
        </BottomSheet>
      </View>
    </SheetContext>
  );
}

function SheetBackdrop({ animatedIndex, style }: BottomSheetBackdropProps): ReactNode {
  const sheet = useContext(SheetContext);
  // The index runs from -1 (closed) to 0 (open).
  const fadeStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));
  return (
    <Animated.View style={[style, fadeStyle]}>
      {sheet && <Backdrop onPress={sheet.onRequestClose} />}
    </Animated.View>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

const useStyles = createStyles(({ colors }) => ({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
}));
