import { Search } from "lucide-react";
import type { ReactElement } from "react";

interface SearchInputProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

/** The first control of a toolbar. */
export function SearchInput({ label, value, onChange }: SearchInputProps): ReactElement {
  return (
    <div className="relative flex grow basis-60 items-center sm:mr-auto sm:max-w-sm">
      <Search className="pointer-events-none absolute left-3.5 size-4.5 text-text-muted" />
      <input
        type="search"
        aria-label={label}
        placeholder={label}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        className="control pl-10"
      />
    </div>
  );
}
