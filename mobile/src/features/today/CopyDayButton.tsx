import { addDays, formatWeekdayDate, planCopy, type DaySummary } from "@hourtide/domain";
import type { LocalEntry } from "@hourtide/sync";
import type { ReactNode } from "react";
import { useEntries } from "../../store";
import { CopyHoursButton } from "../entries/CopyHoursButton";
import { useOpenProjects } from "../entries/projectHooks";

const LOOKBACK_DAY_COUNT = 21;

interface CopyDayButtonProps {
  day: DaySummary;
  failedEntries: readonly LocalEntry[];
}

/** Offers to fill `day` from the last day before it that has hours. */
export function CopyDayButton({ day, failedEntries }: CopyDayButtonProps): ReactNode {
  const openProjects = useOpenProjects();
  const { entries, isComplete } = useEntries({
    startDate: addDays(day.date, -LOOKBACK_DAY_COUNT),
    endDate: addDays(day.date, -1),
  });
  const sourceDate = entries.at(-1)?.date;
  if (!isComplete || !sourceDate) return null;
  return (
    <CopyHoursButton
      label="Copy previous day"
      sourceName={formatWeekdayDate(sourceDate, day.date)}
      plan={planCopy({
        sourceEntries: entries,
        targetDays: [day],
        failedEntries,
        getSourceDate: () => sourceDate,
        isProjectOpen: (projectId) => openProjects.has(projectId),
      })}
    />
  );
}
