export * from "./access/access";
export * from "./access/authority";
export * from "./access/roleLabels";
export * from "./access/twoStepChallenge";
export * from "./audit/displayFields";
export * from "./balances/balances";
export * from "./balances/earlierAllowances";
export * from "./balances/grants";
export * from "./balances/leaveYears";
export * from "./dates/calendarDates";
export * from "./dates/formatDates";
export * from "./dates/formatMonthDay";
export * from "./dates/listMonthWeeks";
export * from "./dates/timeUnits";
export * from "./dates/timeZones";
export * from "./employment/employment";
export * from "./hours/copyHours";
export * from "./hours/dailyLimit";
export * from "./hours/entryForm";
export * from "./hours/hours";
export * from "./hours/intervals";
export * from "./hours/parseHours";
export * from "./hours/projects";
export * from "./hours/sumHoursBy";
export * from "./hours/timer";
export * from "./imports/importBatches";
export * from "./imports/matching";
export * from "./imports/planHistoryLock";
export * from "./imports/planHolidayImport";
export * from "./imports/planHoursImport";
export * from "./imports/planPeopleImport";
export * from "./imports/planProjectImport";
export * from "./imports/resolveSupervisors";
export * from "./leave/absences";
export * from "./leave/describeLeave";
export * from "./leave/leaveAllocation";
export * from "./leave/leaveConflicts";
export * from "./leave/leaveDays";
export * from "./leave/leaveForm";
export * from "./leave/leaveStatus";
export * from "./leave/leaveTransitions";
export * from "./leave/partialCancel";
export * from "./model/audit";
export * from "./model/collections";
export * from "./model/company";
export * from "./model/entry";
export * from "./model/fields";
export * from "./model/holiday";
export * from "./model/leave";
export * from "./model/membership";
export * from "./model/notification";
export * from "./model/timesheet";
export * from "./notifications/notifications";
export * from "./operations/authOperations";
export * from "./operations/definitions";
export * from "./operations/staffOperations";
export * from "./payroll/lockDifferences";
export * from "./payroll/payrollFigures";
export * from "./payroll/payrollItems";
export * from "./payroll/payrollRows";
export * from "./periods/periods";
export * from "./periods/periodTypeLabels";
export * from "./refusals";
export * from "./reports/balanceRows";
export * from "./reports/hoursRows";
export * from "./reports/reportRanges";
export * from "./schedules/workCalendar";
export * from "./timesheets/daySummaries";
export * from "./timesheets/overdue";
export * from "./timesheets/reopenRequests";
export * from "./timesheets/timesheets";
export * from "./timesheets/timesheetTransitions";
export * from "./utilities/arrays";
export * from "./utilities/compareKeys";
export * from "./utilities/joinDetails";
export * from "./utilities/text";
export type { PeopleImportState } from "./imports/applyPersonRow";
export type { BalanceInput, BalanceLine, Lapse } from "./balances/ledger";

// These build schemas that the phone app does not need. Metro evaluates a module at once for
// `export *`, but on first use for a named export.
export type * from "./imports/importOutcomes";
export { isWrittenOutcome } from "./imports/importOutcomes";
export type * from "./imports/importRows";
export { EARLIEST_IMPORT_DATE, personImportSchema } from "./imports/importRows";
export type * from "./operations/importOperations";
export { IMPORT_ROW_LIMITS } from "./operations/importOperations";
export type * from "./operations/operations";
export { getCallableName, operations, operationsByCallable } from "./operations/operations";
export type * from "./operations/reportOperations";
export { EXPORT_KIND_LABELS, exportFormatSchema } from "./operations/reportOperations";
export type * from "./operations/setupOperations";
export {
  checkedPersonDetailsSchema,
  MAX_INVITATION_COUNT,
  newCompanySchema,
} from "./operations/setupOperations";
export type * from "./reports/reportRows";
export {
  listedEntrySchema,
  reportEntrySchema,
  reportLeaveSchema,
  reportPersonSchema,
  reportTimesheetSchema,
} from "./reports/reportRows";
