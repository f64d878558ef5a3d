export type Bundle = {
  bytecodeBytes: number;
  assetBytes: number;
  /** The source map's paths, which start at the project root: "/domain/game.ts". */
  modulePaths: string[];
};

const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_TOTAL_BYTES = 20 * BYTES_PER_MEGABYTE;
const ENTRY_PATH = "/index.tsx";
const TOOLING_PATH_PATTERN = /^\/(dev|test|e2e|scripts)\//;

/** Returns one message for each release rule that `bundle` violates. */
export function findBundleViolations({ bytecodeBytes, assetBytes, modulePaths }: Bundle): string[] {
  const violations = modulePaths
    .filter((modulePath) => TOOLING_PATH_PATTERN.test(modulePath))
    .map((modulePath) => `The bundle must not contain ${modulePath}`);

  // If the source map's path format changed, TOOLING_PATH_PATTERN would silently match nothing.
  if (!modulePaths.includes(ENTRY_PATH)) {
    violations.push(`The source map must list ${ENTRY_PATH}`);
  }

  const totalBytes = bytecodeBytes + assetBytes;
  if (totalBytes > MAX_TOTAL_BYTES) {
    violations.push(`The total size must be at most ${MAX_TOTAL_BYTES} bytes, found ${totalBytes}`);
  }
  return violations;
}

export function formatBundleSizes({ bytecodeBytes, assetBytes }: Bundle): string {
  const total = formatMegabytes(bytecodeBytes + assetBytes);
  const bytecode = formatMegabytes(bytecodeBytes);
  const assets = formatMegabytes(assetBytes);
  return `${total} (bytecode ${bytecode}, assets ${assets})`;
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / BYTES_PER_MEGABYTE).toFixed(2)} MB`;
}
