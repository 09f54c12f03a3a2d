import { CSV_MEDIA_TYPE, writeCsv } from "@hourtide/files";
import { Download } from "lucide-react";
import { useMemo, type ReactElement } from "react";
import { Button } from "../../ui/Button";
import { downloadFile } from "../../ui/downloadFile";
import { formatCount } from "../../ui/formatCount";
import type { DataColumn } from "../../ui/table/DataColumn";
import { DataTable } from "../../ui/table/DataTable";
import { RowTitle } from "../../ui/table/RowTitle";
import type { ReportLine } from "./jobs/importJob";

const MAX_SHOWN_LINE_COUNT = 2500;

type ShownLine = ReportLine & { id: string };

interface ReportTableProps {
  label: string;
  lines: readonly ReportLine[];
  isRefused: boolean;
}

/** Leaves out the columns that are empty in every line. */
function buildColumns(lines: readonly ReportLine[], isRefused: boolean): DataColumn<ShownLine>[] {
  const columns: DataColumn<ReportLine>[] = [
    {
      heading: "In the file",
      getValue: ({ row, action }) => (action === "refuse" || action === "notice" ? (row ?? 0) : 0),
      render: ({ row, column }) =>
        row && (
          <>
            <p className="text-body-strong whitespace-nowrap tabular-nums">Row {row}</p>
            <p className="text-caption text-text-muted">{column}</p>
          </>
        ),
      className: "w-40",
    },
    {
      heading: "Name",
      getValue: ({ title }) => title,
      render: ({ title, subtitle }) => title && <RowTitle title={title} detail={subtitle} />,
      className: "w-1/3",
    },
    {
      heading: isRefused ? "Cause" : "Details",
      getValue: ({ detail }) => detail,
      render: ({ detail }) =>
        detail && <span className="whitespace-pre-line wrap-anywhere">{detail}</span>,
    },
  ];
  return columns.filter(({ getValue }) => lines.some((line) => getValue?.(line)));
}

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

export function ReportTable({ label, lines, isRefused }: ReportTableProps): ReactElement {
  const shownLines = useMemo(
    () =>
      lines.slice(0, MAX_SHOWN_LINE_COUNT).map((line, index) => ({ ...line, id: String(index) })),
    [lines],
  );
  const columns = useMemo(() => buildColumns(shownLines, isRefused), [shownLines, isRefused]);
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
