import { type ColorName, COLORS_BY_SCHEME, type Gradient } from "../colors";

const MIN_CONTRAST_RATIO = 4.5;

const SURFACES: ColorName[] = ["screenBackground", "cardBackground", "highlightBackground"];
const TEXT_COLORS: ColorName[] = ["textPrimary", "textMuted", "accent", "successText", "errorText"];

/** Each pair is a foreground and the background that a component draws it on. */
const COLOR_PAIRS: ColorName[][] = [
  ...TEXT_COLORS.flatMap((textColor) => SURFACES.map((surface) => [textColor, surface])),
  ["accentForeground", "accent"],
  ["accentForeground", "errorText"],
  ["accentForeground", "successText"],
  ["cardBackground", "textPrimary"],
  ["textPrimary", "divider"],
  ["tileLabel", "tileFill"],
  ["tileLabel", "tileBorder"],
  ["tileLabel", "timerForeground"],
  ["paperText", "paperBackground"],
  ["paperTextMuted", "paperBackground"],
];

/** Returns the three channels, from 0 to 255, of a `color` in the format #RRGGBB. */
function parseColor(color: string) {
  return [1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16));
}

function getMidpointColor(gradient: Gradient) {
  const [top, bottom] = gradient.map(parseColor);
  const channels = top.map((value, index) => Math.round((value + bottom[index]) / 2));
  return `#${Buffer.from(channels).toString("hex")}`;
}

/** Returns the relative luminance as WCAG 2 defines it. */
function getLuminance(color: string) {
  const [red, green, blue] = parseColor(color).map((value) => {
    const channel = value / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(foreground: string, background: string) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe("getContrastRatio", () => {
  it.each([
    ["#000000", 21],
    ["#767676", 4.54],
  ])("returns the reference value for %s on white", (color, expectedRatio) => {
    expect(getContrastRatio(color, "#FFFFFF")).toBeCloseTo(expectedRatio);
  });
});

describe.each(Object.entries(COLORS_BY_SCHEME))("the %s theme", (_, colors) => {
  it.each(COLOR_PAIRS)("has sufficient contrast for %s on %s", (foreground, background) => {
    const ratio = getContrastRatio(colors[foreground], colors[background]);

    expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });

  it.each([
    ["textPrimary", "headerGradient"],
    ["timerForeground", "timerGradient"],
    ["timerForeground", "timerExpiredGradient"],
  ] as const)("has sufficient contrast for %s on both ends of %s", (foreground, gradient) => {
    const ratios = colors[gradient].map((color) => getContrastRatio(colors[foreground], color));

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });

  it("has sufficient contrast for a subtitle, which is in the lower half of headerGradient", () => {
    const ratio = getContrastRatio(colors.textMuted, getMidpointColor(colors.headerGradient));

    expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });

  // A seat color is the color of a total, and the background of a player's tile.
  it.each([...SURFACES, "accentForeground"] as const)(
    "has sufficient contrast between every seat color and %s",
    (name) => {
      const ratios = colors.seatColors.map((color) => getContrastRatio(color, colors[name]));

      expect(Math.min(...ratios)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
    },
  );
});
