import { create } from "zustand";
import { persist } from "zustand/middleware";

interface Preferences {
  /** The company that was last opened in this browser. */
  companyId: string | null;
  isSidebarCollapsed: boolean;
  selectCompany: (companyId: string) => void;
  toggleSidebar: () => void;
}

export const usePreferencesStore = create<Preferences>()(
  persist(
    (set) => ({
      companyId: null,
      isSidebarCollapsed: false,
      selectCompany: (companyId) => set({ companyId }),
      toggleSidebar: () => set((state) => ({ isSidebarCollapsed: !state.isSidebarCollapsed })),
    }),
    { name: "hourtide-preferences" },
  ),
);
