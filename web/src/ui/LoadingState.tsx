import type { ReactElement } from "react";

export function LoadingState({ rowCount = 5 }: { rowCount?: number }): ReactElement {
  return (
    <div
      role="status"
      aria-label="Loading"
      className="flex flex-col gap-3 motion-safe:animate-pulse"
    >
      <div className="mb-2 h-8 w-48 max-w-full rounded-sm bg-surface-muted" />
      {Array.from({ length: rowCount }, (_, index) => (
        <div key={index} className="h-14 rounded-control bg-surface-muted" />
      ))}
    </div>
  );
}
