// Replaces each condition of the rules with `true` in turn, and expects a rules test to fail.
import { createVitest } from "vitest/node";
import { readRules } from "../../dev/stack/readRules";
import { acquireTestStack } from "../../dev/stack/testStack";
import { portBase } from "../support/environment";
import { weakenConditions } from "./weakenConditions";

const stack = await acquireTestStack(portBase);
const vitest = await createVitest("test", {
  config: false,
  include: ["test/rules/*.test.ts"],
  // Neither shows that a test guards a condition.
  exclude: ["**/lookupLimits.test.ts", "**/weakenConditions.test.ts"],
  reporters: [{}],
  watch: false,
  bail: 1,
  testTimeout: 0,
  hookTimeout: 0,
});

/** Neighbouring conditions tend to fail the same file, so the last file that failed comes first. */
let testFiles = await vitest.globTestSpecifications();
const accessTableFiles = testFiles.filter(({ moduleId }) => moduleId.endsWith("access.test.ts"));

/** Returns the name of the first test that fails with `rules`, or null if all pass. */
async function findFailingTest(rules: string, files = testFiles, testNamePattern = "") {
  vitest.provide("rules", rules);
  vitest.setGlobalTestNamePattern(testNamePattern);
  for (const testFile of files) {
    const { testModules } = await vitest.runTestSpecifications([testFile]);
    const testModule = testModules.find(({ moduleId }) => moduleId === testFile.moduleId);
    const [setupError] = testModule.errors();
    if (setupError) throw new Error(`${testFile.moduleId} could not start: ${setupError.message}`);
    const [failedTest] = testModule.children.allTests("failed");
    if (failedTest) {
      testFiles = [...new Set([testFile, ...testFiles])];
      return failedTest.fullName;
    }
  }
  return null;
}

try {
  const baselineFailure = await findFailingTest(await readRules());
  if (baselineFailure) throw new Error(`"${baselineFailure}" fails with the unchanged rules.`);

  const versions = weakenConditions(await readRules());
  let detectedCount = 0;
  for (const { lineNumber, condition, collectionName, rules } of versions) {
    // The collection's own row of the access table is the quickest way to a failure.
    const rowFailure =
      collectionName && (await findFailingTest(rules, accessTableFiles, collectionName));
    const testName = rowFailure ?? (await findFailingTest(rules));
    if (testName) detectedCount += 1;
    console.log(`Line ${lineNumber}: ${condition}\n  ${testName ?? "NO TEST FAILS"}`);
  }
  console.log(`A test fails for ${detectedCount} of ${versions.length} weakened conditions.`);
  process.exitCode = detectedCount === versions.length ? 0 : 1;
} finally {
  await Promise.all([vitest.close(), stack.stop()]);
}
