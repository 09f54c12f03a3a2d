import type { LocalEntry } from "@hourtide/sync";
import type { ReactNode } from "react";
import { useFailedEntries } from "../../store";
import { EntrySection } from "./EntrySection";

export function FailedEntries({ onOpen }: { onOpen: (entry: LocalEntry) => void }): ReactNode {
  const entries = useFailedEntries();
  return <EntrySection title="Needs attention" entries={entries} showContext onOpen={onOpen} />;
}
