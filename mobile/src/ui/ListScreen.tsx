import { spacing } from "@hourtide/tokens";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type FlatListProps } from "react-native";
import type { ScreenProps } from "./Screen";
import { ScreenFrame } from "./ScreenFrame";
import { useScreenScrollProps } from "./useScreenScrollProps";
import { VirtualList } from "./VirtualList";

type ListProps<Item> = Pick<
  FlatListProps<Item>,
  "data" | "renderItem" | "keyExtractor" | "initialNumToRender"
>;

interface ListScreenProps<Item> extends ScreenProps, ListProps<Item> {
  /** Shown while `data` is empty: a skeleton, an error state or an empty state. */
  empty?: ReactElement | null;
}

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
      <VirtualList
        {...scrollProps}
        {...listProps}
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
