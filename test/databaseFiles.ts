import { randomUUID } from "node:crypto";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { openNodeDatabase } from "./nodeDatabase";

// Each test file that imports this module gets its own directory.
const temporaryDirectory = mkdtempSync(join(tmpdir(), "tallyword-"));

afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

/** Returns the path of a file that does not exist yet and is deleted after the last test. */
export function createDatabasePath() {
  return join(temporaryDirectory, `${randomUUID()}.db`);
}

/** Runs `sql` on the database at `filePath` in a separate connection, without migrating it. */
export async function executeSql(filePath: string, sql: string) {
  const database = openNodeDatabase(filePath);
  await database.execAsync(sql);
  await database.closeAsync();
}
