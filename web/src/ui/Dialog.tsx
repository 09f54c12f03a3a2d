import * as RadixDialog from "@radix-ui/react-dialog";
import { clsx } from "clsx";
import { X } from "lucide-react";
import { useState, type ReactElement, type ReactNode } from "react";
import { IconButton } from "./IconButton";
import { QueryBoundary } from "./QueryBoundary";

const SIZE_CLASSES = { small: "sm:max-w-md", medium: "sm:max-w-xl", large: "sm:max-w-3xl" };

export interface DialogProps {
  title: string;
  description?: string;
  size?: keyof typeof SIZE_CLASSES;
  role?: "dialog" | "alertdialog";
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
  /** Pinned above the footer, so that it shows however far the content has scrolled. */
  notice?: ReactNode;
  onClose: () => void;
  children?: ReactNode;
}

/** Escape in an open combobox closes its list and leaves the dialog open. */
function ignoreEscapeInCombobox(event: KeyboardEvent): void {
  const { target } = event;
  if (target instanceof Element && target.matches("[role=combobox][aria-expanded=true]")) {
    event.preventDefault();
  }
}

/** A modal that is open while it is mounted. On a narrow window it is a bottom sheet. */
export function Dialog({
  title,
  description,
  size = "medium",
  role = "dialog",
  footer,
  notice,
  onClose,
  children,
}: DialogProps): ReactElement {
  // Radix returns the focus only to its own Trigger, which a conditionally mounted dialog lacks.
  const [opener] = useState(() => document.activeElement);

  function restoreFocus(): void {
    // A dialog that replaced this one may already have taken the focus.
    const isFocusLost = document.activeElement === document.body;
    if (isFocusLost && opener instanceof HTMLElement) opener.focus();
  }

  return (
    <RadixDialog.Root open onOpenChange={() => onClose()}>
      <RadixDialog.Portal>
        <RadixDialog.Overlay className="fixed inset-0 z-40 flex items-end justify-center bg-overlay pt-6 sm:items-center sm:p-6">
          <RadixDialog.Content
            role={role}
            onEscapeKeyDown={ignoreEscapeInCombobox}
            onCloseAutoFocus={restoreFocus}
            className={clsx(
              "relative flex max-h-full w-full flex-col rounded-t-sheet border bg-surface shadow-raised outline-none motion-safe:animate-rise sm:rounded-sheet",
              SIZE_CLASSES[size],
            )}
          >
            <RadixDialog.Title className="pt-5 pr-16 pb-1 pl-4 text-heading sm:pl-6">
              {title}
            </RadixDialog.Title>
            <div className="flex flex-col gap-4 overflow-y-auto px-4 pb-6 *:shrink-0 sm:px-6">
              <RadixDialog.Description className="text-text-muted">
                {description}
              </RadixDialog.Description>
              <QueryBoundary>{children}</QueryBoundary>
            </div>
            {notice && <div className="px-4 pb-4 sm:px-6">{notice}</div>}
            {footer && (
              <div className="flex flex-wrap justify-end gap-2 border-t p-4 max-sm:*:grow sm:px-6">
                {footer}
              </div>
            )}
            <RadixDialog.Close asChild>
              <IconButton icon={X} label="Close" className="absolute top-3 right-3" />
            </RadixDialog.Close>
          </RadixDialog.Content>
        </RadixDialog.Overlay>
      </RadixDialog.Portal>
    </RadixDialog.Root>
  );
}
