import { watch } from "node:fs";
import { extendPeriods } from "../backend/src/periods/extendPeriods";
import { forEachCompany } from "../backend/src/platform/forEachCompany";
import { resolveFromRoot } from "../scripts/paths";
import { DEV_PORT_BASE, getLoopbackUrl, getStackPorts, type StackPorts } from "./addresses";
import { seedDemoData } from "./demo/seedDemoData";
import logins from "./logins.json" with { type: "json" };
import { APP_NAMES, serveAppSource } from "./stack/apps";
import { connectAdminToEmulators } from "./stack/connectAdminToEmulators";
import { runCommand } from "./stack/runCommand";
import { readPortBase } from "./stack/settings";
import { startStack, type Stack } from "./stack/startStack";

const FUNCTION_SOURCE_DIRECTORIES = ["backend", "packages/domain/src", "dev/functions"];

async function prepareData(ports: StackPorts): Promise<void> {
  const admin = connectAdminToEmulators(ports);
  const companies = await admin.firestore.collection("companies").limit(1).get();
  if (companies.empty) {
    console.log("Seeding the demo data…");
    await seedDemoData(admin);
  }
  // The emulator does not run scheduled functions.
  await forEachCompany((company) => extendPeriods(company.id, Date));
}

function reloadOnChange(stack: Stack): void {
  for (const directory of FUNCTION_SOURCE_DIRECTORIES) {
    watch(resolveFromRoot(directory), { recursive: true }, () => {
      stack.reload().catch((error: unknown) => console.error(String(error)));
    });
  }
}

function printInstructions(ports: StackPorts, logPath: string, dataDirectory: string): void {
  console.log(`
Hourtide is running.

  Phone app    ${getLoopbackUrl(ports.phone)}
  Back office  ${getLoopbackUrl(ports.office)}
  Mailbox      ${getLoopbackUrl(ports.mailbox)}
`);
  for (const { email, password, about } of logins) {
    console.log(`  ${email.padEnd(30)}${password.padEnd(17)}${about}`);
  }
  console.log(`
Function logs: ${logPath}
Ctrl-C stops everything and saves the data. For new demo data, then delete ${dataDirectory}.
`);
}

await runCommand(async (interrupted) => {
  const portBase = readPortBase("HOURTIDE_DEV_PORT_BASE", DEV_PORT_BASE);
  const ports = getStackPorts(portBase);
  const dataDirectory = resolveFromRoot("dev/.data", String(portBase));

  console.log("Starting the Firebase emulators…");
  const stack = await startStack({ portBase, dataDirectory });
  try {
    await prepareData(ports);
    await Promise.all(APP_NAMES.map((appName) => serveAppSource(appName, portBase)));
    reloadOnChange(stack);
    printInstructions(ports, stack.logPath, dataDirectory);
    await stack.runUntil(interrupted);
  } finally {
    console.log("\nStopping the emulators…");
    await stack.stop();
  }
});
