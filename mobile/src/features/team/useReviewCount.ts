import { usePendingLeave, useSubmittedTimesheets } from "./teamQueries";

/** The number of timesheets and leave requests that await the signed-in supervisor's decision. */
export function useReviewCount(): number {
  const { data: timesheets = [] } = useSubmittedTimesheets();
  const { data: requests = [] } = usePendingLeave();
  return timesheets.length + requests.length;
}
