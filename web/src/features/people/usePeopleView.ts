import { create } from "zustand";
import { useMembership } from "../../hooks/useMembership";
import { INITIAL_TABLE_VIEW, type TableView } from "../../ui/table/TableView";

interface PeopleView extends TableView {
  role: string;
  status: string;
}

interface PeopleViewState {
  view: PeopleView;
  updateView: (changes: Partial<PeopleView>) => void;
}

const INITIAL_VIEW: PeopleView = { ...INITIAL_TABLE_VIEW, role: "all", status: "active" };

const useViewsByMembership = create<Record<string, PeopleView>>(() => ({}));

/** Keeps the list's search, filters and page while the administrator visits a person's page. */
export function usePeopleView(): PeopleViewState {
  const { companyId, userId } = useMembership();
  const key = `${companyId}/${userId}`;
  return {
    view: useViewsByMembership((views) => views[key] ?? INITIAL_VIEW),
    updateView: (changes) =>
      useViewsByMembership.setState((views) => ({
        [key]: { ...INITIAL_VIEW, ...views[key], ...changes },
      })),
  };
}
