import type { HistoryEvent } from "@hourtide/domain";
import type { ReactElement } from "react";
import { formatInstant } from "./formatInstant";

interface HistoryListProps {
  /** Oldest first. The list shows the newest first. */
  events: readonly (HistoryEvent & { label: string })[];
  timeZone: string;
}

export function HistoryList({ events, timeZone }: HistoryListProps): ReactElement {
  const items = events.map(({ label, actorName, at, comment }, index) => (
    <li key={index} className="relative ml-1 border-l pb-4 pl-5 last:border-transparent last:pb-0">
      <span className="absolute top-1.5 -left-1.25 size-2.25 rounded-full bg-primary ring-6 ring-surface" />
      <p className="text-body-strong">{label}</p>
      <p className="text-caption text-text-muted">
        {actorName} · {formatInstant(at, timeZone)}
      </p>
      {comment && (
        <p className="mt-2 rounded-control bg-surface-muted px-3 py-2 whitespace-pre-line">
          {comment}
        </p>
      )}
    </li>
  ));
  return <ol aria-label="History">{items.reverse()}</ol>;
}
