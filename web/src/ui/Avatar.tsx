import type { ReactElement } from "react";

function getInitials(name: string): string {
  const [firstInitial = "", ...otherInitials] = name.match(/(?<=^|\s)\p{L}/gu) ?? [];
  return (firstInitial + (otherInitials.at(-1) ?? "")).toUpperCase();
}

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
