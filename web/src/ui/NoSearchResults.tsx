import { SearchX } from "lucide-react";
import type { ReactElement } from "react";
import { EmptyState } from "./EmptyState";

export function NoSearchResults(): ReactElement {
  return (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title="Nothing matches your search"
      message="Check the spelling, or try fewer words."
    />
  );
}
