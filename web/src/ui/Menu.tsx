import * as DropdownMenu from "@radix-ui/react-dropdown-menu";
import { Check, type LucideIcon } from "lucide-react";
import type { ReactElement, ReactNode } from "react";

interface MenuProps {
  /** A button element. */
  trigger: ReactElement;
  align?: "start" | "end";
  children: ReactNode;
}

export function Menu({ trigger, align = "end", children }: MenuProps): ReactElement {
  return (
    <DropdownMenu.Root modal={false}>
      <DropdownMenu.Trigger asChild>{trigger}</DropdownMenu.Trigger>
      <DropdownMenu.Portal>
        <DropdownMenu.Content
          align={align}
          sideOffset={6}
          collisionPadding={12}
          className="popup max-h-(--radix-dropdown-menu-content-available-height) max-w-[min(22rem,calc(100vw-1.5rem))] min-w-56"
        >
          {children}
        </DropdownMenu.Content>
      </DropdownMenu.Portal>
    </DropdownMenu.Root>
  );
}

interface MenuItemProps {
  label: string;
  icon?: LucideIcon;
  isCurrent?: boolean;
  onSelect: () => void;
}

export function MenuItem({ label, icon: Icon, isCurrent, onSelect }: MenuItemProps): ReactElement {
  return (
    <DropdownMenu.Item aria-current={isCurrent} onSelect={() => onSelect()} className="popup-item">
      {Icon && <Icon className="size-4.5 shrink-0 text-text-muted" />}
      <span className="min-w-0 flex-1 font-medium">{label}</span>
      {isCurrent && <Check className="size-4.5 shrink-0 text-primary" />}
    </DropdownMenu.Item>
  );
}

export function MenuSeparator(): ReactElement {
  return <DropdownMenu.Separator className="-mx-1.5 my-1.5 border-t" />;
}
