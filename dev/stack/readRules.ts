import { readFile } from "node:fs/promises";
import { resolveFromRoot } from "../../scripts/paths";

export function readRules(): Promise<string> {
  return readFile(resolveFromRoot("backend/firestore.rules"), "utf8");
}
