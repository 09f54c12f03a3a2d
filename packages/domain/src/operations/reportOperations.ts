import { z } from "zod";
import { dateSchema, idSchema } from "../model/fields";
import { reportRangeSchema } from "../reports/reportRanges";
import {
  balanceRowSchema,
  entryRowSchema,
  hoursRowSchema,
  payrollRowSchema,
  reportLeaveSchema,
  reportTimesheetSchema,
} from "../reports/reportRows";
import { companyRequestSchema, emptyReplySchema, type OperationDefinitions } from "./definitions";

const exportKindSchema = z.enum(["payroll-summary", "detailed-list", "leave-balances"]);
export type ExportKind = z.infer<typeof exportKindSchema>;

export const exportFormatSchema = z.enum(["csv", "xlsx"]);
export type ExportFormat = z.infer<typeof exportFormatSchema>;

export const EXPORT_KIND_LABELS: Record<ExportKind, string> = {
  "payroll-summary": "Payroll summary",
  "detailed-list": "Detailed list",
  "leave-balances": "Leave balances",
};

export interface ReportPage<Row> {
  rows: Row[];
  /** The `cursor` of the next request. Null on the last page. */
  nextCursor: string | null;
}

function createPageSchema<Row>(rowSchema: z.ZodType<Row>): z.ZodType<ReportPage<Row>> {
  return z.object({ rows: z.array(rowSchema), nextCursor: idSchema.nullable() });
}

const pageRequestSchema = companyRequestSchema.extend({
  cursor: idSchema.nullable().default(null),
});
const rangeRequestSchema = pageRequestSchema.extend({ range: reportRangeSchema });

export const reportOperations = {
  getOverview: {
    access: "administrator",
    request: companyRequestSchema.extend({ periodId: idSchema }),
    reply: z.object({
      submittedCount: z.int(),
      pendingLeaveCount: z.int(),
      /** The first few of `submittedCount`, oldest period first. */
      oldestSubmitted: z.array(reportTimesheetSchema),
      /** The latest few timesheets whose owner has asked for a reopen. */
      reopenRequests: z.array(reportTimesheetSchema),
      /** The stored timesheets of `periodId`. */
      periodTimesheets: z.array(reportTimesheetSchema),
    }),
  },
  listPayroll: {
    access: "administrator",
    request: rangeRequestSchema,
    reply: createPageSchema(payrollRowSchema),
  },
  /** As `listPayroll`, over once-locked timesheets only, for the people whose figures changed since. */
  listLockChanges: {
    access: "administrator",
    request: rangeRequestSchema,
    reply: createPageSchema(payrollRowSchema),
  },
  listHours: {
    access: "administrator",
    request: rangeRequestSchema,
    reply: createPageSchema(hoursRowSchema),
  },
  listEntries: {
    access: "administrator",
    request: rangeRequestSchema,
    reply: createPageSchema(entryRowSchema),
  },
  listBalances: {
    access: "administrator",
    request: pageRequestSchema.extend({ date: dateSchema }),
    reply: createPageSchema(balanceRowSchema),
  },
  /** Lists the requests of every status that overlap `range`. */
  listLeave: {
    access: "administrator",
    request: rangeRequestSchema,
    reply: createPageSchema(reportLeaveSchema),
  },
  listPendingLeave: {
    access: "administrator",
    request: pageRequestSchema,
    reply: createPageSchema(reportLeaveSchema),
  },
  /** The back office starts a download only after this has recorded it in the audit log. */
  recordExport: {
    access: "administrator",
    request: companyRequestSchema.extend({
      kind: exportKindSchema,
      format: exportFormatSchema,
      range: reportRangeSchema,
      rowCount: z.int().nonnegative(),
    }),
    reply: emptyReplySchema,
  },
} as const satisfies OperationDefinitions;
