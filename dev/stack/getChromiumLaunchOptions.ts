import type { LaunchOptions } from "@playwright/test";
import which from "which";
import { LOOPBACK_HOST } from "../addresses";

const CHROMIUM_COMMANDS = ["chromium", "chromium-browser", "google-chrome"];

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error("Chromium is not on PATH. Install it, or set CHROMIUM_PATH.");
  return executablePath;
}

/** Launches the installed Chromium, which can then reach only the local stack. */
export function getChromiumLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: ["--no-proxy-server", `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK_HOST}`],
  };
}
