const http = require("node:http");
const { testEnvironment } = require("@react-native/jest-preset");
const NodeXmlHttpRequest = require("xhr2");
const { importFromRoot } = require("./importFromRoot");

// Babel can block the process for so long that the emulators close its idle sockets unnoticed.
http.globalAgent = new http.Agent({ keepAlive: false });

class XMLHttpRequest extends NodeXmlHttpRequest {
  // Firestore passes "" as the body of a GET, about which xhr2 would warn.
  send(body) {
    super.send(body || undefined);
  }
}

/** React Native's environment, connected to the Firebase emulators. */
module.exports = class EmulatorEnvironment extends require(testEnvironment) {
  timeouts = [];

  async setup() {
    await super.setup();
    // Firestore's React Native build streams over XMLHttpRequest, which Node lacks.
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
