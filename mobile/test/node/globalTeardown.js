module.exports = () => globalThis.testStack.stop();
