/** The number of timesheets and leave requests that await the signed-in supervisor's decision. */
export function useReviewCount(): number {
  return 0;
}
