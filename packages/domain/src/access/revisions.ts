import type { HistoryEvent } from "../model/timesheet";

type ActionEvent = Pick<HistoryEvent, "actorId"> & { action: string };

/** Whether `request` repeats the change that produced `revision`: a double tap or a retry. */
export function isRepeatedRequest(
  revision: number,
  lastEvent: ActionEvent | null | undefined,
  request: ActionEvent & { seenRevision: number },
): boolean {
  return (
    revision === request.seenRevision + 1 &&
    lastEvent?.action === request.action &&
    lastEvent.actorId === request.actorId
  );
}
