import { getLoopbackUrl, getStackPorts } from "../addresses";
import { checkPrerequisites } from "./checkPrerequisites";
import {
  listEmulatorSources,
  writeEmulatorConfiguration,
  type EmulatorSource,
} from "./emulatorSources";
import { spawnEmulators, type EmulatorOptions, type Emulators } from "./spawnEmulators";
import { startMailbox } from "./startMailbox";

export interface Stack extends Pick<Emulators, "logPath" | "runUntil" | "stop"> {
  /** Rebuilds the functions and rules, and waits until the emulators serve what changed. */
  reload: () => Promise<void>;
}

/** Starts the Auth, Firestore and Functions emulators and the mailbox. */
export async function startStack(options: EmulatorOptions): Promise<Stack> {
  const ports = getStackPorts(options.portBase);
  await checkPrerequisites(ports);
  await writeEmulatorConfiguration(options.portBase);

  const installedVersions = new Map<EmulatorSource, string | null>();
  for (const source of listEmulatorSources(options.portBase)) {
    installedVersions.set(source, await source.build());
    await source.install();
  }

  const emulators = await spawnEmulators(options);
  const mailbox = await startMailbox(ports.mailbox, getLoopbackUrl(ports.office));

  async function reloadChangedSources(): Promise<void> {
    for (const [source, installedVersion] of installedVersions) {
      const version = await source.build();
      if (version === installedVersion) continue;
      // Stays null if the emulator rejects this version, so that the next reload installs again.
      installedVersions.set(source, null);
      await emulators.waitForOutputOf(async () => {
        await source.install();
        await source.requestReload?.();
      }, source.reloadedPattern);
      installedVersions.set(source, version);
    }
  }

  let lastReload = Promise.resolve();
  return {
    logPath: emulators.logPath,
    runUntil: emulators.runUntil,
    stop: async () => {
      await Promise.all([emulators.stop(), mailbox.stop()]);
    },
    reload: () => {
      lastReload = lastReload.then(reloadChangedSources, reloadChangedSources);
      return lastReload;
    },
  };
}
