import {
  isAdministratorOverride,
  getAuthority,
  isEditableStatus,
  TIMESHEET_EVENT_LABELS,
  type Membership,
  type Timesheet,
} from "@hourtide/domain";
import { statusTones } from "@hourtide/tokens";
import Lock from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { useMembership } from "../../store";
import { Banner } from "../../ui";

interface StatusBannersProps {
  timesheet: Timesheet;
  owner: Membership;
}

/** What the status alone does not say: the last comment, a request to reopen, and who can act. */
export function StatusBanners({ timesheet, owner }: StatusBannersProps): ReactNode {
  const { status, lastEvent, reopenRequestedAt } = timesheet;
  const backOfficeAuthority = getAuthority(useMembership(), owner, true);
  const requesterName = backOfficeAuthority.isOwner ? "You" : owner.displayName;
  return (
    <>
      {lastEvent?.comment ? (
        <Banner
          tone={statusTones[status]}
          title={`${TIMESHEET_EVENT_LABELS[lastEvent.action]} by ${lastEvent.actorName}`}
          message={lastEvent.comment}
        />
      ) : null}
      {reopenRequestedAt !== null && !isEditableStatus(status) && (
        <Banner tone="warning" message={`${requesterName} asked to reopen this for late hours.`} />
      )}
      {status === "locked" && (
        <Banner icon={Lock} message="This period is closed, so the timesheet is read-only." />
      )}
      {isAdministratorOverride(backOfficeAuthority) && (
        <Banner message="As an administrator, you can act on this timesheet in the back office." />
      )}
    </>
  );
}
