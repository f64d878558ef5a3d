import type { SqlDatabase } from "./sqlDatabase";

const CREATE_INITIAL_SCHEMA = `
  CREATE TABLE games (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL CHECK (length(title) <= 40),
    player_count INTEGER NOT NULL CHECK (player_count BETWEEN 2 AND 4),
    status TEXT NOT NULL CHECK (status IN ('in_progress', 'finished')),
    current_turn INTEGER NOT NULL CHECK (current_turn BETWEEN 1 AND 50),
    active_seat INTEGER NOT NULL CHECK (active_seat BETWEEN 0 AND player_count - 1),
    timer_seconds INTEGER NOT NULL
      CHECK (timer_seconds BETWEEN 0 AND 600 AND timer_seconds % 30 = 0),
    timer_remaining INTEGER NOT NULL CHECK (timer_remaining BETWEEN 0 AND timer_seconds),
    rack_rule TEXT CHECK (rack_rule IN ('home', 'club')),
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    finished_at TEXT CHECK ((finished_at IS NOT NULL) = (status = 'finished'))
  ) STRICT, WITHOUT ROWID;

  CREATE INDEX games_by_updated_at ON games (updated_at, id);

  CREATE TABLE players (
    game_id TEXT NOT NULL REFERENCES games (id) ON DELETE CASCADE,
    seat INTEGER NOT NULL CHECK (seat BETWEEN 0 AND 3),
    id TEXT NOT NULL,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 20 AND name = trim(name)),
    final_rack TEXT NOT NULL CHECK (length(final_rack) <= 7),
    PRIMARY KEY (game_id, seat)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE score_entries (
    game_id TEXT NOT NULL,
    seat INTEGER NOT NULL,
    turn INTEGER NOT NULL CHECK (turn BETWEEN 1 AND 50),
    points INTEGER NOT NULL CHECK (points BETWEEN -999 AND 999),
    word TEXT CHECK (length(word) BETWEEN 2 AND 15),
    id TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    PRIMARY KEY (game_id, seat, turn),
    FOREIGN KEY (game_id, seat) REFERENCES players (game_id, seat) ON DELETE CASCADE
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    theme TEXT NOT NULL CHECK (theme IN ('system', 'light', 'dark')),
    sound INTEGER NOT NULL CHECK (sound IN (0, 1)),
    haptics INTEGER NOT NULL CHECK (haptics IN (0, 1)),
    default_timer_seconds INTEGER NOT NULL
      CHECK (default_timer_seconds BETWEEN 0 AND 600 AND default_timer_seconds % 30 = 0),
    reset_timer_on_advance INTEGER NOT NULL CHECK (reset_timer_on_advance IN (0, 1)),
    default_rack_rule TEXT NOT NULL CHECK (default_rack_rule IN ('home', 'club'))
  ) STRICT;
`;

/** Append only: installed apps have already applied every released migration. */
const MIGRATIONS = [{ version: 1, sql: CREATE_INITIAL_SCHEMA }];

export class NewerSchemaError extends Error {}

/** Applies each pending migration and its `user_version` in one transaction. */
export async function migrateDatabase(database: SqlDatabase): Promise<void> {
  const [{ user_version: currentVersion }] = await database.getAllAsync<{ user_version: number }>(
    "PRAGMA user_version",
    [],
  );
  if (currentVersion > MIGRATIONS.length) {
    throw new NewerSchemaError(
      `user_version must be at most ${MIGRATIONS.length}, received ${currentVersion}`,
    );
  }
  for (const { version, sql } of MIGRATIONS.slice(currentVersion)) {
    await database.withTransactionAsync(async () => {
      await database.execAsync(sql);
      await database.execAsync(`PRAGMA user_version = ${version}`);
    });
  }
}
