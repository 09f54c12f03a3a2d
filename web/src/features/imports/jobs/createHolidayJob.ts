import {
  formatWeekdayDate,
  IMPORT_ROW_LIMITS,
  planHolidayImport,
  splitIntoChunks,
  type CompanyHoliday,
  type HolidayFields,
} from "@hourtide/domain";
import type { ReadResult } from "@hourtide/files";
import type { ImportJob, ImportTarget } from "./importJob";
import { createOutcomeLine, createProblemLines, type ImportReport } from "./importReport";
import { pairOutcomes, sendBatches, type ItemResult } from "./sendBatches";

export function createHolidayJob(
  { client, ...request }: ImportTarget,
  { rows, problems }: Pick<ReadResult<HolidayFields>, "rows" | "problems">,
  storedHolidays: readonly CompanyHoliday[],
): ImportJob {
  function buildReport(results: ItemResult<HolidayFields>[]): ImportReport {
    const lines = results.map(({ item, outcome }) =>
      createOutcomeLine(outcome, null, {
        title: item.name,
        subtitle: formatWeekdayDate(item.date),
      }),
    );
    return { lines: [...createProblemLines(problems), ...lines], facts: [] };
  }

  return {
    preview: async () => {
      const { outcomes } = planHolidayImport(rows, storedHolidays, () => crypto.randomUUID());
      return buildReport(pairOutcomes(rows, outcomes));
    },
    run: async (onProgress) => {
      const batches = splitIntoChunks(rows, IMPORT_ROW_LIMITS.holidays);
      return buildReport(
        await sendBatches("Importing holidays", batches, onProgress, (batch) =>
          client.callOperation("importHolidays", {
            ...request,
            holidays: batch.map(({ date, name }) => ({ date, name })),
          }),
        ),
      );
    },
  };
}
