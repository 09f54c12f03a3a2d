// Usage: runTestStack.ts [shell command]
// Runs the command against one test stack. Without a command, keeps the stack up until Ctrl-C.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { runCommand } from "./stack/runCommand";
import { readTestPortBase } from "./stack/settings";
import { acquireTestStack, startTestStack } from "./stack/testStack";

async function runWithStack(shellCommand: string, portBase: number): Promise<void> {
  const stack = await acquireTestStack(portBase);
  const child = spawn(shellCommand, { shell: true, stdio: "inherit" });
  await once(child, "exit").finally(stack.stop);
  process.exitCode = child.exitCode ?? 1;
}

async function keepStackRunning(portBase: number, interrupted: Promise<void>): Promise<void> {
  const stack = await startTestStack(portBase);
  console.log(`The test stack is ready on port base ${portBase} (process ${process.pid}).`);
  console.log(`Function logs are in ${stack.logPath}. Press Ctrl-C to stop.`);
  await stack.runUntil(interrupted).finally(stack.stop);
}

await runCommand((interrupted) => {
  const shellCommand = process.argv[2];
  const portBase = readTestPortBase();
  return shellCommand
    ? runWithStack(shellCommand, portBase)
    : keepStackRunning(portBase, interrupted);
});
