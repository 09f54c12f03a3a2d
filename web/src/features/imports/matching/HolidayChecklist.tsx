import { formatWeekdayDate } from "@hourtide/domain";
import { getHolidayKey } from "@hourtide/files";
import { CalendarSearch } from "lucide-react";
import type { ReactElement } from "react";
import { EmptyState } from "../../../ui/EmptyState";
import type { DataColumn } from "../../../ui/table/DataColumn";
import { DataTable } from "../../../ui/table/DataTable";
import { RowTitle } from "../../../ui/table/RowTitle";
import type { HolidayCandidate, HolidaySelection } from "./useHolidaySelection";

const COLUMNS: DataColumn<HolidayCandidate>[] = [
  {
    heading: "Days that the company takes off",
    render: ({ name, date, isDayOff = true }) => (
      <RowTitle
        title={name}
        detail={`${formatWeekdayDate(date)}${isDayOff ? "" : " · Optional"}`}
      />
    ),
  },
];

interface HolidayChecklistProps {
  year: number;
  selection: HolidaySelection;
}

export function HolidayChecklist({ year, selection }: HolidayChecklistProps): ReactElement {
  return (
    <DataTable
      label="Holidays"
      rows={selection.candidates}
      columns={COLUMNS}
      getRowId={getHolidayKey}
      pageSize={50}
      selection={{
        selectedIds: selection.selected.map(getHolidayKey),
        onChange: selection.selectKeys,
        getLabel: ({ name, date }) => `${name}, ${formatWeekdayDate(date)}`,
      }}
      empty={
        <EmptyState
          icon={CalendarSearch}
          title={`No holidays found in ${year}`}
          message="Choose another year."
        />
      }
    />
  );
}
