import type { CallableName } from "@hourtide/domain";
import { onCall, type CallableFunction, type CallableOptions } from "firebase-functions/https";
import { onSchedule, type ScheduleFunction } from "firebase-functions/scheduler";
import type { BackendDependencies } from "./platform/dependencies";
import { dispatchOperation } from "./platform/dispatchOperation";
import { forEachCompany } from "./platform/forEachCompany";
import type { Handlers } from "./platform/handlers";
import { toHttpsError } from "./platform/toHttpsError";

type Callable = CallableFunction<unknown, Promise<unknown>>;
type HourtideFunctions = Record<CallableName, Callable> &
  Record<"dailyPeriods" | "hourlyReminders", ScheduleFunction>;

const LONG_JOB_OPTIONS = { memory: "512MiB", timeoutSeconds: 540 } as const;

/**
 * Builds the deployable functions. Each imports its handlers on first use, so a cold start loads
 * only its own code. `mailSecrets` are bound to the functions that send mail.
 */
export function createFunctions(
  dependencies: BackendDependencies,
  mailSecrets: CallableOptions["secrets"] = [],
): HourtideFunctions {
  function createCallable<Name extends CallableName>(
    name: Name,
    options: CallableOptions,
    loadHandlers: () => Promise<Handlers<Name>>,
  ): Callable {
    return onCall({ memory: "512MiB", ...options }, async (call) => {
      try {
        return await dispatchOperation(name, await loadHandlers(), call, dependencies);
      } catch (error) {
        throw toHttpsError(error);
      }
    });
  }

  // A slow mail server can take more than the default 60 s for a full batch of invitations.
  const mailOptions = { secrets: mailSecrets, timeoutSeconds: 120 };
  // A company-wide request can use most of an instance's memory.
  const bulkOptions = { ...LONG_JOB_OPTIONS, concurrency: 1 };

  return {
    auth: createCallable(
      "auth",
      mailOptions,
      async () => (await import("./auth/authHandlers")).authHandlers,
    ),
    staff: createCallable("staff", {}, async () => (await import("./staffHandlers")).staffHandlers),
    setup: createCallable(
      "setup",
      mailOptions,
      async () => (await import("./setupHandlers")).setupHandlers,
    ),
    reports: createCallable(
      "reports",
      bulkOptions,
      async () => (await import("./reports/reportHandlers")).reportHandlers,
    ),
    imports: createCallable(
      "imports",
      bulkOptions,
      async () => (await import("./imports/importHandlers")).importHandlers,
    ),

    dailyPeriods: onSchedule({ ...LONG_JOB_OPTIONS, schedule: "30 2 * * *" }, async () => {
      const { extendPeriods } = await import("./periods/extendPeriods");
      await forEachCompany((company) => extendPeriods(company.id, dependencies.clock));
    }),
    hourlyReminders: onSchedule({ ...LONG_JOB_OPTIONS, schedule: "0 * * * *" }, async () => {
      const { sendScheduledReminders } = await import("./notifications/reminders");
      await forEachCompany((company) => sendScheduledReminders(company, dependencies.clock));
    }),
  };
}
