import { rm } from "node:fs/promises";
import { bundleFunctions } from "./bundleFunctions";
import { resolveFromRoot } from "./paths";

const outputDirectory = resolveFromRoot("backend/dist");
await rm(outputDirectory, { recursive: true, force: true });
await bundleFunctions(resolveFromRoot("backend/index.ts"), outputDirectory);
console.log(`Bundled the functions into ${outputDirectory}.`);
