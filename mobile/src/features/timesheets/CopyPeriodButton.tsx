import {
  findMatchingDate,
  formatDateRange,
  planCopy,
  type DateRange,
  type DaySummary,
} from "@hourtide/domain";
import type { ReactNode } from "react";
import { useEntries, useToday } from "../../store";
import { CopyHoursButton } from "../entries/CopyHoursButton";
import { useOpenProjects } from "../entries/projectHooks";
import { getRangeUnit } from "./describeRange";
import type { TimesheetRecords } from "./useTimesheetRecords";

interface CopyPeriodButtonProps {
  records: TimesheetRecords;
  days: readonly DaySummary[];
  previousPeriod: DateRange;
}

/** Offers to fill the user's own timesheet from the period before it. */
export function CopyPeriodButton({
  records,
  days,
  previousPeriod,
}: CopyPeriodButtonProps): ReactNode {
  const today = useToday();
  const openProjects = useOpenProjects();
  const source = useEntries(previousPeriod);
  if (!source.isComplete) return null;
  return (
    <CopyHoursButton
      label={`Copy previous ${getRangeUnit(previousPeriod)}`}
      sourceName={formatDateRange(previousPeriod, today)}
      plan={planCopy({
        sourceEntries: source.entries,
        targetDays: days,
        failedEntries: records.failedEntries,
        getSourceDate: (date) => findMatchingDate(date, records.timesheet, previousPeriod),
        isProjectOpen: (projectId) => openProjects.has(projectId),
      })}
    />
  );
}
