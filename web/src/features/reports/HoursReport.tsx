import { formatDateRange, formatHours, type DateRange, type HoursRow } from "@hourtide/domain";
import { Clock } from "lucide-react";
import { useMemo, useState, type ReactElement } from "react";
import { Dialog } from "../../ui/Dialog";
import { EmptyState } from "../../ui/EmptyState";
import type { DataColumn } from "../../ui/table/DataColumn";
import { DataTable } from "../../ui/table/DataTable";
import { RowTitle } from "../../ui/table/RowTitle";
import { HoursBars } from "./HoursBars";
import { sumByDimension, useHoursCells, type Dimension, type NamedTotal } from "./hoursTotals";
import { createHoursColumn, UNAPPROVED_COLUMN } from "./reportColumns";

const DIMENSIONS: Record<Dimension, { heading: string; plural: string; breakdown: Dimension }> = {
  person: { heading: "Person", plural: "People", breakdown: "project" },
  project: { heading: "Project", plural: "Projects", breakdown: "person" },
  account: { heading: "Account", plural: "Accounts", breakdown: "project" },
};

interface HoursReportProps {
  range: DateRange;
  dimension: Dimension;
  rows: readonly HoursRow[];
}

function getSearchText({ name, detail = "" }: NamedTotal): string {
  return `${name} ${detail}`;
}

export function HoursReport({ range, dimension, rows }: HoursReportProps): ReactElement {
  const { heading, plural, breakdown } = DIMENSIONS[dimension];
  const cells = useHoursCells(rows);
  const totals = useMemo(() => sumByDimension(cells, dimension), [cells, dimension]);
  const [openTotal, setOpenTotal] = useState<NamedTotal | null>(null);
  const columns: DataColumn<NamedTotal>[] = [
    {
      heading,
      getValue: ({ name }) => name,
      render: (total) => (
        <RowTitle
          title={total.name}
          detail={total.detail}
          hasAvatar={dimension === "person"}
          onClick={() => setOpenTotal(total)}
        />
      ),
    },
    {
      heading: DIMENSIONS[breakdown].plural,
      isNumeric: true,
      getValue: (total) => new Set(total.cells.map((cell) => cell[breakdown].id)).size,
    },
    createHoursColumn("Approved", (total) => total.hundredths - total.unapprovedHundredths),
    UNAPPROVED_COLUMN,
    createHoursColumn("Hours", ({ hundredths }) => hundredths, "font-semibold"),
  ];
  return (
    <>
      <DataTable
        label={plural}
        rows={totals}
        columns={columns}
        getRowId={({ id }) => id}
        getSearchText={getSearchText}
        initialSort={{ heading: "Hours", isDescending: true }}
        empty={
          <EmptyState
            icon={Clock}
            tone="neutral"
            title="No hours on these dates"
            message="Choose other dates."
          />
        }
      />
      {openTotal && (
        <Dialog
          title={openTotal.name}
          description={`${formatHours(openTotal.hundredths)} by ${breakdown}, ${formatDateRange(range)}`}
          onClose={() => setOpenTotal(null)}
        >
          <HoursBars
            label={`Hours by ${breakdown}`}
            totals={sumByDimension(openTotal.cells, breakdown)}
            maxBarCount={100}
          />
        </Dialog>
      )}
    </>
  );
}
