import {
  addDays,
  calculatePayrollFigures,
  createOpenTimesheet,
  getEmploymentRange,
  intersectRanges,
  summarizeDays,
  type LeaveRequest,
  type TimeEntry,
} from "@hourtide/domain";
import { advanceTimesheet, type TimesheetWithEvents } from "../records/advanceTimesheet";
import { OFFICE_TIMES } from "./demoCalendar";
import type { PersonContext } from "./personContext";
import { pickItem } from "./selection";

/** Later than the end of any demo entry. */
const SUBMIT_TIMES = ["19:34", "19:47", "20:06", "20:21"];

/** Returns the person's timesheets for ended periods. */
export function buildDemoTimesheets(
  context: PersonContext,
  entries: TimeEntry[],
  leaveRequests: LeaveRequest[],
): TimesheetWithEvents[] {
  const { person, setup, calendar, owner } = context;
  const records = { calendar: context.workCalendar, entries, leaveRequests };
  return setup.periods
    .filter(
      (period) =>
        period.endDate < calendar.today && intersectRanges(period, getEmploymentRange(owner)),
    )
    .reverse()
    .map((period, index) =>
      advanceTimesheet(
        createOpenTimesheet(owner.userId, period),
        person.recentStatuses[index] ?? "locked",
        {
          ...context,
          figures: calculatePayrollFigures(summarizeDays(period, records)),
          comment: "The site visit is on the wrong project. Please move it and submit again.",
          getActionTime: (action) => {
            const seed = `${owner.email} ${period.id}`;
            if (action === "submit")
              return calendar.getPastInstant(period.endDate, pickItem(SUBMIT_TIMES, seed));
            if (action === "lock")
              return calendar.getPastInstant(addDays(period.endDate, 4), "16:10");
            return calendar.getPastInstant(
              addDays(period.endDate, 1),
              pickItem(OFFICE_TIMES, seed),
            );
          },
        },
      ),
    );
}
