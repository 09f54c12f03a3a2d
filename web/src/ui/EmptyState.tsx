import type { Tone } from "@hourtide/tokens";
import type { LucideIcon } from "lucide-react";
import type { ReactElement, ReactNode } from "react";
import { IconTile } from "./IconTile";

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message?: string;
  action?: ReactNode;
}

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <div className="flex flex-col items-center px-6 py-12 text-center">
      <IconTile icon={icon} tone={tone} />
      <p className="mt-4 max-w-full text-subheading">{title}</p>
      {message && <p className="mt-1 max-w-md text-balance text-text-muted">{message}</p>}
      {action && <div className="mt-5 flex flex-wrap justify-center gap-2">{action}</div>}
    </div>
  );
}
