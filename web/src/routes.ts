import type { ComponentType } from "react";
import type { RouteObject } from "react-router";
import { ForgotPasswordPage } from "./features/auth/ForgotPasswordPage";
import { SessionGate } from "./features/auth/SessionGate";
import { SetPasswordPage } from "./features/auth/SetPasswordPage";
import { CrashPage } from "./layouts/CrashPage";
import { NotFoundPage } from "./layouts/NotFoundPage";
import { SplashPage } from "./layouts/SplashPage";

/** The pages that need an administrator, by path. Each loads when it is first opened. */
const PAGE_LOADERS: Record<string, () => Promise<ComponentType>> = {
  "/": async () => (await import("./features/dashboard/DashboardPage")).DashboardPage,
  "/periods": async () => (await import("./features/periods/PeriodClosePage")).PeriodClosePage,
  "/periods/:periodId/:userId": async () =>
    (await import("./features/periods/timesheet/TimesheetPage")).TimesheetPage,
  "/leave": async () => (await import("./features/leave/LeavePage")).LeavePage,
  "/calendar": async () => (await import("./features/calendar/CalendarPage")).CalendarPage,
  "/balances": async () => (await import("./features/balances/BalancesPage")).BalancesPage,
  "/reports": async () => (await import("./features/reports/ReportsPage")).ReportsPage,
  "/people": async () => (await import("./features/people/PeoplePage")).PeoplePage,
  "/people/:userId": async () => (await import("./features/people/PersonPage")).PersonPage,
  "/projects": async () => (await import("./features/catalog/ProjectsPage")).ProjectsPage,
  "/leave-types": async () => (await import("./features/catalog/LeaveTypesPage")).LeaveTypesPage,
  "/holidays": async () => (await import("./features/catalog/HolidaysPage")).HolidaysPage,
  "/company": async () => (await import("./features/company/CompanyPage")).CompanyPage,
  "/audit-log": async () => (await import("./features/audit/AuditLogPage")).AuditLogPage,
  "/imports": async () => (await import("./features/imports/ImportPage")).ImportPage,
  "*": async () => NotFoundPage,
};

export const routes: RouteObject[] = [
  {
    ErrorBoundary: CrashPage,
    HydrateFallback: SplashPage,
    children: [
      { path: "/forgot-password", Component: ForgotPasswordPage },
      { path: "/set-password/:token?", Component: SetPasswordPage },
      {
        Component: SessionGate,
        children: Object.entries(PAGE_LOADERS).map(([path, loadPage]) => ({
          path,
          lazy: async () => ({ Component: await loadPage() }),
        })),
      },
    ],
  },
];
