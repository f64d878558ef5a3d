import { readFileSync, statSync } from "node:fs";
import path from "node:path";

import type { Bundle } from "./bundleRules";

type ExportMetadata = {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
};

/** Reads the bundle for `platform` from the output of `expo export --source-maps`. */
export function readBundle(exportDirectory: string, platform: string): Bundle {
  function readText(filePath: string): string {
    return readFileSync(path.join(exportDirectory, filePath), "utf8");
  }

  function getFileSize(filePath: string): number {
    return statSync(path.join(exportDirectory, filePath)).size;
  }

  const metadata: ExportMetadata = JSON.parse(readText("metadata.json"));
  const { bundle: bytecodePath, assets } = metadata.fileMetadata[platform];
  const sourceMap: { sources: string[] } = JSON.parse(readText(`${bytecodePath}.map`));
  return {
    bytecodeBytes: getFileSize(bytecodePath),
    assetBytes: assets.reduce((total, asset) => total + getFileSize(asset.path), 0),
    modulePaths: sourceMap.sources,
  };
}
