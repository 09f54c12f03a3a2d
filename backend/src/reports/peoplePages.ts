import {
  countDates,
  type DateRange,
  type Membership,
  type ReportPage,
  type ReportPerson,
} from "@hourtide/domain";
import type { CompanyReader } from "../platform/companyStore";

const MAX_PEOPLE_PER_PAGE = 1000;
/** Well below the 10 MB that a callable may reply with. */
const MAX_PAGE_BYTES = 4_000_000;

interface PersonRow {
  person: ReportPerson;
}

/** Returns the number of people whose days in `range` add up to at most `personDayCount`. */
export function getPageSize(range: DateRange, personDayCount: number): number {
  return Math.min(MAX_PEOPLE_PER_PAGE, Math.max(1, Math.floor(personDayCount / countDates(range))));
}

/** Ends the page with the row that takes it past `MAX_PAGE_BYTES`. */
export function limitPageBytes<Row extends PersonRow>(page: ReportPage<Row>): ReportPage<Row> {
  let byteCount = 0;
  for (const [index, row] of page.rows.entries()) {
    byteCount += Buffer.byteLength(JSON.stringify(row));
    if (byteCount > MAX_PAGE_BYTES) {
      return { rows: page.rows.slice(0, index + 1), nextCursor: row.person.userId };
    }
  }
  return page;
}

/** Loads the `pageSize` members whose user ids follow `cursor`. `loadRows` must keep their order. */
export async function loadPeoplePage<Row extends PersonRow>(
  reader: CompanyReader,
  { cursor, pageSize }: { cursor: string | null; pageSize: number },
  loadRows: (members: Membership[]) => Promise<Row[]>,
): Promise<ReportPage<Row>> {
  const members = await reader.list("memberships", (query) =>
    query
      .where("userId", ">", cursor ?? "")
      .orderBy("userId")
      .limit(pageSize),
  );
  return limitPageBytes({
    rows: await loadRows(members),
    nextCursor: members[pageSize - 1]?.userId ?? null,
  });
}
