import sharp from "sharp";

import { IMAGES, renderPng } from "../images";

/** Returns the diameter of the centered circle around all opaque pixels, at width `widthDp`. */
async function getOpaqueDiameterDp(png: Buffer, widthDp: number) {
  const alphas = await sharp(png).resize(widthDp).extractChannel("alpha").raw().toBuffer();
  const center = (widthDp - 1) / 2;
  const distances = [...alphas.keys()]
    .filter((index) => alphas[index] > 200)
    .map((index) => Math.hypot((index % widthDp) - center, Math.floor(index / widthDp) - center));
  return 2 * Math.max(...distances);
}

async function getMaxChannelDifference(png: Buffer, filePath: string) {
  const actual = await sharp(png).flatten().raw().toBuffer();
  const expected = await sharp(filePath).flatten().raw().toBuffer();
  return actual.reduce(
    (maximum, value, index) => Math.max(maximum, Math.abs(value - expected[index])),
    0,
  );
}

describe("renderPng", () => {
  it("renders the store icon at 1024 pixels without an alpha channel", async () => {
    const png = await renderPng(IMAGES["icon.png"]);

    expect(await sharp(png).metadata()).toMatchObject({
      width: 1024,
      height: 1024,
      hasAlpha: false,
    });
  });

  it.each(["android-icon-foreground.png", "android-icon-monochrome.png"] as const)(
    "keeps %s inside the 66 dp safe zone",
    async (fileName) => {
      const png = await renderPng(IMAGES[fileName]);

      expect(await getOpaqueDiameterDp(png, 108)).toBeLessThan(66);
    },
  );

  it.each(["splash-light.png", "splash-dark.png"] as const)(
    "keeps %s inside Android's 192 dp splash mask",
    async (fileName) => {
      const png = await renderPng(IMAGES[fileName]);

      expect(await getOpaqueDiameterDp(png, 176)).toBeLessThan(192);
    },
  );

  // The tolerance allows for rounding that differs between CPU architectures.
  it.each(Object.entries(IMAGES))("reproduces the committed %s", async (fileName, definition) => {
    const png = await renderPng(definition);

    expect(await getMaxChannelDifference(png, `assets/images/${fileName}`)).toBeLessThan(8);
  });
});
