import { build } from "esbuild";
import { expect, test } from "vitest";
import { ROOT_DIRECTORY } from "../scripts/paths";
import { findDevMarkers } from "./findDevMarkers";

async function bundleMinified(entryPath: string) {
  const { outputFiles } = await build({
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: [entryPath],
    bundle: true,
    format: "esm",
    minify: true,
    packages: "external",
    write: false,
  });
  return outputFiles[0].text;
}

test.each([
  ["test logins", "dev/logins.json"],
  ["demo data", "dev/demo/kestrelSurveying.ts"],
  ["the mail stand-in", "dev/functions/index.ts"],
  ["the push stand-in", "dev/phone/createLocalPushGateway.ts"],
  ["an emulator connection", "dev/connectToEmulators.ts"],
])("finds %s in a minified bundle", async (_, entryPath) => {
  expect(findDevMarkers(await bundleMinified(entryPath))).not.toEqual([]);
});

test("finds nothing in the functions' production entry", async () => {
  expect(findDevMarkers(await bundleMinified("backend/index.ts"))).toEqual([]);
});
