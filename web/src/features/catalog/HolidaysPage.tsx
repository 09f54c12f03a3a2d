import { formatDateAs, getYear, type CompanyHoliday, type Unstamped } from "@hourtide/domain";
import { CalendarHeart, Plus } from "lucide-react";
import { useState, type ReactElement } from "react";
import { usePreload, useRecords, useToday } from "../../hooks/companyData";
import { useMembership } from "../../hooks/useMembership";
import { useOperation } from "../../hooks/useOperation";
import { Button } from "../../ui/Button";
import { EmptyState } from "../../ui/EmptyState";
import { Page } from "../../ui/Page";
import { Stepper } from "../../ui/Stepper";
import type { DataColumn } from "../../ui/table/DataColumn";
import { ImportLink } from "../imports/ImportLink";
import { CatalogTable } from "./CatalogTable";
import { createDraft } from "./createDraft";
import { HolidayDialog } from "./HolidayDialog";

const COLUMNS: DataColumn<CompanyHoliday>[] = [
  {
    heading: "Date",
    getValue: ({ date }) => date,
    render: ({ date }) => formatDateAs(date, "dddd D MMMM"),
    className: "w-2/5",
  },
];

export function HolidaysPage(): ReactElement {
  usePreload("companyHolidays");
  const { companyId } = useMembership();
  const holidays = useRecords("companyHolidays");
  const holidayOperation = useOperation("saveHoliday");
  const today = useToday();
  const [year, setYear] = useState(getYear(today));
  const [editedHoliday, setEditedHoliday] = useState<Unstamped<CompanyHoliday> | null>(null);

  async function saveHoliday(
    holiday: Unstamped<CompanyHoliday>,
    seen?: Unstamped<CompanyHoliday>,
  ): Promise<void> {
    await holidayOperation.mutateAsync({ companyId, holiday, seen });
    setYear(getYear(holiday.date));
  }

  return (
    <Page
      title="Holidays"
      description="No hours are expected on a holiday, and it uses up nobody's leave."
      actions={
        <>
          <ImportLink kind="holidays" />
          <Button icon={Plus} onClick={() => setEditedHoliday({ ...createDraft(), date: "" })}>
            Add holiday
          </Button>
        </>
      }
    >
      <CatalogTable
        label="Holidays"
        items={holidays.filter(({ date }) => getYear(date) === year)}
        columns={COLUMNS}
        sortHeading="Date"
        filters={
          <Stepper
            unit="year"
            label={String(year)}
            onPrevious={() => setYear(year - 1)}
            onNext={() => setYear(year + 1)}
          />
        }
        archiveDescription="Its date will count as a normal day in expected hours and leave."
        onEdit={setEditedHoliday}
        onSave={saveHoliday}
        empty={
          <EmptyState
            icon={CalendarHeart}
            title={`No holidays in ${year}`}
            message="Import your country's public holidays, or add them one by one."
          />
        }
      />
      {editedHoliday && (
        <HolidayDialog
          record={editedHoliday}
          onSave={saveHoliday}
          onClose={() => setEditedHoliday(null)}
        />
      )}
    </Page>
  );
}
