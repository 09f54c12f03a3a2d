import { groupBy, MAX_DAY_HUNDREDTHS, sumHundredths } from "@hourtide/domain";
import fc from "fast-check";
import { expect, test } from "vitest";
import { listQueuedEntries, overlayHolidays, selectCollection, selectMembership } from "../src";
import { ALL_DATES } from "./FakeDevice";
import { LATENCY } from "./FakeLink";
import { COMPANY_IDS, USER_IDS } from "./FakeServer";
import { Scenario } from "./Scenario";
import { scenarioSteps } from "./scenarioSteps";

const RUN_COUNT = Number(process.env.HOURTIDE_SYNC_RUNS ?? 300);
const SEED = Number(process.env.HOURTIDE_SYNC_SEED ?? 20_270_210);
const TIMEOUT_PER_RUN = 1000;

const WRITTEN_COLLECTIONS = ["timeEntries", "personalHolidays"];

function isVersionOf(change, record) {
  return (
    record?.id === change.id &&
    Object.entries(change.content).every(([field, value]) => record[field] === value)
  );
}

async function expectCopyToEqualServer(device, server, companyId) {
  const { active } = selectMembership(device.state, companyId);
  for (const name of [...WRITTEN_COLLECTIONS, "timesheets", "periods"]) {
    const expected = active
      ? server.listVisibleRecords(device.session.userId, companyId, name)
      : [];
    const { recordsById, missingShards } = selectCollection(device.state, companyId, name);
    expect(missingShards).toEqual([]);
    expect(Object.fromEntries(recordsById)).toEqual(
      Object.fromEntries(expected.map((record) => [record.id, record])),
    );
  }
  for (const day of groupBy(device.getEntryView(companyId).entries, ({ date }) => date).values()) {
    expect(sumHundredths(day)).toBeLessThanOrEqual(MAX_DAY_HUNDREDTHS);
  }
}

/**
 * Removes every fault and lets each user sync on each device, starting with the copy that lived
 * through the faults. Returns the failed changes that the users see.
 */
async function convergeDevices(scenario) {
  const { server, waitForSync } = scenario.simulation;
  for (const device of scenario.devices) {
    Object.assign(device, { plannedCrash: null, isDiskFull: false });
    device.setLinkMode("up");
    await scenario.recoverDevice(device);
  }
  const failedRecords = [];
  for (const device of scenario.devices) {
    for (const userId of new Set([device.session.userId, ...USER_IDS])) {
      if (userId !== device.session.userId) await device.signIn(userId);
      for (const companyId of COMPANY_IDS) {
        device.actions.switchCompany(companyId);
        await waitForSync();
        // Opening old months can reveal damage, which takes another sync to repair.
        await device.waitFor(device.actions.loadEntries(companyId, ALL_DATES));
        await waitForSync();
        await expectCopyToEqualServer(device, server, companyId);
      }
      const { queue, damagedKeys } = device.state;
      expect(damagedKeys).toEqual([]);
      expect(queue.filter(({ failure }) => !failure)).toEqual([]);
      failedRecords.push(
        ...listQueuedEntries(queue),
        ...COMPANY_IDS.flatMap((companyId) => overlayHolidays(companyId, [], queue)),
      );
    }
  }
  return failedRecords;
}

/** Returns what became of `change`, or "lost". */
function classifyChange(scenario, failedRecords, change) {
  const { changes, hasClockSkew, simulation } = scenario;
  const stored = simulation.server.getRecord(change.companyId, change.collectionName, change.id);
  if (stored ? isVersionOf(change, stored) : change.content.deleted) return "synced";
  if (failedRecords.some((record) => isVersionOf(change, record))) return "failed";
  if (change.outcome === "discarded") return "discarded";

  const isSuperseded = changes.some((other) => {
    if (other === change || other.id !== change.id || other.outcome === "refused") return false;
    if (other.device === change.device && other.authorId === change.authorId) {
      const isLater = changes.indexOf(other) > changes.indexOf(change);
      return isLater && classifyChange(scenario, failedRecords, other) !== "lost";
    }
    const wasAccepted = simulation.server.acceptedWrites.some(
      ({ deviceName, record }) => deviceName === other.device.name && isVersionOf(other, record),
    );
    // A clock that jumped offline can misorder concurrent changes, but never an edit and its base.
    const isLater = hasClockSkew || other.madeAt >= change.madeAt - LATENCY;
    return wasAccepted && isLater && !isVersionOf(other, change.original);
  });
  return isSuperseded ? "superseded" : "lost";
}

test(
  "every saved change ends synced, superseded or visibly failed, and the devices agree",
  async () => {
    const resultCounts = {};
    await fc.assert(
      fc.asyncProperty(scenarioSteps, async (steps) => {
        const scenario = new Scenario();
        await scenario.runSteps(steps);
        const failedRecords = await convergeDevices(scenario);

        const changes = scenario.changes.filter(({ outcome }) => outcome !== "refused");
        for (const change of changes.filter(({ outcome }) => outcome !== "unknown")) {
          const result = classifyChange(scenario, failedRecords, change);
          expect(result, `${change.id} ${JSON.stringify(change.content)}`).not.toBe("lost");
          resultCounts[result] = (resultCounts[result] ?? 0) + 1;
        }

        // A duplicate, a refused save or a write to the wrong company matches no change.
        const unexpectedWrites = scenario.simulation.server.acceptedWrites.filter(
          ({ companyId, record }) =>
            !changes.some(
              (change) =>
                isVersionOf(change, record) &&
                change.companyId === companyId &&
                change.authorId === (record.enteredBy ?? record.userId),
            ),
        );
        expect(unexpectedWrites).toEqual([]);
      }),
      { seed: SEED, numRuns: RUN_COUNT },
    );
    // Guards against generated steps that no longer reach the hard cases.
    expect(Object.keys(resultCounts).sort()).toEqual([
      "discarded",
      "failed",
      "superseded",
      "synced",
    ]);
    console.info(`${RUN_COUNT} runs with seed ${SEED}:`, resultCounts);
  },
  RUN_COUNT * TIMEOUT_PER_RUN,
);
