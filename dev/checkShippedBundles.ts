import { readdir, readFile } from "node:fs/promises";
import path from "node:path";
import { resolveFromRoot } from "../scripts/paths";
import { findDevMarkers } from "./findDevMarkers";

const OUTPUT_DIRECTORIES = ["backend/dist", "web/dist", "mobile/dist"];

async function listFilePaths(directory: string): Promise<string[]> {
  const entries = await readdir(resolveFromRoot(directory), {
    recursive: true,
    withFileTypes: true,
  });
  const files = entries.filter((entry) => entry.isFile());
  if (files.length === 0) throw new Error(`${directory} is empty. Run npm run build first.`);
  return files.map(({ parentPath, name }) => path.join(parentPath, name));
}

const filePaths = (await Promise.all(OUTPUT_DIRECTORIES.map(listFilePaths))).flat();
const findings: string[] = [];
for (const filePath of filePaths) {
  const markers = findDevMarkers(await readFile(filePath, "utf8"));
  findings.push(...markers.map((marker) => `${filePath} contains "${marker}".`));
}

if (findings.length > 0) {
  console.error(findings.join("\n"));
  process.exitCode = 1;
} else {
  console.log(`Checked ${filePaths.length} production files. None contains anything from dev/.`);
}
