import { execFile } from "node:child_process";
import { mkdir } from "node:fs/promises";
import path from "node:path";
import { promisify } from "node:util";
import { createServer, preview } from "vite";
import { resolveFromRoot } from "../../scripts/paths";
import { getStackPorts, LOOPBACK_HOST, type AppName, type EmulatorPorts } from "../addresses";
import { getBuildDirectory } from "./settings";
import type { Service } from "./startHttpServer";

export const APP_NAMES: AppName[] = ["phone", "office"];

function getViteEnvironment(ports: EmulatorPorts): Record<string, string> {
  return {
    VITE_AUTH_PORT: String(ports.auth),
    VITE_FIRESTORE_PORT: String(ports.firestore),
    VITE_FUNCTIONS_PORT: String(ports.functions),
  };
}

/** Serves the app from source, with hot reloading, until the process exits. */
export async function serveAppSource(appName: AppName, portBase: number): Promise<void> {
  const ports = getStackPorts(portBase);
  Object.assign(process.env, getViteEnvironment(ports));
  const server = await createServer({
    root: resolveFromRoot("dev", appName),
    cacheDir: resolveFromRoot("node_modules/.vite", `${appName}-${portBase}`),
    server: { host: LOOPBACK_HOST, port: ports[appName], strictPort: true },
    clearScreen: false,
    logLevel: "warn",
  });
  await server.listen();
}

/** Makes a production-mode build of the app's dev entry, bound to `ports`. */
export async function buildApp(
  appName: AppName,
  ports: EmulatorPorts,
  outputDirectory: string,
  viteArguments: string[] = [],
): Promise<void> {
  // Runs in a child process, because Vite takes its mode from NODE_ENV, which test runners set.
  await promisify(execFile)(
    resolveFromRoot("node_modules/.bin/vite"),
    ["build", `--outDir=${outputDirectory}`, "--emptyOutDir", "--logLevel=error", ...viteArguments],
    {
      cwd: resolveFromRoot("dev", appName),
      env: { ...process.env, ...getViteEnvironment(ports), NODE_ENV: "production" },
    },
  );
}

/** Serves a build of the app. The first request makes the build, so an unused app costs nothing. */
export async function serveAppBuild(appName: AppName, portBase: number): Promise<Service> {
  const ports = getStackPorts(portBase);
  const outputDirectory = path.join(getBuildDirectory(portBase), appName);
  await mkdir(outputDirectory, { recursive: true });
  let build: Promise<void> | undefined;
  const server = await preview({
    configFile: false,
    build: { outDir: outputDirectory },
    preview: { host: LOOPBACK_HOST, port: ports[appName], strictPort: true },
    plugins: [
      {
        name: "build-on-first-request",
        configurePreviewServer: ({ middlewares }) => {
          middlewares.use((_, response, next) => {
            build ??= buildApp(appName, ports, outputDirectory);
            build.then(next, (error: unknown) => response.writeHead(500).end(String(error)));
          });
        },
      },
    ],
  });
  return { stop: () => server.close() };
}
