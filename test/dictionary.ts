import path from "node:path";

import type { DictionaryStore } from "../storage/dictionaryStore";
import { createSqliteDictionaryStore } from "../storage/sqliteDictionaryStore";
import { openNodeDatabase } from "./nodeDatabase";

export const BUNDLED_DICTIONARY_PATH = path.join(__dirname, "../assets/dictionary/dictionary.db");

/** Opens the committed dictionary database read-only. */
export function openBundledDictionaryStore(): DictionaryStore {
  return createSqliteDictionaryStore(openNodeDatabase(BUNDLED_DICTIONARY_PATH, { readonly: true }));
}
