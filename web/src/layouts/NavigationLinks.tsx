import { clsx } from "clsx";
import type { ReactElement } from "react";
import { NavLink } from "react-router";
import { useCollectionPrefetch } from "../hooks/companyData";
import { NAVIGATION_GROUPS } from "./navigation";

/** The pages that wait for the memberships, which are the largest collection. */
const MEMBERSHIP_PAGE_PATHS = ["/", "/periods", "/leave", "/calendar", "/people"];

interface NavigationLinksProps {
  hidesLabels?: boolean;
  onNavigate?: () => void;
}

export function NavigationLinks({
  hidesLabels = false,
  onNavigate,
}: NavigationLinksProps): ReactElement {
  const prefetchCollection = useCollectionPrefetch();

  function handleLinkClick(path: string): void {
    if (MEMBERSHIP_PAGE_PATHS.includes(path)) prefetchCollection("memberships");
    onNavigate?.();
  }

  return (
    <nav
      aria-label="Main"
      className="relative flex flex-1 flex-col gap-4 overflow-y-auto px-3 py-2 scheme-dark"
    >
      {NAVIGATION_GROUPS.map((group) => (
        <div key={group.label}>
          <p
            className={clsx(
              "px-3 pb-1.5 text-micro tracking-wider text-sidebar-text-muted uppercase",
              hidesLabels && "sr-only",
            )}
          >
            {group.label}
          </p>
          <ul>
            {group.links.map(({ path, label, icon: Icon }) => (
              <li key={path}>
                <NavLink
                  to={path}
                  title={hidesLabels ? label : undefined}
                  onClick={() => handleLinkClick(path)}
                  className="sidebar-item group aria-[current]:bg-sidebar-active aria-[current]:font-semibold aria-[current]:text-sidebar-text"
                >
                  <Icon className="size-5 shrink-0 group-aria-[current]:text-accent" />
                  <span className={clsx(hidesLabels && "sr-only")}>{label}</span>
                </NavLink>
              </li>
            ))}
          </ul>
        </div>
      ))}
    </nav>
  );
}
