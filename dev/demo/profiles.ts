import type {
  Allowance,
  Company,
  LeaveStatus,
  LeaveType,
  Membership,
  TimesheetStatus,
} from "@hourtide/domain";

// A profile describes a demo company without dates or ids. Records refer to each other by name.

export const ANNUAL_LEAVE_NAME = "Annual leave";

export interface ProjectProfile {
  name: string;
  accountName: string;
  /** The notes that its entries draw from. */
  notes: string[];
  active?: boolean;
}

export interface LeaveTypeProfile extends Pick<LeaveType, "name" | "payrollCode" | "paid"> {
  allowance?: Omit<Allowance, "firstYear">;
}

export interface LeaveProfile {
  /** Defaults to annual leave. */
  typeName?: string;
  /** Days from this week's Monday. The leave starts on the first working day from there. */
  dayOffset: number;
  workingDayCount: number;
  status: LeaveStatus;
  startHalf?: boolean;
  note?: string;
}

export interface PersonProfile extends Partial<Pick<Membership, "role" | "dailyHundredths">> {
  displayName: string;
  email: string;
  supervisorName: string;
  projectNames: string[];
  /** The statuses of the latest ended periods, newest first. Earlier timesheets are locked. */
  recentStatuses: TimesheetStatus[];
  leave: LeaveProfile[];
  weekdayHundredths?: number[];
  /** A personal allowance for annual leave. */
  daysPerYear?: number;
  /** A balance adjustment of annual leave. */
  adjustment?: { days: number; reason: string };
  /** Days from this week's Monday to the first day of employment. */
  startDayOffset?: number;
  /** Days from this week's Monday to the last day of employment. */
  endDayOffset?: number;
}

export interface CompanyProfile extends Pick<Company, "name" | "periodType" | "requireTwoStep"> {
  employeeNumberPrefix: string;
  /** Closures other than public holidays, in days from this week's Monday. */
  closures: { name: string; dayOffset: number }[];
  projects: ProjectProfile[];
  leaveTypes: LeaveTypeProfile[];
  administratorName: string;
  people: PersonProfile[];
}
