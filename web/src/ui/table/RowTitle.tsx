import type { ReactElement } from "react";
import { Link } from "react-router";
import { Avatar } from "../Avatar";

// The pseudo-element extends the click area over the whole row or card.
const OPENER_CLASSES = "rounded-xs text-left after:absolute after:inset-0 hover:text-primary";

interface RowTitleProps {
  title: string;
  detail?: string;
  hasAvatar?: boolean;
  /** The path that a click on the row opens. */
  to?: string;
  /** Called for a click on the row. */
  onClick?: () => void;
}

function renderTitle({ title, to, onClick }: RowTitleProps): ReactElement | string {
  if (to) {
    return (
      <Link to={to} className={OPENER_CLASSES}>
        {title}
      </Link>
    );
  }
  if (!onClick) return title;
  return (
    <button type="button" onClick={onClick} className={OPENER_CLASSES}>
      {title}
    </button>
  );
}

/** The content of a table's first column. */
export function RowTitle(props: RowTitleProps): ReactElement {
  return (
    <div className="flex items-center gap-3 md:min-w-44">
      {props.hasAvatar && <Avatar name={props.title} />}
      <div className="min-w-0 wrap-anywhere">
        <p className="text-body-strong">{renderTitle(props)}</p>
        {props.detail && <p className="text-caption text-text-muted">{props.detail}</p>}
      </div>
    </div>
  );
}
