import { build } from "esbuild";
import { mkdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { z } from "zod";
import { resolveFromRoot, ROOT_DIRECTORY } from "./paths";

const manifestSchema = z.object({ dependencies: z.record(z.string(), z.string()) });

/** Cloud Functions installs these at deployment. Every other import is inlined. */
const EXTERNAL_PACKAGES = ["firebase-admin", "firebase-functions", "nodemailer"];

/** Inlined CommonJS packages call `require` for Node's built-in modules, which ESM lacks. */
const REQUIRE_BANNER = [
  'import { createRequire as createBundleRequire } from "node:module";',
  "const require = createBundleRequire(import.meta.url);",
].join("\n");

async function writeManifest(outputDirectory: string): Promise<void> {
  const backendManifest = await readFile(resolveFromRoot("backend/package.json"), "utf8");
  const { dependencies } = manifestSchema.parse(JSON.parse(backendManifest));
  const manifest = {
    name: "hourtide-functions",
    private: true,
    type: "module",
    main: "index.js",
    engines: { node: "22" },
    dependencies: Object.fromEntries(EXTERNAL_PACKAGES.map((name) => [name, dependencies[name]])),
  };
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, "package.json"), JSON.stringify(manifest, null, 2));
}

/**
 * Writes a Cloud Functions source directory for `entryPath`. Each dynamic import becomes its own
 * chunk, so a cold start loads only the callable that it serves.
 */
export async function bundleFunctions(entryPath: string, outputDirectory: string): Promise<void> {
  await writeManifest(outputDirectory);
  await build({
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: { index: entryPath },
    outdir: outputDirectory,
    bundle: true,
    splitting: true,
    format: "esm",
    platform: "node",
    target: "node20",
    external: EXTERNAL_PACKAGES,
    banner: { js: REQUIRE_BANNER },
    logLevel: "silent",
  });
}
