import {
  compareKeys,
  listAbsences,
  type CompanyHoliday,
  type DateRange,
  type DayPart,
  type IsoDate,
  type LeaveRequest,
} from "@hourtide/domain";
import type { LocalHoliday } from "@hourtide/sync";
import { useMemo } from "react";
import { usePersonalHolidays, useRecords } from "../../store";
import { useOwnMember } from "../team/useMember";

/** What a date holds. A request has one item for each working day that it takes. */
export type CalendarItem = { date: IsoDate } & (
  | { kind: "company"; record: CompanyHoliday }
  | { kind: "personal"; record: LocalHoliday }
  | { kind: "leave"; record: LeaveRequest; part: DayPart }
);

/** Every company and personal holiday, and the user's leave within `month`, by date. */
export function useCalendarItems(month: DateRange): CalendarItem[] {
  const member = useOwnMember();
  const companyHolidays = useRecords("companyHolidays");
  const personalHolidays = usePersonalHolidays();
  const requests = useRecords("leaveRequests");

  return useMemo(() => {
    const items: CalendarItem[] = [];
    for (const record of companyHolidays) {
      if (record.active) items.push({ kind: "company", date: record.date, record });
    }
    for (const record of personalHolidays) {
      items.push({ kind: "personal", date: record.date, record });
    }
    for (const { request, portions } of listAbsences([member], requests, month)) {
      for (const { date, part } of portions) {
        items.push({ kind: "leave", date, part, record: request });
      }
    }
    return items.sort((first, second) => compareKeys(first.date, second.date));
  }, [member, companyHolidays, personalHolidays, requests, month]);
}
