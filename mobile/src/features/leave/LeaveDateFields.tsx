import { getDayPart, type DayPart, type IsoDate, type LeaveFormValues } from "@hourtide/domain";
import type { ReactNode } from "react";
import { useWatch, type UseFormReturn } from "react-hook-form";
import { View } from "react-native";
import { CheckboxField, DateTimeField, FieldRow, SegmentedControl, type Option } from "../../ui";

const DAY_PART_OPTIONS: Option<DayPart>[] = [
  { value: "full", label: "Full day" },
  { value: "morning", label: "Morning" },
  { value: "afternoon", label: "Afternoon" },
];

export function LeaveDateFields({ form }: { form: UseFormReturn<LeaveFormValues> }): ReactNode {
  const { control, getValues, setValue, trigger } = form;
  const [startDate, endDate, startHalf, endHalf] = useWatch({
    control,
    name: ["startDate", "endDate", "startHalf", "endHalf"],
  });
  const isSingleDay = startDate === endDate;

  function setDayPart(part: DayPart): void {
    setValue("startHalf", part === "afternoon", { shouldDirty: true });
    setValue("endHalf", part === "morning", { shouldDirty: true });
  }

  function handleRangeChange(): void {
    // The half-day flags mean something else for a single day than for several.
    const isNowSingleDay = getValues("startDate") === getValues("endDate");
    if (isNowSingleDay !== isSingleDay) setDayPart("full");
    void trigger(["startDate", "endDate"]);
  }

  function handleStartChange(nextStartDate: IsoDate): void {
    if (isSingleDay || nextStartDate > endDate) {
      setValue("endDate", nextStartDate, { shouldDirty: true });
    }
    handleRangeChange();
  }

  return (
    <>
      <FieldRow>
        <DateTimeField
          control={control}
          name="startDate"
          label="Start date"
          mode="date"
          fill
          onChange={handleStartChange}
        />
        <DateTimeField
          control={control}
          name="endDate"
          label="End date"
          mode="date"
          fill
          minimumDate={startDate || undefined}
          onChange={handleRangeChange}
        />
      </FieldRow>
      {isSingleDay ? (
        <SegmentedControl
          label="Part of the day"
          segmentRole="radio"
          options={DAY_PART_OPTIONS}
          value={getDayPart({ startDate, endDate, startHalf, endHalf }, startDate)}
          onChange={setDayPart}
        />
      ) : (
        <View>
          <CheckboxField control={control} name="startHalf" label="First day: afternoon only" />
          <CheckboxField control={control} name="endHalf" label="Last day: morning only" />
        </View>
      )}
    </>
  );
}
