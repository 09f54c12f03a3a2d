import { readdirSync } from "node:fs";
import path from "node:path";
import { resolveFromRoot } from "../scripts/paths";
import { API_KEY, DEV_PORT_BASE, getStackPorts, LOOPBACK_HOST, PROJECT_ID } from "./addresses";
import { COMPANY_PROFILES } from "./demo/buildDemoData";
import logins from "./logins.json" with { type: "json" };

const STAND_IN_DIRECTORIES = ["dev", "dev/functions", "dev/office", "dev/phone"];
const MULTIWORD_MODULE_PATTERN = /[a-z][A-Z]\w*\.tsx?$/;

/** Modules are named after their main export, and Metro keeps export names when it minifies. */
function listStandInNames(): string[] {
  return STAND_IN_DIRECTORIES.flatMap((directory) => readdirSync(resolveFromRoot(directory)))
    .filter((fileName) => MULTIWORD_MODULE_PATTERN.test(fileName))
    .map((fileName) => path.parse(fileName).name);
}

const DEV_MARKERS = new Set([
  ...logins.flatMap(({ email, password }) => [email, password]),
  ...COMPANY_PROFILES.flatMap(({ name, people }) => [
    name,
    ...people.flatMap(({ displayName, email }) => [displayName, email]),
  ]),
  ...listStandInNames(),
  // esbuild starts each inlined module with a comment that holds its path.
  "// dev/",
  "// test/",
  PROJECT_ID,
  API_KEY,
  "HOURTIDE_MAILBOX_URL",
  "FIREBASE_AUTH_EMULATOR_HOST",
  "VITE_FIRESTORE_PORT",
  ...Object.values(getStackPorts(DEV_PORT_BASE)).flatMap((port) => [
    `${LOOPBACK_HOST}:${port}`,
    `localhost:${port}`,
  ]),
]);

/** Returns the test logins, demo data, stand-ins and emulator addresses that `content` names. */
export function findDevMarkers(content: string): string[] {
  return [...DEV_MARKERS].filter((marker) => content.includes(marker));
}
