import path from "node:path";
import { fileURLToPath } from "node:url";

export const ROOT_DIRECTORY = fileURLToPath(new URL("..", import.meta.url));

export function resolveFromRoot(...segments: string[]): string {
  return path.resolve(ROOT_DIRECTORY, ...segments);
}
