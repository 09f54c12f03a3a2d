import js from "@eslint/js";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import tseslint from "typescript-eslint";

const TEST_FILES = ["**/*.test.*", "**/*.spec.*", "**/test/**"];

const DEV_CODE = {
  regex: "^(\\.\\.?/)+(dev|test|bench)/",
  message: "Shipped code must not import dev/, test/ or bench/.",
};
const APPS = {
  regex: "^(@hourtide/|(\\.\\./)+)(mobile|web|backend)(/|$)",
  message: "Apps and the backend import packages, never each other or the reverse.",
};
const FIREBASE = {
  regex: "^(firebase|firebase-admin|firebase-functions|@firebase)(/|$)",
  message: "Call Firebase through @hourtide/client.",
};
const REACT = {
  regex: "^react(-dom|-native)?(/|$)",
  message: "This package must not depend on React.",
};
const OTHER_PACKAGES = {
  regex: "^(@hourtide/|node:)",
  message: "@hourtide/domain has no I/O and imports no other workspace package.",
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { "no-restricted-imports": ["error", { patterns: [DEV_CODE, APPS, ...patterns] }] },
  };
}

export default defineConfig(
  globalIgnores([
    "**/dist",
    "**/.build",
    "dev/.data",
    "mobile/android",
    "mobile/ios",
    "playwright-report",
    "test-results",
  ]),
  js.configs.recommended,
  tseslint.configs.strict,
  {
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
    rules: {
      eqeqeq: "error",
      "no-nested-ternary": "error",
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true }],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
    },
  },
  {
    files: ["{mobile,web,dev}/**/*.{ts,tsx}"],
    plugins: { "react-hooks": reactHooks },
    rules: { "react-hooks/rules-of-hooks": "error", "react-hooks/exhaustive-deps": "error" },
  },
  {
    files: ["**/*.cjs", "mobile/*.js", "mobile/test/**"],
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  { files: ["mobile/test/**", "mobile/**/*.test.*"], languageOptions: { globals: globals.jest } },
  restrictImports(["{mobile,web,backend}/**"], []),
  restrictImports(["{mobile,web}/src/*/**"], [FIREBASE]),
  restrictImports(["packages/client/**"], [REACT]),
  restrictImports(["packages/{sync,files,tokens}/**"], [REACT, FIREBASE]),
  restrictImports(["packages/domain/**"], [REACT, FIREBASE, OTHER_PACKAGES]),
);
