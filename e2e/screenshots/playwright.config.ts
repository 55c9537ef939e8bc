import { defineConfig } from "@playwright/test";

import baseConfig from "../../playwright.config";

export default defineConfig({
  ...baseConfig,
  testDir: ".",
  testMatch: "*.screenshots.ts",
  projects: [
    { name: "390x844", use: { viewport: { width: 390, height: 844 } } },
    { name: "320x568", use: { viewport: { width: 320, height: 568 } } },
  ],
  use: {
    ...baseConfig.use,
    deviceScaleFactor: 2,
    // Phones do not hint fonts, and hinting changes where lines wrap.
    launchOptions: { ...baseConfig.use?.launchOptions, args: ["--font-render-hinting=none"] },
  },
});
