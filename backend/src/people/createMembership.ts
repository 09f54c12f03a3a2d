import {
  getDateInZone,
  type Company,
  type Membership,
  type PersonDetails,
  type Unstamped,
  type User,
} from "@hourtide/domain";
import type { Clock } from "../platform/dependencies";

export function createMembership(
  company: Unstamped<Company>,
  user: User,
  details: Pick<PersonDetails, "displayName"> & Partial<PersonDetails>,
  clock: Clock,
): Membership {
  return {
    id: user.id,
    changedAt: clock.now(),
    userId: user.id,
    email: user.email,
    minAuthTime: user.minAuthTime ?? 0,
    companyId: company.id,
    companyName: company.name,
    requireTwoStep: company.requireTwoStep,
    active: true,
    addedDate: getDateInZone(clock.now(), company.timeZone),
    invitedAt: null,
    schedules: [],
    allowances: [],
    adjustments: [],
    employeeNumber: "",
    role: "employee",
    supervisorId: null,
    isAdministrator: false,
    dailyHundredths: null,
    employmentStart: null,
    employmentEnd: null,
    ...details,
  };
}
