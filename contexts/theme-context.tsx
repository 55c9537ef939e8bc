import { setBackgroundColorAsync } from "expo-system-ui";
import { createContext, type ReactElement, type ReactNode, use, useEffect, useState } from "react";
import { Appearance as SystemAppearance, useColorScheme } from "react-native";

import { type Theme, themes } from "@/constants/theme";
import { appearanceRecord } from "@/lib/storage/device-records";
import type { Appearance } from "@/lib/types";

type AppearancePreference = {
  appearance: Appearance;
  setAppearance: (appearance: Appearance) => void;
};

const ThemeContext = createContext<Theme>(themes.light);
const AppearanceContext = createContext<AppearancePreference | null>(null);

type ThemeProviderProps = { children: ReactNode };

/** Renders nothing until the stored preference is read, so that the wrong theme never flashes. */
export function ThemeProvider({ children }: ThemeProviderProps): ReactElement | null {
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const [appearance, setAppearance] = useState<Appearance | null>(null);
  const theme = themes[appearance === null || appearance === "system" ? systemScheme : appearance];

  useEffect(() => {
    void appearanceRecord
      .read()
      .then((storedAppearance) => setAppearance(storedAppearance ?? "system"));
  }, []);

  useEffect(() => {
    // The native root view shows during screen transitions and behind the keyboard.
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  useEffect(() => {
    // Applies the choice to what the system draws: scroll bars, the share sheet, the browser.
    if (appearance === null) return;
    SystemAppearance.setColorScheme(appearance === "system" ? "unspecified" : appearance);
  }, [appearance]);

  function saveAppearance(nextAppearance: Appearance): void {
    setAppearance(nextAppearance);
    void appearanceRecord.write(nextAppearance);
  }

  if (appearance === null) return null;

  return (
    <AppearanceContext value={{ appearance, setAppearance: saveAppearance }}>
      <ThemeContext value={theme}>{children}</ThemeContext>
    </AppearanceContext>
  );
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

export function useAppearance(): AppearancePreference {
  const preference = use(AppearanceContext);
  if (!preference) throw new Error("useAppearance requires a ThemeProvider ancestor.");
  return preference;
}
