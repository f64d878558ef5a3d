import { findOutdatedFiles, writeFiles } from "./assetFiles";
import { buildEntries } from "./entries";
import { readNotices } from "./notices";
import { ASSET_DIRECTORY, SUPPLEMENT_DIRECTORY } from "./paths";
import { readSources } from "./sources/readSources";
import { readSupplement } from "./supplement";
import { buildTables } from "./tables";

const outputDirectory = process.argv.at(2) ?? ASSET_DIRECTORY;
const supplement = readSupplement(SUPPLEMENT_DIRECTORY);
const entries = buildEntries(readSources(), supplement);
const outdatedFiles = findOutdatedFiles(outputDirectory, buildTables(entries), readNotices());
writeFiles(outputDirectory, outdatedFiles);

console.log(`${entries.length} words, ${outdatedFiles.length} files changed`);
for (const { name, content } of outdatedFiles) {
  console.log(`Wrote ${name} (${content.length} bytes)`);
}
