import { migrateDatabase } from "./migrations";
import { createQueuedDatabase } from "./queuedDatabase";
import type { SqlDatabase } from "./sqlDatabase";
import { createSqliteGameStore } from "./sqliteGameStore";
import { createSqliteSettingsStore } from "./sqliteSettingsStore";
import type { Stores } from "./stores";

export const GAMES_DATABASE_NAME = "tallyword.db";

/** Migrates `database` and returns its stores. On failure, closes it and leaves its file intact. */
export async function openSqliteStores(database: SqlDatabase): Promise<Stores> {
  try {
    // Migrations run with foreign keys off, so that rebuilding a table cascades no deletion.
    await migrateDatabase(database);
    await database.execAsync("PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON");
  } catch (error) {
    await database.closeAsync();
    throw error;
  }
  const queuedDatabase = createQueuedDatabase(database);
  return {
    gameStore: createSqliteGameStore(queuedDatabase),
    settingsStore: createSqliteSettingsStore(queuedDatabase),
  };
}
