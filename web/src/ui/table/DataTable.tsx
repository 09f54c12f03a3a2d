import { useDeferredValue, useRef, useState, type ReactElement, type ReactNode } from "react";
import { NoSearchResults } from "../NoSearchResults";
import { SearchInput } from "../SearchInput";
import { useIsNarrow } from "../useIsNarrow";
import { useSearch } from "../useSearch";
import { Pagination } from "./Pagination";
import { TableCards } from "./TableCards";
import { TableGrid } from "./TableGrid";
import type { TableLayoutProps } from "./TableLayoutProps";
import { INITIAL_TABLE_VIEW, type TableViewState } from "./TableView";
import { useDataTable, type DataTableOptions } from "./useDataTable";

interface DataTableProps<Row>
  extends
    DataTableOptions<Row>,
    Pick<TableLayoutProps<Row>, "label" | "renderActions" | "hasCompactActions"> {
  rows: readonly Row[];
  /** Adds a search box named after `label`: "Search people". */
  getSearchText?: (row: Row) => string;
  /** Filters and bulk actions, beside the search box. */
  toolbar?: ReactNode;
  /** Shown when `rows` is empty. */
  empty: ReactNode;
  /** Holds the search, sort order and page outside the table, so that they outlive it. */
  viewState?: TableViewState;
}

function useLocalViewState(): TableViewState {
  const [view, setView] = useState(INITIAL_TABLE_VIEW);
  return { view, updateView: (changes) => setView((current) => ({ ...current, ...changes })) };
}

/** A searchable, sortable, paged table that becomes a list of cards on a narrow window. */
export function DataTable<Row>({
  label,
  rows,
  getSearchText,
  toolbar,
  empty,
  renderActions,
  hasCompactActions,
  viewState,
  ...options
}: DataTableProps<Row>): ReactElement {
  const localViewState = useLocalViewState();
  const { view, updateView } = viewState ?? localViewState;
  const matchingRows = useSearch(rows, getSearchText, useDeferredValue(view.searchText));
  const table = useDataTable(matchingRows, options, { view, updateView });
  const containerRef = useRef<HTMLDivElement>(null);
  const Layout = useIsNarrow() ? TableCards : TableGrid;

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
          className="flex flex-wrap items-center gap-2 p-4 max-sm:*:grow max-sm:*:has-[select]:basis-36"
        >
          {getSearchText && (
            <SearchInput
              label={`Search ${label.toLowerCase()}`}
              value={view.searchText}
              onChange={(searchText) => updateView({ searchText })}
            />
          )}
          {toolbar}
        </div>
      )}
      {rows.length === 0 && empty}
      {rows.length > 0 && matchingRows.length === 0 && <NoSearchResults />}
      {matchingRows.length > 0 && (
        <Layout
          label={label}
          table={table}
          columns={options.columns}
          selection={options.selection}
          renderActions={renderActions}
          hasCompactActions={hasCompactActions}
        />
      )}
      {table.getPageCount() > 1 && <Pagination label={label} table={table} onChange={showPage} />}
    </div>
  );
}
