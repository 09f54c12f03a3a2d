import {
  addDays,
  formatDateRange,
  groupBy,
  type AuditEvent,
  type Timesheet,
} from "@hourtide/domain";
import { randomUUID } from "node:crypto";
import type { Fields } from "../records/buildRecords";
import type { DemoSetup } from "./buildDemoSetup";
import type { DemoCalendar } from "./demoCalendar";
import { ANNUAL_LEAVE_NAME } from "./profiles";
import { getRequired } from "./selection";

const SETUP_STEP_MILLISECONDS = 95_000;

type AuditFields = Fields<AuditEvent, "at" | "category" | "summary">;

function listCatalogEvents(
  { accounts, projects, leaveTypes }: DemoSetup,
  createdAt: number,
): AuditFields[] {
  return [
    ...accounts.map(({ name }) => `Added the account ${name}`),
    ...projects.map(({ name }) => `Added the project ${name}`),
    ...leaveTypes.map(({ name }) => `Added the leave type ${name}`),
  ].map((summary, index) => ({
    at: createdAt + (index + 1) * SETUP_STEP_MILLISECONDS,
    category: "catalog",
    summary,
  }));
}

function listPeopleEvents(
  { memberships }: DemoSetup,
  { getPastInstant }: DemoCalendar,
): AuditFields[] {
  const events: AuditFields[] = [];
  for (const [
    index,
    { displayName, addedDate, employmentEnd, adjustments },
  ] of memberships.entries()) {
    events.push({
      at: getPastInstant(addedDate, "07:40") + index * SETUP_STEP_MILLISECONDS,
      category: "people",
      summary: `Added ${displayName}`,
    });
    for (const { date, reason } of adjustments) {
      const summary = `Adjusted the ${ANNUAL_LEAVE_NAME} balance of ${displayName}`;
      events.push({ at: getPastInstant(date, "11:05"), category: "leave", summary, reason });
    }
    if (employmentEnd) {
      events.push({
        at: getPastInstant(addDays(employmentEnd, 7), "09:30"),
        category: "people",
        summary: `Deactivated ${displayName}`,
      });
    }
  }
  return events;
}

function listLockEvents(timesheets: Timesheet[]): AuditFields[] {
  const locks = timesheets.flatMap(({ lastEvent, ...range }) =>
    lastEvent?.action === "lock" ? { at: lastEvent.at, dates: formatDateRange(range) } : [],
  );
  return [...groupBy(locks, ({ dates }) => dates)].map(([dates, periodLocks]) => ({
    at: Math.max(...periodLocks.map(({ at }) => at)),
    category: "timesheets",
    summary: `Locked ${periodLocks.length} timesheets for ${dates}`,
  }));
}

/** Returns the log of the back-office actions that would have produced this company. */
export function buildDemoAuditEvents(
  setup: DemoSetup,
  timesheets: Timesheet[],
  calendar: DemoCalendar,
): AuditEvent[] {
  const administrator = getRequired(setup.memberships, ({ isAdministrator }) => isAdministrator);
  const createdAt = calendar.getPastInstant(administrator.addedDate, "07:05");
  const events: AuditFields[] = [
    { at: createdAt, category: "company", summary: `Created the company ${setup.company.name}` },
    ...listCatalogEvents(setup, createdAt),
    ...listPeopleEvents(setup, calendar),
    ...listLockEvents(timesheets),
  ];
  const actor = { actorId: administrator.userId, actorName: administrator.displayName };
  return events.map((event) => ({
    id: randomUUID(),
    ...actor,
    reason: null,
    changes: [],
    ...event,
  }));
}
