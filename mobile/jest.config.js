/** Dependencies that publish ES modules, Flow or JSX, which Jest cannot run as they are. */
const UNCOMPILED_PACKAGES = [
  "react-native",
  "@react-native",
  "@react-navigation",
  "@gorhom",
  "lucide-react-native",
  "firebase",
  "@firebase",
  "uuid",
  "standard-navigation",
];

function defineProject(platform) {
  return {
    displayName: platform,
    preset: "@react-native/jest-preset",
    haste: { defaultPlatform: platform, platforms: [platform, "native"] },
    resolver: "react-native-reanimated/jest/resolver",
    // The entry that Metro resolves. Worklets in the CommonJS build capture whole modules.
    moduleNameMapper: { "^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src" },
    globalSetup: "<rootDir>/test/node/globalSetup.js",
    globalTeardown: "<rootDir>/test/node/globalTeardown.js",
    testEnvironment: "<rootDir>/test/node/EmulatorEnvironment.js",
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: [
      "<rootDir>/test/support/installRuntimeGlobals.js",
      "<rootDir>/test/support/mockNativeModules.js",
    ],
    transform: { "\\.mjs$": "babel-jest" },
    transformIgnorePatterns: [
      `node_modules/(?!${UNCOMPILED_PACKAGES.join("|")})`,
      "node_modules/firebase-admin",
      "/test/node/",
    ],
  };
}

module.exports = {
  projects: ["ios", "android"].map(defineProject),
  maxWorkers: 2,
  testTimeout: 300_000,
};
