import { joinDetails } from "@hourtide/domain";
import { CSV_MEDIA_TYPE, writeCsv } from "@hourtide/files";
import { Download } from "lucide-react";
import { useMemo, type ReactElement } from "react";
import { Button } from "../../ui/Button";
import { downloadFile } from "../../ui/downloadFile";
import { formatCount } from "../../ui/formatCount";
import type { DataColumn } from "../../ui/table/DataColumn";
import { DataTable } from "../../ui/table/DataTable";
import { RowTitle } from "../../ui/table/RowTitle";
import type { ReportLine } from "./jobs/importReport";

const MAX_SHOWN_LINE_COUNT = 2500;

interface ReportTableProps {
  label: string;
  lines: readonly ReportLine[];
  hasProblems: boolean;
}

const RECORD_COLUMNS: DataColumn<ReportLine>[] = [
  {
    heading: "Name",
    getValue: ({ title }) => title,
    render: ({ title, subtitle }) => <RowTitle title={title} detail={subtitle} />,
    className: "w-2/5",
  },
  {
    heading: "Details",
    getValue: ({ detail }) => detail,
    render: ({ detail }) =>
      detail && <span className="whitespace-pre-line wrap-anywhere">{detail}</span>,
  },
];

const PROBLEM_COLUMNS: DataColumn<ReportLine>[] = [
  {
    heading: "Where",
    getValue: ({ row, title }) => row ?? title,
    render: ({ row, column, title }) => (
      <RowTitle
        title={row ? `Row ${row}` : title || "The file"}
        detail={column ? `Column “${column}”` : ""}
      />
    ),
    className: "w-1/4",
  },
  {
    heading: "Cause",
    getValue: ({ detail }) => detail,
    render: ({ row, title, subtitle, detail }) => (
      <div className="wrap-anywhere">
        <p>{detail}</p>
        <p className="text-caption text-text-muted">{joinDetails(row ? title : null, subtitle)}</p>
      </div>
    ),
  },
];

function downloadLines(label: string, lines: readonly ReportLine[]): void {
  const text = writeCsv({
    name: label,
    columns: ["Row", "Column", "Name", "About", "Details"].map((heading) => ({ heading })),
    rows: lines.map(({ row, column, title, subtitle, detail }) => [
      row?.toString() ?? null,
      column,
      title,
      subtitle,
      detail,
    ]),
  });
  const fileName = `import-${label.toLowerCase().replaceAll(" ", "-")}.csv`;
  downloadFile(fileName, new Blob([text], { type: CSV_MEDIA_TYPE }));
}

function getSearchText({ row, column, title, subtitle, detail }: ReportLine): string {
  return [row, column, title, subtitle, detail].join(" ");
}

export function ReportTable({ label, lines, hasProblems }: ReportTableProps): ReactElement {
  const shownLines = useMemo(
    () =>
      lines.slice(0, MAX_SHOWN_LINE_COUNT).map((line, index) => ({ ...line, id: String(index) })),
    [lines],
  );
  const columns = useMemo(
    () =>
      hasProblems
        ? PROBLEM_COLUMNS
        : RECORD_COLUMNS.filter(({ getValue }) => lines.some((line) => getValue?.(line))),
    [lines, hasProblems],
  );
  return (
    <>
      {lines.length > shownLines.length && (
        <p className="text-caption text-text-muted">
          The first {formatCount(shownLines.length)} are shown. Download the list to see all{" "}
          {formatCount(lines.length)}.
        </p>
      )}
      <DataTable
        label="Rows"
        rows={shownLines}
        columns={columns}
        getRowId={({ id }) => id}
        getSearchText={getSearchText}
        toolbar={
          <Button variant="secondary" icon={Download} onClick={() => downloadLines(label, lines)}>
            Download list
          </Button>
        }
        empty={null}
      />
    </>
  );
}
