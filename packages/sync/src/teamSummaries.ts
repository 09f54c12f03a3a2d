import { idSchema, instantSchema } from "@hourtide/domain";
import { z } from "zod";

/** What a supervisor's phone last read of their team, so that a start need not read it again. */
const teamSummarySchema = z.object({
  reviewCount: z.int().nonnegative(),
  activeMembers: z.array(z.object({ userId: idSchema, displayName: z.string() })),
  /** `createdAt` of the company's newest notification when the team was read, or 0. */
  notifiedAt: instantSchema,
});
export type TeamSummary = z.infer<typeof teamSummarySchema>;

/** By company id. */
export const teamSummariesSchema = z.record(idSchema, teamSummarySchema);
