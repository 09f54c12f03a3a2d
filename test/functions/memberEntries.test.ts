import { expect } from "vitest";
import { buildEntryInput, callAs, getRefusal, readNotificationKinds, test } from "./helpers";

async function saveAsSupervisor(company, entry) {
  return (await callAs(company.supervisor, "saveMemberEntry", { entry })).entry;
}

test("a supervisor's entry carries their id and name", async ({ company }) => {
  expect(await saveAsSupervisor(company, buildEntryInput(company))).toMatchObject({
    userId: company.employee.userId,
    periodId: company.currentPeriod.id,
    enteredBy: company.supervisor.userId,
    enteredByName: "Simon Stone",
  });
});

test("a replay after the timesheet closed succeeds and notifies once", async ({ company }) => {
  const entry = buildEntryInput(company);
  await saveAsSupervisor(company, entry);
  await company.setTimesheetStatus(company.employee, company.currentPeriod, "submitted");
  await saveAsSupervisor(company, entry);
  expect(await readNotificationKinds(company, company.employee)).toEqual(["hours_entered"]);
});

test("an older version does not replace a newer one", async ({ company }) => {
  const entry = buildEntryInput(company);
  await saveAsSupervisor(company, entry);
  expect(
    await saveAsSupervisor(company, { ...entry, hundredths: 100, updatedAt: entry.updatedAt - 1 }),
  ).toMatchObject({ hundredths: 400 });
});

test("an edit keeps createdAt", async ({ company }) => {
  const entry = buildEntryInput(company);
  const { createdAt } = await saveAsSupervisor(company, entry);
  expect(
    await saveAsSupervisor(company, { ...entry, hundredths: 100, updatedAt: entry.updatedAt + 1 }),
  ).toMatchObject({ hundredths: 100, createdAt });
});

test("an entry cannot be moved out of a closed timesheet", async ({ company }) => {
  const entry = buildEntryInput(company, { date: company.previousPeriod.endDate });
  await saveAsSupervisor(company, entry);
  await company.setTimesheetStatus(company.employee, company.previousPeriod, "approved");
  expect(
    await getRefusal(
      saveAsSupervisor(company, { ...entry, date: company.today, updatedAt: entry.updatedAt + 1 }),
    ),
  ).toBe("timesheet-not-open");
});

test("the id of another person's entry is refused", async ({ company }) => {
  const { id } = await company.addEntry(company.administrator);
  expect(
    await getRefusal(saveAsSupervisor(company, buildEntryInput(company, { id, updatedAt: 0 }))),
  ).toBe("not-my-team");
});

test("an entry that takes the day past 24 h is refused", async ({ company }) => {
  await company.addEntry(company.employee, { hundredths: 2001 });
  expect(await getRefusal(saveAsSupervisor(company, buildEntryInput(company)))).toBe("day-full");
});

test.for([
  [{ date: "1999-01-01" }, "no-such-period"],
  [{ projectId: "unknown" }, "no-such-project"],
  [{ startAt: 0, endAt: 3_600_000 }, "hours-mismatch"],
  [{ timeZone: "Mars/Olympus" }, "invalid-request"],
  [{ hundredths: 2401 }, "invalid-request"],
  [{ enteredBy: "someone-else" }, "invalid-request"],
])("an entry with %j is refused with %s", async ([overrides, expected], { company }) => {
  expect(await getRefusal(saveAsSupervisor(company, buildEntryInput(company, overrides)))).toBe(
    expected,
  );
});

test("an administrator's correction needs a reason", async ({ company }) => {
  const request = { asAdministrator: true, entry: buildEntryInput(company) };
  expect(await getRefusal(callAs(company.administrator, "saveMemberEntry", request))).toBe(
    "reason-required",
  );
});
