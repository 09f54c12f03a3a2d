import { ChevronRight } from "lucide-react";
import type { ReactElement } from "react";
import { Link } from "react-router";
import { Avatar } from "../../ui/Avatar";

export interface PersonLink {
  key: string;
  name: string;
  detail: string;
  to: string;
}

export function PersonLinkList({ links }: { links: readonly PersonLink[] }): ReactElement {
  return (
    <ul className="-m-2">
      {links.map(({ key, name, detail, to }) => (
        <li key={key}>
          <Link
            to={to}
            className="flex items-center gap-3 rounded-control p-2 hover:bg-page active:bg-surface-muted"
          >
            <Avatar name={name} />
            <div className="min-w-0 flex-1">
              <p className="text-body-strong">{name}</p>
              <p className="text-caption text-text-muted">{detail}</p>
            </div>
            <ChevronRight className="size-4.5 shrink-0 text-text-muted" />
          </Link>
        </li>
      ))}
    </ul>
  );
}
