import { writeFile } from "node:fs/promises";
import path from "node:path";

import { IMAGES, renderPng } from "./images";

const OUTPUT_DIRECTORY = "assets/images";

async function buildIcons(): Promise<void> {
  for (const [fileName, definition] of Object.entries(IMAGES)) {
    const outputPath = path.join(OUTPUT_DIRECTORY, fileName);
    const png = await renderPng(definition);
    await writeFile(outputPath, png);
    console.log(`${outputPath}: ${png.length} bytes`);
  }
}

void buildIcons();
