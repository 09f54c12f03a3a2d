import { getWeekRange } from "@hourtide/domain";
import { describe, expect, test } from "vitest";
import {
  buildDraft,
  COMPANY_ID,
  createPhoneSimulation,
  LAST_WEEK,
  TODAY,
} from "../../test/createSimulation";
import { EMPLOYEE_ID, PROJECT_ID } from "../../test/FakeServer";

describe("saveEntries", () => {
  test.each([
    ["day-full", { hundredths: 2201 }],
    ["timesheet-not-open", { date: LAST_WEEK }],
    ["no-such-period", { date: "2020-01-01" }],
    ["hours-mismatch", { startAt: 0, endAt: 1000 }],
    ["invalid-request", { hundredths: 0 }],
  ])("saves no draft if one is refused as %s", async (code, fields) => {
    const { phone, server, waitForSync } = await createPhoneSimulation();
    server.setTimesheetStatus(COMPANY_ID, EMPLOYEE_ID, LAST_WEEK, "submitted");
    await waitForSync();
    const drafts = [buildDraft({ hundredths: 200 }), buildDraft(fields)];
    await expect(phone.actions.saveEntries(COMPANY_ID, drafts)).rejects.toMatchObject({ code });
    expect(phone.state.queue).toEqual([]);
  });

  test("when two offline devices pass 24 h, both show the later arrival as failed", async () => {
    const { phone, addDevice, saveEntry, waitForSync } = await createPhoneSimulation();
    const tablet = await addDevice();
    tablet.setLinkMode("cut");
    await saveEntry({ hundredths: 1400 }, tablet);
    await saveEntry({ hundredths: 1300 });
    await waitForSync();
    tablet.setLinkMode("up");
    await waitForSync();
    for (const device of [phone, tablet]) {
      expect(device.getEntryView(COMPANY_ID)).toMatchObject({
        entries: [{ hundredths: 1300 }],
        failedEntries: [{ hundredths: 1400, failure: { code: "day-full" } }],
      });
    }
  });
});

describe("prepareSubmission", () => {
  function prepareWeek(phone, date) {
    return phone.waitFor(phone.actions.prepareSubmission(COMPANY_ID, getWeekRange(date, 1)));
  }

  test("sends the queue first", async () => {
    const { phone, saveEntry, listServerEntries } = await createPhoneSimulation();
    await saveEntry();
    await prepareWeek(phone, TODAY);
    expect(listServerEntries()).toHaveLength(1);
  });

  test("refuses while an unsent edit moves an entry out of the period", async () => {
    const { phone, saveEntry, listEntries, waitForSync } = await createPhoneSimulation();
    await saveEntry({ date: LAST_WEEK });
    await waitForSync();
    phone.setLinkMode("stalled");
    await saveEntry({ date: TODAY, original: listEntries()[0] });
    await expect(prepareWeek(phone, LAST_WEEK)).rejects.toMatchObject({ code: "unsent-entries" });
  });

  test("refuses while the period has a failed entry", async () => {
    const { phone, saveEntry } = await createPhoneSimulation();
    await saveEntry({ projectId: "unknown" });
    await expect(prepareWeek(phone, TODAY)).rejects.toMatchObject({ code: "failed-entries" });
  });

  test("refuses only the period in which the timer runs", async () => {
    const { phone } = await createPhoneSimulation();
    const timer = { companyId: COMPANY_ID, projectId: PROJECT_ID, note: "" };
    await phone.waitFor(phone.actions.startTimer(timer));
    await expect(prepareWeek(phone, TODAY)).rejects.toMatchObject({ code: "timer-running" });
    await expect(prepareWeek(phone, LAST_WEEK)).resolves.toBeUndefined();
  });
});
