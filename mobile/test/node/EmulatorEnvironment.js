const http = require("node:http");
const { testEnvironment } = require("@react-native/jest-preset");
const { XMLHttpRequest } = require("xmlhttprequest");
const { importFromRoot } = require("./importFromRoot");

// Babel can block the process for so long that the emulators close its idle sockets unnoticed.
http.globalAgent = new http.Agent({ keepAlive: false });

/** React Native's environment, connected to the Firebase emulators. */
module.exports = class EmulatorEnvironment extends require(testEnvironment) {
  timeouts = [];

  async setup() {
    await super.setup();
    // Firestore's React Native build streams over XMLHttpRequest, which Node lacks. This one exposes
    // partial responses, as a phone's does. Otherwise the SDK falls back to long polling, in which
    // the emulator sometimes loses a message between two polls and a listener never fires.
    this.global.XMLHttpRequest = XMLHttpRequest;
    this.global.testSupport = await importFromRoot("test/support/index.ts");
    this.global.setTimeout = (...parameters) => {
      const timeout = setTimeout(...parameters);
      this.timeouts.push(timeout);
      return timeout;
    };
  }

  async teardown() {
    // Libraries leave timeouts pending, which would delay the exit of the process.
    this.timeouts.forEach(clearTimeout);
    await super.teardown();
  }
};
