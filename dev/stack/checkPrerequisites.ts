import { once } from "node:events";
import { createServer } from "node:net";
import which from "which";
import { LOOPBACK_HOST, type StackPorts } from "../addresses";

const REQUIRED_COMMANDS = {
  java: "Install Java 21 or later. The Firestore emulator runs on it.",
  firebase: "Install the Firebase CLI with `npm install --global firebase-tools`.",
};

async function checkPortIsFree(serviceName: string, port: number): Promise<void> {
  const server = createServer();
  try {
    await once(server.listen(port, LOOPBACK_HOST), "listening");
  } catch (cause) {
    throw new Error(
      `Port ${port} (${serviceName}) is in use. Stop the process that holds it, or choose other ` +
        "ports with HOURTIDE_DEV_PORT_BASE (npm run dev) or HOURTIDE_PORT_BASE (tests).",
      { cause },
    );
  }
  await once(server.close(), "close");
}

/** @throws Error that names the missing command or the port in use. */
export async function checkPrerequisites(ports: StackPorts): Promise<void> {
  for (const [command, advice] of Object.entries(REQUIRED_COMMANDS)) {
    const commandPath = await which(command, { nothrow: true });
    if (!commandPath) throw new Error(`The \`${command}\` command is not on PATH. ${advice}`);
  }
  for (const [serviceName, port] of Object.entries(ports)) await checkPortIsFree(serviceName, port);
}
