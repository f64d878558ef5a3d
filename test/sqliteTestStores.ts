import { openSqliteStores } from "../storage/sqliteStores";
import { openNodeDatabase } from "./nodeDatabase";

/** Opens real SQLite with controls that record statements and inject failures. */
export function openTestDatabase(filePath = ":memory:") {
  const statements: string[] = [];
  let failingSqlFragment: string | null = null;

  function beforeStatement(sql: string) {
    statements.push(sql);
    if (failingSqlFragment !== null && sql.includes(failingSqlFragment)) {
      failingSqlFragment = null;
      throw new Error(`injected failure of statement: ${sql}`);
    }
  }

  /** Makes the next statement that contains `sqlFragment` fail. Null cancels a pending failure. */
  function failNextStatement(sqlFragment: string | null) {
    failingSqlFragment = sqlFragment;
  }

  /** Returns the SQL of each statement that `operation` runs. */
  async function recordStatements(operation: () => Promise<unknown>) {
    const startIndex = statements.length;
    await operation();
    return statements.slice(startIndex);
  }

  const database = openNodeDatabase(filePath, { beforeStatement });
  return { database, failNextStatement, recordStatements };
}

/** Returns both SQLite stores together with the database and controls of `openTestDatabase`. */
export async function openTestStores(filePath?: string) {
  const testDatabase = openTestDatabase(filePath);
  return { ...testDatabase, ...(await openSqliteStores(testDatabase.database)) };
}
