// The handlers run in this process against the Firestore emulator, so that the competing
// transactions really start together. The Functions emulator would first spawn a worker for each.
import { randomUUID } from "node:crypto";
import { setTimeout } from "node:timers/promises";
import { operations, sumHundredths } from "@hourtide/domain";
import { signInWithEmailAndPassword } from "firebase/auth";
import { doc, serverTimestamp, setDoc, terminate } from "firebase/firestore";
import { expect } from "vitest";
import { redeemCode, sendFirstCode } from "../../backend/src/auth/twoStepCodes";
import { setupHandlers } from "../../backend/src/setupHandlers";
import { staffHandlers } from "../../backend/src/staffHandlers";
import { ports } from "../support";
import { connectToEmulators } from "../support/connectToEmulators";
import { buildDependencies, buildEntryInput, getRefusal, readTarget, test } from "./helpers";

function runHandler(actor, operation, request) {
  const parsedRequest = operations[operation].request.parse({
    companyId: actor.companyId,
    ...request,
  });
  return { ...staffHandlers, ...setupHandlers }[operation](
    parsedRequest,
    buildDependencies({ actor }),
  );
}

async function listRefusals(promises) {
  return (await Promise.all(promises.map(getRefusal))).filter((code) => code !== null);
}

test.for([
  ["submitted", "supervisor", "approve", "employee", "withdraw"],
  ["approved", "administrator", "lock", "supervisor", "reopen"],
])(
  "on a timesheet that is %s, the %s's %s against the %s's %s has one winner",
  async ([status, firstActor, firstAction, secondActor, secondAction], { company }) => {
    const { employee, currentPeriod } = company;
    await company.setTimesheetStatus(employee, currentPeriod, status);
    const target = await readTarget(company, employee);
    const runAction = (actor, action) =>
      runHandler(actor, "changeTimesheet", {
        ...target,
        action,
        asAdministrator: actor.isAdministrator,
      });

    const refusals = await listRefusals([
      runAction(company[firstActor], firstAction),
      runAction(company[secondActor], secondAction),
    ]);

    expect(refusals).toHaveLength(1);
    const events = await company.readTimesheetEvents(employee, currentPeriod);
    const { lastEvent } = await company.readTimesheet(employee, currentPeriod);
    expect(events.filter(({ revision }) => revision > target.seenRevision)).toEqual([lastEvent]);
  },
);

test("cancel against approve of a leave request has one winner", async ({ company }) => {
  const { id } = await company.addLeave(company.employee, {
    startDate: company.currentPeriod.startDate,
    status: "pending",
  });
  const refusals = await listRefusals([
    runHandler(company.employee, "changeLeave", {
      requestId: id,
      seenRevision: 1,
      action: "cancel",
    }),
    runHandler(company.supervisor, "changeLeave", {
      requestId: id,
      seenRevision: 1,
      action: "approve",
    }),
  ]);
  expect(refusals).toEqual(["item-changed"]);
  expect(await company.readRecords("notifications")).toHaveLength(1);
});

test("two administrators who deactivate each other leave one", async ({ company }) => {
  const second = await company.addPerson({ isAdministrator: true });
  const refusals = await listRefusals([
    runHandler(company.administrator, "setPersonActive", { userId: second.userId, active: false }),
    runHandler(second, "setPersonActive", { userId: company.administrator.userId, active: false }),
  ]);
  expect(refusals).toEqual(["last-administrator"]);
});

test("submit against a stream of entry writes stores the total of the entries that landed", async ({
  company,
  onTestFinished,
}) => {
  const { employee, currentPeriod } = company;
  const connection = connectToEmulators({ ports, appName: randomUUID() });
  await signInWithEmailAndPassword(connection.auth, employee.email, employee.password);
  const firestore = connection.createFirestore();
  onTestFinished(() => terminate(firestore));

  function writeEntry() {
    const { id, ...fields } = buildEntryInput(company, {
      hundredths: 1,
      periodId: currentPeriod.id,
      enteredBy: employee.userId,
      enteredByName: null,
    });
    const reference = doc(firestore, "companies", company.id, "timeEntries", id);
    return setDoc(reference, {
      ...fields,
      createdAt: serverTimestamp(),
      changedAt: serverTimestamp(),
    });
  }
  await writeEntry();
  const target = await readTarget(company, employee);

  const writes = Promise.allSettled(
    Array.from({ length: 30 }, (_, index) => setTimeout(index * 5).then(writeEntry)),
  );
  await runHandler(employee, "changeTimesheet", { ...target, action: "submit" });
  await writes;

  const { totalHundredths } = await company.readTimesheet(employee, currentPeriod);
  expect(totalHundredths).toBe(sumHundredths(await company.readRecords("timeEntries")));
});

test("twenty wrong codes at once count as at most five guesses", async ({ company }) => {
  const { userId } = company.employee;
  const dependencies = buildDependencies();
  const challengeId = await sendFirstCode(userId, dependencies);
  const [code] = dependencies.mails[0].text.match(/\d{6}/);
  const wrongCode = code === "000000" ? "000001" : "000000";

  const results = await Promise.allSettled(
    Array.from({ length: 20 }, () => redeemCode(userId, challengeId, wrongCode, Date)),
  );

  // The fifth guess and all later attempts are refused with "code-locked".
  expect(results.filter(({ reason }) => reason.code === "wrong-code")).toHaveLength(4);
  expect(await getRefusal(redeemCode(userId, challengeId, code, Date))).toBe("code-locked");
});
