import {
  createWorkCalendar,
  formatDateRange,
  isApprovedPortion,
  type Company,
  type CompanyHoliday,
  type DateRange,
  type LeavePortion,
  type LeaveType,
  type Membership,
  type ReportLeave,
} from "@hourtide/domain";
import { clsx } from "clsx";
import { memo, type ReactElement, type Ref } from "react";
import type { LeaveRow } from "../leave/useLeaveRows";
import {
  APPROVED_CLASSES,
  DAY_OFF_CLASSES,
  HOLIDAY_CLASSES,
  NAME_CELL_CLASSES,
  PENDING_CLASSES,
} from "./calendarStyles";
import { listCalendarCells, type CalendarCell } from "./listCalendarCells";

const PART_CLASSES = {
  full: "inset-y-0 py-2",
  morning: "top-0 h-1/2 pt-2",
  afternoon: "bottom-0 h-1/2 pb-2",
};

interface CalendarRowProps {
  index: number;
  person: Membership;
  month: DateRange;
  company: Company;
  holidays: readonly CompanyHoliday[];
  leaveTypesById: ReadonlyMap<string, LeaveType>;
  requests?: readonly ReportLeave[];
  onOpenLeave: (row: LeaveRow) => void;
  ref: Ref<HTMLTableRowElement>;
}

export const CalendarRow = memo(function CalendarRow({
  index,
  person,
  month,
  company,
  holidays,
  leaveTypesById,
  requests = [],
  onOpenLeave,
  ref,
}: CalendarRowProps): ReactElement {
  const calendar = createWorkCalendar(company, person, holidays);

  function renderPortion(
    cell: CalendarCell,
    portion: LeavePortion<ReportLeave>,
  ): ReactElement | null {
    const { request, part } = portion;
    const leaveType = leaveTypesById.get(request.leaveTypeId);
    if (!leaveType) return null;
    const label = [leaveType.name, formatDateRange(cell), part !== "full" && part, request.decision]
      .filter(Boolean)
      .join(", ");
    const [initial] = leaveType.name;
    return (
      <button
        key={part}
        type="button"
        aria-label={label}
        title={label}
        onClick={() => onOpenLeave({ request, person, leaveType, calendar })}
        className={clsx(
          "absolute inset-x-0 flex rounded-sm px-0.5 -outline-offset-2 hover:brightness-95",
          PART_CLASSES[part],
        )}
      >
        <span
          className={clsx(
            "grid min-w-0 flex-1 place-content-center rounded-[0.375rem] text-micro",
            isApprovedPortion(portion) ? APPROVED_CLASSES : PENDING_CLASSES,
          )}
        >
          {cell.dayCount > 1 ? <span className="truncate px-1">{leaveType.name}</span> : initial}
        </span>
      </button>
    );
  }

  function getBackgroundClasses({ startDate, isWorkingDay }: CalendarCell): string | null {
    if (isWorkingDay) return null;
    return calendar.getHolidayName(startDate) ? HOLIDAY_CLASSES : DAY_OFF_CLASSES;
  }

  return (
    // ARIA counts rows from 1, and the header is the first.
    <tr ref={ref} data-index={index} aria-rowindex={index + 2} className="h-12.5">
      <th scope="row" title={person.displayName} className={NAME_CELL_CLASSES}>
        <span className="line-clamp-2 text-label">{person.displayName}</span>
      </th>
      {listCalendarCells(month, requests, calendar.isWorkingDay).map((cell) => (
        <td
          key={cell.startDate}
          colSpan={cell.dayCount}
          className={clsx(
            "border-r border-b border-r-border/50",
            // The browser gives each positioned cell a paint layer, and most cells are empty.
            cell.portions.length > 0 && "relative",
            getBackgroundClasses(cell),
          )}
        >
          {cell.portions.map((portion) => renderPortion(cell, portion))}
        </td>
      ))}
    </tr>
  );
});
