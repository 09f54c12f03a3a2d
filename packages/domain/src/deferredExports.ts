// These modules build schemas that the phone app does not need. Metro evaluates a module at once
// for `export *`, but on first use for a named export.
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
