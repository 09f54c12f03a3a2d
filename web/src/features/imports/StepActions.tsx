import type { ReactElement, ReactNode } from "react";

/** The step's buttons. They stay in view while a long list scrolls. */
export function StepActions({ children }: { children: ReactNode }): ReactElement {
  return (
    <div className="sticky bottom-0 z-10 -mx-2 -my-3 flex flex-wrap justify-between gap-2 bg-page px-2 py-3 max-sm:*:grow">
      {children}
    </div>
  );
}
