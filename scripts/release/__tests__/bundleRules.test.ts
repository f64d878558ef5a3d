import { type Bundle, findBundleViolations, formatBundleSizes } from "../bundleRules";

function buildBundle(overrides: Partial<Bundle>): Bundle {
  return { bytecodeBytes: 0, assetBytes: 0, modulePaths: ["/index.tsx"], ...overrides };
}

describe("findBundleViolations", () => {
  it("accepts a total size of exactly 20 MB", () => {
    const bundle = buildBundle({ bytecodeBytes: 5_000_000, assetBytes: 15_000_000 });

    expect(findBundleViolations(bundle)).toEqual([]);
  });

  it("reports a total size one byte over 20 MB", () => {
    const bundle = buildBundle({ bytecodeBytes: 5_000_000, assetBytes: 15_000_001 });

    expect(findBundleViolations(bundle)).toEqual([
      "The total size must be at most 20000000 bytes, found 20000001",
    ]);
  });

  it.each(["/dev/stubs.ts", "/test/fakes.ts", "/e2e/fixtures.ts", "/scripts/icons/tile.ts"])(
    "reports the tooling module %s",
    (modulePath) => {
      const bundle = buildBundle({ modulePaths: ["/index.tsx", modulePath] });

      expect(findBundleViolations(bundle)).toEqual([`The bundle must not contain ${modulePath}`]);
    },
  );

  it("accepts a library's own dev directory", () => {
    const bundle = buildBundle({ modulePaths: ["/index.tsx", "/node_modules/a/dev/index.js"] });

    expect(findBundleViolations(bundle)).toEqual([]);
  });

  it("reports a source map whose paths do not start at the project root", () => {
    const bundle = buildBundle({ modulePaths: ["/projects/tallyword/index.tsx"] });

    expect(findBundleViolations(bundle)).toEqual(["The source map must list /index.tsx"]);
  });
});

describe("formatBundleSizes", () => {
  it("formats the total and its parts in megabytes", () => {
    const bundle = buildBundle({ bytecodeBytes: 3_250_000, assetBytes: 9_000_000 });

    expect(formatBundleSizes(bundle)).toBe("12.25 MB (bytecode 3.25 MB, assets 9.00 MB)");
  });
});
