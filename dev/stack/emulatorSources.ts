import { cp, mkdir, readFile, rename, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { bundleFunctions } from "../../scripts/bundleFunctions";
import { resolveFromRoot } from "../../scripts/paths";
import { getLoopbackUrl, getStackPorts, LOOPBACK_HOST } from "../addresses";
import { readRules } from "./readRules";
import { getBuildDirectory } from "./settings";

/** An input that an emulator reads from the build directory. */
export interface EmulatorSource {
  /** Returns text that differs whenever the source does. */
  build: () => Promise<string>;
  /** Puts the last build where the emulator reads it. */
  install: () => Promise<void>;
  /** Needed where the emulator does not notice an install by itself. */
  requestReload?: () => Promise<void>;
  /** Matches the line that the Firebase CLI prints after reloading this source. */
  reloadedPattern: RegExp;
}

export function listEmulatorSources(portBase: number): EmulatorSource[] {
  const buildDirectory = getBuildDirectory(portBase);
  const bundleDirectory = path.join(buildDirectory, "functions-bundle");
  const stagedRulesPath = path.join(buildDirectory, "staged.rules");
  return [
    {
      // The Firebase CLI refuses a rules file outside the directory of its firebase.json.
      build: async () => {
        const rules = await readRules();
        await writeFile(stagedRulesPath, rules);
        return rules;
      },
      // A rename is atomic, so the CLI's file watcher never reads a truncated file.
      install: () => rename(stagedRulesPath, path.join(buildDirectory, "firestore.rules")),
      reloadedPattern: /Rules updated/,
    },
    {
      // Chunk names are content hashes, so index.js changes with any chunk.
      build: async () => {
        await bundleFunctions(resolveFromRoot("dev/functions/index.ts"), bundleDirectory);
        return readFile(path.join(bundleDirectory, "index.js"), "utf8");
      },
      install: () =>
        cp(bundleDirectory, path.join(buildDirectory, "functions"), { recursive: true }),
      // The CLI's file watcher ignores dot directories. This hub request reloads all functions.
      requestReload: async () => {
        const hubUrl = getLoopbackUrl(getStackPorts(portBase).hub);
        await fetch(`${hubUrl}/functions/enableBackgroundTriggers`, { method: "PUT" });
      },
      reloadedPattern: /Loaded functions definitions/,
    },
  ];
}

/** Empties the build directory and writes firebase.json and the functions' environment. */
export async function writeEmulatorConfiguration(portBase: number): Promise<void> {
  const ports = getStackPorts(portBase);
  const host = LOOPBACK_HOST;
  const configuration = {
    firestore: { rules: "firestore.rules" },
    functions: { source: "functions" },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
      functions: { host, port: ports.functions },
      hub: { host, port: ports.hub },
      logging: { host, port: ports.logging },
      eventarc: { host, port: ports.eventarc },
      tasks: { host, port: ports.tasks },
      ui: { enabled: false },
      // Each rules test file uses a project of its own.
      singleProjectMode: false,
    },
  };
  const environment = [
    `HOURTIDE_BACK_OFFICE_URL=${getLoopbackUrl(ports.office)}`,
    `HOURTIDE_MAILBOX_URL=${getLoopbackUrl(ports.mailbox)}`,
  ];

  const buildDirectory = getBuildDirectory(portBase);
  await rm(buildDirectory, { recursive: true, force: true });
  await mkdir(path.join(buildDirectory, "functions"), { recursive: true });
  await writeFile(
    path.join(buildDirectory, "firebase.json"),
    JSON.stringify(configuration, null, 2),
  );
  await writeFile(path.join(buildDirectory, "functions/.env"), environment.join("\n"));
}
