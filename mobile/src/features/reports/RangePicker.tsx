import { formatDateAs, formatDateRange } from "@hourtide/domain";
import type { ReactNode } from "react";
import { useToday } from "../../store";
import { DateTimeField, FieldRow, PeriodStepper, SegmentedControl } from "../../ui";
import { describeRelativeRange } from "../timesheets/describeRange";
import type { ReportRange } from "./useReportRange";

const KIND_OPTIONS = [
  { value: "week", label: "Week" },
  { value: "month", label: "Month" },
  { value: "custom", label: "Custom" },
] as const;

export function RangePicker({
  kind,
  range,
  customForm,
  selectKind,
  stepRange,
}: ReportRange): ReactNode {
  const today = useToday();
  const dateFieldProps = {
    control: customForm.control,
    fill: true,
    onChange: () => customForm.trigger(),
  };
  return (
    <>
      <SegmentedControl label="Range" options={KIND_OPTIONS} value={kind} onChange={selectKind} />
      {kind === "custom" && (
        <FieldRow>
          <DateTimeField {...dateFieldProps} name="startDate" label="From" mode="date" />
          <DateTimeField {...dateFieldProps} name="endDate" label="To" mode="date" />
        </FieldRow>
      )}
      {kind !== "custom" && range && (
        <PeriodStepper
          unit={kind}
          title={
            kind === "month"
              ? formatDateAs(range.startDate, "MMMM YYYY")
              : formatDateRange(range, today)
          }
          subtitle={describeRelativeRange(range, today)}
          onStep={stepRange}
        />
      )}
    </>
  );
}
