import { CircleAlert, CircleCheck } from "lucide-react";
import type { ReactElement } from "react";
import { Toaster as SonnerToaster } from "sonner";

/** Clears the page header, which is 4rem high. */
const TOAST_OFFSET = { top: "4.5rem" };

/** Draws the messages of sonner's `toast`. Clicks pass through to the page below. */
export function Toaster(): ReactElement {
  return (
    <SonnerToaster
      position="top-center"
      offset={TOAST_OFFSET}
      mobileOffset={TOAST_OFFSET}
      className="pointer-events-none"
      icons={{
        success: <CircleCheck className="size-5" />,
        error: <CircleAlert className="size-5" />,
      }}
      toastOptions={{
        unstyled: true,
        classNames: {
          toast:
            "flex w-full items-center gap-3 rounded-control bg-inverse-surface px-4 py-3 font-sans text-body-strong text-on-inverse-surface shadow-raised data-[type=error]:bg-danger data-[type=error]:text-on-danger",
          content: "min-w-0",
        },
      }}
      expand
    />
  );
}
