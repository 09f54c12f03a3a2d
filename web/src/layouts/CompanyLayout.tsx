import type { Membership } from "@hourtide/domain";
import { useEffect, useRef, type ReactElement } from "react";
import { Outlet, ScrollRestoration, useLocation } from "react-router";
import { usePreload } from "../hooks/companyData";
import { useMembership } from "../hooks/useMembership";
import { usePreferencesStore } from "../store/preferencesStore";
import { Button } from "../ui/Button";
import { QueryBoundary } from "../ui/QueryBoundary";
import { CompanySwitcher } from "./CompanySwitcher";
import { NavigationDrawer } from "./NavigationDrawer";
import { Sidebar } from "./Sidebar";
import { UserMenu } from "./UserMenu";

/** Apart from the layout, so that a navigation does not render the sidebar and header again. */
function CurrentPage(): ReactElement {
  const { companyId } = useMembership();
  const { pathname } = useLocation();
  return (
    <QueryBoundary key={`${companyId}${pathname}`}>
      <Outlet />
    </QueryBoundary>
  );
}

/** `memberships` are those in which the user is an administrator. */
export function CompanyLayout({ memberships }: { memberships: Membership[] }): ReactElement {
  // Starts reading the company, on whose time zone most pages' first request depends.
  usePreload();
  const { companyId } = useMembership();
  const mainRef = useRef<HTMLElement>(null);
  const selectCompany = usePreferencesStore((state) => state.selectCompany);
  // Without a stored choice the first company by name opens, so a rename could switch company.
  useEffect(() => {
    selectCompany(companyId);
  }, [companyId, selectCompany]);

  return (
    <div className="flex min-h-dvh">
      <Button
        onClick={() => mainRef.current?.focus()}
        className="fixed -top-20 left-3 z-50 not-focus:opacity-0 focus:top-3"
      >
        Skip to content
      </Button>
      <Sidebar />
      <div className="min-w-0 flex-1">
        <header className="sticky top-0 z-30 flex min-h-16 items-center border-b bg-surface px-2 sm:px-3 lg:px-5">
          <NavigationDrawer />
          <CompanySwitcher memberships={memberships} />
          <div className="ml-auto flex px-1 sm:px-2">
            <UserMenu />
          </div>
        </header>
        <main
          ref={mainRef}
          tabIndex={-1}
          className="mx-auto max-w-360 p-4 pb-12 outline-none sm:p-6 sm:pb-12 lg:p-8 lg:pb-12"
        >
          <CurrentPage />
        </main>
      </div>
      {/* Every address that is typed or pasted has the same key. */}
      <ScrollRestoration getKey={(location) => `${location.key}${location.pathname}`} />
    </div>
  );
}
