import { Search, SearchX } from "lucide-react";
import { useDeferredValue, useRef, useState, type ReactElement, type ReactNode } from "react";
import { EmptyState } from "../EmptyState";
import { useIsNarrow } from "../useIsNarrow";
import { useSearch } from "../useSearch";
import { Pagination } from "./Pagination";
import { TableCards } from "./TableCards";
import { TableGrid } from "./TableGrid";
import type { TableLayoutProps } from "./TableLayoutProps";
import { useDataTable, type DataTableOptions } from "./useDataTable";

interface DataTableProps<Row>
  extends DataTableOptions<Row>, Pick<TableLayoutProps<Row>, "label" | "renderActions"> {
  rows: readonly Row[];
  /** Adds a search box named after `label`: "Search people". */
  getSearchText?: (row: Row) => string;
  /** Filters and bulk actions, beside the search box. */
  toolbar?: ReactNode;
  /** Shown when `rows` is empty. */
  empty: ReactNode;
}

/** A searchable, sortable, paged table that becomes a list of cards on a narrow window. */
export function DataTable<Row>({
  label,
  rows,
  getSearchText,
  toolbar,
  empty,
  renderActions,
  ...options
}: DataTableProps<Row>): ReactElement {
  const [searchText, setSearchText] = useState("");
  const matchingRows = useSearch(rows, getSearchText, useDeferredValue(searchText));
  const table = useDataTable(matchingRows, options);
  const containerRef = useRef<HTMLDivElement>(null);
  const Layout = useIsNarrow() ? TableCards : TableGrid;
  const searchLabel = `Search ${label.toLowerCase()}`;

  function showPage(pageIndex: number): void {
    table.setPageIndex(pageIndex);
    containerRef.current?.scrollIntoView();
  }

  return (
    <div ref={containerRef} className="card min-w-0 divide-y overflow-hidden">
      {(getSearchText || toolbar) && (
        // The change events of the search box and of each filter bubble up to this element.
        <div
          onChange={() => table.firstPage()}
          className="flex flex-wrap items-center gap-2 p-4 max-sm:*:grow"
        >
          {getSearchText && (
            <div className="relative flex grow basis-60 items-center sm:mr-auto sm:max-w-sm">
              <Search className="pointer-events-none absolute left-3.5 size-4.5 text-text-muted" />
              <input
                type="search"
                aria-label={searchLabel}
                placeholder={searchLabel}
                value={searchText}
                onChange={(event) => setSearchText(event.target.value)}
                className="control pl-10"
              />
            </div>
          )}
          {toolbar}
        </div>
      )}
      {rows.length === 0 && empty}
      {rows.length > 0 && matchingRows.length === 0 && (
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title="Nothing matches your search"
          message="Check the spelling, or try fewer words."
        />
      )}
      {matchingRows.length > 0 && (
        <Layout
          label={label}
          table={table}
          columns={options.columns}
          selection={options.selection}
          renderActions={renderActions}
        />
      )}
      {table.getPageCount() > 1 && <Pagination label={label} table={table} onChange={showPage} />}
    </div>
  );
}
