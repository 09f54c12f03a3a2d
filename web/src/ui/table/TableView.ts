import type { SortingState } from "@tanstack/react-table";

/** The user's search, sort order and page in a `DataTable`. */
export interface TableView {
  searchText: string;
  /** Null until the user sorts. */
  sorting: SortingState | null;
  pageIndex: number;
}

export const INITIAL_TABLE_VIEW: TableView = { searchText: "", sorting: null, pageIndex: 0 };

export interface TableViewState {
  view: TableView;
  updateView: (changes: Partial<TableView>) => void;
}
