import { reportRangeSchema, type DateRange } from "@hourtide/domain";
import type { ReactElement } from "react";
import { DateInput } from "../../ui/forms/DateInput";

const FIELDS = [
  { name: "startDate", label: "From" },
  { name: "endDate", label: "To" },
] as const;

interface DateRangeFieldsProps {
  /** As typed, so it may be invalid. */
  range: DateRange;
  onChange: (range: DateRange) => void;
}

export function DateRangeFields({ range, onChange }: DateRangeFieldsProps): ReactElement {
  const issue = reportRangeSchema.safeParse(range).error?.issues[0];
  return (
    <>
      {FIELDS.map(({ name, label }) => (
        <DateInput
          key={name}
          label={label}
          error={issue?.path[0] === name ? issue.message : undefined}
          className="basis-40 sm:basis-48"
          value={range[name]}
          onChange={(date) => onChange({ ...range, [name]: date })}
        />
      ))}
    </>
  );
}
