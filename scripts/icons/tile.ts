import { DIGIT_ONE_PATH, LETTER_T_PATH } from "./glyphPaths";

type TileColors = {
  highlight: string;
  faceTop: string;
  faceBottom: string;
  edgeTop: string;
  edgeBottom: string;
  label: string;
};

export const LIGHT_TILE_COLORS: TileColors = {
  highlight: "#FFF9E8",
  faceTop: "#F9ECCB",
  faceBottom: "#EBD4A4",
  edgeTop: "#CDB07A",
  edgeBottom: "#B8975C",
  label: "#33291D",
};

export const DARK_TILE_COLORS: TileColors = {
  highlight: "#F3E3BD",
  faceTop: "#E3CD9F",
  faceBottom: "#D3B882",
  edgeTop: "#A3864F",
  edgeBottom: "#91733F",
  label: "#2A1F12",
};

const OUTLINE = `x="192" y="176" width="640" height="672" rx="96"`;
const FACE = `x="192" y="176" width="640" height="628" rx="96"`;

const GLYPHS = `
  <path d="${LETTER_T_PATH}" transform="translate(304 674) scale(0.59)" />
  <path d="${DIGIT_ONE_PATH}" transform="translate(664 736) scale(0.21)" />`;

/** Returns SVG elements for the letter tile, centered on the canvas. */
export function drawTile(colors: TileColors): string {
  return `
    <linearGradient id="edge" x2="0" y2="1">
      <stop offset="0.85" stop-color="${colors.edgeTop}" />
      <stop offset="1" stop-color="${colors.edgeBottom}" />
    </linearGradient>
    <linearGradient id="face" x2="0" y2="1">
      <stop offset="0" stop-color="${colors.faceTop}" />
      <stop offset="1" stop-color="${colors.faceBottom}" />
    </linearGradient>
    <linearGradient id="bevel" x2="0" y2="1">
      <stop offset="0" stop-color="${colors.highlight}" />
      <stop offset="0.25" stop-color="${colors.highlight}" stop-opacity="0.15" />
      <stop offset="1" stop-color="${colors.highlight}" stop-opacity="0.3" />
    </linearGradient>
    <clipPath id="faceClip"><rect ${FACE} /></clipPath>
    <rect ${OUTLINE} fill="url(#edge)" />
    <rect ${FACE} fill="url(#face)" stroke="url(#bevel)" stroke-width="14"
      clip-path="url(#faceClip)" />
    <g fill="${colors.highlight}" opacity="0.8" transform="translate(0 4)">${GLYPHS}</g>
    <g fill="${colors.label}">${GLYPHS}</g>`;
}

/** Returns SVG elements for the tile's ambient shadow and contact shadow. */
export function drawTileShadow(color: string, opacity: number): string {
  return `
    <filter id="ambientBlur" x="-20%" y="-20%" width="140%" height="140%">
      <feGaussianBlur stdDeviation="30" />
    </filter>
    <filter id="contactBlur"><feGaussianBlur stdDeviation="7" /></filter>
    <g fill="${color}" opacity="${opacity}">
      <rect ${OUTLINE} transform="translate(0 34)" filter="url(#ambientBlur)" />
      <rect ${OUTLINE} transform="translate(0 8)" filter="url(#contactBlur)" />
    </g>`;
}

/**
 * Returns SVG elements for the tile in one color. Android tints a themed icon by its alpha channel,
 * so the glyphs and the line above the bottom edge are transparent.
 */
export function drawMonochromeTile(): string {
  return `
    <mask id="silhouette">
      <rect ${OUTLINE} fill="white" transform="translate(0 8)" />
      <rect ${FACE} fill="black" transform="translate(0 14)" />
      <g transform="translate(0 -8)">
        <rect ${FACE} fill="white" />
        <g fill="black">${GLYPHS}</g>
      </g>
    </mask>
    <rect width="100%" height="100%" mask="url(#silhouette)" />`;
}
