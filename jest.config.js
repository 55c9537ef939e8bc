/** Packages that ship ES modules or untranspiled source. Each entry is a name prefix. */
const TRANSFORMED_PACKAGES = [
  "@expo",
  "@gorhom",
  "@react-native",
  "@react-navigation",
  "@reduxjs",
  "expo",
  "immer",
  "react-native",
  "react-redux",
  "reicon-react-native",
  "standard-navigation",
];

function createProject(platform) {
  const caller = { name: "metro", bundler: "jest", platform };
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ["**/__tests__/**/*.test.ts?(x)"],
    modulePathIgnorePatterns: ["<rootDir>/server/", "<rootDir>/(dev/)?dist/"],
    resolver: "react-native-worklets/jest/resolver",
    moduleNameMapper: {
      "^reicon-react-native/icons/(.*)$": "<rootDir>/node_modules/reicon-react-native/icons/$1.js",
      // Metro follows the "react-native" field to this source. The CommonJS build loses its worklets.
      "^react-native-gesture-handler/ReanimatedSwipeable$":
        "react-native-gesture-handler/src/components/ReanimatedSwipeable",
    },
    transform: {
      "/node_modules/.+\\.[jt]sx?$": ["babel-jest", { caller }],
      // Tests run the app's source through React Compiler, as the production bundle does.
      "\\.tsx?$": ["babel-jest", { caller: { ...caller, supportsReactCompiler: true } }],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join("|")}))`,
      "/node_modules/react-native-(reanimated|worklets)/plugin/",
      "/node_modules/@react-native/babel-preset/",
    ],
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/testing/setup.ts"],
  };
}

module.exports = {
  projects: [createProject("ios"), createProject("android")],
  // The first test of a run also pays for transpiling React Native's lazily loaded modules.
  testTimeout: 120_000,
};
