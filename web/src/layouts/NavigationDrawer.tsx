import * as RadixDialog from "@radix-ui/react-dialog";
import { Menu, X } from "lucide-react";
import { useState, type ReactElement } from "react";
import { IconButton } from "../ui/IconButton";
import { Logo } from "../ui/Logo";
import { NavigationLinks } from "./NavigationLinks";

/** Replaces the sidebar on a narrow window. */
export function NavigationDrawer(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <RadixDialog.Root open={isOpen} onOpenChange={setIsOpen}>
      <RadixDialog.Trigger asChild>
        <IconButton icon={Menu} label="Open menu" className="lg:hidden" />
      </RadixDialog.Trigger>
      <RadixDialog.Portal>
        <RadixDialog.Overlay className="fixed inset-0 z-40 bg-overlay" />
        <RadixDialog.Content
          aria-describedby={undefined}
          className="fixed inset-y-0 left-0 z-40 flex w-72 max-w-[85vw] flex-col bg-sidebar shadow-raised outline-none motion-safe:transition-transform starting:-translate-x-full"
        >
          <RadixDialog.Title className="sr-only">Menu</RadixDialog.Title>
          <div className="flex min-h-16 items-center justify-between pr-2 pl-4.5">
            <Logo />
            <RadixDialog.Close aria-label="Close menu" className="sidebar-item">
              <X className="size-5" />
            </RadixDialog.Close>
          </div>
          <NavigationLinks onNavigate={() => setIsOpen(false)} />
        </RadixDialog.Content>
      </RadixDialog.Portal>
    </RadixDialog.Root>
  );
}
