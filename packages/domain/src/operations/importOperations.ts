import { z } from "zod";
import {
  isWithinBatchLimits,
  MAX_IMPORT_BATCH_DAYS,
  MAX_IMPORT_BATCH_PEOPLE,
} from "../imports/importBatches";
import { importOutcomeSchema } from "../imports/importOutcomes";
import {
  entryImportSchema,
  importedTimesheetSchema,
  personImportSchema,
  projectImportSchema,
} from "../imports/importRows";
import { idSchema } from "../model/fields";
import { holidayFieldsSchema } from "../model/holiday";
import { companyRequestSchema, type OperationDefinitions } from "./definitions";

/** The most rows of each kind that one request may list. */
export const IMPORT_ROW_LIMITS = {
  people: 100,
  projects: 500,
  holidays: 400,
  /** Holds the fullest possible day: 2,400 entries of 0.01 h. */
  entries: 2400,
  timesheets: 200,
};

function createListSchema<Row extends z.ZodType>(
  rowSchema: Row,
  kind: keyof typeof IMPORT_ROW_LIMITS,
): z.ZodArray<Row> {
  const limit = IMPORT_ROW_LIMITS[kind];
  return z.array(rowSchema).min(1).max(limit, `Send at most ${limit} ${kind} at once.`);
}

const BATCH_LIMIT_MESSAGE = `Send at most ${MAX_IMPORT_BATCH_PEOPLE} people and ${MAX_IMPORT_BATCH_DAYS} days at once.`;

const importRequestSchema = companyRequestSchema.extend({
  /** The file's name, for the audit log. */
  sourceName: z.string().trim().min(1).max(255),
});

/** Lists whole days: identical entries count separately only within one request. */
const entryListSchema = createListSchema(entryImportSchema, "entries").refine(
  isWithinBatchLimits,
  BATCH_LIMIT_MESSAGE,
);

const outcomesReplySchema = z.object({ outcomes: z.array(importOutcomeSchema) });
const hoursReplySchema = z.object({
  outcomes: z.array(importOutcomeSchema.extend({ periodId: idSchema.nullable() })),
});

/**
 * Each request is one transaction and is harmless to repeat. The reply has one outcome for each
 * row, in order, and a refused row blocks no other.
 */
export const importOperations = {
  /** Matches people by address. Sends no mail: call `sendInvitations` afterwards. */
  importPeople: {
    access: "administrator",
    request: importRequestSchema.extend({
      people: createListSchema(personImportSchema, "people").refine(
        (people) => new Set(people.map(({ email }) => email)).size === people.length,
        "An address is listed twice.",
      ),
    }),
    reply: z.object({
      outcomes: z.array(importOutcomeSchema.extend({ userId: idSchema.nullable() })),
    }),
  },
  importProjects: {
    access: "administrator",
    request: importRequestSchema.extend({
      projects: createListSchema(projectImportSchema, "projects"),
    }),
    reply: z.object({
      outcomes: z.array(importOutcomeSchema.extend({ projectId: idSchema.nullable() })),
    }),
  },
  importHolidays: {
    access: "administrator",
    request: importRequestSchema.extend({
      holidays: createListSchema(holidayFieldsSchema.strict(), "holidays"),
    }),
    reply: outcomesReplySchema,
  },
  /** Replies as `importHours` would and writes nothing. People and projects need not exist yet. */
  previewHoursImport: {
    access: "administrator",
    request: companyRequestSchema.extend({ entries: entryListSchema }),
    reply: hoursReplySchema,
  },
  /** Also creates the periods that are missing before the company's first one. */
  importHours: {
    access: "administrator",
    request: importRequestSchema.extend({ entries: entryListSchema }),
    reply: hoursReplySchema,
  },
  /** Notifies nobody. */
  lockImportedTimesheets: {
    access: "administrator",
    request: importRequestSchema.extend({
      timesheets: createListSchema(importedTimesheetSchema, "timesheets").refine(
        isWithinBatchLimits,
        BATCH_LIMIT_MESSAGE,
      ),
    }),
    reply: outcomesReplySchema,
  },
} as const satisfies OperationDefinitions;
