import "tsx/cjs";

import type { ExpoConfig } from "expo/config";

import productionConfig from "../app.config";

/** Asset paths are relative to the project root, and this root is one directory down. */
const relocatedConfig: ExpoConfig = JSON.parse(
  JSON.stringify(productionConfig).replaceAll('"./assets/', '"../assets/'),
);

const config: ExpoConfig = { ...relocatedConfig, platforms: ["ios", "android", "web"] };

export default config;
