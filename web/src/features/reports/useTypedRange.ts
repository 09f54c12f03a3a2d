import type { DateRange } from "@hourtide/domain";
import { useState } from "react";
import { useSearchParameter } from "../../hooks/useSearchParameter";

function parseRange(parameter: string): DateRange {
  const [startDate = "", endDate = ""] = parameter.split("_");
  return { startDate, endDate };
}

/**
 * Returns the report's dates as typed, or null for a report by period, and their setter. The
 * address only mirrors the state, because it updates too late to control an input.
 */
export function useTypedRange(): [DateRange | null, (range: DateRange | null) => void] {
  const [parameter, setParameter] = useSearchParameter("dates");
  const [typedRange, setTypedRange] = useState(parameter ? parseRange(parameter) : null);

  function updateRange(range: DateRange | null): void {
    setTypedRange(range);
    setParameter(range ? `${range.startDate}_${range.endDate}` : "");
  }

  return [typedRange, updateRange];
}
