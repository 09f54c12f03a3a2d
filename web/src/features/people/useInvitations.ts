import { MAX_INVITATION_COUNT, RefusalError, splitIntoChunks } from "@hourtide/domain";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useRefresh } from "../../hooks/companyData";
import { useClient } from "../../hooks/useClient";
import { useMembership } from "../../hooks/useMembership";

interface Invitations {
  /** Sends in batches. Stops and rejects after the first batch that has a refusal. */
  sendInvitations: (userIds: readonly string[]) => Promise<void>;
  /** Null unless invitations are being sent. */
  progress: { value: number; max: number } | null;
}

export function useInvitations(): Invitations {
  const client = useClient();
  const { companyId } = useMembership();
  const refresh = useRefresh();
  const [sentCount, setSentCount] = useState(0);

  async function sendBatches(allUserIds: readonly string[]): Promise<void> {
    setSentCount(0);
    for (const userIds of splitIntoChunks(allUserIds, MAX_INVITATION_COUNT)) {
      const { results } = await client.callOperation("sendInvitations", { companyId, userIds });
      const refusalCode = results.find(({ refusal }) => refusal)?.refusal;
      if (refusalCode) throw new RefusalError(refusalCode);
      setSentCount((count) => count + userIds.length);
    }
  }

  const mutation = useMutation({ mutationFn: sendBatches, onSettled: () => refresh() });
  return {
    sendInvitations: mutation.mutateAsync,
    progress: mutation.isPending ? { value: sentCount, max: mutation.variables.length } : null,
  };
}
