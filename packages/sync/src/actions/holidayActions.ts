import { personalHolidayInputSchema, type HolidayFields } from "@hourtide/domain";
import { findItem } from "../queue/queueItems";
import type { SyncContext } from "../syncContext";
import { selectRecord } from "../syncState";
import { getNextUpdatedAt, parseInput } from "./newVersions";

export interface HolidayActions {
  /** Without an `id`, adds a holiday. */
  saveHoliday: (companyId: string, holiday: HolidayFields & { id?: string }) => Promise<void>;
  deleteHoliday: (companyId: string, holidayId: string) => Promise<void>;
  /** Removes a refused change, which leaves the server's version. */
  discardHolidayChange: (companyId: string, holidayId: string) => Promise<void>;
}

export function createHolidayActions(context: SyncContext): HolidayActions {
  const { userId, store, queue } = context;

  function saveVersion(
    companyId: string,
    id: string,
    changes: Partial<HolidayFields> & { deleted: boolean },
  ): Promise<void> {
    return queue.runExclusive(() => {
      const state = store.getState();
      const queued = findItem(state.queue, companyId, "holiday", id)?.record;
      const confirmed = selectRecord(state, companyId, "personalHolidays", id);
      const record = parseInput(personalHolidayInputSchema, {
        ...(queued ?? confirmed),
        ...changes,
        id,
        userId,
        updatedAt: getNextUpdatedAt(context, [queued, confirmed]),
      });
      const sequence = queue.allocateSequence();
      return queue.saveItems([{ kind: "holiday", companyId, sequence, record, failure: null }]);
    });
  }

  return {
    saveHoliday: (companyId, { id = context.createId(), date, name }) =>
      saveVersion(companyId, id, { date, name, deleted: false }),
    deleteHoliday: (companyId, holidayId) => saveVersion(companyId, holidayId, { deleted: true }),
    discardHolidayChange: (companyId, holidayId) =>
      queue.discardFailedItem(companyId, "holiday", holidayId),
  };
}
