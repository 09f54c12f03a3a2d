import type { Membership } from "@hourtide/domain";
import { ChevronsUpDown, Plus } from "lucide-react";
import { useState, type ReactElement } from "react";
import { useLocation, useNavigate } from "react-router";
import { CreateCompanyDialog } from "../features/company/CreateCompanyDialog";
import { useMembership } from "../hooks/useMembership";
import { usePreferencesStore } from "../store/preferencesStore";
import { Menu, MenuItem, MenuSeparator } from "../ui/Menu";

export function CompanySwitcher({ memberships }: { memberships: Membership[] }): ReactElement {
  const openMembership = useMembership();
  const selectCompany = usePreferencesStore((state) => state.selectCompany);
  const { pathname } = useLocation();
  const navigate = useNavigate();
  const [isCreating, setIsCreating] = useState(false);

  // The rest of the address names records of the company that is being left.
  const [, sectionName] = pathname.split("/");

  async function switchCompany(companyId: string, path: string): Promise<void> {
    await navigate(path, { flushSync: true });
    selectCompany(companyId);
  }

  return (
    <>
      <Menu
        align="start"
        trigger={
          <button
            type="button"
            aria-label={`${openMembership.companyName}, switch company`}
            className="flex min-h-11 min-w-0 items-center gap-2 rounded-control px-3 text-subheading hover:bg-surface-muted"
          >
            <span className="truncate">{openMembership.companyName}</span>
            <ChevronsUpDown className="size-4.5 shrink-0 text-text-muted" />
          </button>
        }
      >
        {memberships.map(({ companyId, companyName }) => (
          <MenuItem
            key={companyId}
            label={companyName}
            isCurrent={companyId === openMembership.companyId}
            onSelect={() => switchCompany(companyId, `/${sectionName}`)}
          />
        ))}
        <MenuSeparator />
        <MenuItem icon={Plus} label="New company" onSelect={() => setIsCreating(true)} />
      </Menu>
      {isCreating && (
        <CreateCompanyDialog
          onCreated={(companyId) => switchCompany(companyId, "/")}
          onClose={() => setIsCreating(false)}
        />
      )}
    </>
  );
}
