import { spawn } from "node:child_process";
import { once } from "node:events";
import { createWriteStream } from "node:fs";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { createInterface } from "node:readline";
import type { Service } from "./startHttpServer";

const OUTPUT_TIMEOUT_MILLISECONDS = 240_000;
const FAILURE_PATTERN =
  /Failed to (load function definition|update rules)|firestore\.rules.* ERROR/;

export interface FirebaseCli extends Service {
  /** Resolves when the process has ended, for any reason. */
  exited: Promise<void>;
  /** Resolves at the next line that matches. Rejects on a load failure, an exit or a timeout. */
  waitForOutput: (pattern: RegExp) => Promise<void>;
}

/** Runs `firebase` in `workingDirectory` and writes its output to emulators.log there. */
export async function spawnFirebaseCli(
  cliArguments: string[],
  workingDirectory: string,
  environment: Record<string, string>,
): Promise<FirebaseCli> {
  // The CLI keeps one hub locator file per project in the temporary directory.
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), "hourtide-"));
  const logPath = path.join(workingDirectory, "emulators.log");
  const child = spawn("firebase", cliArguments, {
    cwd: workingDirectory,
    env: { ...process.env, ...environment, TMPDIR: temporaryDirectory },
    stdio: ["ignore", "pipe", "pipe"],
    // Keeps the terminal's Ctrl-C away: a second SIGINT makes the CLI skip the export and leak Java.
    detached: true,
  });
  const log = createWriteStream(logPath);
  child.stdout.pipe(log, { end: false });
  child.stderr.pipe(log, { end: false });
  const lines = createInterface({ input: child.stdout });

  function interrupt(): void {
    if (!child.killed) child.kill("SIGINT");
  }

  process.once("exit", interrupt);
  const exited = once(child, "close").then(async () => {
    process.off("exit", interrupt);
    log.end();
    await rm(temporaryDirectory, { recursive: true, force: true });
  });

  function waitForOutput(pattern: RegExp): Promise<void> {
    return new Promise((resolve, reject) => {
      function settle(failure?: string): void {
        clearTimeout(timeout);
        lines.off("line", checkLine);
        if (failure) reject(new Error(`${failure}\nSee ${logPath}.`));
        else resolve();
      }
      function checkLine(line: string): void {
        if (pattern.test(line)) settle();
        else if (FAILURE_PATTERN.test(line)) settle(line);
      }
      const timeout = setTimeout(
        () => settle(`Timed out waiting for the Firebase CLI to print ${pattern}.`),
        OUTPUT_TIMEOUT_MILLISECONDS,
      );
      lines.on("line", checkLine);
      void exited.then(() => settle(`The Firebase CLI exited with code ${child.exitCode}.`));
    });
  }

  return {
    exited,
    waitForOutput,
    stop: () => {
      interrupt();
      return exited;
    },
  };
}
