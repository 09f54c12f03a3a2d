import {
  addDays,
  MAX_LEAVE_DATE_COUNT,
  RefusalError,
  reportLeaveSchema,
  type ParsedRequest,
  type ReportLeave,
  type ReportPage,
} from "@hourtide/domain";
import type { Query } from "firebase-admin/firestore";
import { CompanyReader } from "../platform/companyStore";
import { selectRecords } from "./reportReads";

const REQUESTS_PER_PAGE = 10_000;

async function resumeQuery(
  reader: CompanyReader,
  query: Query,
  lastRequestId: string,
): Promise<Query> {
  const lastSnapshot = await reader.getCollection("leaveRequests").doc(lastRequestId).get();
  if (!lastSnapshot.exists) throw new RefusalError("invalid-request");
  return query.startAfter(lastSnapshot);
}

async function loadLeavePage(
  reader: CompanyReader,
  query: Query,
  cursor: string | null,
): Promise<ReportPage<ReportLeave>> {
  const pageQuery = cursor === null ? query : await resumeQuery(reader, query, cursor);
  const rows = await selectRecords(reportLeaveSchema, pageQuery.limit(REQUESTS_PER_PAGE));
  return { rows, nextCursor: rows[REQUESTS_PER_PAGE - 1]?.id ?? null };
}

export function createPendingLeaveQuery(reader: CompanyReader): Query {
  return reader
    .getCollection("leaveRequests")
    .where("decision", "==", "pending")
    .where("cancelled", "==", false);
}

export function listPendingLeave({
  companyId,
  cursor,
}: ParsedRequest<"listPendingLeave">): Promise<ReportPage<ReportLeave>> {
  const reader = new CompanyReader(companyId);
  return loadLeavePage(reader, createPendingLeaveQuery(reader), cursor);
}

export function listLeave({
  companyId,
  range,
  cursor,
}: ParsedRequest<"listLeave">): Promise<ReportPage<ReportLeave>> {
  const reader = new CompanyReader(companyId);
  const query = reader
    .getCollection("leaveRequests")
    .where("endDate", ">=", range.startDate)
    // No overlapping request can end later, so this only bounds the index scan.
    .where("endDate", "<=", addDays(range.endDate, MAX_LEAVE_DATE_COUNT))
    .where("startDate", "<=", range.endDate);
  return loadLeavePage(reader, query, cursor);
}
