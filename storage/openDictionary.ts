import type { DictionaryStore } from "./dictionaryStore";
import { memoizeAsync } from "./memoizeAsync";
import type { SqlDatabase } from "./sqlDatabase";
import { createSqliteDictionaryStore } from "./sqliteDictionaryStore";

// The builder stores the hash in the last bytes of the file, so reading it also proves that the
// copy is complete.
const SELECT_MANIFEST = `
  SELECT content_hash AS contentHash, page_count * page_size AS byteCount
  FROM metadata, pragma_page_count, pragma_page_size`;

/** Identifies the database that is bundled with this version of the app. */
type DictionaryManifest = { contentHash: string; byteCount: number };

/** Operations on the device's copy of the bundled database. */
type DictionaryFile = {
  /** Creates an empty file if there is no copy. */
  openCopy: () => Promise<SqlDatabase>;
  /** Replaces the copy with the bundled database. The copy exists and is closed. */
  replaceCopy: () => Promise<void>;
};

/** Rejects, and closes the connection, unless the copy matches `manifest`. */
async function openVerifiedCopy(
  file: DictionaryFile,
  manifest: DictionaryManifest,
): Promise<SqlDatabase> {
  const database = await file.openCopy();
  try {
    const rows = await database.getAllAsync<DictionaryManifest>(SELECT_MANIFEST, []);
    const actual = rows.at(0);
    if (actual?.contentHash !== manifest.contentHash || actual.byteCount !== manifest.byteCount) {
      throw new Error(
        `Dictionary copy must match ${JSON.stringify(manifest)}, received ${JSON.stringify(actual)}`,
      );
    }
    return database;
  } catch (error) {
    await database.closeAsync();
    throw error;
  }
}

async function openOrRepairCopy(
  file: DictionaryFile,
  manifest: DictionaryManifest,
): Promise<SqlDatabase> {
  try {
    return await openVerifiedCopy(file, manifest);
  } catch {
    // The copy is empty (first use), truncated (interrupted import) or outdated (app update).
    await file.replaceCopy();
    return openVerifiedCopy(file, manifest);
  }
}

/**
 * Returns a function that opens the dictionary on its first call and shares the result with later
 * calls. A call after a rejection tries again.
 */
export function createDictionaryOpener(
  file: DictionaryFile,
  manifest: DictionaryManifest,
): () => Promise<DictionaryStore> {
  return memoizeAsync(() => openOrRepairCopy(file, manifest).then(createSqliteDictionaryStore));
}
