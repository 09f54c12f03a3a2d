import { clsx } from "clsx";
import { Check } from "lucide-react";
import { useEffect, useRef, type ReactElement } from "react";

const STEPS = ["Choose", "Match", "Preview", "Done"] as const;
type ImportStep = (typeof STEPS)[number];

/** Takes the focus when the step changes, because the button that had it is gone by then. */
export function StepList({ step }: { step: ImportStep }): ReactElement {
  const listRef = useRef<HTMLOListElement>(null);
  const previousStepRef = useRef(step);
  useEffect(() => {
    if (previousStepRef.current !== step) listRef.current?.focus();
    previousStepRef.current = step;
  }, [step]);

  const currentIndex = STEPS.indexOf(step);
  return (
    <ol
      ref={listRef}
      tabIndex={-1}
      aria-label="Steps"
      className="flex scroll-mt-48 items-center gap-2 outline-none sm:gap-3"
    >
      {STEPS.map((label, index) => (
        <li
          key={label}
          aria-current={label === step ? "step" : undefined}
          className="relative flex items-center gap-2 not-last:grow not-last:after:h-px not-last:after:grow not-last:after:bg-border sm:gap-3"
        >
          <span
            className={clsx(
              "grid size-7 shrink-0 place-items-center rounded-full text-label tabular-nums",
              index < currentIndex && "bg-brand-fill text-brand-text",
              index === currentIndex && "bg-primary text-on-primary",
              index > currentIndex && "bg-surface-muted text-text-muted",
            )}
          >
            {index < currentIndex ? <Check className="size-4" /> : index + 1}
          </span>
          <span
            className={clsx("text-body-strong", label !== step && "text-text-muted max-sm:sr-only")}
          >
            {label}
          </span>
        </li>
      ))}
    </ol>
  );
}
