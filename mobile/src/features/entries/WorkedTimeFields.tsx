import {
  formatHours,
  formatWeekdayDate,
  joinDetails,
  resolveWorkedTimes,
  sumHundredths,
  type WorkedTime,
} from "@hourtide/domain";
import Moon from "lucide-react-native/icons/moon";
import type { ReactNode } from "react";
import { useController, useWatch } from "react-hook-form";
import { Platform } from "react-native";
import { useTimeZone, useToday } from "../../store";
import { Banner, DateTimeField, FieldRow, SegmentedControl, Text, TextField } from "../../ui";
import type { EditorForm } from "./editorForm";
import { formatRecordedZone } from "./formatWorkedTime";

const MODE_OPTIONS = [
  { value: "hours", label: "Duration" },
  { value: "times", label: "Start and end" },
] as const;

/** Decimal pads lack the colon of "1:30". On Android, this type adds a row of digits. */
const HOURS_KEYBOARD_TYPE =
  Platform.OS === "android" ? "visible-password" : "numbers-and-punctuation";

/** Returns the parts that the form's fields describe as they change. */
export function useWorkedTimes({ control }: EditorForm, original?: WorkedTime): WorkedTime[] {
  const [date, mode, hoursText, startTime, endTime] = useWatch({
    control,
    name: ["date", "mode", "hoursText", "startTime", "endTime"],
  });
  return resolveWorkedTimes({ date, mode, hoursText, startTime, endTime }, useTimeZone(), original);
}

interface WorkedTimeFieldsProps {
  form: EditorForm;
  workedTimes: readonly WorkedTime[];
  dateHint?: string;
  autoFocus?: boolean;
  isDateDisabled?: boolean;
  isTimeDisabled?: boolean;
  onSubmit: () => void;
}

/** The date, and either hours or start and end times. */
export function WorkedTimeFields({
  form: { control },
  workedTimes,
  dateHint,
  autoFocus,
  isDateDisabled,
  isTimeDisabled,
  onSubmit,
}: WorkedTimeFieldsProps): ReactNode {
  const { field: modeField } = useController({ control, name: "mode" });
  const timeFieldProps = { control, disabled: isTimeDisabled, fill: true };
  return (
    <>
      <SegmentedControl
        label="How to enter the time"
        segmentRole="radio"
        options={MODE_OPTIONS}
        value={modeField.value}
        disabled={isTimeDisabled}
        onChange={modeField.onChange}
      />
      <FieldRow>
        <DateTimeField
          fill
          control={control}
          name="date"
          label="Date"
          hint={dateHint}
          mode="date"
          disabled={isDateDisabled}
        />
        {modeField.value === "hours" && (
          <TextField
            {...timeFieldProps}
            name="hoursText"
            label="Hours"
            placeholder="1.5 or 1:30"
            keyboardType={HOURS_KEYBOARD_TYPE}
            autoComplete="off"
            enterKeyHint="done"
            autoCapitalize="none"
            autoCorrect={false}
            autoFocus={autoFocus}
            selectTextOnFocus
            onSubmitEditing={onSubmit}
          />
        )}
      </FieldRow>
      {modeField.value === "times" && (
        <>
          <FieldRow>
            <DateTimeField {...timeFieldProps} name="startTime" label="Start" mode="time" />
            <DateTimeField {...timeFieldProps} name="endTime" label="End" mode="time" />
          </FieldRow>
          <DurationNotice workedTimes={workedTimes} />
        </>
      )}
    </>
  );
}

function DurationNotice({ workedTimes }: { workedTimes: readonly WorkedTime[] }): ReactNode {
  const today = useToday();
  const timeZone = useTimeZone();
  const [firstPart] = workedTimes;
  if (!firstPart) return null;

  if (workedTimes.length === 1) {
    const duration = `That's ${formatHours(sumHundredths(workedTimes))}`;
    return (
      <Text variant="label" color="muted" aria-live="polite">
        {joinDetails(duration, formatRecordedZone(firstPart, timeZone))}
      </Text>
    );
  }
  const parts = workedTimes.map(
    ({ hundredths, date }) => `${formatHours(hundredths)} on ${formatWeekdayDate(date, today)}`,
  );
  return (
    <Banner
      tone="info"
      icon={Moon}
      title="Overnight"
      message={`This saves as two entries: ${parts.join(" and ")}.`}
    />
  );
}
