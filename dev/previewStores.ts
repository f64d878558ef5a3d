import { openDatabaseAsync } from "expo-sqlite";

import type { SqlDatabase } from "../storage/sqlDatabase";
import { GAMES_DATABASE_NAME, openSqliteStores } from "../storage/sqliteStores";
import type { Stores } from "../storage/stores";
import { insertSampleGames } from "./sampleGames";

function rejectStatement(controlName: string): Promise<never> {
  return Promise.reject(new Error(`previewControls.${controlName} is true`));
}

function addFaultInjection(database: SqlDatabase): SqlDatabase {
  return {
    runAsync: (sql, parameters) =>
      previewControls.isWriteFailing
        ? rejectStatement("isWriteFailing")
        : database.runAsync(sql, parameters),
    getAllAsync: (sql, parameters) =>
      previewControls.isReadFailing
        ? rejectStatement("isReadFailing")
        : database.getAllAsync(sql, parameters),
    execAsync: (sql) => database.execAsync(sql),
    withTransactionAsync: (task) => database.withTransactionAsync(task),
    closeAsync: () => database.closeAsync(),
  };
}

/** Opens the games database, and adds `sampleGameCount` sample games if it is empty. */
export async function openPreviewStores(sampleGameCount: number): Promise<Stores> {
  const database = await openDatabaseAsync(GAMES_DATABASE_NAME);
  const stores = await openSqliteStores(addFaultInjection(database));
  if (sampleGameCount > 0 && (await stores.gameStore.listGames(1)).length === 0) {
    await insertSampleGames(database, sampleGameCount);
  }
  return stores;
}
