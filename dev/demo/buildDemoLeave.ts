import { addDays, getEarlierDate, listDates, type LeaveRequest } from "@hourtide/domain";
import { buildLeaveRequest } from "../records/buildLeaveRequest";
import { OFFICE_TIMES } from "./demoCalendar";
import type { PersonContext } from "./personContext";
import { ANNUAL_LEAVE_NAME, type LeaveProfile } from "./profiles";
import { getRequired, pickItem } from "./selection";

/** Long enough to contain the working days of any request in a profile. */
const SEARCH_DAY_COUNT = 30;

/** How many days before the leave, or before today for future leave, each action happened. */
const LEAD_DAY_COUNTS = { request: 4, approve: 3, reject: 2, reopen: 2, cancel: 1, shorten: 1 };

export function buildDemoLeave(
  { typeName = ANNUAL_LEAVE_NAME, dayOffset, workingDayCount, ...fields }: LeaveProfile,
  { setup, calendar, workCalendar: { isWorkingDay }, owner, approver }: PersonContext,
): LeaveRequest {
  const earliestDate = calendar.getDate(dayOffset);
  const searchRange = { startDate: earliestDate, endDate: addDays(earliestDate, SEARCH_DAY_COUNT) };
  const workingDates = listDates(searchRange).filter(isWorkingDay);
  const startDate = getRequired(workingDates, (_, index) => index === 0);
  const endDate = getRequired(workingDates, (_, index) => index === workingDayCount - 1);
  const leaveTypeId = getRequired(setup.leaveTypes, ({ name }) => name === typeName).id;
  const referenceDate = getEarlierDate(startDate, calendar.today);
  return buildLeaveRequest(
    { ...fields, leaveTypeId, startDate, endDate },
    {
      owner,
      approver,
      isWorkingDay,
      comment: "The planning deadline falls that week. Could you take the week after?",
      getActionTime: (action) =>
        calendar.getPastInstant(
          addDays(referenceDate, -LEAD_DAY_COUNTS[action]),
          pickItem(OFFICE_TIMES, `${owner.email} ${startDate} ${action}`),
        ),
    },
  );
}
