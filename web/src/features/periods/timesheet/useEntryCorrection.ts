import {
  entryInputSchema,
  getAuthority,
  isAdministratorOverride,
  RefusalError,
  type EntryInput,
  type Membership,
} from "@hourtide/domain";
import { useClient } from "../../../hooks/useClient";
import { useMembership } from "../../../hooks/useMembership";
import { useOperation } from "../../../hooks/useOperation";

interface EntryCorrection {
  requiresReason: boolean;
  /** `draft.updatedAt` is that of the version being edited, or 0 for a new entry. */
  saveEntry: (draft: EntryInput, reason: string) => Promise<void>;
}

export function useEntryCorrection(person: Membership): EntryCorrection {
  const client = useClient();
  const authority = getAuthority(useMembership(), person, true);
  const saveMemberEntry = useOperation("saveMemberEntry");
  const { companyId } = person;

  async function saveEntry(draft: EntryInput, reason: string): Promise<void> {
    // The last write wins on `updatedAt`, so it must not come from this computer's clock.
    const { now } = await client.callOperation("getServerTime", { companyId });
    const entry = entryInputSchema.parse({
      ...draft,
      updatedAt: Math.max(now, draft.updatedAt + 1),
    });
    const reply = await saveMemberEntry.mutateAsync({
      companyId,
      asAdministrator: true,
      entry,
      comment: reason,
    });
    if (reply.entry.updatedAt !== entry.updatedAt) throw new RefusalError("item-changed");
  }

  return { requiresReason: isAdministratorOverride(authority), saveEntry };
}
