import { createWorkCalendar, type Membership, type WorkCalendar } from "@hourtide/domain";
import type { DemoSetup } from "./buildDemoSetup";
import type { DemoCalendar } from "./demoCalendar";
import type { PersonProfile } from "./profiles";
import { getRequired } from "./selection";

/** What the builders of one person's records need. */
export interface PersonContext {
  person: PersonProfile;
  setup: DemoSetup;
  calendar: DemoCalendar;
  workCalendar: WorkCalendar;
  owner: Membership;
  approver: Membership;
  administrator: Membership;
}

export function createPersonContext(
  person: PersonProfile,
  setup: DemoSetup,
  calendar: DemoCalendar,
): PersonContext {
  const { company, companyHolidays, memberships } = setup;
  const owner = getRequired(memberships, ({ email }) => email === person.email);
  return {
    person,
    setup,
    calendar,
    workCalendar: createWorkCalendar(company, owner, companyHolidays),
    owner,
    approver: getRequired(memberships, ({ userId }) => userId === owner.supervisorId),
    administrator: getRequired(memberships, ({ isAdministrator }) => isAdministrator),
  };
}
