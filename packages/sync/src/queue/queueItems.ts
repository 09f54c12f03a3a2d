import {
  entryInputSchema,
  idSchema,
  personalHolidayInputSchema,
  REFUSAL_MESSAGES,
  refusalDetailsSchema,
  type RefusalCode,
} from "@hourtide/domain";
import { z } from "zod";
import { QUEUE_PREFIX } from "../storage/userStorage";

const failureSchema = refusalDetailsSchema.extend({
  /** For "timesheet-not-open": the period of the closed timesheet. */
  periodId: idSchema.nullable(),
  /**
   * The version of the record that caused the failure: a timesheet's `revision` or a membership's
   * `changedAt`. Only a later version can clear the failure.
   */
  causeVersion: z.number(),
});
export type Failure = z.infer<typeof failureSchema>;

const itemFields = {
  companyId: idSchema,
  /** The send order. A new change to the same record replaces the item and its sequence. */
  sequence: z.int(),
  failure: failureSchema.nullable(),
};

const entryItemSchema = z.object({
  ...itemFields,
  kind: z.literal("entry"),
  record: entryInputSchema,
  /** Stored with the item, which outlives the local copy. */
  projectName: z.string().nullable(),
  /** Null for the user's own entry. */
  ownerName: z.string().nullable(),
});
export type EntryItem = z.infer<typeof entryItemSchema>;

const holidayItemSchema = z.object({
  ...itemFields,
  kind: z.literal("holiday"),
  record: personalHolidayInputSchema,
});
export type HolidayItem = z.infer<typeof holidayItemSchema>;

const readMarkItemSchema = z.object({
  ...itemFields,
  kind: z.literal("readMark"),
  record: z.object({ id: z.string() }),
});
export type ReadMarkItem = z.infer<typeof readMarkItemSchema>;

export const queueItemSchema = z.discriminatedUnion("kind", [
  entryItemSchema,
  holidayItemSchema,
  readMarkItemSchema,
]);
export type QueueItem = z.infer<typeof queueItemSchema>;

export function getItemKey({ companyId, kind, record }: QueueItem): string {
  return `${QUEUE_PREFIX}${companyId}/${kind}/${record.id}`;
}

export function findItem<Kind extends QueueItem["kind"]>(
  queue: readonly QueueItem[],
  companyId: string,
  kind: Kind,
  recordId: string,
): Extract<QueueItem, { kind: Kind }> | undefined {
  return queue.find(
    (item): item is Extract<QueueItem, { kind: Kind }> =>
      item.companyId === companyId && item.kind === kind && item.record.id === recordId,
  );
}

export function createFailure(code: RefusalCode, details?: Partial<Failure>): Failure {
  return { code, message: REFUSAL_MESSAGES[code], periodId: null, causeVersion: 0, ...details };
}
