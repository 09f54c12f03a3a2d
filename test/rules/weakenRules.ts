// Replaces each condition of the rules with `true` in turn, and expects a rules test to fail.
import { Writable } from "node:stream";
import { startVitest } from "vitest/node";
import { acquireTestStack } from "../../dev/stack/testStack";
import { portBase } from "../support/environment";
import { rules } from "./rulesEnvironment";
import { weakenConditions } from "./weakenConditions";

/** Returns the name of the first test that fails, or null if all pass. */
async function findFailingTest(rulesUnderTest: string) {
  const options = {
    config: false,
    include: ["test/rules/*.test.ts"],
    // A different look-up count does not show that a test guards the condition.
    exclude: ["test/rules/lookupLimits.test.ts"],
    env: { HOURTIDE_RULES: rulesUnderTest },
    watch: false,
    bail: 1,
    maxWorkers: 1,
    testTimeout: 0,
    hookTimeout: 0,
  };
  const stdout = new Writable({ write: (_chunk, _encoding, done) => done() });
  const vitest = await startVitest("test", [], options, {}, { stdout, stderr: stdout });
  const modules = vitest.state.getTestModules();
  const [failedTest] = modules.flatMap((module) => [...module.children.allTests("failed")]);
  const [setupError] = modules.flatMap((module) => module.errors());
  if (setupError) throw new Error(`The rules tests could not start: ${setupError.message}`);
  return failedTest?.fullName ?? null;
}

const stack = await acquireTestStack(portBase);
try {
  const baselineFailure = await findFailingTest(rules);
  if (baselineFailure) throw new Error(`"${baselineFailure}" fails with the unchanged rules.`);

  const versions = weakenConditions(rules);
  let detectedCount = 0;
  for (const version of versions) {
    const testName = await findFailingTest(version.rules);
    if (testName) detectedCount += 1;
    console.log(
      `Line ${version.lineNumber}: ${version.condition}\n  ${testName ?? "NO TEST FAILS"}`,
    );
  }
  console.log(`A test fails for ${detectedCount} of ${versions.length} weakened conditions.`);
  process.exitCode = detectedCount === versions.length ? 0 : 1;
} finally {
  await stack.stop();
}
