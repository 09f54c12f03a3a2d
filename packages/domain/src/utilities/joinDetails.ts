/** Joins the parts that are present into one line. */
export function joinDetails(...details: (string | null | undefined | false)[]): string {
  return details.filter(Boolean).join(" · ");
}
