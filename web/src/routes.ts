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
          lazy: { Component: loadPage },
        })),
      },
    ],
  },
];
