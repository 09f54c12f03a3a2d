import { spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync } from "node:fs";
import { mkdir, mkdtemp, open, readFile, rm, stat } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { setTimeout } from "node:timers/promises";
import { PROJECT_ID } from "../addresses";
import { getBuildDirectory } from "./settings";
import type { Service } from "./startHttpServer";

const DEFAULT_HEAP_MEGABYTES = 1024;
const OUTPUT_TIMEOUT_MILLISECONDS = 240_000;
const POLL_INTERVAL_MILLISECONDS = 100;
const READY_PATTERN = /Running script/;
const FAILURE_PATTERN =
  /.*(Failed to load function|Failed to update rules|firestore\.rules.*ERROR).*/;

/**
 * `emulators:exec` runs until this script ends, which is when its standard input closes. So the
 * emulators export their data and stop even if this process is killed.
 */
const WAIT_FOR_END_OF_INPUT = 'node --eval "process.stdin.resume()"';

export interface EmulatorOptions {
  portBase: number;
  /** Data is imported from here at start and exported at stop. Without it, data is discarded. */
  dataDirectory?: string;
  /** The maximum heap of the Firestore emulator, which holds all documents in memory. */
  heapMegabytes?: number;
}

export interface Emulators extends Service {
  /** Holds the output of the Firebase CLI and of the functions. */
  logPath: string;
  /** Resolves with `condition`, and rejects if the emulators exit first. */
  runUntil: (condition: Promise<void>) => Promise<void>;
  /** Runs `action` and waits for new output that matches `pattern`. Rejects on a load failure. */
  waitForOutputOf: (action: () => Promise<void>, pattern: RegExp) => Promise<void>;
}

async function listDataArguments(dataDirectory: string | undefined): Promise<string[]> {
  if (!dataDirectory) return [];
  await mkdir(path.dirname(dataDirectory), { recursive: true });
  const importArguments = existsSync(dataDirectory) ? [`--import=${dataDirectory}`] : [];
  return [...importArguments, `--export-on-exit=${dataDirectory}`];
}

/** Runs the Firebase CLI in the prepared build directory and waits until the emulators are ready. */
export async function spawnEmulators({
  portBase,
  dataDirectory,
  heapMegabytes = DEFAULT_HEAP_MEGABYTES,
}: EmulatorOptions): Promise<Emulators> {
  const cliArguments = [
    "emulators:exec",
    "--only=auth,firestore,functions",
    `--project=${PROJECT_ID}`,
    ...(await listDataArguments(dataDirectory)),
    WAIT_FOR_END_OF_INPUT,
  ];
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), "hourtide-"));
  const logPath = path.join(getBuildDirectory(portBase), "emulators.log");
  const log = await open(logPath, "w");
  const child = spawn("firebase", cliArguments, {
    cwd: getBuildDirectory(portBase),
    env: {
      ...process.env,
      // Stacks would otherwise share one hub locator file, and export each other's data.
      TMPDIR: temporaryDirectory,
      JAVA_TOOL_OPTIONS: `-Xmx${heapMegabytes}m`,
      METADATA_SERVER_DETECTION: "none",
      FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: "true",
      FUNCTIONS_DISCOVERY_TIMEOUT: "120",
      NO_UPDATE_NOTIFIER: "true",
    },
    stdio: ["pipe", log.fd, log.fd],
    // Keeps the terminal's Ctrl-C away. A second SIGINT makes the CLI skip the export and leak Java.
    detached: true,
  });
  const exited = once(child, "exit").then(async () => {
    await log.close();
    await rm(temporaryDirectory, { recursive: true, force: true });
  });

  function stopEmulators(): Promise<void> {
    child.stdin?.end();
    return exited;
  }

  async function runUntil(condition: Promise<void>): Promise<void> {
    const hasExited = await Promise.race([condition.then(() => false), exited.then(() => true)]);
    if (hasExited) throw new Error(`The Firebase emulators exited. See ${logPath}.`);
  }

  async function waitForOutput(pattern: RegExp, byteOffset: number): Promise<void> {
    const deadline = Date.now() + OUTPUT_TIMEOUT_MILLISECONDS;
    while (Date.now() < deadline) {
      const output = (await readFile(logPath)).toString("utf8", byteOffset);
      const [failure] = FAILURE_PATTERN.exec(output) ?? [];
      if (failure) throw new Error(`${failure}\nSee ${logPath}.`);
      if (pattern.test(output)) return;
      await runUntil(setTimeout(POLL_INTERVAL_MILLISECONDS));
    }
    throw new Error(`Timed out waiting for the Firebase CLI to print ${pattern}. See ${logPath}.`);
  }

  try {
    await waitForOutput(READY_PATTERN, 0);
  } catch (error) {
    await stopEmulators();
    throw error;
  }

  return {
    logPath,
    stop: stopEmulators,
    runUntil,
    waitForOutputOf: async (action, pattern) => {
      const { size } = await stat(logPath);
      await action();
      await waitForOutput(pattern, size);
    },
  };
}
