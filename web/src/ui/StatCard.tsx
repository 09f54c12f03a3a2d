import type { Tone } from "@hourtide/tokens";
import type { LucideIcon } from "lucide-react";
import type { ReactElement, ReactNode } from "react";
import { Link } from "react-router";
import { IconTile } from "./IconTile";

interface StatCardProps {
  label: string;
  value: ReactNode;
  caption?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** Makes the card a link to this path. */
  to?: string;
}

export function StatCard({ label, value, caption, icon, tone, to }: StatCardProps): ReactElement {
  const content = (
    <div className="flex items-start justify-between gap-3 p-4 sm:p-5">
      <div className="min-w-0">
        <p className="text-label text-text-muted">{label}</p>
        <p className="mt-1 text-title tabular-nums sm:text-display">{value}</p>
        {caption && <p className="mt-1 text-caption text-text-muted">{caption}</p>}
      </div>
      {icon && (
        <div className="max-sm:hidden">
          <IconTile icon={icon} tone={tone} />
        </div>
      )}
    </div>
  );
  if (!to) return <div className="card">{content}</div>;
  return (
    <Link to={to} className="card hover:border-primary active:bg-surface-muted">
      {content}
    </Link>
  );
}

export function StatGrid({ children }: { children: ReactNode }): ReactElement {
  return (
    <div className="grid grid-cols-2 gap-3 sm:gap-4 xl:auto-cols-fr xl:grid-flow-col xl:grid-cols-none">
      {children}
    </div>
  );
}
