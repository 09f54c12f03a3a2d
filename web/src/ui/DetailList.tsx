import type { ReactElement, ReactNode } from "react";

export interface Detail {
  label: string;
  value: ReactNode;
}

/** Labelled values in as many columns as fit. */
export function DetailList({ details }: { details: readonly Detail[] }): ReactElement {
  return (
    <dl className="grid grid-cols-[repeat(auto-fit,minmax(7.5rem,1fr))] gap-x-4 gap-y-3 sm:grid-cols-[repeat(auto-fill,minmax(11rem,1fr))] sm:gap-y-4">
      {details.map(({ label, value }) => (
        <div key={label} className="min-w-0">
          <dt className="text-caption text-text-muted">{label}</dt>
          <dd className="mt-0.5 font-medium">{value}</dd>
        </div>
      ))}
    </dl>
  );
}
