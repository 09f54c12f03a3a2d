import { saveMemberEntry } from "./entries/saveMemberEntry";
import { changeLeave, requestLeave } from "./leave/leaveRequests";
import { remindMembers } from "./notifications/reminders";
import type { Handlers } from "./platform/handlers";
import { getMemberTimesheet } from "./team/getMemberTimesheet";
import { getTeamPeriod } from "./team/getTeamPeriod";
import { getTeamQueue } from "./team/getTeamQueue";
import { changeTimesheet, changeTimesheets } from "./timesheets/changeTimesheets";
import { requestReopen } from "./timesheets/requestReopen";

export const staffHandlers: Handlers<"staff"> = {
  getServerTime: async (_request, { clock }) => ({ now: clock.now() }),
  getTeamQueue,
  getTeamPeriod,
  getMemberTimesheet,
  saveMemberEntry,
  changeTimesheet,
  changeTimesheets,
  requestReopen,
  remindMembers,
  requestLeave,
  changeLeave,
};
