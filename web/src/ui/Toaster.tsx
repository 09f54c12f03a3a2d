import { CircleAlert, CircleCheck } from "lucide-react";
import type { ReactElement } from "react";
import { Toaster as SonnerToaster } from "sonner";

/** Draws the messages of sonner's `toast`. Clicks pass through to the page below. */
export function Toaster(): ReactElement {
  return (
    <SonnerToaster
      position="top-center"
      offset={10}
      mobileOffset={10}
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
