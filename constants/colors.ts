export type Gradient = readonly [top: string, bottom: string];

const LIGHT_SOLID_COLORS = {
  screenBackground: "#ECE6D8",
  cardBackground: "#F9F5EB",
  highlightBackground: "#F3E6C8",
  divider: "#D9CDB4",
  backdrop: "#19100A",
  textPrimary: "#33291D",
  textMuted: "#6A5A43",
  accent: "#9A4A2E",
  accentForeground: "#FFFAF0",
  successText: "#2C6B47",
  errorText: "#A92F42",
  switchTrack: "#9A8A6E",
  switchThumb: "#FFFFFF",
  tileFill: "#F0DDB4",
  tileBorder: "#CDB07A",
  tileLabel: "#33291D",
  timerForeground: "#F7EBD3",
  timerProgress: "#E8B96A",
  paperBackground: "#FFFFFF",
  paperDivider: "#E2E2E2",
  paperText: "#1A1A1A",
  paperTextMuted: "#5C5C5C",
};

export type ColorName = keyof typeof LIGHT_SOLID_COLORS;

export type ThemeColors = Record<ColorName, string> & {
  seatColors: readonly string[];
  headerGradient: Gradient;
  timerGradient: Gradient;
  timerExpiredGradient: Gradient;
};

const LIGHT_COLORS: ThemeColors = {
  ...LIGHT_SOLID_COLORS,
  seatColors: ["#9A4A2E", "#2D6284", "#496A2F", "#784884"],
  headerGradient: ["#E2CFA6", "#ECE6D8"],
  timerGradient: ["#7A4E2C", "#553620"],
  timerExpiredGradient: ["#A8442F", "#7C2C1E"],
};

const DARK_COLORS: ThemeColors = {
  ...LIGHT_COLORS,
  screenBackground: "#19140E",
  cardBackground: "#282017",
  highlightBackground: "#3A2D1C",
  divider: "#43372A",
  backdrop: "#080502",
  textPrimary: "#F0E8D8",
  textMuted: "#BBAB8E",
  accent: "#E39A72",
  accentForeground: "#24160C",
  successText: "#7CC896",
  errorText: "#F28B9B",
  switchTrack: "#7D6C55",
  tileFill: "#D9C08E",
  tileBorder: "#A3864F",
  tileLabel: "#2A1F12",
  seatColors: ["#E39A72", "#86BBDD", "#A5C483", "#CDA3D8"],
  headerGradient: ["#372817", "#19140E"],
  timerGradient: ["#553820", "#362314"],
};

export const COLORS_BY_SCHEME = { light: LIGHT_COLORS, dark: DARK_COLORS };
