import type { LocalEntry } from "@hourtide/sync";
import { useState, type ReactNode } from "react";
import { Button, ListGroup, Section } from "../../ui";
import { EntryRow } from "../entries/EntryRow";

const PAGE_SIZE = 20;

interface EntrySectionProps {
  title: string;
  entries: readonly LocalEntry[];
  showContext?: boolean;
  onOpen: (entry: LocalEntry) => void;
}

/** Renders nothing while `entries` is empty. */
export function EntrySection({ title, entries, ...rowProps }: EntrySectionProps): ReactNode {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (entries.length === 0) return null;
  return (
    <Section title={title}>
      <ListGroup>
        {entries.slice(0, visibleCount).map((entry) => (
          <EntryRow key={entry.rowKey} entry={entry} {...rowProps} />
        ))}
      </ListGroup>
      {entries.length > visibleCount && (
        <Button
          variant="text"
          label={`Show more (${entries.length - visibleCount} left)`}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
