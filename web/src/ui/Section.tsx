import { clsx } from "clsx";
import { useId, type ReactElement, type ReactNode } from "react";

interface SectionProps {
  title: string;
  description?: string;
  actions?: ReactNode;
  className?: string;
  children?: ReactNode;
}

/** A titled card. Assistive technology sees it as a region named `title`. */
export function Section({
  title,
  description,
  actions,
  className,
  children,
}: SectionProps): ReactElement {
  const titleId = useId();
  return (
    <section
      aria-labelledby={titleId}
      className={clsx("card flex min-w-0 flex-col gap-4 p-4 sm:p-6", className)}
    >
      <div className="flex flex-wrap items-start justify-between gap-x-4 gap-y-3">
        <div className="min-w-0 flex-1 basis-44 self-center">
          <h2 id={titleId} className="text-subheading">
            {title}
          </h2>
          {description && <p className="mt-1 text-caption text-text-muted">{description}</p>}
        </div>
        {actions && <div className="flex flex-wrap gap-2">{actions}</div>}
      </div>
      {children}
    </section>
  );
}
