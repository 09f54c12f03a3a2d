import type { ReportPage } from "@hourtide/domain";

/** Follows a report's cursors to the end, so that no caller sees a partial result. */
export async function fetchAllPages<Row>(
  fetchPage: (cursor: string | null) => Promise<ReportPage<Row>>,
  signal?: AbortSignal,
): Promise<Row[]> {
  let page = await fetchPage(null);
  const rowLists = [page.rows];
  while (page.nextCursor !== null) {
    if (signal?.aborted) throw new Error("The report was aborted before its last page.");
    page = await fetchPage(page.nextCursor);
    rowLists.push(page.rows);
  }
  return rowLists.flat();
}
