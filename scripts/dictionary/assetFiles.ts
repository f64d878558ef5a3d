import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { matchesContentHash, hashContent, serializeDatabase } from "./databaseFile";
import type { Notice } from "./notices";
import type { Tables } from "./tables";

const DATABASE_FILE_NAME = "dictionary.db";

type AssetFile = { name: string; content: Buffer };

function createJsonFile(name: string, value: unknown): AssetFile {
  return { name, content: Buffer.from(`${JSON.stringify(value, null, 2)}\n`) };
}

/** Returns the new content of each file in `directory` that is missing or outdated. */
export function findOutdatedFiles(
  directory: string,
  tables: Tables,
  notices: Notice[],
): AssetFile[] {
  const contentHash = hashContent(tables);
  const databasePath = path.join(directory, DATABASE_FILE_NAME);
  const database = matchesContentHash(databasePath, contentHash)
    ? readFileSync(databasePath)
    : serializeDatabase(tables);
  const manifest = { contentHash, byteCount: database.length, wordCount: tables.words.length };
  return [
    { name: DATABASE_FILE_NAME, content: database },
    createJsonFile("manifest.json", manifest),
    createJsonFile("notices.json", notices),
  ].filter(({ name, content }) => {
    const filePath = path.join(directory, name);
    return !existsSync(filePath) || !readFileSync(filePath).equals(content);
  });
}

export function writeFiles(directory: string, files: AssetFile[]): void {
  mkdirSync(directory, { recursive: true });
  for (const { name, content } of files) {
    writeFileSync(path.join(directory, name), content);
  }
}
