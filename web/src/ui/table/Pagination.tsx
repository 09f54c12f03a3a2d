import type { Table } from "@tanstack/react-table";
import { ChevronLeft, ChevronRight, ChevronsLeft, ChevronsRight } from "lucide-react";
import type { ReactElement } from "react";
import { formatCount } from "../formatCount";
import { IconButton } from "../IconButton";

interface PaginationProps<Row> {
  label: string;
  table: Table<Row>;
  onChange: (pageIndex: number) => void;
}

export function Pagination<Row>({ label, table, onChange }: PaginationProps<Row>): ReactElement {
  const { pageIndex, pageSize } = table.getState().pagination;
  const rowCount = table.getRowCount();
  const lastPageIndex = table.getPageCount() - 1;
  const firstRowNumber = pageIndex * pageSize + 1;
  const lastRowNumber = Math.min(rowCount, (pageIndex + 1) * pageSize);
  const buttons = [
    { label: "First page", icon: ChevronsLeft, targetIndex: 0 },
    { label: "Previous page", icon: ChevronLeft, targetIndex: Math.max(0, pageIndex - 1) },
    { label: "Next page", icon: ChevronRight, targetIndex: Math.min(lastPageIndex, pageIndex + 1) },
    { label: "Last page", icon: ChevronsRight, targetIndex: lastPageIndex },
  ];
  return (
    <nav
      aria-label={`${label} pages`}
      className="flex flex-wrap items-center justify-between py-2 pr-2 pl-4"
    >
      <p aria-live="polite" className="text-caption text-text-muted tabular-nums">
        {formatCount(firstRowNumber)}–{formatCount(lastRowNumber)} of {formatCount(rowCount)}
      </p>
      <div className="flex">
        {buttons.map(({ targetIndex, ...button }) => (
          <IconButton
            key={button.label}
            {...button}
            disabled={targetIndex === pageIndex}
            onClick={() => onChange(targetIndex)}
          />
        ))}
      </div>
    </nav>
  );
}
