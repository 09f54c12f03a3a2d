import { getLoopbackUrl, getStackPorts } from "../addresses";
import { startHttpServer, type Service } from "./startHttpServer";
import { startStack, type Stack } from "./startStack";

/** Starts a stack without data that `acquireTestStack` can reuse from another process. */
export async function startTestStack(portBase: number): Promise<Stack> {
  const stack = await startStack({ portBase });
  const control = await startHttpServer(getStackPorts(portBase).control, async (_, response) => {
    await stack.reload();
    response.writeHead(204).end();
  });
  return {
    ...stack,
    stop: async () => {
      await Promise.all([control.stop(), stack.stop()]);
    },
  };
}

/**
 * Reuses the test stack on `portBase` with its functions and rules brought up to date, or starts
 * one. The returned `stop` leaves a reused stack running.
 */
export async function acquireTestStack(portBase: number): Promise<Service> {
  const reloadUrl = getLoopbackUrl(getStackPorts(portBase).control);
  const response = await fetch(reloadUrl, { method: "POST" }).catch(() => null);
  if (!response) return startTestStack(portBase);
  if (!response.ok) throw new Error(`The test stack could not reload. ${await response.text()}`);
  return { stop: () => Promise.resolve() };
}
