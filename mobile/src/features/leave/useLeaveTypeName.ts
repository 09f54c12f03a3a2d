import { useRecordsById } from "../../store";

/** Falls back to a generic name while the leave type has not been downloaded. */
export function useLeaveTypeName(leaveTypeId: string): string {
  return useRecordsById("leaveTypes").get(leaveTypeId)?.name ?? "Time off";
}
