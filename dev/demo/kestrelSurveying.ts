import { ANNUAL_LEAVE_NAME, type CompanyProfile } from "./profiles";

/** A land surveying firm with monthly timesheets and two-step sign-in. */
export const kestrelSurveying: CompanyProfile = {
  name: "Kestrel Surveying",
  periodType: "month",
  requireTwoStep: true,
  employeeNumberPrefix: "KS",
  closures: [{ name: "Instrument calibration day", dayOffset: 25 }],
  projects: [
    {
      name: "Viaduct Monitoring",
      accountName: "Northmoor Rail",
      notes: ["Pier readings", "Movement report", "Track access briefing"],
    },
    {
      name: "Depot Laser Scan",
      accountName: "Northmoor Rail",
      notes: ["Scanning the shed", "Point cloud registration", "Elevations"],
    },
    {
      name: "Boundary Survey",
      accountName: "Fenwick Estates",
      notes: ["Field work", "Title plan comparison", "Setting out markers"],
    },
  ],
  leaveTypes: [
    {
      name: ANNUAL_LEAVE_NAME,
      payrollCode: "100",
      paid: true,
      allowance: {
        daysPerYear: 24,
        accrual: "monthly",
        carryOverCapDays: 10,
        carryOverExpiry: null,
      },
    },
    { name: "Sick leave", payrollCode: "200", paid: true },
  ],
  administratorName: "Marcus Bell",
  people: [
    {
      displayName: "Marcus Bell",
      email: "marcus@kestrelsurvey.example",
      role: "supervisor",
      supervisorName: "Hana Sato",
      projectNames: ["Viaduct Monitoring", "Boundary Survey"],
      recentStatuses: ["approved"],
      leave: [],
    },
    {
      displayName: "Hana Sato",
      email: "hana@kestrelsurvey.example",
      role: "supervisor",
      supervisorName: "Marcus Bell",
      projectNames: ["Depot Laser Scan", "Viaduct Monitoring"],
      recentStatuses: ["approved"],
      leave: [{ dayOffset: 7, workingDayCount: 3, status: "approved" }],
    },
    {
      displayName: "Priya Raman",
      email: "priya@harborpine.example",
      supervisorName: "Marcus Bell",
      projectNames: ["Depot Laser Scan", "Boundary Survey"],
      recentStatuses: ["submitted"],
      weekdayHundredths: [0, 0, 800, 0, 800, 0, 0],
      daysPerYear: 10,
      leave: [{ dayOffset: 29, workingDayCount: 1, status: "pending", note: "Chartership exam" }],
    },
    {
      displayName: "Luca Moretti",
      email: "luca@kestrelsurvey.example",
      supervisorName: "Marcus Bell",
      projectNames: ["Boundary Survey", "Viaduct Monitoring"],
      recentStatuses: ["open"],
      dailyHundredths: 600,
      leave: [{ dayOffset: -20, workingDayCount: 2, status: "approved", typeName: "Sick leave" }],
    },
  ],
};
