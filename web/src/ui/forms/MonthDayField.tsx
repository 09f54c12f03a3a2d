import { formatDateAs } from "@hourtide/domain";
import { useId, type ReactElement } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { FieldMessage, type BoundFieldProps } from "./Field";
import { Select } from "./Select";

function listTwoDigitNumbers(count: number): string[] {
  return Array.from({ length: count }, (_, index) => String(index + 1).padStart(2, "0"));
}

const DAY_OPTIONS = listTwoDigitNumbers(31).map((day) => ({ value: day, label: `${Number(day)}` }));
const MONTH_OPTIONS = listTwoDigitNumbers(12).map((month) => ({
  value: month,
  label: formatDateAs(`2001-${month}-01`, "MMMM"),
}));

/** Holds a day of the year as MM-DD. */
export function MonthDayField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: BoundFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const messageId = useId();
  const [month = "", day = ""] = String(field.value).split("-");
  return (
    <fieldset aria-describedby={messageId} className="flex min-w-0 flex-col gap-1.5">
      <legend className="mb-1.5 text-label">{label}</legend>
      <div className="grid grid-cols-[1fr_2fr] gap-2">
        <Select
          ref={field.ref}
          label="Day"
          hidesLabel
          options={DAY_OPTIONS}
          value={day}
          onChange={(newDay) => field.onChange(`${month}-${newDay}`)}
        />
        <Select
          label="Month"
          hidesLabel
          options={MONTH_OPTIONS}
          value={month}
          onChange={(newMonth) => field.onChange(`${newMonth}-${day}`)}
        />
      </div>
      <FieldMessage id={messageId} hint={hint} error={fieldState.error?.message} />
    </fieldset>
  );
}
