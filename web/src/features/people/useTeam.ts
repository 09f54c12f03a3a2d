import { compareText, type Membership } from "@hourtide/domain";
import { useRecords } from "../../hooks/companyData";

/** Returns the active people who report to `supervisorId`, by name. */
export function useTeam(supervisorId: string): Membership[] {
  return useRecords("memberships")
    .filter((member) => member.active && member.supervisorId === supervisorId)
    .sort((first, second) => compareText(first.displayName, second.displayName));
}
