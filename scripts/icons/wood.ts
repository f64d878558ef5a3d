const GRAIN_LINE_COUNT = 64;
const GRAIN_LINE_SPACING = 19;

/** The x coordinates of a grain line's vertices, which extend past both edges of the canvas. */
const VERTEX_X_COORDINATES = Array.from({ length: 67 }, (_, index) => (index - 1) * 16);

/** Returns SVG elements for walnut that fills the canvas: a gradient, fibers and grain lines. */
export function drawWood(): string {
  const grainLines = Array.from({ length: GRAIN_LINE_COUNT }, (_, index) => drawGrainLine(index));
  return `
    <radialGradient id="walnut" cx="0.5" cy="0" r="1.15">
      <stop offset="0" stop-color="#96623A" />
      <stop offset="0.5" stop-color="#7A4E2C" />
      <stop offset="1" stop-color="#553620" />
    </radialGradient>
    <filter id="fibers">
      <feTurbulence type="fractalNoise" baseFrequency="0.003 0.11" numOctaves="2" seed="7" />
      <feComposite in="SourceGraphic" operator="in" />
    </filter>
    <rect width="100%" height="100%" fill="url(#walnut)" />
    <g fill="#2A1508">
      <rect width="100%" height="100%" filter="url(#fibers)" opacity="0.22" />
      ${grainLines.join("")}
    </g>`;
}

/** Sines of unrelated frequencies vary each line's course, width and opacity without randomness. */
function drawGrainLine(lineIndex: number): string {
  const baseY =
    -90 +
    lineIndex * GRAIN_LINE_SPACING +
    5 * Math.sin(lineIndex * 2.3) +
    13 * Math.sin(lineIndex * 0.62);
  const upperVertices: string[] = [];
  const lowerVertices: string[] = [];
  for (const x of VERTEX_X_COORDINATES) {
    const y = baseY + 30 * Math.sin(x / 270 + baseY / 230 + 2) + 7 * Math.sin(x / 105 - baseY / 95);
    const width = 4.2 + 2.4 * Math.sin(x / 160 + lineIndex * 1.9) + 1.7 * Math.sin(lineIndex * 4.1);
    upperVertices.push(`${x},${y}`);
    lowerVertices.unshift(`${x},${y + width}`);
  }
  const opacity = 0.13 + 0.06 * Math.sin(lineIndex * 1.3);
  const points = [...upperVertices, ...lowerVertices].join(" ");
  return `<polygon points="${points}" opacity="${opacity}" />`;
}
