import {
  hasValidEmploymentDates,
  isActiveSupervisor,
  RefusalError,
  type Membership,
  type PersonDetails,
} from "@hourtide/domain";
import type { CompanyReader } from "../platform/companyStore";
import { hasLockedTimesheet } from "../timesheets/hasLockedTimesheet";
import { loadAdministrators, loadTeam } from "./owners";

/** Checks what the request's schema cannot. `before` is undefined for a new person. */
export async function checkPersonDetails(
  reader: CompanyReader,
  before: Membership | undefined,
  details: PersonDetails,
): Promise<void> {
  const { supervisorId, employeeNumber } = details;
  // A merged edit can pair dates from two forms, each of which was valid.
  if (!hasValidEmploymentDates(details)) throw new RefusalError("end-before-start");
  if (supervisorId && supervisorId !== before?.supervisorId) {
    if (supervisorId === before?.userId) throw new RefusalError("own-supervisor");
    await getActiveSupervisor(reader, supervisorId);
  }
  if (employeeNumber && employeeNumber !== before?.employeeNumber) {
    const holders = await reader.list("memberships", (query) =>
      query.where("employeeNumber", "==", employeeNumber).limit(1),
    );
    if (holders.length > 0) throw new RefusalError("employee-number-taken");
  }
}

export async function getActiveSupervisor(
  reader: CompanyReader,
  userId: string,
): Promise<Membership> {
  const supervisor = await reader.find("memberships", userId);
  if (!supervisor || !isActiveSupervisor(supervisor)) throw new RefusalError("invalid-supervisor");
  return supervisor;
}

function isActiveAdministrator({ active, isAdministrator }: Membership): boolean {
  return active && isAdministrator;
}

/** Checks that the company keeps an administrator and that no team reports to an employee. */
export async function checkRoleChange(
  reader: CompanyReader,
  before: Membership,
  after: Membership,
): Promise<void> {
  if (isActiveAdministrator(before) && !isActiveAdministrator(after)) {
    const administrators = await loadAdministrators(reader);
    if (administrators.length === 1) throw new RefusalError("last-administrator");
  }
  if (before.role === "supervisor" && after.role !== "supervisor") {
    const team = await loadTeam(reader, before.userId);
    if (team.some(({ active }) => active)) throw new RefusalError("supervisor-has-team");
  }
}

/** `dailyHundredths` has no start date, so a change would alter figures that were already paid. */
export async function checkDailyHoursChange(
  reader: CompanyReader,
  before: Membership,
  after: Membership,
): Promise<void> {
  if (after.dailyHundredths === before.dailyHundredths) return;
  if (await hasLockedTimesheet(reader, before.userId)) throw new RefusalError("daily-hours-locked");
}
