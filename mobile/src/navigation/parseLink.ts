import { idSchema, parseTimesheetId } from "@hourtide/domain";
import { getStateFromPath } from "@react-navigation/native";
import { z } from "zod";

export const LINK_PREFIX = "hourtide://";

const LINK_CONFIG = {
  screens: {
    TimesheetDetail: "company/:companyId/timesheet/:timesheetId",
    LeaveDetail: "company/:companyId/leave/:requestId",
  },
};

const linkTargetSchema = z.discriminatedUnion("name", [
  z.object({
    name: z.literal("TimesheetDetail"),
    params: z.object({ companyId: idSchema, timesheetId: z.string().refine(parseTimesheetId) }),
  }),
  z.object({
    name: z.literal("LeaveDetail"),
    params: z.object({ companyId: idSchema, requestId: idSchema }),
  }),
]);
export type LinkTarget = z.infer<typeof linkTargetSchema>;

/** Returns null unless `url` names a timesheet or leave request by well-formed ids. */
export function parseLink(url: string): LinkTarget | null {
  if (!url.startsWith(LINK_PREFIX)) return null;
  const route = getStateFromPath(url.slice(LINK_PREFIX.length), LINK_CONFIG)?.routes[0];
  return linkTargetSchema.safeParse(route).data ?? null;
}
