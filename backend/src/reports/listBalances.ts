import {
  createWorkCalendar,
  findLeaveYear,
  listBalanceFigures,
  MIN_DATE,
  overlapsEmployment,
  reportPersonSchema,
  type OperationReply,
  type ParsedRequest,
} from "@hourtide/domain";
import { CompanyReader } from "../platform/companyStore";
import { loadPeoplePage } from "./peoplePages";
import { loadLeave } from "./reportReads";

const PEOPLE_PER_PAGE = 270;

export async function listBalances({
  companyId,
  date,
  cursor,
}: ParsedRequest<"listBalances">): Promise<OperationReply<"listBalances">> {
  const reader = new CompanyReader(companyId);
  const [company, holidays, leaveTypes] = await Promise.all([
    reader.getCompany(),
    reader.list("companyHolidays"),
    reader.list("leaveTypes"),
  ]);
  const leaveYear = findLeaveYear(company.leaveYearStart, date);
  // Carry-over makes a balance depend on every earlier leave year.
  const range = { startDate: MIN_DATE, endDate: leaveYear.endDate };

  return loadPeoplePage(reader, { cursor, pageSize: PEOPLE_PER_PAGE }, async (members) => {
    const leaveByUserId = await loadLeave(reader, members, range);
    const employedMembers = members.filter((member) => overlapsEmployment(member, leaveYear));
    return employedMembers.map((member) => {
      const calendar = createWorkCalendar(company, member, holidays);
      const leaveRequests = leaveByUserId.get(member.userId) ?? [];
      return {
        person: reportPersonSchema.parse(member),
        balances: listBalanceFigures(
          { company, member, calendar, leaveRequests },
          leaveTypes,
          date,
        ),
      };
    });
  });
}
