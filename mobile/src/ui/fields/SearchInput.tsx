import Search from "lucide-react-native/icons/search";
import type { ReactNode } from "react";
import { Icon } from "../Icon";
import { TextBox } from "./TextBox";

interface SearchInputProps {
  label?: string;
  onChangeText: (query: string) => void;
}

export function SearchInput({ label = "Search", onChangeText }: SearchInputProps): ReactNode {
  return (
    <TextBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      clearButtonMode="while-editing"
      enterKeyHint="search"
      leading={<Icon icon={Search} />}
      onChangeText={onChangeText}
    />
  );
}
