import { findOutdatedFiles } from "./assetFiles";
import { measureCoverage } from "./coverage";
import { buildEntries } from "./entries";
import { readNotices } from "./notices";
import { ASSET_DIRECTORY, SUPPLEMENT_DIRECTORY } from "./paths";
import { readSources } from "./sources/readSources";
import { readSupplement } from "./supplement";
import { auditSupplement } from "./supplementAudit";
import { buildTables } from "./tables";

const assetDirectory = process.argv.at(2) ?? ASSET_DIRECTORY;
const supplement = readSupplement(SUPPLEMENT_DIRECTORY);
const entries = buildEntries(readSources(), supplement);
const coverage = measureCoverage(entries);

for (const { name, definedCount, wordCount, percent } of coverage) {
  console.log(`${name}: ${definedCount} of ${wordCount} defined (${percent.toFixed(1)}%)`);
}

const errors = [
  ...findOutdatedFiles(assetDirectory, buildTables(entries), readNotices()).map(
    ({ name }) => `${name} does not match the sources. Run "npm run build:dictionary".`,
  ),
  ...coverage
    .filter(({ percent, minPercent }) => percent < minPercent)
    .map(({ name, minPercent }) => `${name}: coverage must be at least ${minPercent}%`),
  ...auditSupplement(supplement, entries),
];
for (const error of errors) {
  console.error(error);
}
process.exitCode = errors.length > 0 ? 1 : 0;
