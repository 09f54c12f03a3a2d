import { zodResolver } from "@hookform/resolvers/zod";
import {
  addDays,
  countDates,
  getMonthRange,
  getWeekRange,
  orderedRangeSchema,
  type DateRange,
} from "@hourtide/domain";
import { useState } from "react";
import { useForm, useWatch, type UseFormReturn } from "react-hook-form";
import { useToday } from "../../store";

const MAX_REPORT_DATE_COUNT = 731;

const customRangeSchema = orderedRangeSchema.refine(
  (range) => countDates(range) <= MAX_REPORT_DATE_COUNT,
  {
    path: ["endDate"],
    error: "A report covers at most two years.",
  },
);

type RangeKind = "week" | "month" | "custom";

export interface ReportRange {
  kind: RangeKind;
  /** Null while the custom dates are not a valid range. */
  range: DateRange | null;
  customForm: UseFormReturn<DateRange>;
  selectKind: (kind: RangeKind) => void;
  stepRange: (direction: -1 | 1) => void;
}

export function useReportRange(weekStart: number): ReportRange {
  const [kind, setKind] = useState<RangeKind>("week");
  const [anchorDate, setAnchorDate] = useState(useToday());
  const steppedRange =
    kind === "month" ? getMonthRange(anchorDate) : getWeekRange(anchorDate, weekStart);
  const customForm = useForm({
    resolver: zodResolver(customRangeSchema),
    defaultValues: steppedRange,
  });
  const customRange = customRangeSchema.safeParse(useWatch({ control: customForm.control })).data;

  function selectKind(nextKind: RangeKind): void {
    if (nextKind === "custom" && kind !== "custom") customForm.reset(steppedRange);
    setKind(nextKind);
  }

  function stepRange(direction: -1 | 1): void {
    setAnchorDate(
      addDays(direction < 0 ? steppedRange.startDate : steppedRange.endDate, direction),
    );
  }

  const range = kind === "custom" ? (customRange ?? null) : steppedRange;
  return { kind, range, customForm, selectKind, stepRange };
}
