import { ChevronLeft, ChevronRight } from "lucide-react";
import type { ReactElement } from "react";
import { IconButton } from "./IconButton";

interface StepperProps {
  /** Completes the button labels: "year" gives "Previous year" and "Next year". */
  unit: string;
  label: string;
  /** An absent handler disables its button. */
  onPrevious?: () => void;
  onNext?: () => void;
}

export function Stepper({ unit, label, onPrevious, onNext }: StepperProps): ReactElement {
  return (
    <div className="flex items-center justify-between rounded-control bg-surface outline -outline-offset-1 outline-control-border">
      <IconButton
        icon={ChevronLeft}
        label={`Previous ${unit}`}
        disabled={!onPrevious}
        onClick={onPrevious}
      />
      <span aria-live="polite" className="px-2 text-center text-body-strong tabular-nums">
        {label}
      </span>
      <IconButton icon={ChevronRight} label={`Next ${unit}`} disabled={!onNext} onClick={onNext} />
    </div>
  );
}
