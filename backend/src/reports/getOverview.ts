import { reportTimesheetSchema, type OperationReply, type ParsedRequest } from "@hourtide/domain";
import { CompanyReader } from "../platform/companyStore";
import { createPendingLeaveQuery } from "./listLeave";
import { selectRecords } from "./reportReads";

const PREVIEW_COUNT = 5;

export async function getOverview({
  companyId,
  periodId,
}: ParsedRequest<"getOverview">): Promise<OperationReply<"getOverview">> {
  const reader = new CompanyReader(companyId);
  const submittedQuery = reader
    .getCollection("timesheets")
    .where("status", "==", "submitted")
    .orderBy("endDate");
  const reopenQuery = reader
    .getCollection("timesheets")
    .where("reopenRequestedAt", ">", 0)
    .orderBy("reopenRequestedAt", "desc");
  const periodQuery = reader.getCollection("timesheets").where("periodId", "==", periodId);

  const [submitted, pendingLeave, oldestSubmitted, reopenRequests, periodTimesheets] =
    await Promise.all([
      submittedQuery.count().get(),
      createPendingLeaveQuery(reader).count().get(),
      selectRecords(reportTimesheetSchema, submittedQuery.limit(PREVIEW_COUNT)),
      selectRecords(reportTimesheetSchema, reopenQuery.limit(PREVIEW_COUNT)),
      selectRecords(reportTimesheetSchema, periodQuery),
    ]);
  return {
    submittedCount: submitted.data().count,
    pendingLeaveCount: pendingLeave.data().count,
    oldestSubmitted,
    reopenRequests,
    periodTimesheets,
  };
}
