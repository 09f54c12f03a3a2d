import { LogOut } from "lucide-react";
import type { ReactElement } from "react";
import { useClient } from "../hooks/useClient";
import { useMembership } from "../hooks/useMembership";
import { Avatar } from "../ui/Avatar";
import { Menu, MenuItem, MenuSeparator } from "../ui/Menu";

export function UserMenu(): ReactElement {
  const { session } = useClient();
  const { displayName, email } = useMembership();
  return (
    <Menu
      trigger={
        <button
          type="button"
          aria-label={`Signed in as ${displayName}`}
          className="shrink-0 rounded-full p-1 hover:bg-surface-muted"
        >
          <Avatar name={displayName} />
        </button>
      }
    >
      <div className="px-3 py-2">
        <p className="text-body-strong">{displayName}</p>
        <p className="text-caption text-text-muted">{email}</p>
      </div>
      <MenuSeparator />
      <MenuItem icon={LogOut} label="Sign out" onSelect={session.signOut} />
    </Menu>
  );
}
