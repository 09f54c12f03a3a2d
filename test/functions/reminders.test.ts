import { addDays, getInstantInZone } from "@hourtide/domain";
import { expect } from "vitest";
import { sendScheduledReminders } from "../../backend/src/notifications/reminders";
import { createTestCompany } from "../support";
import { callAs, createFixedClock, readNotificationKinds, test } from "./helpers";

function runJob(company, time, daysAfterPeriodEnd = 1) {
  const date = addDays(company.currentPeriod.endDate, daysAfterPeriodEnd);
  return sendScheduledReminders(
    company.record,
    createFixedClock(getInstantInZone(date, time, company.record.timeZone)),
  );
}

test.for(["America/Toronto", "Pacific/Auckland"])(
  "the reminder waits for the morning after the period in %s",
  async (timeZone) => {
    const company = await createTestCompany({ timeZone });
    await runJob(company, "23:00", 0);
    await runJob(company, "07:00");
    expect(await readNotificationKinds(company, company.employee)).toEqual([]);
    await runJob(company, "08:00");
    expect(await readNotificationKinds(company, company.employee)).toEqual(["submit_reminder"]);
  },
);

test("a job that is repeated after an interruption reminds nobody twice", async ({ company }) => {
  await runJob(company, "08:00");
  await company.reference.collection("reminderRuns").doc(company.currentPeriod.id).delete();
  await runJob(company, "09:00");
  expect(await readNotificationKinds(company, company.employee)).toEqual(["submit_reminder"]);
});

test("someone who has submitted is not reminded", async ({ company }) => {
  await company.setTimesheetStatus(company.employee, company.currentPeriod, "submitted");
  await runJob(company, "08:00");
  expect(await readNotificationKinds(company, company.employee)).toEqual([]);
});

test("someone who was not employed in the period is not reminded", async ({ company }) => {
  const joiner = await company.addPerson({
    employmentStart: addDays(company.currentPeriod.endDate, 1),
  });
  await runJob(company, "08:00");
  expect(await readNotificationKinds(company, joiner)).toEqual([]);
});

test("a supervisor's reminder reaches a member once a day", async ({ company }) => {
  const request = { periodId: company.previousPeriod.id, userIds: [company.employee.userId] };
  expect(await callAs(company.supervisor, "remindMembers", request)).toEqual({ remindedCount: 1 });
  expect(await callAs(company.supervisor, "remindMembers", request)).toEqual({ remindedCount: 0 });
});

test("an administrator's reminder enters the audit log", async ({ company }) => {
  await callAs(company.administrator, "remindMembers", {
    asAdministrator: true,
    periodId: company.previousPeriod.id,
    userIds: [company.employee.userId],
  });
  expect(await company.readRecords("auditEvents")).toMatchObject([
    { changes: [{ after: "Emma Ellis" }] },
  ]);
});
