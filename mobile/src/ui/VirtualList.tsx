import type { ReactNode } from "react";
import { FlatList, type FlatListProps } from "react-native";

/** In screen heights, around the visible items. */
const WINDOW_SIZE = 5;

/** FlashList 2.3 is no substitute: it can throw when its data shrinks (Shopify/flash-list#2291). */
export function VirtualList<Item>(listProps: FlatListProps<Item>): ReactNode {
  return (
    <FlatList
      windowSize={WINDOW_SIZE}
      keyboardShouldPersistTaps="handled"
      // Android's default of true can blank rows, and crash Fabric when rows are added or removed.
      removeClippedSubviews={false}
      {...listProps}
    />
  );
}
