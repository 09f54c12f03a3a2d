module.exports = {
  presets: ["module:@react-native/babel-preset"],
  plugins: [
    // Inlines the operator's settings from .env or the environment.
    [
      "module:react-native-dotenv",
      { allowlist: ["FIREBASE_API_KEY", "FIREBASE_PROJECT_ID", "FIREBASE_FUNCTIONS_REGION"] },
    ],
    // Zod uses `export * as`, which the preset does not transform.
    "@babel/plugin-transform-export-namespace-from",
    // Must be last.
    "react-native-worklets/plugin",
  ],
};
