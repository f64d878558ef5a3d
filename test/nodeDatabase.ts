import Database from "better-sqlite3";

import type { SqlDatabase } from "../storage/sqlDatabase";

type NodeDatabaseOptions = Database.Options & {
  /** Called before each statement. Throwing from it makes that statement fail. */
  beforeStatement?: (sql: string) => void;
};

/** Opens real SQLite in Node behind the asynchronous interface of expo-sqlite. */
export function openNodeDatabase(
  filePath = ":memory:",
  { beforeStatement, ...options }: NodeDatabaseOptions = {},
): SqlDatabase {
  const connection = new Database(filePath, options);
  // better-sqlite3 enables foreign keys by default and expo-sqlite does not.
  connection.pragma("foreign_keys = OFF");

  async function execAsync(sql: string) {
    beforeStatement?.(sql);
    connection.exec(sql);
  }

  function prepareStatement(sql: string) {
    beforeStatement?.(sql);
    return connection.prepare(sql);
  }

  return {
    execAsync,
    runAsync: async (sql, parameters) => prepareStatement(sql).run(parameters),
    getAllAsync: async (sql, parameters) => prepareStatement(sql).all(parameters) as never[],
    closeAsync: async () => void connection.close(),
    withTransactionAsync: async (task) => {
      try {
        await execAsync("BEGIN");
        await task();
        await execAsync("COMMIT");
      } catch (error) {
        await execAsync("ROLLBACK");
        throw error;
      }
    },
  };
}
