import { addDays, getDayDifference, getWeekday, listDates } from "../dates/calendarDates";
import { MILLISECONDS_PER_MINUTE } from "../dates/timeUnits";
import { getClockTimeInZone, getInstantInZone } from "../dates/timeZones";
import type { WorkedTime } from "../model/entry";
import type { DateRange, IsoDate } from "../model/fields";
import type { DaySummary } from "../timesheets/daySummaries";

type ProjectTime = WorkedTime & { projectId: string };

export interface CopyRequest {
  sourceEntries: readonly ProjectTime[];
  targetDays: readonly DaySummary[];
  /** Entries that are in no total yet. Their dates are not empty. */
  failedEntries: readonly { date: IsoDate }[];
  getSourceDate: (targetDate: IsoDate) => IsoDate | undefined;
  isProjectOpen: (projectId: string) => boolean;
}

export interface CopiedDay {
  date: IsoDate;
  entries: ProjectTime[];
}

export interface CopyPlan {
  days: CopiedDay[];
  /** Whether hours were left out because their project is archived. */
  omitsArchivedProjects: boolean;
}

/** Keeps the hours, and the clock times unless a clock change would push them past midnight. */
function copyToDate(entry: ProjectTime, date: IsoDate): ProjectTime {
  const { projectId, hundredths, timeZone } = entry;
  const untimedCopy = { projectId, date, hundredths, timeZone, startAt: null, endAt: null };
  if (entry.startAt === null || entry.endAt === null) return untimedCopy;

  const startMinute = getInstantInZone(date, getClockTimeInZone(entry.startAt, timeZone), timeZone);
  const startAt = startMinute + (entry.startAt % MILLISECONDS_PER_MINUTE);
  const endAt = startAt + (entry.endAt - entry.startAt);
  const midnight = getInstantInZone(addDays(date, 1), "00:00", timeZone);
  return endAt > midnight ? untimedCopy : { ...untimedCopy, startAt, endAt };
}

/** Returns the date in `source` with the same weekday and week index, else its last such weekday. */
export function findMatchingDate(
  date: IsoDate,
  target: DateRange,
  source: DateRange,
): IsoDate | undefined {
  const candidates = listDates(source).filter((other) => getWeekday(other) === getWeekday(date));
  const weekIndex = Math.floor(getDayDifference(target.startDate, date) / 7);
  return candidates[Math.min(weekIndex, candidates.length - 1)];
}

/** Fills only working days that have no hours and no pending or approved leave. Copies no notes. */
export function planCopy(request: CopyRequest): CopyPlan {
  const { sourceEntries, targetDays, failedEntries, getSourceDate, isProjectOpen } = request;
  const emptyWorkingDays = targetDays.filter(
    (day) =>
      day.expectedHundredths > 0 &&
      day.workedHundredths === 0 &&
      day.leave.length === 0 &&
      !failedEntries.some(({ date }) => date === day.date),
  );

  const plan: CopyPlan = { days: [], omitsArchivedProjects: false };
  for (const { date } of emptyWorkingDays) {
    const sourceDate = getSourceDate(date);
    const dayEntries = sourceEntries.filter((entry) => entry.date === sourceDate);
    const openEntries = dayEntries.filter(({ projectId }) => isProjectOpen(projectId));
    if (openEntries.length < dayEntries.length) plan.omitsArchivedProjects = true;
    if (openEntries.length > 0) {
      plan.days.push({ date, entries: openEntries.map((entry) => copyToDate(entry, date)) });
    }
  }
  return plan;
}
