import { getInitials } from "@hourtide/domain";
import type { ReactElement } from "react";

export function Avatar({ name }: { name: string }): ReactElement {
  return (
    <span
      aria-hidden
      className="grid size-9 shrink-0 place-items-center rounded-full bg-brand-fill text-label text-brand-text"
    >
      {getInitials(name)}
    </span>
  );
}
