import {
  getDateInZone,
  type Company,
  type Membership,
  type PersonDetails,
  type Unstamped,
  type User,
} from "@hourtide/domain";
import type { Clock } from "../platform/dependencies";

const ID_TOKEN_LIFETIME_SECONDS = 3600;

/**
 * Copies the user's `minAuthTime` only while a revoked ID token can still be valid. Administrators
 * can read the copy, and any value but 0 shows that the person already had an account.
 */
function getInheritedMinAuthTime({ minAuthTime = 0 }: User, clock: Clock): number {
  return clock.now() / 1000 < minAuthTime + ID_TOKEN_LIFETIME_SECONDS ? minAuthTime : 0;
}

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
    minAuthTime: getInheritedMinAuthTime(user, clock),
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
