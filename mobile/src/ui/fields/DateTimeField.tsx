import { formatClockTime, formatWeekdayDate, type IsoDate } from "@hourtide/domain";
import Calendar from "lucide-react-native/icons/calendar";
import Clock from "lucide-react-native/icons/clock";
import type { ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { useDevice } from "../../device/deviceContext";
import { useIs24HourClock, useToday } from "../../store";
import { Icon } from "../Icon";
import { Text } from "../Text";
import { FieldFrame, type FieldProps } from "./FieldFrame";
import { useControlStyles } from "./useControlStyles";

interface DateTimeFieldProps<Values extends FieldValues, Output> extends FieldProps<
  Values,
  Output
> {
  /** The form value is YYYY-MM-DD for "date", HH:mm for "time", or "" when nothing is chosen. */
  mode: "date" | "time";
  minimumDate?: IsoDate;
  maximumDate?: IsoDate;
  /** Called after the form value changes. */
  onChange?: (value: string) => void;
}

export function DateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  mode,
  minimumDate,
  maximumDate,
  disabled,
  onChange,
  ...frameProps
}: DateTimeFieldProps<Values, Output>): ReactNode {
  const styles = useControlStyles();
  const today = useToday();
  const { DateTimeInput } = useDevice();
  const is24HourClock = useIs24HourClock();
  const { field, fieldState } = useController({ control, name });
  const value: string = field.value ?? "";

  function formatValue(): string {
    if (!value) return "Choose";
    if (mode === "date") return formatWeekdayDate(value, today);
    return formatClockTime(value, is24HourClock);
  }
  const valueText = formatValue();

  return (
    <FieldFrame {...frameProps} errorMessage={fieldState.error?.message}>
      <DateTimeInput
        mode={mode}
        label={frameProps.label}
        value={value}
        valueText={valueText}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        disabled={disabled}
        onChange={(nextValue) => {
          field.onChange(nextValue);
          onChange?.(nextValue);
        }}
        style={[styles.box, fieldState.invalid && styles.invalid, disabled && styles.disabled]}
      >
        <Text color={value ? "default" : "muted"} style={styles.value}>
          {valueText}
        </Text>
        {!disabled && <Icon icon={mode === "date" ? Calendar : Clock} size="sm" />}
      </DateTimeInput>
    </FieldFrame>
  );
}
