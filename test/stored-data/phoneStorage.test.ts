// The fixture is what installed apps hold. Never regenerate it: add one for each new format.
import { MAX_DATE, MIN_DATE } from "@hourtide/domain";
import { selectCollection, selectIsDownloaded, selectOwnEntries } from "@hourtide/sync";
import { isDeepStrictEqual } from "node:util";
import { expect, test } from "vitest";
import { COPY_NAMES, copyLayouts } from "../../packages/sync/src/copy/copyLayouts";
import { createMemoryStorage } from "../../packages/sync/test/createMemoryStorage";
import { openStoredEngine } from "../sync/openTestPhone";
import fixture from "./fixtures/phoneStorageFormat1.json";

const OWNER = { companyId: "fixture-company", userId: "fixture-employee" };
const ALL_DATES = { startDate: MIN_DATE, endDate: MAX_DATE };
const USER_PREFIX = `users/${OWNER.userId}/`;

async function readFixtureState(damagedKey?) {
  const texts = new Map(
    Object.entries(fixture).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  if (damagedKey) texts.set(damagedKey, texts.get(damagedKey).slice(0, -3));
  const engine = await openStoredEngine(createMemoryStorage(texts));
  await engine.actions.loadEntries(OWNER.companyId, ALL_DATES);
  return engine.store.getState();
}

function listRecords(state) {
  const copies = COPY_NAMES.map((name) => selectCollection(state, OWNER.companyId, name).records);
  return [state.timer, ...state.queue, ...copies.flat()].filter(Boolean);
}

test("the running timer and the queue open", async () => {
  expect(await readFixtureState()).toMatchObject({
    damagedKeys: [],
    clockOffset: 1500,
    activeCompanyId: OWNER.companyId,
    timer: { projectId: "website", startedAt: Date.parse("2027-01-06T08:00:00Z") },
    queue: [
      { kind: "entry", record: { note: "On the train" }, failure: null },
      { kind: "entry", record: { note: "For Mia" }, ownerName: "Mia Lind" },
      { kind: "entry", record: { note: "Late hours" }, failure: { code: "timesheet-not-open" } },
      { kind: "holiday", record: { name: "Moving day" } },
      { kind: "readMark", record: { id: "approval" } },
    ],
  });
});

test("the local copy opens with the queued changes applied", async () => {
  const state = await readFixtureState();
  expect(selectIsDownloaded(state, OWNER.companyId)).toBe(true);
  expect(selectOwnEntries(state, OWNER, ALL_DATES)).toMatchObject({
    entries: [
      { date: "2026-12-22", hundredths: 750, syncState: "synced" },
      { date: "2027-01-04", hundredths: 300, syncState: "synced" },
      { date: "2027-01-05", hundredths: 250, syncState: "pending" },
    ],
    failedEntries: [{ date: "2026-12-21", hundredths: 100 }],
  });
});

test.each(COPY_NAMES)(
  "the %s records open and still belong to their stored shards",
  async (name) => {
    const state = await readFixtureState();
    const { records, missingShards } = selectCollection(state, OWNER.companyId, name);
    expect(missingShards).toEqual([]);
    expect(records).not.toEqual([]);
    for (const record of records) {
      const shardName = copyLayouts[name].getShardName(record);
      const shard = fixture[`${USER_PREFIX}copy/${OWNER.companyId}/${name}/${shardName}`];
      expect(shard.value.map(({ id }) => id)).toContain(record.id);
    }
  },
);

// The memberships name the companies to load, so their damage has a test of its own.
const MEMBERSHIPS_KEY = `${USER_PREFIX}copy/memberships`;

test.each(
  Object.keys(fixture).filter((key) => key.startsWith(USER_PREFIX) && key !== MEMBERSHIPS_KEY),
)("damage to %s loses no other record", async (key) => {
  const damagedRecords = [fixture[key].value].flat();
  const expectedRecords = listRecords(await readFixtureState()).filter(
    (record) => !damagedRecords.some((damaged) => isDeepStrictEqual(damaged, record)),
  );
  expect(listRecords(await readFixtureState(key))).toEqual(expectedRecords);
});

test("damage to the memberships keeps the queue and the timer", async () => {
  const { queue, timer } = await readFixtureState();
  expect(await readFixtureState(MEMBERSHIPS_KEY)).toMatchObject({
    memberships: null,
    queue,
    timer,
  });
});

test("a damaged queue item is reported", async () => {
  const key = `queue/${OWNER.companyId}/entry/queued-1`;
  expect((await readFixtureState(USER_PREFIX + key)).damagedKeys).toEqual([key]);
});
