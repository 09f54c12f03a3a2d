import {
  containsDate,
  getInstantInZone,
  summarizeDays,
  type DaySummary,
  type LeaveRequest,
  type TimeEntry,
  type WorkedTime,
} from "@hourtide/domain";
import { buildEntry } from "../records/buildRecords";
import type { PersonContext } from "./personContext";
import type { ProjectProfile } from "./profiles";
import { getRequired, pickItem } from "./selection";

const MILLISECONDS_PER_HUNDREDTH = 36_000;
const BREAK_MILLISECONDS = 30 * 60_000;
const START_TIMES = ["08:00", "08:15", "08:30", "08:45", "09:00"];
const OVERTIME_HUNDREDTHS = [-25, 0, 0, 0, 0, 25, 50];
const ENTRY_HUNDREDTHS = [150, 200, 275, 325, 350, 400];
/** A shorter remainder of the day joins the entry before it. */
const MIN_ENTRY_HUNDREDTHS = 100;

function planDay(
  day: DaySummary,
  timeZone: string,
  seed: string,
): (WorkedTime & { endAt: number })[] {
  const parts = [];
  let startAt = getInstantInZone(day.date, pickItem(START_TIMES, seed), timeZone);
  let remainingHundredths = day.expectedHundredths + pickItem(OVERTIME_HUNDREDTHS, seed);
  while (remainingHundredths > 0) {
    const pickedHundredths = pickItem(ENTRY_HUNDREDTHS, `${seed} ${startAt}`);
    const isLast = remainingHundredths - pickedHundredths < MIN_ENTRY_HUNDREDTHS;
    const hundredths = isLast ? remainingHundredths : pickedHundredths;
    const endAt = startAt + hundredths * MILLISECONDS_PER_HUNDREDTH;
    parts.push({ date: day.date, hundredths, startAt, endAt, timeZone });
    remainingHundredths -= hundredths;
    startAt = endAt + BREAK_MILLISECONDS;
  }
  return parts;
}

/** Fills each working day, up to now, with entries that add up to about its expected hours. */
export function buildDemoEntries(
  { person, setup, calendar, workCalendar, owner }: PersonContext,
  projectProfiles: ProjectProfile[],
  leaveRequests: LeaveRequest[],
): TimeEntry[] {
  const range = { startDate: owner.addedDate, endDate: calendar.today };
  return summarizeDays(range, { calendar: workCalendar, entries: [], leaveRequests })
    .filter((day) => day.expectedHundredths > 0)
    .flatMap((day) => planDay(day, calendar.timeZone, `${person.email} ${day.date}`))
    .filter(({ endAt }) => endAt <= calendar.now)
    .map((workedTime) => {
      const seed = `${person.email} ${workedTime.startAt}`;
      const projectName = pickItem(person.projectNames, seed);
      const { notes } = getRequired(projectProfiles, ({ name }) => name === projectName);
      return buildEntry({
        ...workedTime,
        userId: owner.userId,
        projectId: getRequired(setup.projects, ({ name }) => name === projectName).id,
        periodId: getRequired(setup.periods, (period) => containsDate(period, workedTime.date)).id,
        note: pickItem(["", ...notes], `${seed} note`),
        createdAt: workedTime.endAt,
      });
    });
}
