import type { RouteObject } from "react-router";
import { AuditLogPage } from "./features/audit/AuditLogPage";
import { ForgotPasswordPage } from "./features/auth/ForgotPasswordPage";
import { SessionGate } from "./features/auth/SessionGate";
import { SetPasswordPage } from "./features/auth/SetPasswordPage";
import { BalancesPage } from "./features/balances/BalancesPage";
import { CalendarPage } from "./features/calendar/CalendarPage";
import { HolidaysPage } from "./features/catalog/HolidaysPage";
import { LeaveTypesPage } from "./features/catalog/LeaveTypesPage";
import { ProjectsPage } from "./features/catalog/ProjectsPage";
import { CompanyPage } from "./features/company/CompanyPage";
import { DashboardPage } from "./features/dashboard/DashboardPage";
import { LeavePage } from "./features/leave/LeavePage";
import { PeoplePage } from "./features/people/PeoplePage";
import { PersonPage } from "./features/people/PersonPage";
import { PeriodClosePage } from "./features/periods/PeriodClosePage";
import { TimesheetPage } from "./features/periods/timesheet/TimesheetPage";
import { ReportsPage } from "./features/reports/ReportsPage";
import { CrashPage } from "./layouts/CrashPage";
import { NotFoundPage } from "./layouts/NotFoundPage";
import { SplashPage } from "./layouts/SplashPage";

/** The pages are small beside the libraries, and a lazy page cannot request data until it loads. */
const ADMINISTRATOR_ROUTES: RouteObject[] = [
  { path: "/", Component: DashboardPage },
  { path: "/periods", Component: PeriodClosePage },
  { path: "/periods/:periodId/:userId", Component: TimesheetPage },
  { path: "/leave", Component: LeavePage },
  { path: "/calendar", Component: CalendarPage },
  { path: "/balances", Component: BalancesPage },
  { path: "/reports", Component: ReportsPage },
  { path: "/people", Component: PeoplePage },
  { path: "/people/:userId", Component: PersonPage },
  { path: "/projects", Component: ProjectsPage },
  { path: "/leave-types", Component: LeaveTypesPage },
  { path: "/holidays", Component: HolidaysPage },
  { path: "/company", Component: CompanyPage },
  { path: "/audit-log", Component: AuditLogPage },
  {
    path: "/imports",
    // The largest page, and the least used.
    lazy: async () => ({ Component: (await import("./features/imports/ImportPage")).ImportPage }),
  },
  { path: "*", Component: NotFoundPage },
];

export const routes: RouteObject[] = [
  {
    ErrorBoundary: CrashPage,
    HydrateFallback: SplashPage,
    children: [
      { path: "/forgot-password", Component: ForgotPasswordPage },
      { path: "/set-password/:token?", Component: SetPasswordPage },
      { Component: SessionGate, children: ADMINISTRATOR_ROUTES },
    ],
  },
];
