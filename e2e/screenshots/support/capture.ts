import { test as baseTest, expect, type Locator } from "@playwright/test";
import path from "node:path";

const OUTPUT_DIRECTORY = path.join(__dirname, "..", "output");
/** Longer than every fade and sheet animation. */
const ANIMATION_DELAY_MS = 500;
const THEME_DELAY_MS = 100;

const SAFE_AREA_INSETS_BY_PROJECT: Record<string, { top: number; bottom: number }> = {
  "390x844": { top: 47, bottom: 34 },
  "320x568": { top: 20, bottom: 0 },
};

/** Waits for `expected`, a locator or a text, then saves the screen in light and in dark. */
type Capture = (name: string, expected: Locator | string) => Promise<void>;

export const test = baseTest.extend<{ capture: Capture }>({
  capture: async ({ page, context }, provide, { project }) => {
    const devTools = await context.newCDPSession(page);
    await devTools.send("Emulation.setSafeAreaInsetsOverride", {
      insets: SAFE_AREA_INSETS_BY_PROJECT[project.name],
    });

    await provide(async (name, expected) => {
      const locator = typeof expected === "string" ? page.getByText(expected) : expected;
      await expect(locator.filter({ visible: true }).first()).toBeVisible();
      await page.waitForTimeout(ANIMATION_DELAY_MS);
      for (const colorScheme of ["dark", "light"] as const) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(THEME_DELAY_MS);
        await page.screenshot({
          path: path.join(OUTPUT_DIRECTORY, `${project.name}-${colorScheme}`, `${name}.png`),
        });
      }
    });
  },
});
