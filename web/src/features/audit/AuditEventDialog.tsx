import type { AuditEvent } from "@hourtide/domain";
import { ArrowRight } from "lucide-react";
import type { ReactElement } from "react";
import { useCompany } from "../../hooks/companyData";
import { Banner } from "../../ui/Banner";
import { Dialog } from "../../ui/Dialog";
import { formatInstant } from "../../ui/formatInstant";

interface AuditEventDialogProps {
  event: AuditEvent;
  onClose: () => void;
}

export function AuditEventDialog({ event, onClose }: AuditEventDialogProps): ReactElement {
  const { timeZone } = useCompany();
  return (
    <Dialog
      title={event.summary}
      description={`${event.actorName}, ${formatInstant(event.at, timeZone)}`}
      onClose={onClose}
    >
      {event.reason && (
        <Banner tone="neutral" title="Reason">
          {event.reason}
        </Banner>
      )}
      {/* Focusable, so that the keyboard can scroll a long list. */}
      <dl tabIndex={0} className="outline-none empty:hidden">
        {event.changes.map(({ label, before, after }, index) => (
          <div
            key={index}
            className="grid grid-cols-1 gap-x-4 border-t py-3 last:pb-0 sm:grid-cols-3"
          >
            <dt className="text-text-muted">{label}</dt>
            <dd className="sm:col-span-2">
              {before !== null && (
                <>
                  <del className="text-text-muted">{before}</del>
                  <ArrowRight
                    role="img"
                    aria-label="changed to"
                    className="mx-2 inline size-4 text-text-muted"
                  />
                </>
              )}
              <span className="font-medium">{after}</span>
            </dd>
          </div>
        ))}
      </dl>
    </Dialog>
  );
}
