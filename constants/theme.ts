import type { TextStyle } from "react-native";

const lightColors = {
  background: "#EFF2F6",
  surface: "#FBFCFE",
  surfaceVariant: "#E2E7EE",
  floatingSurface: "#FFFFFF",
  skeleton: "#DCE2EB",
  textPrimary: "#161B24",
  textSecondary: "#566173",
  primary: "#232B39",
  onPrimary: "#F5F7FB",
  warningBackground: "#FCEFCB",
  warningText: "#74510A",
  errorBackground: "#FBE0E3",
  errorText: "#B42335",
  successBackground: "#D8F3E5",
  successText: "#0F6B41",
  star: "#C27C06",
  onAppColor: "#FFFFFF",
  page: "#FFFFFF",
  onPage: "#39424F",
  backdrop: "rgba(10, 13, 18, 0.5)",
};

export type ColorToken = keyof typeof lightColors;

const darkColors: Record<ColorToken, string> = {
  background: "#14171D",
  surface: "#1F242D",
  surfaceVariant: "#2A303B",
  floatingSurface: "#39414F",
  skeleton: "#323946",
  textPrimary: "#EAEEF4",
  textSecondary: "#9AA4B5",
  primary: "#EAEEF4",
  onPrimary: "#14171D",
  warningBackground: "#372C10",
  warningText: "#F6CF6B",
  errorBackground: "#3A1B21",
  errorText: "#FF8F9B",
  successBackground: "#12301F",
  successText: "#66DBA2",
  star: "#C27C06",
  onAppColor: "#FFFFFF",
  page: "#1A1E26",
  onPage: "#CBD2DD",
  backdrop: "rgba(0, 0, 0, 0.66)",
};

type ColorScheme = "light" | "dark";

export type Theme = {
  scheme: ColorScheme;
  colors: Record<ColorToken, string>;
  /** Background of a matched term, keyed by the `highlightColour` setting. */
  highlightColors: Record<"yellow" | "blue" | "green", string>;
  /** Backgrounds for initials. */
  avatarColors: string[];
};

export const themes: Record<ColorScheme, Theme> = {
  light: {
    scheme: "light",
    colors: lightColors,
    highlightColors: { yellow: "#FDE68A", blue: "#BFDBFE", green: "#BBF0CF" },
    avatarColors: ["#F6D3E3", "#CFDDF9", "#DDD3F8", "#CBE8DA", "#F7DACB", "#C9E7E6"],
  },
  dark: {
    scheme: "dark",
    colors: darkColors,
    highlightColors: { yellow: "#6A5410", blue: "#1F4B8F", green: "#17593A" },
    avatarColors: ["#4A2A42", "#22355C", "#352C5C", "#1D3F37", "#4B3229", "#1B3E44"],
  },
};

/** The colour pairs of buttons, badges and banners. */
export const toneColors = {
  primary: { background: "primary", foreground: "onPrimary" },
  neutral: { background: "surfaceVariant", foreground: "textPrimary" },
  warning: { background: "warningBackground", foreground: "warningText" },
  error: { background: "errorBackground", foreground: "errorText" },
  success: { background: "successBackground", foreground: "successText" },
} as const;

export type Tone = keyof typeof toneColors;

/** The identity colour of each suite app, equal in both schemes. */
export const appColors = {
  mail: "#2F6FED",
  chat: "#8052EC",
  intranet: "#D93F87",
  docs: "#0B8BCB",
  sheets: "#15975A",
  slides: "#E2611B",
  files: "#C27C06",
  meetings: "#0D948F",
  training: "#DE4250",
  mailAdmin: "#64728A",
} as const;

export const fontFamilies = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semiBold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
  monospace: "IBMPlexMono_500Medium",
} as const;

export const typography = {
  largeTitle: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  action: { fontFamily: fontFamilies.semiBold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fontFamilies.medium, fontSize: 16, lineHeight: 22 },
  input: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  article: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 25 },
  rowTitle: { fontFamily: fontFamilies.semiBold, fontSize: 15, lineHeight: 20 },
  emphasis: {
    fontFamily: fontFamilies.semiBold,
    fontSize: 14,
    lineHeight: 20,
    letterSpacing: -0.2,
  },
  control: { fontFamily: fontFamilies.medium, fontSize: 14, lineHeight: 20 },
  paragraph: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  byline: { fontFamily: fontFamilies.medium, fontSize: 12, lineHeight: 16 },
  footnote: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
  code: { fontFamily: fontFamilies.monospace, fontSize: 13, lineHeight: 20 },
  numeric: { fontFamily: fontFamilies.monospace, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fontFamilies.monospace,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.8,
    textTransform: "uppercase",
  },
} as const satisfies Record<string, TextStyle>;

/** The largest multiple of its size at which text is drawn. */
export const MAX_FONT_SCALE = 2;

export type TextVariant = keyof typeof typography;

export const spacing = {
  xxs: 2,
  xs: 4,
  /** Between an icon and its label, and between chips. */
  inline: 6,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
} as const;

export const radii = { badge: 6, row: 10, card: 14, sheet: 20, full: 999 } as const;

export const sizes = {
  touchTarget: 48,
  chip: 36,
  segment: 44,
  field: 52,
  row: 52,
  focusRing: 2,
  /** Widest that a form or dialog grows on a large screen. */
  maxFormWidth: 480,
} as const;

export const iconSizes = {
  tiny: 14,
  small: 16,
  medium: 20,
  large: 24,
  status: 32,
  cover: 64,
} as const;

export const appIconSizes = { inline: 24, result: 32, row: 40, tile: 48, sheet: 64 } as const;

export const avatarSizes = { small: 36, medium: 40, large: 80 } as const;

export const opacities = { pressed: 0.6, disabled: 0.4 } as const;

export const shadows = {
  raised: "0 4px 14px rgba(22, 27, 36, 0.07)",
  floating: "0 6px 24px rgba(10, 13, 18, 0.24)",
} as const;

export const motion = {
  shortDurationMs: 140,
  longDurationMs: 220,
  pulseDurationMs: 800,
  pressedScale: 0.97,
  spring: { damping: 30, stiffness: 420, mass: 1 },
} as const;
