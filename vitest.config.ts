import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    maxWorkers: 2,
    testTimeout: 120_000,
    hookTimeout: 120_000,
    teardownTimeout: 60_000,
    expect: { poll: { timeout: 30_000 } },
    projects: [
      {
        extends: true,
        test: {
          name: "unit",
          include: [
            "{backend,dev,packages,scripts,web}/**/*.test.{ts,tsx}",
            "test/production/**/*.test.ts",
          ],
        },
      },
      {
        extends: true,
        test: {
          name: "emulator",
          include: ["test/{functions,rules}/**/*.test.ts"],
          globalSetup: "test/support/vitestGlobalSetup.ts",
          // The emulator sometimes ends a commit with an error that the Admin SDK
          // does not retry. A callable reports it as an unexpected error.
          retry: {
            count: 2,
            condition:
              /Transaction is invalid or closed|call already cancelled|Something went wrong/,
          },
        },
      },
      {
        extends: true,
        test: {
          name: "sync",
          include: ["test/{sync,stored-data}/**/*.test.ts"],
          globalSetup: "test/support/vitestGlobalSetup.ts",
          // These tests cut their listeners' streams, which can fail another test's write on the
          // emulator. So they run last, one file at a time.
          sequence: { groupOrder: 1 },
          maxWorkers: 1,
          // Under load, a gRPC stream to the emulator occasionally closes and a download times out.
          retry: 2,
        },
      },
    ],
  },
});
