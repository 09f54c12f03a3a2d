import { expect, test } from "vitest";
import {
  buildDraft,
  COMPANY_ID,
  createPhoneSimulation,
  HOUR,
  OTHER_COMPANY_ID,
  TODAY,
} from "../../test/createSimulation";
import { EMPLOYEE_ID, PROJECT_ID } from "../../test/FakeServer";

const TIMER = { companyId: COMPANY_ID, projectId: PROJECT_ID, note: "Night shift" };

/** The timer starts at 22:00. */
async function runTimer(duration) {
  const simulation = await createPhoneSimulation();
  const { phone, time } = simulation;
  await phone.waitFor(phone.actions.startTimer(TIMER));
  await time.advance(duration);
  return { ...simulation, stopTimer: () => phone.waitFor(phone.actions.stopTimer()) };
}

test("a timer that crosses midnight becomes two entries in the company where it began", async () => {
  const { phone, stopTimer, listEntries } = await runTimer(5 * HOUR);
  phone.actions.switchCompany(OTHER_COMPANY_ID);
  await stopTimer();
  expect(phone.state.timer).toBeNull();
  expect(listEntries()).toMatchObject([
    { date: TODAY, hundredths: 200, note: TIMER.note },
    { date: "2027-02-11", hundredths: 300, note: TIMER.note },
  ]);
});

test("a timer survives sign-out", async () => {
  const { phone } = await runTimer(HOUR);
  const { timer } = phone.state;
  await phone.signOut();
  await phone.signIn(EMPLOYEE_ID);
  expect(phone.state.timer).toEqual(timer);
});

test("a second timer is refused, in another company too", async () => {
  const { phone } = await runTimer(0);
  await expect(
    phone.actions.startTimer({ ...TIMER, companyId: OTHER_COMPANY_ID }),
  ).rejects.toMatchObject({ code: "timer-running" });
});

test("stopping twice at once saves one entry", async () => {
  const { phone, listEntries } = await runTimer(HOUR);
  await phone.waitFor(Promise.all([phone.actions.stopTimer(), phone.actions.stopTimer()]));
  expect(listEntries()).toMatchObject([{ hundredths: 100 }]);
});

test.each(
  [1, 2, 3].flatMap((count) => [
    [count, false],
    [count, true],
  ]),
)(
  "a crash in write %i after stop (applied: %s) neither loses nor doubles the time",
  async (writeCount, isApplied) => {
    const { phone, stopTimer, waitForSync, listServerEntries } = await runTimer(5 * HOUR);
    phone.plannedCrash = { writeCount, isApplied };
    void phone.actions.stopTimer();
    await phone.waitFor(new Promise(() => {}));
    await phone.restart();
    await stopTimer();
    await waitForSync();
    expect(listServerEntries()).toMatchObject([{ hundredths: 200 }, { hundredths: 300 }]);
  },
);

test.each([
  [10_000, { outcome: "too-short" }],
  [340 * HOUR, { outcome: "needs-correction", cause: "over-24-hours" }],
  [-HOUR, { outcome: "needs-correction", cause: "clock-went-back" }],
])("after %i ms the timer keeps running with %o", async (clockSkew, expectedPlan) => {
  const { phone, stopTimer } = await runTimer(0);
  phone.clockSkew = clockSkew;
  expect(await stopTimer()).toEqual(expectedPlan);
  expect(phone.state.timer).toMatchObject(TIMER);
});

test("a corrected timer saves the given time and stops", async () => {
  const { phone, listEntries } = await runTimer(340 * HOUR);
  await phone.waitFor(phone.actions.saveCorrectedTimer([buildDraft({ hundredths: 150 })]));
  expect(phone.state.timer).toBeNull();
  expect(listEntries()).toMatchObject([{ hundredths: 150 }]);
});

test("a part that does not fit its day stays as a failed entry", async () => {
  const { saveEntry, stopTimer, listEntries, listFailedEntries } = await runTimer(5 * HOUR);
  await saveEntry({ hundredths: 2300 });
  await stopTimer();
  expect(listEntries()).toMatchObject([{ hundredths: 2300 }, { hundredths: 300 }]);
  expect(listFailedEntries()).toMatchObject([{ hundredths: 200, failure: { code: "day-full" } }]);
});

test("the timer keeps running if storage is full", async () => {
  const { phone, stopTimer } = await runTimer(HOUR);
  phone.isDiskFull = true;
  await expect(stopTimer()).rejects.toMatchObject({ code: "storage-failed" });
  expect(phone.state.timer).toMatchObject(TIMER);
});
