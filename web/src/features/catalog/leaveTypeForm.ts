import {
  allowanceSchema,
  leaveTypeInputSchema,
  type LeaveType,
  type Unstamped,
} from "@hourtide/domain";
import { z } from "zod";
import { numberTextSchema } from "../../ui/forms/textSchemas";

const DEFAULT_CARRY_OVER_EXPIRY = "03-31";

// The checkboxes are applied before `allowanceSchema`, so a hidden field cannot block the form.
const allowanceFormSchema = z
  .object({
    isEnabled: z.boolean(),
    daysPerYear: numberTextSchema,
    firstYear: numberTextSchema,
    accrual: allowanceSchema.shape.accrual,
    carryOverCapDays: numberTextSchema,
    hasExpiry: z.boolean(),
    carryOverExpiry: z.string(),
  })
  .transform(({ isEnabled, hasExpiry, carryOverExpiry, ...fields }): unknown => {
    if (!isEnabled) return null;
    return { ...fields, carryOverExpiry: hasExpiry ? carryOverExpiry : null };
  })
  .pipe(allowanceSchema.nullable());

export const leaveTypeFormSchema = leaveTypeInputSchema.extend({ allowance: allowanceFormSchema });

/** `currentYear` is the calendar year in which the current leave year starts. */
export function toLeaveTypeFormValues(
  { allowance, ...leaveType }: Unstamped<LeaveType>,
  currentYear: number,
): z.input<typeof leaveTypeFormSchema> {
  return {
    ...leaveType,
    allowance: {
      isEnabled: allowance !== null,
      daysPerYear: String(allowance?.daysPerYear ?? ""),
      firstYear: String(allowance?.firstYear ?? currentYear),
      accrual: allowance?.accrual ?? "upfront",
      carryOverCapDays: String(allowance?.carryOverCapDays ?? 0),
      hasExpiry: Boolean(allowance?.carryOverExpiry),
      carryOverExpiry: allowance?.carryOverExpiry ?? DEFAULT_CARRY_OVER_EXPIRY,
    },
  };
}
