import type { Game } from "../domain/game";
import type { SqlStatement } from "./queuedDatabase";

// Each statement reads a JSON array of games, so the statement count is independent of row counts.
const INSERT_GAMES = `
  INSERT INTO games (
    id, title, player_count, status, current_turn, active_seat,
    timer_seconds, timer_remaining, rack_rule, created_at, updated_at, finished_at
  )
  SELECT
    value ->> 'id', value ->> 'title', json_array_length(value, '$.players'), value ->> 'status',
    value ->> 'currentTurn', value ->> 'activeSeat', value ->> 'timerSeconds',
    value ->> 'timerRemaining', value ->> 'rackRule', value ->> 'createdAt',
    value ->> 'updatedAt', value ->> 'finishedAt'
  FROM json_each(?)`;

const INSERT_PLAYERS = `
  INSERT INTO players (game_id, seat, id, name, final_rack)
  SELECT
    game.value ->> 'id', player.key,
    player.value ->> 'id', player.value ->> 'name', player.value ->> 'finalRack'
  FROM json_each(?) AS game, json_each(game.value, '$.players') AS player`;

// MATERIALIZED extracts each game's id once instead of once for every entry.
const INSERT_ENTRIES = `
  WITH game AS MATERIALIZED (
    SELECT value ->> 'id' AS id, value -> 'entries' AS entries FROM json_each(?)
  )
  INSERT INTO score_entries (game_id, seat, turn, points, word, id, updated_at)
  SELECT
    game.id, value ->> 'seat', value ->> 'turn', value ->> 'points',
    value ->> 'word', value ->> 'id', value ->> 'updatedAt'
  FROM game, json_each(game.entries)`;

export function getInsertStatements(games: Game[]): SqlStatement[] {
  const parameters = [JSON.stringify(games)];
  return [INSERT_GAMES, INSERT_PLAYERS, INSERT_ENTRIES].map((sql) => ({ sql, parameters }));
}

/** The foreign keys cascade the deletion to the game's players and entries. */
export function getDeleteStatement(gameId: string): SqlStatement {
  return { sql: "DELETE FROM games WHERE id = ?", parameters: [gameId] };
}
