import {
  checkedPersonDetailsSchema,
  personDetailsSchema,
  toHours,
  type PersonDetails,
} from "@hourtide/domain";
import type { z } from "zod";
import { dayHoursTextSchema, optionalTextSchema } from "../../ui/forms/textSchemas";

export const detailsFormSchema = personDetailsSchema
  .extend({
    supervisorId: optionalTextSchema,
    dailyHundredths: dayHoursTextSchema,
    employmentStart: optionalTextSchema,
    employmentEnd: optionalTextSchema,
  })
  .pipe(checkedPersonDetailsSchema);
export type DetailsFormValues = z.input<typeof detailsFormSchema>;

export const DETAILS_FIELDS_BY_REFUSAL = {
  "employee-number-taken": "details.employeeNumber",
  "own-supervisor": "details.supervisorId",
  "invalid-supervisor": "details.supervisorId",
  "supervisor-has-team": "details.role",
  "daily-hours-locked": "details.dailyHundredths",
  "last-administrator": "details.isAdministrator",
} as const;

/** Returns the values for a new person when `person` is absent. */
export function toDetailsFormValues(person?: PersonDetails): DetailsFormValues {
  const dailyHundredths = person?.dailyHundredths ?? null;
  return {
    displayName: person?.displayName ?? "",
    employeeNumber: person?.employeeNumber ?? "",
    role: person?.role ?? "employee",
    supervisorId: person?.supervisorId ?? "",
    isAdministrator: person?.isAdministrator ?? false,
    dailyHundredths: dailyHundredths === null ? "" : toHours(dailyHundredths).toString(),
    employmentStart: person?.employmentStart ?? "",
    employmentEnd: person?.employmentEnd ?? "",
  };
}
