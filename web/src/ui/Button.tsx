import { clsx } from "clsx";
import { LoaderCircle, type LucideIcon } from "lucide-react";
import type { ComponentProps, ReactElement } from "react";
import { Link, type LinkProps } from "react-router";

const VARIANT_CLASSES = {
  primary: "bg-primary text-on-primary not-disabled:hover:bg-primary-pressed",
  secondary: "border bg-surface text-text shadow-xs not-disabled:hover:bg-surface-muted",
  soft: "bg-brand-fill text-brand-text not-disabled:hover:bg-surface-muted",
  ghost: "text-primary not-disabled:hover:bg-brand-fill",
  danger: "bg-danger text-on-danger not-disabled:hover:brightness-95",
};

interface ButtonAppearance {
  variant?: keyof typeof VARIANT_CLASSES;
  icon?: LucideIcon;
  className?: string;
}

function getButtonClasses({ variant = "primary", className }: ButtonAppearance): string {
  return clsx(
    "inline-flex min-h-11 items-center justify-center gap-2 rounded-control px-4 py-2 text-body-strong",
    "disabled:opacity-45 motion-safe:transition-transform motion-safe:not-disabled:active:scale-97",
    VARIANT_CLASSES[variant],
    className,
  );
}

interface ButtonProps extends ComponentProps<"button">, ButtonAppearance {
  /** Shows a spinner and ignores clicks. Unlike `disabled`, it keeps the keyboard focus. */
  isLoading?: boolean;
}

export function Button({
  variant,
  icon: Icon,
  className,
  isLoading = false,
  onClick,
  children,
  ...buttonProps
}: ButtonProps): ReactElement {
  return (
    <button
      type="button"
      {...buttonProps}
      aria-disabled={isLoading || undefined}
      onClick={isLoading ? (event) => event.preventDefault() : onClick}
      className={getButtonClasses({ variant, className })}
    >
      {isLoading && <LoaderCircle className="size-4.5 shrink-0 motion-safe:animate-spin" />}
      {!isLoading && Icon && <Icon className="size-4.5 shrink-0" />}
      {children}
    </button>
  );
}

export function ButtonLink({
  variant,
  icon: Icon,
  className,
  children,
  ...linkProps
}: LinkProps & ButtonAppearance): ReactElement {
  return (
    <Link {...linkProps} className={getButtonClasses({ variant, className })}>
      {Icon && <Icon className="size-4.5 shrink-0" />}
      {children}
    </Link>
  );
}
