import { z } from "zod";
import { hasValidEmploymentDates } from "../employment/employment";
import { EARLIEST_IMPORT_DATE } from "../imports/importRows";
import {
  accountInputSchema,
  companyDetailsSchema,
  periodSettingsSchema,
  projectInputSchema,
  schedulesSchema,
} from "../model/company";
import { dateSchema, emailSchema, idSchema, nameSchema, timeZoneSchema } from "../model/fields";
import { companyHolidayInputSchema } from "../model/holiday";
import { leaveTypeInputSchema } from "../model/leave";
import {
  balanceAdjustmentSchema,
  personalAllowanceSchema,
  personDetailsSchema,
} from "../model/membership";
import { REFUSAL_MESSAGES, refusalCodeSchema } from "../refusals";
import {
  challengeReplySchema,
  customTokenReplySchema,
  secretTokenSchema,
  twoStepCodeSchema,
} from "./authOperations";
import { companyRequestSchema, emptyReplySchema, type OperationDefinitions } from "./definitions";

export const MAX_INVITATION_COUNT = 25;

export const newCompanySchema = z.strictObject({
  ...periodSettingsSchema.shape,
  name: nameSchema,
  timeZone: timeZoneSchema,
  /** The first period is the one that contains this date. */
  firstDate: dateSchema.refine(
    (date) => date >= EARLIEST_IMPORT_DATE,
    "Choose a date from 2000 on.",
  ),
});
export type NewCompany = z.infer<typeof newCompanySchema>;

export const checkedPersonDetailsSchema = personDetailsSchema
  .strict()
  .refine(hasValidEmploymentDates, {
    path: ["employmentEnd"],
    error: REFUSAL_MESSAGES["end-before-start"],
  });

const periodChangeReplySchema = z.object({ effectiveDate: dateSchema });

const personRequestSchema = companyRequestSchema.extend({ userId: idSchema });

/** The access and reply that most operations here share. */
const administratorCommand = { access: "administrator", reply: emptyReplySchema } as const;

/**
 * An edit of a stored record sends `seen`, the values that its form was opened on, so that it does
 * not undo another administrator's change.
 */
export const setupOperations = {
  /** `companyId` is a company that the caller administers. `newCompanyId` makes a retry harmless. */
  createCompany: {
    ...administratorCommand,
    request: companyRequestSchema.extend({ newCompanyId: z.uuid(), company: newCompanySchema }),
  },
  /** Changes only the fields that `details` holds. */
  updateCompany: {
    ...administratorCommand,
    request: companyRequestSchema.extend({
      details: companyDetailsSchema.partial().strict(),
      seen: companyDetailsSchema.optional(),
    }),
  },
  /** Returns the date from which `changePeriodSettings` would apply if it were called now. */
  previewPeriodChange: {
    access: "administrator",
    request: companyRequestSchema,
    reply: periodChangeReplySchema,
  },
  changePeriodSettings: {
    access: "administrator",
    request: companyRequestSchema.extend(periodSettingsSchema.shape),
    reply: periodChangeReplySchema,
  },
  /** Mails the caller the code that `enableTwoStep` takes. */
  sendTwoStepTestCode: {
    access: "administrator",
    request: companyRequestSchema,
    reply: challengeReplySchema,
  },
  /** The caller signs in with the returned token to keep access. */
  enableTwoStep: {
    access: "administrator",
    request: companyRequestSchema.extend({
      challengeId: secretTokenSchema,
      code: twoStepCodeSchema,
    }),
    reply: customTokenReplySchema,
  },
  disableTwoStep: { ...administratorCommand, request: companyRequestSchema },

  /** Sends no mail. Call `sendInvitations` afterwards. */
  addPerson: {
    access: "administrator",
    request: companyRequestSchema.extend({
      email: emailSchema,
      details: checkedPersonDetailsSchema,
    }),
    reply: z.object({ userId: idSchema }),
  },
  updatePerson: {
    ...administratorCommand,
    request: personRequestSchema.extend({
      details: checkedPersonDetailsSchema,
      seen: personDetailsSchema.optional(),
    }),
  },
  /**
   * Deactivating ends the employment today unless it has an end date. Reactivating after a gap
   * starts a new employment today.
   */
  setPersonActive: {
    ...administratorCommand,
    request: personRequestSchema.extend({ active: z.boolean() }),
  },
  sendInvitations: {
    access: "administrator",
    request: companyRequestSchema.extend({
      userIds: z
        .array(idSchema)
        .min(1)
        .max(MAX_INVITATION_COUNT, `Invite at most ${MAX_INVITATION_COUNT} people at once.`),
    }),
    reply: z.object({
      results: z.array(z.object({ userId: idSchema, refusal: refusalCodeSchema.nullable() })),
    }),
  },
  /** A member of the team who is the new supervisor is left without one. */
  moveTeam: {
    access: "administrator",
    request: companyRequestSchema.extend({ fromSupervisorId: idSchema, toSupervisorId: idSchema }),
    reply: z.object({ movedCount: z.int() }),
  },
  setPersonSchedules: {
    ...administratorCommand,
    request: personRequestSchema.extend({
      schedules: schedulesSchema,
      seen: schedulesSchema.optional(),
    }),
  },
  /** A null `daysPerYear` returns the person to the leave type's figure. */
  setPersonAllowance: {
    ...administratorCommand,
    request: personRequestSchema.extend({
      leaveTypeId: idSchema,
      daysPerYear: personalAllowanceSchema.shape.daysPerYear.nullable(),
    }),
  },
  addBalanceAdjustment: {
    ...administratorCommand,
    request: personRequestSchema.extend({ adjustment: balanceAdjustmentSchema.strict() }),
  },

  // The four below add, edit and archive. The caller generates the id of a new record.
  saveAccount: {
    ...administratorCommand,
    request: companyRequestSchema.extend({
      account: accountInputSchema.strict(),
      seen: accountInputSchema.optional(),
    }),
  },
  saveProject: {
    ...administratorCommand,
    request: companyRequestSchema.extend({
      project: projectInputSchema.strict(),
      seen: projectInputSchema.optional(),
    }),
  },
  saveLeaveType: {
    ...administratorCommand,
    request: companyRequestSchema.extend({
      leaveType: leaveTypeInputSchema.strict(),
      seen: leaveTypeInputSchema.optional(),
    }),
  },
  saveHoliday: {
    ...administratorCommand,
    request: companyRequestSchema.extend({
      holiday: companyHolidayInputSchema.strict(),
      seen: companyHolidayInputSchema.optional(),
    }),
  },
} as const satisfies OperationDefinitions;
