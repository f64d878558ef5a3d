import sharp from "sharp";

import {
  DARK_TILE_COLORS,
  drawMonochromeTile,
  drawTile,
  drawTileShadow,
  LIGHT_TILE_COLORS,
} from "./tile";
import { drawWood } from "./wood";

type ImageDefinition = {
  /** Width and height in pixels. */
  size: number;
  hasAlpha: boolean;
  /** SVG elements in the 1024 by 1024 canvas, from back to front. */
  layers: string[];
};

const VIEW_BOX_SIZE = 1024;

/** An adaptive icon layer is 108 dp wide, which is 432 pixels at the highest density. */
const ADAPTIVE_LAYER_SIZE = 432;

/** Fits the tile's corners in the 66 dp circle that every launcher mask leaves visible. */
const SAFE_ZONE_SCALE = 0.66;

const ICON_TILE = drawTileShadow("#000000", 0.5) + drawTile(LIGHT_TILE_COLORS);

/** Every generated image, by file name. */
export const IMAGES = {
  // The App Store rejects an icon that has an alpha channel.
  "icon.png": { size: 1024, hasAlpha: false, layers: [drawWood(), ICON_TILE] },
  "android-icon-background.png": {
    size: ADAPTIVE_LAYER_SIZE,
    hasAlpha: false,
    layers: [drawWood()],
  },
  "android-icon-foreground.png": {
    size: ADAPTIVE_LAYER_SIZE,
    hasAlpha: true,
    layers: [scaleToSafeZone(ICON_TILE)],
  },
  "android-icon-monochrome.png": {
    size: ADAPTIVE_LAYER_SIZE,
    hasAlpha: true,
    layers: [scaleToSafeZone(drawMonochromeTile())],
  },
  "splash-light.png": {
    size: 768,
    hasAlpha: true,
    layers: [drawTileShadow("#7A4E2C", 0.4), drawTile(LIGHT_TILE_COLORS)],
  },
  "splash-dark.png": { size: 768, hasAlpha: true, layers: [drawTile(DARK_TILE_COLORS)] },
} satisfies Record<string, ImageDefinition>;

export function renderPng({ size, hasAlpha, layers }: ImageDefinition): Promise<Buffer> {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}"
      color-interpolation-filters="sRGB">
      ${layers.join("")}
    </svg>`;
  return sharp(Buffer.from(svg))
    .resize(size)
    .flatten(!hasAlpha)
    .png({ compressionLevel: 9, adaptiveFiltering: true })
    .toBuffer();
}

function scaleToSafeZone(elements: string): string {
  const offset = (VIEW_BOX_SIZE * (1 - SAFE_ZONE_SCALE)) / 2;
  return `<g transform="translate(${offset} ${offset}) scale(${SAFE_ZONE_SCALE})">${elements}</g>`;
}
