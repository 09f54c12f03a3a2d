import { spacing } from "@hourtide/tokens";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ListScreen } from "./ListScreen";
import type { ScreenProps } from "./Screen";
import { Section } from "./Section";
import { Text } from "./Text";

export interface ListSection<Item> {
  title: string;
  accessory?: ReactNode;
  items: readonly Item[];
  /** Shown in place of the items. Without it, an empty section is omitted. */
  emptyMessage?: string;
}

interface SectionListScreenProps<Item> extends ScreenProps {
  sections: readonly ListSection<Item>[];
  keyExtractor: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** Shown when every section is omitted. */
  empty?: ReactElement | null;
  /** The headings and items that fill the screen under `children`. The rest follow a frame later. */
  initialNumToRender?: number;
}

type ListEntry<Item> =
  | { type: "heading"; key: string; section: ListSection<Item> }
  | { type: "item"; key: string; item: Item };

/** A `ListScreen` whose cards are grouped under headings. */
export function SectionListScreen<Item>({
  sections,
  keyExtractor,
  renderItem,
  ...screenProps
}: SectionListScreenProps<Item>): ReactNode {
  const entries: ListEntry<Item>[] = [];
  for (const [sectionIndex, section] of sections.entries()) {
    if (section.items.length === 0 && !section.emptyMessage) continue;
    entries.push({ type: "heading", key: `${sectionIndex}`, section });
    for (const item of section.items) {
      entries.push({ type: "item", key: `${sectionIndex}/${keyExtractor(item)}`, item });
    }
  }
  return (
    <ListScreen
      {...screenProps}
      data={entries}
      keyExtractor={({ key }) => key}
      renderItem={({ item: entry }) =>
        entry.type === "item" ? renderItem(entry.item) : <SectionHeading {...entry.section} />
      }
    />
  );
}

function SectionHeading({
  title,
  accessory,
  items,
  emptyMessage,
}: ListSection<unknown>): ReactNode {
  return (
    <View style={styles.heading}>
      <Section title={title} accessory={accessory}>
        {items.length === 0 && (
          <Text color="muted" style={styles.emptyMessage}>
            {emptyMessage}
          </Text>
        )}
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.sm },
  emptyMessage: { paddingHorizontal: spacing.xs },
});
