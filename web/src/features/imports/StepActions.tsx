import type { ReactElement, ReactNode } from "react";

/** The step's buttons. They stay in view while a long list scrolls. */
export function StepActions({ children }: { children: ReactNode }): ReactElement {
  return (
    <div className="sticky bottom-0 z-10 -mx-4 -mb-3 flex flex-wrap justify-between gap-2 border-t bg-page px-4 py-3 max-sm:*:grow sm:-mx-6 sm:px-6 lg:-mx-8 lg:px-8">
      {children}
    </div>
  );
}
