import { containsDate, formatDateRange, type Period } from "@hourtide/domain";
import { ChevronLeft, ChevronRight } from "lucide-react";
import { useMemo, type ReactElement } from "react";
import { useToday } from "../../hooks/companyData";
import { Select } from "../../ui/forms/Select";
import { IconButton } from "../../ui/IconButton";
import { usePeriods } from "./usePeriods";

const STEPS = [
  { label: "Previous period", icon: ChevronLeft, offset: -1 },
  { label: "Next period", icon: ChevronRight, offset: 1 },
];

interface PeriodPickerProps {
  period: Period;
  hidesLabel?: boolean;
  onChange: (periodId: string) => void;
}

export function PeriodPicker({ period, hidesLabel, onChange }: PeriodPickerProps): ReactElement {
  const periods = usePeriods();
  const today = useToday();
  const selectedIndex = periods.findIndex(({ id }) => id === period.id);
  const options = useMemo(
    () =>
      periods.map((option) => ({
        value: option.id,
        label: `${formatDateRange(option)}${containsDate(option, today) ? " (current)" : ""}`,
      })),
    [periods, today],
  );
  return (
    <div className="flex min-w-0 items-end gap-2">
      <Select
        label="Period"
        hidesLabel={hidesLabel}
        options={options}
        value={period.id}
        onChange={onChange}
        className="max-sm:flex-1"
      />
      {STEPS.map(({ label, icon, offset }) => {
        const target = periods[selectedIndex + offset];
        return (
          <IconButton
            key={label}
            icon={icon}
            label={label}
            disabled={!target}
            onClick={target && (() => onChange(target.id))}
            className="border bg-surface shadow-xs"
          />
        );
      })}
    </div>
  );
}
