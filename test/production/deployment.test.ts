import { operationsByCallable } from "@hourtide/domain";
import { execFileSync } from "node:child_process";
import { readFile } from "node:fs/promises";
import path from "node:path";
import { beforeAll, expect, test } from "vitest";
import { bundleFunctions } from "../../scripts/bundleFunctions";
import { resolveFromRoot } from "../../scripts/paths";

let manifest;

// `firebase deploy` discovers functions with this command, before any parameter has a value.
beforeAll(async () => {
  const sourceDirectory = resolveFromRoot(".build/discovery");
  const manifestPath = path.join(sourceDirectory, "manifest.json");
  await bundleFunctions(resolveFromRoot("backend/index.ts"), sourceDirectory);
  execFileSync(resolveFromRoot("node_modules/.bin/firebase-functions"), {
    cwd: sourceDirectory,
    env: {
      PATH: process.env.PATH,
      METADATA_SERVER_DETECTION: "none",
      FUNCTIONS_MANIFEST_OUTPUT_PATH: manifestPath,
    },
  });
  manifest = JSON.parse(await readFile(manifestPath, "utf8"));
});

function listFunctionNames(predicate) {
  return Object.keys(manifest.endpoints)
    .filter((name) => predicate(manifest.endpoints[name]))
    .sort();
}

test("the production entry exports every callable that the apps call", () => {
  expect(listFunctionNames(({ callableTrigger }) => callableTrigger)).toEqual(
    Object.keys(operationsByCallable).sort(),
  );
});

test("every function runs in the operator's region", () => {
  expect(listFunctionNames(({ region }) => region !== "{{ params.REGION }}")).toEqual([]);
});

test("only the functions that send mail get the SMTP secret", () => {
  expect(listFunctionNames(({ secretEnvironmentVariables }) => secretEnvironmentVariables)).toEqual(
    ["auth", "setup"],
  );
});
