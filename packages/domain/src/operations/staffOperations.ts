import { z } from "zod";
import { entryInputSchema, timeEntrySchema } from "../model/entry";
import { dateSchema, idSchema, instantSchema, noteSchema } from "../model/fields";
import { leaveDecisionActionSchema, leaveInputSchema, leaveRequestSchema } from "../model/leave";
import { membershipSchema } from "../model/membership";
import { timesheetActionSchema, timesheetSchema } from "../model/timesheet";
import { refusalCodeSchema } from "../refusals";
import { getTimesheetId } from "../timesheets/timesheets";
import { companyRequestSchema, type OperationDefinitions } from "./definitions";

/** The most timesheets or people that one request may list. */
export const MAX_BATCH_SIZE = 100;

const actorRequestSchema = companyRequestSchema.extend({
  /** Set by the back office: administrator powers apply and the action enters the audit log. */
  asAdministrator: z.boolean().default(false),
});

/** A decision's comment or an administrator's reason. Blank text becomes null. */
const commentSchema = noteSchema.nullish().transform((comment) => comment || null);

const seenRevisionSchema = z.int().nonnegative();

const timesheetTargetSchema = z.strictObject({
  userId: idSchema,
  periodId: idSchema,
  seenRevision: seenRevisionSchema,
});
export type TimesheetTarget = z.infer<typeof timesheetTargetSchema>;

const timesheetResultSchema = z.union([
  z.object({ timesheet: timesheetSchema, refusal: z.null() }),
  z.object({ timesheet: z.null(), refusal: refusalCodeSchema }),
]);
export type TimesheetResult = z.infer<typeof timesheetResultSchema>;

const timesheetReplySchema = z.object({ timesheet: timesheetSchema });
const leaveReplySchema = z.object({ leaveRequest: leaveRequestSchema });

const teamRecordsSchema = z.object({
  /** Everyone whom the caller supervises, deactivated members included. */
  members: z.array(membershipSchema),
  timesheets: z.array(timesheetSchema),
  leaveRequests: z.array(leaveRequestSchema),
});
export type TeamRecords = z.infer<typeof teamRecordsSchema>;

/**
 * A timesheet or leave request in a reply is committed, but its `changedAt` may be older than the
 * stored one. Compare those records by `revision`.
 */
export const staffOperations = {
  getServerTime: {
    access: "member",
    request: companyRequestSchema,
    reply: z.object({ now: instantSchema }),
  },
  /**
   * Replies with the submitted timesheets and pending requests of the caller's team, and with its
   * requests of every status that end on or after `leaveStartDate` or the start of any of those.
   */
  getTeamQueue: {
    access: "member",
    request: companyRequestSchema.extend({ leaveStartDate: dateSchema }),
    reply: teamRecordsSchema,
  },
  /** Replies with the stored timesheets and the requests of the caller's team in one period. */
  getTeamPeriod: {
    access: "member",
    request: companyRequestSchema.extend({ periodId: idSchema }),
    reply: teamRecordsSchema.extend({
      /** The total of the entries of each editable timesheet. Any other stores its total. */
      entryHundredthsByUserId: z.record(idSchema, z.int()),
    }),
  },
  /** Replies with one person's timesheet, and the entries and requests of its period. */
  getMemberTimesheet: {
    access: "member",
    request: companyRequestSchema.extend({ userId: idSchema, periodId: idSchema }),
    reply: timesheetReplySchema.extend({
      owner: membershipSchema,
      /** Omits deleted entries. Pass them through `applyDailyLimit` before adding them up. */
      entries: z.array(timeEntrySchema),
      leaveRequests: z.array(leaveRequestSchema),
    }),
  },
  /** Adds, edits or deletes another person's entry. Replies with the version that the server holds. */
  saveMemberEntry: {
    access: "member",
    request: actorRequestSchema.extend({
      entry: entryInputSchema.strict(),
      comment: commentSchema,
    }),
    reply: z.object({ entry: timeEntrySchema }),
  },
  changeTimesheet: {
    access: "member",
    request: actorRequestSchema.extend({
      ...timesheetTargetSchema.shape,
      action: timesheetActionSchema,
      comment: commentSchema,
    }),
    reply: timesheetReplySchema,
  },
  /** Replies with one result for each target, in order. A refused target blocks no other. */
  changeTimesheets: {
    access: "member",
    request: actorRequestSchema.extend({
      action: timesheetActionSchema.extract(["approve", "lock"]),
      comment: commentSchema,
      targets: z
        .array(timesheetTargetSchema)
        .min(1)
        .max(MAX_BATCH_SIZE, `Choose at most ${MAX_BATCH_SIZE} timesheets at once.`)
        .refine(
          (targets) =>
            new Set(targets.map(({ userId, periodId }) => getTimesheetId(userId, periodId)))
              .size === targets.length,
          "A timesheet is listed twice.",
        ),
    }),
    reply: z.object({ results: z.array(timesheetResultSchema) }),
  },
  /** Notifies whoever can reopen the caller's timesheet, once for each revision. */
  requestReopen: {
    access: "member",
    request: companyRequestSchema.extend({ periodId: idSchema }),
    reply: timesheetReplySchema,
  },
  /** Reminds those who have not submitted, at most once a day each. */
  remindMembers: {
    access: "member",
    request: actorRequestSchema.extend({
      periodId: idSchema,
      userIds: z
        .array(idSchema)
        .min(1)
        .max(MAX_BATCH_SIZE, `Remind at most ${MAX_BATCH_SIZE} people at once.`),
    }),
    reply: z.object({ remindedCount: z.int() }),
  },
  /** `requestId` is generated once for each form, which makes a retry harmless. */
  requestLeave: {
    access: "member",
    request: actorRequestSchema.extend({
      requestId: idSchema,
      leave: leaveInputSchema.strict(),
      /** Approves in the same step. Only for leave that is entered for someone else. */
      approve: z.boolean().default(false),
      comment: commentSchema,
    }),
    reply: leaveReplySchema,
  },
  changeLeave: {
    access: "member",
    request: actorRequestSchema.extend({
      requestId: idSchema,
      seenRevision: seenRevisionSchema,
      action: z.enum([...leaveDecisionActionSchema.options, "cancel", "shorten"]),
      /** For "shorten": the first day that is cancelled. */
      fromDate: dateSchema.nullable().default(null),
      comment: commentSchema,
    }),
    reply: leaveReplySchema,
  },
} as const satisfies OperationDefinitions;
