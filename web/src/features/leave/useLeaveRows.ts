import {
  createWorkCalendar,
  type LeaveType,
  type Membership,
  type ReportLeave,
  type WorkCalendar,
} from "@hourtide/domain";
import { useMemo } from "react";
import { useCompany, useRecords, useRecordsById } from "../../hooks/companyData";

/** A request with the records that it refers to. */
export interface LeaveRow {
  request: ReportLeave;
  person: Membership;
  leaveType: LeaveType;
  calendar: WorkCalendar;
}

export function useLeaveRows(requests: readonly ReportLeave[]): LeaveRow[] {
  const company = useCompany();
  const holidays = useRecords("companyHolidays");
  const membersById = useRecordsById("memberships");
  const leaveTypesById = useRecordsById("leaveTypes");
  return useMemo(
    () =>
      requests.flatMap((request) => {
        const person = membersById.get(request.userId);
        const leaveType = leaveTypesById.get(request.leaveTypeId);
        if (!person || !leaveType) return [];
        return {
          request,
          person,
          leaveType,
          calendar: createWorkCalendar(company, person, holidays),
        };
      }),
    [requests, company, holidays, membersById, leaveTypesById],
  );
}
