import { z } from "zod";
import { resolveFromRoot } from "../../scripts/paths";

const DEFAULT_TEST_PORT_BASE = 15173;

const portBaseSchema = z.coerce.number().int().min(1024).max(65_000);

export function readPortBase(variableName: string, defaultPortBase: number): number {
  const portBase = portBaseSchema.safeParse(process.env[variableName] ?? defaultPortBase);
  if (!portBase.success) throw new Error(`${variableName} must be an integer from 1024 to 65000.`);
  return portBase.data;
}

export function readTestPortBase(): number {
  return readPortBase("HOURTIDE_PORT_BASE", DEFAULT_TEST_PORT_BASE);
}

/** Holds one stack's generated configuration, bundles and logs. */
export function getBuildDirectory(portBase: number): string {
  return resolveFromRoot(".build", String(portBase));
}
