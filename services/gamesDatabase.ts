import { openDatabaseAsync } from "expo-sqlite";

import { memoizeAsync } from "../storage/memoizeAsync";
import { GAMES_DATABASE_NAME, openSqliteStores } from "../storage/sqliteStores";
import type { Stores } from "../storage/stores";

/**
 * Opens the database once, however often the root layout mounts. On Android a second call of
 * `openDatabaseAsync` shares the native connection, which closes when the first handle is collected.
 */
export const openStores: () => Promise<Stores> = memoizeAsync(async () =>
  openSqliteStores(await openDatabaseAsync(GAMES_DATABASE_NAME)),
);
