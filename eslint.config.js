const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const typescriptEslint = require("typescript-eslint");

/** Directories of src/, highest layer first. A layer imports only from later layers. */
const layers = [
  ["app"],
  ["components"],
  ["hooks"],
  ["services"],
  ["store"],
  ["lib"],
  ["types", "constants", "ui"],
].map((names) => names.map((name) => `./src/${name}`));

const importZones = [
  ...layers.slice(1).map((target, index) => ({
    target,
    from: layers.slice(0, index + 1).flat(),
    message: "A layer must not import from a higher layer.",
  })),
  {
    target: ["./src", "./modules", "./index.ts"],
    from: ["./dev", "./test"],
    message: "Production code must not import from dev/ or test/.",
  },
  {
    target: [
      "./src/!(services)/**",
      "./src/services/*.ts",
      "./src/services/!(android)/**",
      "./dev/**",
    ],
    from: ["./src/services/android", "./modules"],
    message: "Only index.ts imports the Android adapters.",
  },
];

const nativePackages = [
  "@notifee/react-native",
  "@react-native-async-storage/async-storage",
  "expo-intent-launcher",
  "expo-navigation-bar",
  "expo-network",
];

module.exports = defineConfig([
  globalIgnores(["android", "**/dist", "**/.expo", "coverage"]),
  expoConfig,
  {
    files: ["**/*.{ts,tsx}"],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/explicit-function-return-type": [
        "error",
        { allowExpressions: true },
      ],
      "@typescript-eslint/switch-exhaustiveness-check": [
        "error",
        { considerDefaultExhaustiveForUnions: true },
      ],
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": ["error", { zones: importZones }],
      "no-console": ["error", { allow: ["error"] }],
    },
  },
  {
    files: ["src/{app,components,hooks,ui}/**"],
    rules: { "no-restricted-imports": ["error", ...nativePackages] },
  },
  {
    // These layers also run with no React tree, and under plain Node.
    files: ["src/{services,store,lib,constants}/**"],
    ignores: ["src/services/android/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        "react",
        "react-native",
        ...nativePackages,
      ],
    },
  },
  {
    files: ["**/__tests__/**", "test/**", "e2e/**"],
    ignores: ["test/fakes/**"],
    rules: { "@typescript-eslint/explicit-function-return-type": "off" },
  },
  {
    files: ["dev/**", "test/setup.ts"],
    rules: { "no-console": "off" },
  },
]);
