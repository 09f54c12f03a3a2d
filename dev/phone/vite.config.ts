import { transformAsync } from "@babel/core";
import react from "@vitejs/plugin-react";
import { defineConfig, type Plugin } from "vite";

/** `.web.js` selects the libraries' own browser builds. The app has no such files. */
const EXTENSIONS = [".web.js", ".mjs", ".js", ".ts", ".tsx", ".json"];

/** Some React Native libraries publish JSX in `.js` files. */
const MODULE_TYPES = { ".js": "jsx" } as const;

const APP_SOURCE = /\/mobile\/src\/.*\.tsx?$/;
const WORKLET_LIBRARIES = /\/(@gorhom\/bottom-sheet|react-native-keyboard-controller)\/.*\.js$/;

/** Reanimated's hooks find their dependencies through the closures that this Babel plugin records. */
function compileWorklets(pathPattern: RegExp): Plugin {
  return {
    name: "compile-worklets",
    transform: {
      filter: {
        id: pathPattern,
        code: /worklet|react-native-reanimated/,
      },
      async handler(code, id) {
        const result = await transformAsync(code, {
          filename: id,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: { plugins: ["jsx"] },
          plugins: [["react-native-worklets/plugin", { omitNativeOnlyData: true }]],
        });
        return { code: result?.code ?? code, map: result?.map };
      },
    },
  };
}

export default defineConfig(({ mode }) => {
  const define = { global: "globalThis", __DEV__: String(mode !== "production") };
  return {
    plugins: [react(), compileWorklets(APP_SOURCE), compileWorklets(WORKLET_LIBRARIES)],
    define,
    resolve: {
      alias: [{ find: /^react-native$/, replacement: "react-native-web" }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        plugins: [compileWorklets(WORKLET_LIBRARIES)],
        moduleTypes: MODULE_TYPES,
        resolve: { extensions: EXTENSIONS },
        transform: { define },
      },
    },
    build: { rolldownOptions: { moduleTypes: MODULE_TYPES } },
  };
});
