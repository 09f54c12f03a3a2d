import type { HolidayFields } from "@hourtide/domain";
import { getHolidayKey } from "@hourtide/files";
import { useState } from "react";

/** A day from a file has no `isDayOff`, and starts out ticked. */
export type HolidayCandidate = HolidayFields & { isDayOff?: boolean };

export interface HolidaySelection {
  candidates: readonly HolidayCandidate[];
  selected: HolidayCandidate[];
  selectKeys: (keys: string[]) => void;
}

export function useHolidaySelection(
  candidates: readonly HolidayCandidate[] = [],
): HolidaySelection {
  const [choice, setChoice] = useState<{ candidates: typeof candidates; keys: Set<string> }>();
  // Ticks belong to the list in which they were made, so another year or region starts afresh.
  const keys = choice?.candidates === candidates ? choice.keys : undefined;
  return {
    candidates,
    selected: candidates.filter((day) => keys?.has(getHolidayKey(day)) ?? day.isDayOff ?? true),
    selectKeys: (nextKeys) => setChoice({ candidates, keys: new Set(nextKeys) }),
  };
}
