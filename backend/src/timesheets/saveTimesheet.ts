import type { Timesheet, TimesheetEvent } from "@hourtide/domain";
import type { CompanyTransaction } from "../platform/companyStore";

export function saveTimesheetEvent(
  store: CompanyTransaction,
  timesheetId: string,
  event: TimesheetEvent,
): void {
  const events = store.getCollection("timesheets").doc(timesheetId).collection("events");
  store.transaction.set(events.doc(String(event.revision)), event);
}

/** Saves a new revision together with the event that produced it. */
export function saveTimesheet(store: CompanyTransaction, timesheet: Timesheet): void {
  store.save("timesheets", timesheet);
  if (timesheet.lastEvent) saveTimesheetEvent(store, timesheet.id, timesheet.lastEvent);
}
