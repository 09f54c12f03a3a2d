import { existsSync } from "node:fs";
import { mkdir } from "node:fs/promises";
import path from "node:path";
import { getLoopbackUrl, getStackPorts, PROJECT_ID } from "../addresses";
import { checkPrerequisites } from "./checkPrerequisites";
import {
  listEmulatorSources,
  writeEmulatorConfiguration,
  type EmulatorSource,
} from "./emulatorSources";
import { getBuildDirectory } from "./settings";
import { spawnFirebaseCli, type FirebaseCli } from "./spawnFirebaseCli";
import type { Service } from "./startHttpServer";
import { startMailbox } from "./startMailbox";

const DEFAULT_HEAP_MEGABYTES = 1024;

export interface StackOptions {
  portBase: number;
  /** Data is imported from here at start and exported at stop. Without it, data is discarded. */
  dataDirectory?: string;
  /** The maximum heap of the Firestore emulator, which holds all documents in memory. */
  heapMegabytes?: number;
}

export interface Stack extends Service {
  /** Resolves when the emulators have ended, for any reason. */
  exited: Promise<void>;
  /** Rebuilds the functions and rules, and waits until the emulators serve what changed. */
  reload: () => Promise<void>;
}

async function spawnEmulators({
  portBase,
  dataDirectory,
  heapMegabytes = DEFAULT_HEAP_MEGABYTES,
}: StackOptions): Promise<FirebaseCli> {
  const cliArguments = [
    "emulators:start",
    "--only=auth,firestore,functions",
    `--project=${PROJECT_ID}`,
  ];
  if (dataDirectory) {
    await mkdir(path.dirname(dataDirectory), { recursive: true });
    cliArguments.push(`--export-on-exit=${dataDirectory}`);
    if (existsSync(dataDirectory)) cliArguments.push(`--import=${dataDirectory}`);
  }
  return spawnFirebaseCli(cliArguments, getBuildDirectory(portBase), {
    JAVA_TOOL_OPTIONS: `-Xmx${heapMegabytes}m`,
    METADATA_SERVER_DETECTION: "none",
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: "true",
    FUNCTIONS_DISCOVERY_TIMEOUT: "120",
    NO_UPDATE_NOTIFIER: "true",
  });
}

/** Starts the Auth, Firestore and Functions emulators and the mailbox. */
export async function startStack(options: StackOptions): Promise<Stack> {
  const ports = getStackPorts(options.portBase);
  await checkPrerequisites(ports);
  await writeEmulatorConfiguration(options.portBase);

  const installedVersions = new Map<EmulatorSource, string | null>();
  for (const source of listEmulatorSources(options.portBase)) {
    installedVersions.set(source, await source.build());
    await source.install();
  }

  const mailbox = await startMailbox(ports.mailbox, getLoopbackUrl(ports.office));
  const emulators = await spawnEmulators(options);

  async function stop(): Promise<void> {
    await Promise.all([emulators.stop(), mailbox.stop()]);
  }

  async function reloadChangedSources(): Promise<void> {
    for (const [source, installedVersion] of installedVersions) {
      const version = await source.build();
      if (version === installedVersion) continue;
      // Stays null if the emulator rejects this version, so that the next reload installs again.
      installedVersions.set(source, null);
      await Promise.all([emulators.waitForOutput(source.reloadedPattern), source.install()]);
      installedVersions.set(source, version);
    }
  }

  try {
    await emulators.waitForOutput(/All emulators ready/);
  } catch (error) {
    await stop();
    throw error;
  }

  let lastReload = Promise.resolve();
  return {
    exited: emulators.exited,
    stop,
    reload: () => {
      lastReload = lastReload.then(reloadChangedSources, reloadChangedSources);
      return lastReload;
    },
  };
}
