import { ChevronLeft } from "lucide-react";
import type { ReactElement, ReactNode } from "react";
import { Link } from "react-router";

interface PageProps {
  title: string;
  description?: ReactNode;
  actions?: ReactNode;
  backLink?: { to: string; label: string };
  children: ReactNode;
}

/** Sets the document title, draws the page header and stacks `children` below it. */
export function Page({ title, description, actions, backLink, children }: PageProps): ReactElement {
  return (
    <div className="flex flex-col gap-4 sm:gap-6">
      <title>{`${title} · Hourtide`}</title>
      {backLink && (
        <Link
          to={backLink.to}
          className="-mt-2 -mb-4 -ml-1 inline-flex min-h-11 items-center gap-1 self-start rounded-sm pr-2 text-body-strong text-primary hover:underline sm:-mt-4 sm:-mb-6"
        >
          <ChevronLeft className="size-4.5" />
          {backLink.label}
        </Link>
      )}
      <div className="flex flex-wrap items-center justify-between gap-x-6 gap-y-3">
        <div className="min-w-0 flex-1 basis-72">
          <h1 className="text-title">{title}</h1>
          {description && <div className="mt-1 text-text-muted">{description}</div>}
        </div>
        {actions && (
          <div className="flex flex-wrap items-center gap-2 max-sm:w-full max-sm:*:grow">
            {actions}
          </div>
        )}
      </div>
      {children}
    </div>
  );
}
