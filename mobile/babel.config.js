const { version: babelRuntimeVersion } = require("@babel/runtime/package.json");

module.exports = {
  // Given the version, Babel imports its newer helpers instead of copying them into each module.
  presets: [["module:@react-native/babel-preset", { enableBabelRuntime: babelRuntimeVersion }]],
  plugins: [
    // Memoizes components and hooks. Must be first.
    "babel-plugin-react-compiler",
    // Inlines the operator's settings from .env or the environment.
    [
      "module:react-native-dotenv",
      {
        allowlist: ["FIREBASE_API_KEY", "FIREBASE_PROJECT_ID", "FIREBASE_FUNCTIONS_REGION"],
        quiet: true,
      },
    ],
    // Zod uses `export * as`, which the preset does not transform.
    "@babel/plugin-transform-export-namespace-from",
    // Must be last.
    "react-native-worklets/plugin",
  ],
};
