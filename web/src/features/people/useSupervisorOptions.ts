import { compareText, isActiveSupervisor } from "@hourtide/domain";
import { useMemo } from "react";
import { useRecords } from "../../hooks/companyData";
import type { ComboboxOption } from "../../ui/forms/Combobox";

/** Returns the active supervisors other than `excludedUserId`, by name. */
export function useSupervisorOptions(excludedUserId: string | undefined): ComboboxOption[] {
  const members = useRecords("memberships");
  return useMemo(
    () =>
      members
        .filter((member) => isActiveSupervisor(member) && member.userId !== excludedUserId)
        .sort((first, second) => compareText(first.displayName, second.displayName))
        .map(({ userId, displayName, email }) => ({
          value: userId,
          label: displayName,
          detail: email,
        })),
    [members, excludedUserId],
  );
}
