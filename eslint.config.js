const { defineConfig, globalIgnores } = require("eslint/config");
const expo = require("eslint-config-expo/flat");
const prettier = require("eslint-config-prettier/flat");
const accessibility = require("eslint-plugin-react-native-a11y");
const globals = require("globals");

const importRules = require("./eslint.imports");

module.exports = defineConfig([
  globalIgnores([
    "**/dist",
    "**/.expo",
    "server",
    "test-results",
    "src/network/schema.d.ts",
  ]),
  expo,
  prettier,
  {
    plugins: { "react-native-a11y": accessibility },
    settings: { "import/internal-regex": "^~/" },
    rules: {
      ...accessibility.configs.basic.rules,
      // A hint is for a control whose label does not tell its result.
      "react-native-a11y/has-accessibility-hint": "off",
      // Babel resolves the `~` alias, and the bundle export fails on a wrong path.
      "import/no-unresolved": ["error", { ignore: ["^~/"] }],
      "import/no-named-as-default-member": "off",
      "import/order": [
        "error",
        {
          groups: [
            "builtin",
            "external",
            "internal",
            "parent",
            ["sibling", "index"],
          ],
          "newlines-between": "always",
        },
      ],
    },
  },
  {
    files: ["index.js", "src/**"],
    rules: {
      "no-restricted-globals": ["error", "__DEV__", "window", "document"],
    },
  },
  importRules,
  {
    files: ["**/*.test.js", "src/testing/**"],
    languageOptions: { globals: globals.jest },
  },
  {
    files: ["*.js", ".ci/**", "dev/**", "e2e/**", "**/*.test.js"],
    languageOptions: { globals: globals.node },
  },
]);
