import type { Tone } from "@hourtide/tokens";
import { clsx } from "clsx";
import type { LucideIcon } from "lucide-react";
import type { ReactElement } from "react";
import { TONE_CLASSES } from "./toneClasses";

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
}

export function IconTile({ icon: Icon, tone = "brand" }: IconTileProps): ReactElement {
  return (
    <span
      className={clsx(
        "grid size-11 shrink-0 place-items-center rounded-control",
        TONE_CLASSES[tone],
      )}
    >
      <Icon className="size-5" />
    </span>
  );
}
