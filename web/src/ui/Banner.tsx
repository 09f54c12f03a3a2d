import { clsx } from "clsx";
import { CircleAlert, CircleCheck, Info, TriangleAlert } from "lucide-react";
import type { ReactElement, ReactNode } from "react";
import { TONE_CLASSES } from "./toneClasses";

const TONE_ICONS = {
  neutral: Info,
  brand: Info,
  info: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface BannerProps {
  tone: keyof typeof TONE_ICONS;
  title?: string;
  action?: ReactNode;
  children?: ReactNode;
}

export function Banner({ tone, title, action, children }: BannerProps): ReactElement {
  const Icon = TONE_ICONS[tone];
  return (
    <div
      role={tone === "danger" ? "alert" : "status"}
      className={clsx(
        "flex flex-wrap items-center gap-3 rounded-control px-4 py-3",
        TONE_CLASSES[tone],
      )}
    >
      <div className="flex min-w-0 flex-1 basis-56 gap-3">
        <Icon className="size-5 shrink-0" />
        <div className="min-w-0">
          {title && <p className="text-body-strong">{title}</p>}
          {children}
        </div>
      </div>
      {action}
    </div>
  );
}
