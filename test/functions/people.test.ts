import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import { callOperation, createPasswordSession } from "../support";
import {
  buildEntryInput,
  buildPersonDetails,
  callAs,
  generateEmail,
  getRefusal,
  test,
} from "./helpers";

function updatePerson(company, person, overrides) {
  return callAs(company.administrator, "updatePerson", {
    userId: person.userId,
    details: buildPersonDetails(person, overrides),
  });
}

function setActive(company, { userId }, active) {
  return callAs(company.administrator, "setPersonActive", { userId, active });
}

test("an address that is already in the company is refused, in any letter case", async ({
  company,
}) => {
  const request = {
    email: company.employee.email.toUpperCase(),
    details: buildPersonDetails(company.employee),
  };
  expect(await getRefusal(callAs(company.administrator, "addPerson", request))).toBe(
    "already-member",
  );
});

test("an employee number is unique", async ({ company }) => {
  await updatePerson(company, company.employee, { employeeNumber: "E-1" });
  const request = {
    email: generateEmail(),
    details: buildPersonDetails(company.employee, { employeeNumber: "E-1" }),
  };
  expect(await getRefusal(callAs(company.administrator, "addPerson", request))).toBe(
    "employee-number-taken",
  );
});

test("an administrator cannot change a person's address", async ({ company }) => {
  expect(
    await getRefusal(updatePerson(company, company.employee, { email: generateEmail() })),
  ).toBe("invalid-request");
});

test("nobody is their own supervisor", async ({ company }) => {
  expect(
    await getRefusal(
      updatePerson(company, company.supervisor, { supervisorId: company.supervisor.userId }),
    ),
  ).toBe("own-supervisor");
});

test("a supervisor must have the supervisor role", async ({ company }) => {
  expect(
    await getRefusal(
      updatePerson(company, company.employee, { supervisorId: company.colleague.userId }),
    ),
  ).toBe("invalid-supervisor");
});

test("a supervisor with a team keeps the role", async ({ company }) => {
  expect(await getRefusal(updatePerson(company, company.supervisor, { role: "employee" }))).toBe(
    "supervisor-has-team",
  );
});

test("the last administrator keeps the flag", async ({ company }) => {
  expect(
    await getRefusal(updatePerson(company, company.administrator, { isAdministrator: false })),
  ).toBe("last-administrator");
});

test("the last administrator cannot be deactivated", async ({ company }) => {
  expect(await getRefusal(setActive(company, company.administrator, false))).toBe(
    "last-administrator",
  );
});

test("deactivation ends a running session's access", async ({ company }) => {
  const session = await createPasswordSession(company.employee);
  await setActive(company, company.employee, false);
  expect(await getRefusal(callOperation(session, "getServerTime", { companyId: company.id }))).toBe(
    "membership-ended",
  );
});

test("deactivation ends the employment today", async ({ company }) => {
  await setActive(company, company.employee, false);
  expect(await company.readRecord("memberships", company.employee.id)).toMatchObject({
    employmentEnd: company.today,
  });
});

test("moving a team moves access at once", async ({ company }) => {
  const newSupervisor = await company.addPerson({ role: "supervisor", supervisorId: null });
  await callAs(company.administrator, "moveTeam", {
    fromSupervisorId: company.supervisor.userId,
    toSupervisorId: newSupervisor.userId,
  });
  const request = { entry: buildEntryInput(company) };
  expect(await getRefusal(callAs(company.supervisor, "saveMemberEntry", request))).toBe(
    "not-my-team",
  );
  expect(await getRefusal(callAs(newSupervisor, "saveMemberEntry", request))).toBeNull();
});

test("a team member who takes over the team does not supervise themselves", async ({ company }) => {
  await company.updateRecord("memberships", company.colleague.id, { role: "supervisor" });
  await callAs(company.administrator, "moveTeam", {
    fromSupervisorId: company.supervisor.userId,
    toSupervisorId: company.colleague.userId,
  });
  expect(await company.readRecord("memberships", company.colleague.id)).toMatchObject({
    supervisorId: null,
  });
});

test("a retried balance adjustment is stored once", async ({ company }) => {
  const adjustment = {
    id: randomUUID(),
    leaveTypeId: company.annualLeave.id,
    date: company.today,
    days: -0.5,
    reason: "Correction",
  };
  await callAs(company.administrator, "addBalanceAdjustment", {
    userId: company.employee.userId,
    adjustment,
  });
  await callAs(company.administrator, "addBalanceAdjustment", {
    userId: company.employee.userId,
    adjustment,
  });
  expect((await company.readRecord("memberships", company.employee.id)).adjustments).toEqual([
    adjustment,
  ]);
});

test("the audit log holds only the fields that changed", async ({ company }) => {
  await updatePerson(company, company.employee, {
    employeeNumber: company.employee.employeeNumber,
    role: "supervisor",
  });
  expect(await company.readRecords("auditEvents")).toMatchObject([
    {
      actorName: "Alice Archer",
      summary: "Changed Emma Ellis",
      changes: [{ label: "Role", before: "Employee", after: "Supervisor" }],
    },
  ]);
});
