const path = require("node:path");
const { getDefaultConfig, mergeConfig } = require("@react-native/metro-config");

// Debug builds request "index" from the project root, so this directory's entry replaces mobile's.
module.exports = mergeConfig(getDefaultConfig(__dirname), {
  projectRoot: __dirname,
  watchFolders: [path.resolve(__dirname, "../../..")],
});
