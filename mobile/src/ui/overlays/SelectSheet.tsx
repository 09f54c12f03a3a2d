import { spacing } from "@hourtide/tokens";
import Check from "lucide-react-native/icons/check";
import SearchX from "lucide-react-native/icons/search-x";
import { useMemo, useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { filterOptions, type Option } from "../choices";
import { RowSeparator } from "../Divider";
import { EmptyState } from "../EmptyState";
import { SearchInput } from "../fields/SearchInput";
import { Icon } from "../Icon";
import { ListRow } from "../ListRow";
import { VirtualList } from "../VirtualList";
import { Sheet } from "./Sheet";

const MAX_OPTIONS_WITHOUT_SEARCH = 7;

interface SelectSheetProps<Value extends string> {
  title: string;
  options: readonly Option<Value>[];
  value?: Value | null;
  /** Defaults to true for a long list. */
  searchable?: boolean;
  renderLeading?: (value: Value) => ReactNode;
  /** Called after `onClose`. */
  onSelect: (value: Value) => void;
  onClose: () => void;
}

export function SelectSheet<Value extends string>({
  title,
  options,
  value,
  searchable,
  renderLeading,
  onSelect,
  onClose,
}: SelectSheetProps<Value>): ReactNode {
  const hasSearch = searchable ?? options.length > MAX_OPTIONS_WITHOUT_SEARCH;
  const [query, setQuery] = useState("");
  const matches = useMemo(() => filterOptions(options, query), [options, query]);

  function renderOption(option: Option<Value>, key?: string): ReactElement {
    const isSelected = option.value === value;
    return (
      <ListRow
        key={key}
        role="radio"
        aria-checked={isSelected}
        leading={renderLeading?.(option.value)}
        title={option.label}
        titleColor={isSelected ? "primary" : "default"}
        subtitle={option.description}
        trailing={isSelected && <Icon icon={Check} color="primary" />}
        onPress={() => {
          onClose();
          onSelect(option.value);
        }}
      />
    );
  }

  if (!hasSearch) {
    return (
      <Sheet title={title} onClose={onClose}>
        <View style={styles.shortList}>
          {options.map((option) => renderOption(option, option.value))}
          {options.length === 0 && <EmptyState icon={SearchX} title="Nothing to choose from" />}
        </View>
      </Sheet>
    );
  }
  return (
    <Sheet title={title} fullHeight onClose={onClose}>
      <View style={styles.search}>
        <SearchInput onChangeText={setQuery} />
      </View>
      <VirtualList
        data={matches}
        keyExtractor={(option) => option.value}
        renderItem={({ item }) => renderOption(item)}
        ItemSeparatorComponent={RowSeparator}
        ListEmptyComponent={
          <EmptyState icon={SearchX} title="No matches" message="Try fewer or different words." />
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  shortList: { marginHorizontal: -spacing.md },
  search: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
