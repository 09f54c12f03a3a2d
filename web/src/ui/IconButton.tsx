import { clsx } from "clsx";
import type { LucideIcon } from "lucide-react";
import type { ComponentProps, ReactElement } from "react";

interface IconButtonProps extends Omit<ComponentProps<"button">, "children"> {
  icon: LucideIcon;
  label: string;
}

export function IconButton({
  icon: Icon,
  label,
  className,
  ...buttonProps
}: IconButtonProps): ReactElement {
  return (
    <button
      type="button"
      aria-label={label}
      title={label}
      {...buttonProps}
      className={clsx(
        "inline-grid size-11 shrink-0 place-items-center rounded-control text-text-muted",
        "enabled:hover:bg-surface-muted enabled:hover:text-text enabled:active:bg-border disabled:opacity-45",
        className,
      )}
    >
      <Icon className="size-5" />
    </button>
  );
}
