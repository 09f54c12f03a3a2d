import {
  formatDateAs,
  formatWeekdayDate,
  listDates,
  type DateRange,
  type Membership,
  type ReportLeave,
} from "@hourtide/domain";
import { useVirtualizer } from "@tanstack/react-virtual";
import { clsx } from "clsx";
import { memo, useRef, type ReactElement } from "react";
import { useCompany, useRecords, useRecordsById, useToday } from "../../hooks/companyData";
import type { LeaveRow } from "../leave/useLeaveRows";
import { CalendarRow } from "./CalendarRow";
import { NAME_CELL_CLASSES } from "./calendarStyles";

const ESTIMATED_ROW_HEIGHT = 50;
/** Without it, the first render has no rows and the browser lays the table out twice. */
const ESTIMATED_GRID_HEIGHT = 448;

const CalendarHeader = memo(function CalendarHeader({ month }: { month: DateRange }): ReactElement {
  const today = useToday();
  const holidays = useRecords("companyHolidays").filter(({ active }) => active);
  return (
    <thead className="sticky top-0 z-20 bg-surface">
      <tr aria-rowindex={1}>
        <th scope="col" className={clsx("text-label text-text-muted", NAME_CELL_CLASSES)}>
          Person
        </th>
        {listDates(month).map((date) => {
          const holidayName = holidays.find((holiday) => holiday.date === date)?.name;
          const label = [formatWeekdayDate(date), holidayName].filter(Boolean).join(", ");
          return (
            <th
              key={date}
              scope="col"
              title={label}
              aria-current={date === today ? "date" : undefined}
              className="relative border-b py-1.5"
            >
              <span className="sr-only">{label}</span>
              <span aria-hidden className="block text-micro text-text-muted">
                {formatDateAs(date, "dd").charAt(0)}
              </span>
              <span
                aria-hidden
                className={clsx(
                  "mx-auto grid size-6 place-items-center rounded-full text-label tabular-nums",
                  date === today && "bg-primary text-on-primary",
                )}
              >
                {formatDateAs(date, "D")}
              </span>
            </th>
          );
        })}
      </tr>
    </thead>
  );
});

interface CalendarGridProps {
  month: DateRange;
  people: readonly Membership[];
  requestsByUserId: ReadonlyMap<string, ReportLeave[]>;
  onOpenLeave: (row: LeaveRow) => void;
}

/** Draws only the rows in view. Two spacer rows stand in for the rest. */
export function CalendarGrid({
  month,
  people,
  requestsByUserId,
  onOpenLeave,
}: CalendarGridProps): ReactElement {
  const company = useCompany();
  const holidays = useRecords("companyHolidays");
  const leaveTypesById = useRecordsById("leaveTypes");
  const scrollRef = useRef<HTMLDivElement>(null);
  const virtualizer = useVirtualizer({
    count: people.length,
    getScrollElement: () => scrollRef.current,
    estimateSize: () => ESTIMATED_ROW_HEIGHT,
    initialRect: { width: 0, height: ESTIMATED_GRID_HEIGHT },
    overscan: 4,
  });
  const virtualRows = virtualizer.getVirtualItems();
  const heightAbove = virtualRows[0]?.start ?? 0;
  const heightBelow = virtualizer.getTotalSize() - (virtualRows.at(-1)?.end ?? 0);

  return (
    <div
      ref={scrollRef}
      role="region"
      aria-label="Absence by day"
      tabIndex={0}
      className="isolate max-h-[max(28rem,100dvh-22rem)] overflow-auto -outline-offset-2 [overflow-anchor:none]"
    >
      <table
        aria-label="Absence"
        aria-rowcount={people.length + 1}
        className="w-full min-w-238 table-fixed border-separate border-spacing-0"
      >
        <CalendarHeader month={month} />
        <tbody>
          <tr aria-hidden style={{ height: heightAbove }} />
          {virtualRows.map(({ index }) => {
            const person = people[index];
            return (
              person && (
                <CalendarRow
                  key={person.userId}
                  ref={virtualizer.measureElement}
                  index={index}
                  person={person}
                  month={month}
                  company={company}
                  holidays={holidays}
                  leaveTypesById={leaveTypesById}
                  requests={requestsByUserId.get(person.userId)}
                  onOpenLeave={onOpenLeave}
                />
              )
            );
          })}
          <tr aria-hidden style={{ height: heightBelow }} />
        </tbody>
      </table>
    </div>
  );
}
