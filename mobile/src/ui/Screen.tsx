import { spacing } from "@hourtide/tokens";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { ScreenFrame, type ScreenFrameProps } from "./ScreenFrame";
import { useScreenScrollProps, type RefreshHandler } from "./useScreenScrollProps";

export interface ScreenProps extends ScreenFrameProps {
  onRefresh?: RefreshHandler;
}

/** A scrolling screen whose children are spaced evenly. */
export function Screen({ onRefresh, children, ...frameProps }: ScreenProps): ReactNode {
  const scrollProps = useScreenScrollProps(Boolean(frameProps.footer), onRefresh);
  return (
    <ScreenFrame {...frameProps}>
      <ScrollView
        {...scrollProps}
        contentContainerStyle={[scrollProps.contentContainerStyle, styles.content]}
      >
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md } });
