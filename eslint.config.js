const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier/flat");

/** Top to bottom. A directory may import its own layer and the layers below it. */
const LAYERS = [
  ["dev", "testing", "e2e", "benchmarks"],
  ["navigation"],
  ["screens"],
  ["components", "hooks"],
  ["store", "contexts"],
  ["lib"],
  ["constants"],
];

const PRODUCT_FILES = [
  "index.ts",
  ...LAYERS.slice(1).flatMap((layer) => layer.map((directory) => `${directory}/**`)),
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1).flat(),
  message: "Imports run one way: see LAYERS in eslint.config.js.",
}));

module.exports = defineConfig([
  globalIgnores([
    "**/dist/",
    "**/.expo/",
    "server/",
    "playwright-report/",
    "test-results/",
    "lib/api/schema.d.ts",
  ]),
  expoConfig,
  prettierConfig,
  {
    rules: {
      "import/order": [
        "error",
        {
          groups: [["builtin", "external"], "internal", ["parent", "sibling", "index"]],
          pathGroups: [{ pattern: "@/**", group: "internal" }],
          pathGroupsExcludedImportTypes: [],
          "newlines-between": "always",
          alphabetize: { order: "asc" },
        },
      ],
    },
  },
  {
    files: PRODUCT_FILES,
    ignores: ["**/__tests__/**"],
    rules: {
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            ...layerZones,
            { target: "index.ts", from: LAYERS[0] },
            {
              target: ["screens", "components"],
              from: "store",
              message: "Screens reach the store through hooks, and components take props.",
            },
          ],
        },
      ],
      "no-restricted-imports": [
        "error",
        {
          paths: [
            {
              name: "reicon-react-native",
              allowTypeImports: true,
              message: "The package root adds 9.5 MB to the bundle. Import each icon by path.",
            },
            ...["zod", "zod/mini"].map((name) => ({
              name,
              message: "Import zod/v3. This entry point adds every locale to the bundle.",
            })),
          ],
        },
      ],
      "no-restricted-properties": [
        "error",
        { property: "toSorted", message: "Hermes lacks toSorted. Copy the array and sort it." },
        { object: "Intl", property: "Segmenter", message: "Hermes lacks Intl.Segmenter." },
        { object: "Intl", property: "RelativeTimeFormat", message: "Hermes lacks it. Use dayjs." },
        { object: "crypto", property: "randomUUID", message: "Hermes lacks it. Use expo-crypto." },
        {
          property: "canOpenURL",
          message: "canOpenURL knows only schemes declared at build time. Call openURL.",
        },
      ],
    },
  },
]);
