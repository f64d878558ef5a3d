import { findBundleViolations, formatBundleSizes } from "./bundleRules";
import { readBundle } from "./readBundle";
import { reportViolations } from "./reportViolations";

/** Written by `npm run build`. */
const EXPORT_DIRECTORY = "dist";

for (const platform of ["ios", "android"]) {
  const bundle = readBundle(EXPORT_DIRECTORY, platform);
  console.log(`${platform}: ${formatBundleSizes(bundle)}`);
  reportViolations(`Bundle check for ${platform}`, findBundleViolations(bundle));
}
