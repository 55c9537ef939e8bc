import appConfig from "@/app.config";
import { appColors, themes, toneColors } from "@/constants/theme";

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

/** Relative luminance, as WCAG 2 defines it. */
function getLuminance(hexColor: string): number {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(foreground: string, background: string): number {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.values(themes))(
  "$scheme theme",
  ({ colors, highlightColors, avatarColors }) => {
    it.each([
      ["textPrimary", "background"],
      ["textPrimary", "surface"],
      ["textSecondary", "background"],
      ["textSecondary", "surface"],
      ["textSecondary", "surfaceVariant"],
      ["errorText", "background"],
      ["errorText", "surface"],
      ["textPrimary", "floatingSurface"],
      ["onPage", "page"],
      ...Object.values(toneColors).map(({ foreground, background }) => [foreground, background]),
    ])("gives %s on %s AA contrast", (foreground, background) => {
      expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    });

    it.each(Object.entries(highlightColors))(
      "gives text on a %s highlight AA contrast",
      (_, background) => {
        expect(getContrast(colors.textPrimary, background)).toBeGreaterThanOrEqual(
          MIN_TEXT_CONTRAST,
        );
      },
    );

    it.each(avatarColors)("gives initials on %s AA contrast", (background) => {
      expect(getContrast(colors.textPrimary, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });

    it.each(Object.entries(appColors))(
      "gives the %s glyph on its colour AA contrast",
      (_, appColor) => {
        expect(getContrast(colors.onAppColor, appColor)).toBeGreaterThanOrEqual(
          MIN_GRAPHIC_CONTRAST,
        );
      },
    );

    it.each(Object.entries(appColors))(
      "gives the %s glyph on a chip AA contrast",
      (_, appColor) => {
        expect(getContrast(appColor, colors.surface)).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
      },
    );

    it("gives a filled star AA contrast", () => {
      expect(getContrast(colors.star, colors.background)).toBeGreaterThanOrEqual(
        MIN_GRAPHIC_CONTRAST,
      );
    });
  },
);

it("uses each theme's background for the splash screen", () => {
  expect(appConfig.plugins).toContainEqual([
    "expo-splash-screen",
    expect.objectContaining({
      backgroundColor: themes.light.colors.background,
      dark: expect.objectContaining({ backgroundColor: themes.dark.colors.background }),
    }),
  ]);
});
