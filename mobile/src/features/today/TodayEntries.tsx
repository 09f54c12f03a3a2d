import type { LocalEntry } from "@hourtide/sync";
import type { ReactNode } from "react";
import { useEntries, useToday } from "../../store";
import { EntrySection } from "./EntrySection";

interface TodayEntriesProps {
  /** Shown while today has no entries. */
  empty: ReactNode;
  onOpen: (entry: LocalEntry) => void;
}

export function TodayEntries({ empty, onOpen }: TodayEntriesProps): ReactNode {
  const today = useToday();
  const { entries } = useEntries({ startDate: today, endDate: today });
  if (entries.length === 0) return empty;
  // Newest first, so that a save shows without scrolling.
  return <EntrySection title="Today's hours" entries={[...entries].reverse()} onOpen={onOpen} />;
}
