const { importFromRoot } = require("./importFromRoot");

module.exports = async function setUpStack() {
  const { acquireTestStack } = await importFromRoot("dev/stack/testStack.ts");
  const { portBase, TEST_TIME_ZONE } = await importFromRoot("test/support/environment.ts");
  process.env.TZ = TEST_TIME_ZONE;
  globalThis.testStack = await acquireTestStack(portBase);
};
