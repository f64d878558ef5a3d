import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";
import path from "node:path";

import Database from "better-sqlite3";

import { TABLE_NAMES, type Tables } from "./tables";

const SCHEMA = readFileSync(path.join(__dirname, "schema.sql"), "utf8").replaceAll("\r", "");

/** Hashes the schema and the rows. The bytes of the file also depend on the SQLite version. */
export function hashContent(tables: Tables): string {
  const rows = TABLE_NAMES.map((name) => tables[name]);
  return createHash("sha256").update(SCHEMA).update(JSON.stringify(rows)).digest("hex");
}

export function serializeDatabase(tables: Tables): Buffer {
  const database = new Database(":memory:");
  database.exec(SCHEMA);
  for (const name of TABLE_NAMES) {
    const placeholders = database
      .prepare(`SELECT * FROM ${name}`)
      .columns()
      .map(() => "?");
    const insert = database.prepare(`INSERT INTO ${name} VALUES (${placeholders.join(", ")})`);
    database.transaction(() => tables[name].forEach((row) => insert.run(row)))();
  }
  database.exec("VACUUM");
  // A table created after VACUUM occupies the last page, and SQLite fills a page from its end.
  // The hash is therefore the last bytes of the file, and no truncated copy contains it.
  database.exec("CREATE TABLE metadata (content_hash TEXT NOT NULL)");
  database.prepare("INSERT INTO metadata VALUES (?)").run(hashContent(tables));
  const content = database.serialize();
  database.close();
  return content;
}

/** Returns whether the stored hash and the rows of a database file both match `contentHash`. */
export function matchesContentHash(filePath: string, contentHash: string): boolean {
  let database: Database.Database | undefined;
  try {
    database = new Database(filePath, { readonly: true });
    const tables = {} as Tables;
    for (const name of TABLE_NAMES) {
      tables[name] = database
        .prepare<[], Tables["words"][number]>(`SELECT * FROM ${name} ORDER BY 1`)
        .raw()
        .all();
    }
    const storedHash = database.prepare("SELECT content_hash FROM metadata").pluck().get();
    return storedHash === contentHash && hashContent(tables) === contentHash;
  } catch {
    // The file is missing, corrupt or has another schema.
    return false;
  } finally {
    database?.close();
  }
}
