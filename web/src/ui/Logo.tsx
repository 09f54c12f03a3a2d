import { mark } from "@hourtide/tokens";
import type { ReactElement } from "react";

/** For dark backgrounds. */
export function Logo({ hidesName = false }: { hidesName?: boolean }): ReactElement {
  return (
    <span className="flex items-center gap-2.5 text-heading text-sidebar-text">
      <svg aria-hidden viewBox={mark.viewBox} className="size-8 shrink-0 text-accent">
        <path
          d={`${mark.dialPath} ${mark.handsPath}`}
          fill="none"
          stroke="currentColor"
          strokeWidth={mark.strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <path d={mark.tidePath} fill="currentColor" />
      </svg>
      <span className={hidesName ? "sr-only" : undefined}>Hourtide</span>
    </span>
  );
}
