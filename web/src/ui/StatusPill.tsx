import type { Tone } from "@hourtide/tokens";
import { clsx } from "clsx";
import type { ReactElement } from "react";
import { TONE_CLASSES } from "./toneClasses";

export function StatusPill({ tone, label }: { tone: Tone; label: string }): ReactElement {
  return (
    <span
      className={clsx(
        "inline-flex items-center gap-1.5 rounded-full px-2.5 py-1 text-label whitespace-nowrap",
        TONE_CLASSES[tone],
      )}
    >
      <span className="size-1.5 shrink-0 rounded-full bg-current" />
      {label}
    </span>
  );
}
