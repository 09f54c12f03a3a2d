import { addMonths, formatDateAs, type DateRange, type IsoDate } from "@hourtide/domain";
import type { ReactElement } from "react";
import { Stepper } from "../../ui/Stepper";

interface MonthStepperProps {
  month: DateRange;
  /** Receives the first day of the chosen month. */
  onChange: (date: IsoDate) => void;
}

export function MonthStepper({ month, onChange }: MonthStepperProps): ReactElement {
  return (
    <div className="min-w-60">
      <Stepper
        unit="month"
        label={formatDateAs(month.startDate, "MMMM YYYY")}
        onPrevious={() => onChange(addMonths(month.startDate, -1))}
        onNext={() => onChange(addMonths(month.startDate, 1))}
      />
    </div>
  );
}
