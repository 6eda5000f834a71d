import expo from "eslint-config-expo/flat.js";
import prettier from "eslint-config-prettier";
import { defineConfig, globalIgnores } from "eslint/config";
import typescript from "typescript-eslint";

const TEST = ["**/test/**"];
const DEV = ["@lamella/dev", "**/dev/**"];
const SERVER = ["@lamella/server", "**/server/src/**"];
const MOBILE = ["@lamella/mobile", "**/mobile/src/**"];

/** Imports run one way: test → dev → apps → contract. */
function forbidImports(files, group) {
  const patterns = [{ group, message: "Imports run one way: test → dev → apps → contract." }];
  return { files, rules: { "no-restricted-imports": ["error", { patterns }] } };
}

export default defineConfig(
  globalIgnores(["**/dist/", "**/.expo/", "**/.cache/", "**/test-results/", "playwright-report/"]),
  expo,
  {
    files: ["**/*.ts", "**/*.tsx"],
    rules: {
      ...Object.assign({}, ...typescript.configs.recommended.map((config) => config.rules)),
      "@typescript-eslint/consistent-type-imports": ["error", { fixStyle: "inline-type-imports" }],
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true }],
    },
  },
  {
    // The compiler and the test runners resolve imports; these rules repeat that work slowly.
    rules: {
      "import/default": "off",
      "import/export": "off",
      "import/named": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": "off",
    },
  },
  {
    files: ["{apps,packages,dev}/**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
    },
  },
  {
    // Playwright and Vitest fixtures call a function named `use`, which is no React hook.
    files: ["test/{e2e,server,support,bench}/**"],
    rules: { "react-hooks/rules-of-hooks": "off" },
  },
  forbidImports(["dev/**"], TEST),
  forbidImports(["apps/server/**"], [...TEST, ...DEV, ...MOBILE]),
  forbidImports(["apps/mobile/**"], [...TEST, ...DEV, ...SERVER]),
  forbidImports(["packages/**"], [...TEST, ...DEV, ...SERVER, ...MOBILE]),
  prettier,
);
