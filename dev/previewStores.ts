import { openDatabaseAsync } from "expo-sqlite";

import { NewerSchemaError } from "../storage/migrations";
import type { SqlDatabase } from "../storage/sqlDatabase";
import { GAMES_DATABASE_NAME, openSqliteStores } from "../storage/sqliteStores";
import type { Stores } from "../storage/stores";
import { insertEdgeCaseGames } from "./edgeCaseGames";
import { insertSampleGames } from "./sampleGames";

type InitialGames = { sampleGameCount: number; sampleSeed: number; includesEdgeCases: boolean };

function rejectStatement(controlName: string): Promise<never> {
  return Promise.reject(new Error(`previewControls.${controlName} is true`));
}

function trackOperation<Result>(operation: Promise<Result>): Promise<Result> {
  previewControls.pendingOperationCount += 1;
  return operation.finally(() => {
    previewControls.pendingOperationCount -= 1;
  });
}

function addPreviewControls(database: SqlDatabase): SqlDatabase {
  return {
    runAsync: (sql, parameters) =>
      previewControls.isWriteFailing
        ? rejectStatement("isWriteFailing")
        : database.runAsync(sql, parameters),
    getAllAsync: (sql, parameters) => {
      if (previewControls.isReadBlocked) {
        return new Promise(() => undefined);
      }
      return previewControls.isReadFailing
        ? rejectStatement("isReadFailing")
        : trackOperation(database.getAllAsync(sql, parameters));
    },
    execAsync: (sql) => database.execAsync(sql),
    withTransactionAsync: (task) => trackOperation(database.withTransactionAsync(task)),
    closeAsync: () => database.closeAsync(),
  };
}

/** Opens the games database, and adds the requested games if it is empty. */
export async function openPreviewStores({
  sampleGameCount,
  sampleSeed,
  includesEdgeCases,
}: InitialGames): Promise<Stores> {
  if (previewControls.hasNewerSchema) {
    throw new NewerSchemaError("previewControls.hasNewerSchema is true");
  }
  const database = await openDatabaseAsync(GAMES_DATABASE_NAME);
  const stores = await openSqliteStores(addPreviewControls(database));
  const isEmpty = (await stores.gameStore.listGames(1)).length === 0;
  if (isEmpty && sampleGameCount > 0) {
    await insertSampleGames(database, sampleGameCount, sampleSeed);
  }
  if (isEmpty && includesEdgeCases) {
    await insertEdgeCaseGames(database);
  }
  return stores;
}
