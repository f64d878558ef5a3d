import type { SqlDatabase, SqlValue } from "./sqlDatabase";
import { createTaskQueue } from "./taskQueue";

export type SqlStatement = { sql: string; parameters: SqlValue[] };

export type QueuedDatabase = {
  readRows: <Row>(sql: string, parameters: SqlValue[]) => Promise<Row[]>;
  /** Resolves after the transaction has committed. */
  runTransaction: (statements: SqlStatement[]) => Promise<void>;
};

/**
 * Serializes all access to one connection. In expo-sqlite, overlapping transactions both reject,
 * and a read during a transaction would return rows that may still be rolled back.
 */
export function createQueuedDatabase(database: SqlDatabase): QueuedDatabase {
  const enqueueTask = createTaskQueue();
  return {
    readRows: (sql, parameters) => enqueueTask(() => database.getAllAsync(sql, parameters)),
    runTransaction: (statements) =>
      enqueueTask(() =>
        database.withTransactionAsync(async () => {
          for (const { sql, parameters } of statements) {
            await database.runAsync(sql, parameters);
          }
        }),
      ),
  };
}
