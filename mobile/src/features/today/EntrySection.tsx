import type { LocalEntry } from "@hourtide/sync";
import type { ReactNode } from "react";
import { ListGroup, Section } from "../../ui";
import { EntryRow } from "../entries/EntryRow";

interface EntrySectionProps {
  title: string;
  entries: readonly LocalEntry[];
  showContext?: boolean;
  onOpen: (entry: LocalEntry) => void;
}

/** Renders nothing while `entries` is empty. */
export function EntrySection({ title, entries, ...rowProps }: EntrySectionProps): ReactNode {
  if (entries.length === 0) return null;
  return (
    <Section title={title}>
      <ListGroup>
        {entries.map((entry) => (
          <EntryRow key={entry.rowKey} entry={entry} {...rowProps} />
        ))}
      </ListGroup>
    </Section>
  );
}
