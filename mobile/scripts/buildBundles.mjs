import { execFileSync } from "node:child_process";
import { mkdirSync, statSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";

const OUTPUT_DIRECTORY = "dist";
const MAX_BUNDLE_BYTES = 5_000_000;

/** The Hermes compiler of each Linux and macOS host for which React Native publishes one. */
const HERMES_BINARIES = {
  "linux-x64": "linux64-bin/hermesc",
  "darwin-x64": "osx-bin/hermesc",
  "darwin-arm64": "osx-bin/hermesc",
};

const require = createRequire(import.meta.url);

function writeBundle(platform, bundlePath) {
  const options = [
    `--platform=${platform}`,
    `--bundle-output=${bundlePath}`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, `${platform}-assets`)}`,
    // Metro's cache key omits the Babel configuration and the settings that Babel inlines.
    "--reset-cache",
  ];
  execFileSync(
    "react-native",
    ["bundle", "--entry-file=index.js", "--dev=false", "--minify=true", ...options],
    { stdio: "inherit" },
  );
}

function checkBundleSize(bundlePath) {
  const { size } = statSync(bundlePath);
  if (size > MAX_BUNDLE_BYTES) {
    throw new Error(`${bundlePath} has ${size} bytes; the limit is ${MAX_BUNDLE_BYTES}.`);
  }
  console.log(`${bundlePath}: ${(size / 1_000_000).toFixed(2)} MB`);
}

function compileBytecode(bundlePath, bytecodePath) {
  const host = `${process.platform}-${process.arch}`;
  if (!(host in HERMES_BINARIES)) {
    console.warn(`Skipped ${bytecodePath}: there is no Hermes compiler for ${host}.`);
    return;
  }
  const compilerPath = require.resolve(`hermes-compiler/hermesc/${HERMES_BINARIES[host]}`);
  execFileSync(compilerPath, ["-O", "-w", "-emit-binary", "-out", bytecodePath, bundlePath], {
    stdio: "inherit",
  });
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ["android", "ios"]) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  writeBundle(platform, bundlePath);
  checkBundleSize(bundlePath);
  compileBytecode(bundlePath, path.join(OUTPUT_DIRECTORY, `${platform}.hbc`));
}
