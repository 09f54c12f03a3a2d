import { listApprovers, type Membership } from "@hourtide/domain";
import type { ReactElement } from "react";
import { useRecords } from "../../hooks/companyData";
import { Banner } from "../../ui/Banner";

export function NoApproverBanner({ person }: { person: Membership }): ReactElement | null {
  const members = useRecords("memberships");
  if (listApprovers(person, members).length > 0) return null;
  return (
    <Banner
      tone="warning"
      title={`Nobody can approve timesheets or leave for ${person.displayName}`}
    >
      Assign a supervisor, or make a second person an administrator.
    </Banner>
  );
}
