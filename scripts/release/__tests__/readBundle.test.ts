import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { readBundle } from "../readBundle";

const EXPORTED_FILES = {
  "metadata.json": JSON.stringify({
    fileMetadata: { ios: { bundle: "ios.hbc", assets: [{ path: "chime" }, { path: "font" }] } },
  }),
  "ios.hbc": Buffer.alloc(100),
  "ios.hbc.map": JSON.stringify({ sources: ["/index.tsx", "/App.tsx"] }),
  chime: Buffer.alloc(20),
  font: Buffer.alloc(3),
  "android-font": Buffer.alloc(4000),
};

let exportDirectory: string;

beforeAll(() => {
  exportDirectory = mkdtempSync(path.join(tmpdir(), "export-"));
  for (const [fileName, content] of Object.entries(EXPORTED_FILES)) {
    writeFileSync(path.join(exportDirectory, fileName), content);
  }
});

afterAll(() => {
  rmSync(exportDirectory, { recursive: true });
});

describe("readBundle", () => {
  it("measures the bytecode without its source map", () => {
    expect(readBundle(exportDirectory, "ios").bytecodeBytes).toBe(100);
  });

  it("sums only the assets of the given platform", () => {
    expect(readBundle(exportDirectory, "ios").assetBytes).toBe(23);
  });

  it("lists the modules of the source map", () => {
    expect(readBundle(exportDirectory, "ios").modulePaths).toEqual(["/index.tsx", "/App.tsx"]);
  });
});
