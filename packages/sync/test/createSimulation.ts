import { FakeDevice, TIME_ZONE } from "./FakeDevice";
import { COMPANY_IDS, EMPLOYEE_ID, FakeServer, PROJECT_ID } from "./FakeServer";
import { VirtualTime } from "./VirtualTime";

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const [COMPANY_ID, OTHER_COMPANY_ID] = COMPANY_IDS;

/** A Wednesday. Simulations start at 22:00 on it, in the devices' time zone. */
export const TODAY = "2027-02-10";
export const LAST_WEEK = "2027-02-03";
/** In a month that is not loaded at start. */
export const LAST_YEAR = "2026-12-30";
const START_TIME = Date.parse(`${TODAY}T22:00:00+01:00`);

export function buildDraft(fields = {}) {
  const workedTime = { date: TODAY, hundredths: 200, startAt: null, endAt: null };
  return { ...workedTime, timeZone: TIME_ZONE, projectId: PROJECT_ID, note: "", ...fields };
}

export function createSimulation({ firstDate = "2026-12-28" } = {}) {
  const time = new VirtualTime(START_TIME);
  const server = new FakeServer(time, { startDate: firstDate, endDate: "2027-02-21" });
  let deviceCount = 0;
  return {
    time,
    server,
    /** Advances past every timeout and back-off. */
    waitForSync: () => time.advance(3 * MINUTE),
    listServerEntries: (companyId = COMPANY_ID) => server.listRecords(companyId, "timeEntries"),
    /** Returns a signed-in device that has completed its first download. */
    async addDevice(userId = EMPLOYEE_ID) {
      deviceCount += 1;
      const device = new FakeDevice(`device${deviceCount}`, time, server);
      await device.signIn(userId);
      device.actions.switchCompany(COMPANY_ID);
      await time.advance(1000);
      return device;
    },
  };
}

/** A simulation with the employee's phone, and shortcuts for the first company. */
export async function createPhoneSimulation(options?) {
  const simulation = createSimulation(options);
  const phone = await simulation.addDevice();
  return {
    ...simulation,
    phone,
    saveEntry: (fields?, device = phone) =>
      device.waitFor(device.actions.saveEntries(COMPANY_ID, [buildDraft(fields)])),
    listEntries: (device = phone) => device.getEntryView(COMPANY_ID).entries,
    listFailedEntries: (device = phone) => device.getEntryView(COMPANY_ID).failedEntries,
  };
}
