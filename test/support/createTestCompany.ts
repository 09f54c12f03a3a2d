import { addMonths, getDateInZone, getYear, type Company } from "@hourtide/domain";
import { buildCompany, buildPeriods } from "../../dev/records/buildRecords";
import { writeCompany, writeRecords } from "../../dev/records/writeRecords";
import { admin } from "./admin";
import { TEST_TIME_ZONE } from "./environment";
import { TestCompany } from "./TestCompany";

interface TestCompanyOptions extends Partial<Company> {
  /** A date in the first period. Defaults to three months ago. */
  firstDate?: string;
}

async function addDefaultPeople(company: TestCompany) {
  [company.administrator, company.supervisor] = await company.addPeople([
    { displayName: "Alice Archer", employeeNumber: "E1", isAdministrator: true },
    { displayName: "Simon Stone", employeeNumber: "E2", role: "supervisor" },
  ]);
  [company.employee, company.colleague] = await company.addPeople([
    { displayName: "Emma Ellis", employeeNumber: "E3" },
    { displayName: "Carlos Cruz", employeeNumber: "E4" },
  ]);
}

async function addDefaultProjects(company: TestCompany) {
  [company.account, company.otherAccount] = await Promise.all([
    company.addAccount({ name: "Acme" }),
    company.addAccount({ name: "Globex" }),
  ]);
  [company.project, company.otherProject] = await Promise.all([
    company.addProject({ name: "Website" }),
    company.addProject({ name: "Warehouse", accountId: company.otherAccount.id }),
  ]);
}

async function addDefaultLeaveTypes(company: TestCompany) {
  const allowance = {
    daysPerYear: 25,
    firstYear: getYear(company.periods[0].startDate),
    accrual: "upfront",
    carryOverCapDays: 0,
    carryOverExpiry: null,
  } as const;
  [company.annualLeave, company.unpaidLeave] = await Promise.all([
    company.addLeaveType({ name: "Annual leave", payrollCode: "AL", allowance }),
    company.addLeaveType({ name: "Unpaid leave", payrollCode: "UL", paid: false }),
  ]);
}

/** Creates a company that shares no user or document with any other test. */
export async function createTestCompany({ firstDate, ...fields }: TestCompanyOptions = {}) {
  const record = buildCompany({ name: "Northwind", timeZone: TEST_TIME_ZONE, ...fields });
  const today = getDateInZone(Date.now(), record.timeZone);
  const periods = buildPeriods(record, firstDate ?? addMonths(today, -3), today);
  const company = new TestCompany(record, periods, today);
  await Promise.all([
    writeCompany(admin.firestore, record),
    writeRecords(admin.firestore, record.id, "periods", periods),
    addDefaultPeople(company),
    addDefaultProjects(company),
    addDefaultLeaveTypes(company),
  ]);
  return company;
}
