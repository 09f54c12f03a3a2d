import {
  getRefusalCode,
  MAX_BATCH_SIZE,
  splitIntoChunks,
  type RefusalCode,
} from "@hourtide/domain";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useClient, useMembership } from "../../store";
import { useCacheReply, useRefreshTeam } from "./teamCache";
import type { Submission } from "./useTimesheetQueue";

export interface ApprovalResult extends Submission {
  /** Null if the timesheet was approved. */
  refusal: RefusalCode | null;
}

/** Approves submissions in batches. A failed call becomes the result of each item in its batch. */
export function useApproveTimesheets(): UseMutationResult<ApprovalResult[], Error, Submission[]> {
  const client = useClient();
  const { companyId } = useMembership();
  const cacheTimesheets = useCacheReply("timesheets");
  const refreshTeam = useRefreshTeam();

  async function approveBatch(batch: Submission[]): Promise<ApprovalResult[]> {
    const targets = batch.map(({ timesheet: { userId, periodId, revision } }) => ({
      userId,
      periodId,
      seenRevision: revision,
    }));
    try {
      const request = { companyId, action: "approve", targets } as const;
      const { results } = await client.callOperation("changeTimesheets", request);
      await cacheTimesheets(results.flatMap(({ timesheet }) => timesheet ?? []));
      return batch.map((submission, index) => {
        const result = results[index];
        return { ...submission, refusal: result ? result.refusal : "unexpected" };
      });
    } catch (error) {
      return batch.map((submission) => ({ ...submission, refusal: getRefusalCode(error) }));
    }
  }

  return useMutation({
    mutationFn: async (submissions) => {
      const batches = splitIntoChunks(submissions, MAX_BATCH_SIZE);
      const results = (await Promise.all(batches.map(approveBatch))).flat();
      if (results.some(({ refusal }) => refusal)) void refreshTeam();
      return results;
    },
  });
}
