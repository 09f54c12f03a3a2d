import type { Authority } from "../access/authority";
import { applyDailyLimit, type CountableEntry } from "../hours/dailyLimit";
import { sumHundredths } from "../hours/hours";
import type { IsoDate } from "../model/fields";
import type { HistoryEvent, Timesheet, TimesheetEvent } from "../model/timesheet";
import { applyTimesheetChange } from "../timesheets/timesheetTransitions";
import { acceptRow, refuseRow, type ImportOutcome } from "./importOutcomes";

const LOCK_COMMENT = "Imported as already approved";

export interface HistoryLockInput {
  timesheet: Timesheet;
  /** The timesheet's stored entries. */
  entries: readonly CountableEntry[];
  importedHundredths: number;
  authority: Authority;
  event: Omit<HistoryEvent, "comment">;
  today: IsoDate;
}

export interface HistoryLockPlan {
  outcome: ImportOutcome;
  timesheet: Timesheet;
  /** Empty if the timesheet stays as it is. */
  events: TimesheetEvent[];
}

function getLockRefusal(input: HistoryLockInput): string | null {
  if (input.timesheet.endDate >= input.today) return "The period has not ended yet.";
  if (input.authority.isOwner) return "You can't approve your own timesheet.";
  if (input.timesheet.revision > 0) return "It has been submitted in Hourtide before.";
  const { counted, excess } = applyDailyLimit(input.entries);
  if (excess.length > 0 || sumHundredths(counted) !== input.importedHundredths) {
    return "Its hours in Hourtide differ from the file's.";
  }
  return null;
}

/** Submits, approves and locks a past timesheet that holds nothing but imported hours. */
export function planHistoryLock(input: HistoryLockInput): HistoryLockPlan {
  const { importedHundredths, authority, event } = input;
  const unchanged = { timesheet: input.timesheet, events: [] };
  if (input.timesheet.status === "locked") return { ...unchanged, outcome: acceptRow("keep") };
  const refusal = getLockRefusal(input);
  if (refusal) return { ...unchanged, outcome: refuseRow(null, refusal) };

  let timesheet = { ...input.timesheet, totalHundredths: importedHundredths };
  const events: TimesheetEvent[] = [];
  for (const action of ["submit", "approve", "lock"] as const) {
    const change = { ...event, action, comment: LOCK_COMMENT, seenRevision: timesheet.revision };
    timesheet = applyTimesheetChange(timesheet, change, authority);
    if (timesheet.lastEvent) events.push(timesheet.lastEvent);
  }
  return { outcome: acceptRow("change"), timesheet, events };
}
