import type { Game } from "../domain/game";
import { getDeleteStatement, getInsertStatements } from "./gameStatements";
import type { QueuedDatabase } from "./queuedDatabase";
import type { SqlValue } from "./sqlDatabase";
import type { GameStore } from "./stores";

// Each query builds its result as JSON, so a game with its players and entries is one native call.
const SELECT_GAME = `
  SELECT json_object(
    'id', id, 'title', title, 'status', status,
    'currentTurn', current_turn, 'activeSeat', active_seat,
    'timerSeconds', timer_seconds, 'timerRemaining', timer_remaining, 'rackRule', rack_rule,
    'createdAt', created_at, 'updatedAt', updated_at, 'finishedAt', finished_at,
    'players', json((
      SELECT json_group_array(
        json_object('id', id, 'name', name, 'finalRack', final_rack) ORDER BY seat
      )
      FROM players WHERE game_id = games.id
    )),
    'entries', json((
      SELECT json_group_array(
        json_object(
          'id', id, 'turn', turn, 'seat', seat,
          'points', points, 'word', word, 'updatedAt', updated_at
        ) ORDER BY turn, seat
      )
      FROM score_entries WHERE game_id = games.id
    ))
  ) AS json
  FROM games WHERE id = ?`;

const SELECT_PLAYER_SUMMARY = `
  SELECT json_object(
    'name', players.name, 'finalRack', players.final_rack,
    'entryCount', count(*), 'entryPointsSum', coalesce(sum(points), 0),
    'bestEntryPoints', max(points), 'lastEntryTurn', coalesce(max(turn), 0)
  )
  FROM score_entries WHERE game_id = players.game_id AND seat = players.seat`;

const SELECT_SUMMARIES = `
  SELECT json_object(
    'id', id, 'title', title, 'status', status, 'currentTurn', current_turn,
    'rackRule', rack_rule, 'updatedAt', updated_at,
    'players', json((
      SELECT json_group_array(json((${SELECT_PLAYER_SUMMARY})) ORDER BY seat)
      FROM players WHERE game_id = games.id
    ))
  ) AS json
  FROM games`;

const PAGE_ORDER = "ORDER BY updated_at DESC, id DESC LIMIT ?";
const SELECT_FIRST_PAGE = `${SELECT_SUMMARIES} ${PAGE_ORDER}`;
const SELECT_NEXT_PAGE = `${SELECT_SUMMARIES} WHERE (updated_at, id) < (?, ?) ${PAGE_ORDER}`;
const SELECT_FINISHED = `${SELECT_SUMMARIES}
  WHERE status = 'finished' ORDER BY finished_at DESC, id DESC`;

export function createSqliteGameStore(database: QueuedDatabase): GameStore {
  async function readJsonRows<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]> {
    const rows = await database.readRows<{ json: string }>(sql, parameters);
    return rows.map((row): Row => JSON.parse(row.json));
  }

  return {
    getGame: async (gameId) => (await readJsonRows<Game>(SELECT_GAME, [gameId])).at(0) ?? null,
    listGames: (limit, cursor) =>
      cursor
        ? readJsonRows(SELECT_NEXT_PAGE, [cursor.updatedAt, cursor.id, limit])
        : readJsonRows(SELECT_FIRST_PAGE, [limit]),
    listFinishedGames: () => readJsonRows(SELECT_FINISHED, []),
    saveGame: (game) =>
      database.runTransaction([getDeleteStatement(game.id), ...getInsertStatements([game])]),
    deleteGame: (gameId) => database.runTransaction([getDeleteStatement(gameId)]),
  };
}
