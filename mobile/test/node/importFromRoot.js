const path = require("node:path");

/** Loads a TypeScript module of the repository in Node itself, outside Jest's module system. */
exports.importFromRoot = async (relativePath) => {
  const { tsImport } = await import("tsx/esm/api");
  return tsImport(path.resolve(__dirname, "../../..", relativePath), __filename);
};
