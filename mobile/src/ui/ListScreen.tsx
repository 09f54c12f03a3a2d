import { spacing } from "@hourtide/tokens";
import { FlashList, type FlashListProps } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { ScreenProps } from "./Screen";
import { ScreenFrame } from "./ScreenFrame";
import { useScreenScrollProps } from "./useScreenScrollProps";

type ListProps<Item> = Pick<
  FlashListProps<Item>,
  "data" | "renderItem" | "keyExtractor" | "getItemType" | "extraData" | "onEndReached"
>;

interface ListScreenProps<Item> extends ScreenProps, ListProps<Item> {
  /** Shown while `data` is empty: a skeleton, an error state or an empty state. */
  empty?: ReactElement | null;
}

// New items arrive at the top, where anchoring the scroll position would hide them.
const NO_SCROLL_ANCHOR = { disabled: true };

/** A screen around a virtualised list of cards. `children` scroll above the first item. */
export function ListScreen<Item>({
  title,
  subtitle,
  headerAction,
  footer,
  onRefresh,
  empty,
  children,
  ...listProps
}: ListScreenProps<Item>): ReactNode {
  const scrollProps = useScreenScrollProps(Boolean(footer), onRefresh);
  return (
    <ScreenFrame title={title} subtitle={subtitle} headerAction={headerAction} footer={footer}>
      <FlashList
        {...scrollProps}
        {...listProps}
        maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
        ListHeaderComponent={children ? <View style={styles.header}>{children}</View> : null}
        ListEmptyComponent={empty}
        ItemSeparatorComponent={ItemSeparator}
      />
    </ScreenFrame>
  );
}

function ItemSeparator(): ReactNode {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.ms },
  separator: { height: spacing.sm },
});
