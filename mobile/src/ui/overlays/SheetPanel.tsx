import BottomSheet, {
  BottomSheetView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from "@gorhom/bottom-sheet";
import { motion, radii } from "@hourtide/tokens";
import { useContext, useEffect, useRef, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { Easing, useAnimatedStyle } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import useLatestCallback from "use-latest-callback";
import { createStyles } from "../theme";
import { useAnnouncement } from "../useAnnouncement";
import { Backdrop } from "./Backdrop";
import { IsClosingContext } from "./overlayStore";
import { SheetBody } from "./SheetBody";
import { SheetContext, type SheetContextValue } from "./sheetContext";
import { SheetHeader } from "./SheetHeader";

const ANIMATION = { duration: motion.durations.normal, easing: Easing.out(Easing.cubic) };

export function SheetPanel(sheet: SheetContextValue): ReactNode {
  const { title, isDirty, onRequestClose } = sheet;
  const sheetRef = useRef<BottomSheet>(null);
  const isClosing = useContext(IsClosingContext);
  const insets = useSafeAreaInsets();
  useAnnouncement(title);

  useEffect(() => {
    if (isClosing) sheetRef.current?.forceClose();
  }, [isClosing]);

  const handleSwipeClose = useLatestCallback(() => {
    if (isClosing) return;
    if (isDirty) sheetRef.current?.expand();
    onRequestClose();
  });

  return (
    <SheetContext value={sheet}>
      <View role="dialog" aria-modal aria-label={title} style={StyleSheet.absoluteFill}>
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animationConfigs={ANIMATION}
          topInset={insets.top}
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
            <SheetBody />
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
