import { deleteDatabaseAsync, importDatabaseFromAssetAsync, openDatabaseAsync } from "expo-sqlite";

import manifest from "../assets/dictionary/manifest.json";
import type { DictionaryStore } from "../storage/dictionaryStore";
import { createDictionaryOpener } from "../storage/openDictionary";
import type { SqlDatabase } from "../storage/sqlDatabase";

const DATABASE_NAME = "dictionary.db";

function openCopy(): Promise<SqlDatabase> {
  return openDatabaseAsync(DATABASE_NAME);
}

async function replaceCopy(): Promise<void> {
  // forceOverwrite alone is not reliable: on iOS it ignores a failure to remove the old file, and
  // in a browser it writes through SQLite, which rejects a corrupt destination.
  await deleteDatabaseAsync(DATABASE_NAME);
  await importDatabaseFromAssetAsync(DATABASE_NAME, {
    assetId: require("../assets/dictionary/dictionary.db"),
    forceOverwrite: true,
  });
}

/** Opens the dictionary once, importing it first if the device has no complete, current copy. */
export const openDictionaryStore: () => Promise<DictionaryStore> = createDictionaryOpener(
  { openCopy, replaceCopy },
  manifest,
);
