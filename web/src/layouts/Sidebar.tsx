import { clsx } from "clsx";
import { PanelLeftClose, PanelLeftOpen } from "lucide-react";
import type { ReactElement } from "react";
import { usePreferencesStore } from "../store/preferencesStore";
import { Logo } from "../ui/Logo";
import { NavigationLinks } from "./NavigationLinks";

export function Sidebar(): ReactElement {
  const { isSidebarCollapsed, toggleSidebar } = usePreferencesStore();
  const ToggleIcon = isSidebarCollapsed ? PanelLeftOpen : PanelLeftClose;
  const toggleLabel = isSidebarCollapsed ? "Expand sidebar" : "Collapse sidebar";
  return (
    <aside
      className={clsx(
        "sticky top-0 hidden h-dvh shrink-0 flex-col bg-sidebar lg:flex dark:border-r",
        !isSidebarCollapsed && "w-60",
      )}
    >
      <div
        className={clsx(
          "flex min-h-16 shrink-0 items-center justify-between",
          isSidebarCollapsed ? "flex-col gap-3 pt-4" : "pr-2 pl-4.5",
        )}
      >
        <Logo hidesName={isSidebarCollapsed} />
        <button
          type="button"
          aria-label={toggleLabel}
          title={toggleLabel}
          onClick={toggleSidebar}
          className="sidebar-item"
        >
          <ToggleIcon className="size-5" />
        </button>
      </div>
      <NavigationLinks hidesLabels={isSidebarCollapsed} />
    </aside>
  );
}
