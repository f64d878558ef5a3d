import type { Game } from "../domain/game";
import { summarizeGame } from "../domain/gameSummary";
import { DEFAULT_SETTINGS, type Settings } from "../domain/settings";
import type { GameListCursor, Stores } from "../storage/stores";

function getCursorKey({ updatedAt, id }: GameListCursor) {
  return `${updatedAt} ${id}`;
}

function sortDescending(games: Game[], getKey: (game: Game) => string) {
  return games.sort((first, second) => (getKey(first) < getKey(second) ? 1 : -1));
}

/** The in-memory fake of both stores. The contract suite holds it to the behavior of SQLite. */
export function createMemoryStores(games: Game[] = [], settings: Partial<Settings> = {}): Stores {
  const gamesById = new Map(games.map((game) => [game.id, game]));
  let savedSettings = { ...DEFAULT_SETTINGS, ...settings };

  return {
    gameStore: {
      getGame: async (gameId) => gamesById.get(gameId) ?? null,
      listGames: async (limit, cursor) =>
        sortDescending([...gamesById.values()], getCursorKey)
          .filter((game) => cursor === undefined || getCursorKey(game) < getCursorKey(cursor))
          .slice(0, limit)
          .map(summarizeGame),
      listFinishedGames: async () =>
        sortDescending([...gamesById.values()], (game) => `${game.finishedAt} ${game.id}`)
          .filter((game) => game.status === "finished")
          .map(summarizeGame),
      saveGame: async (game) => void gamesById.set(game.id, game),
      deleteGame: async (gameId) => void gamesById.delete(gameId),
    },
    settingsStore: {
      getSettings: async () => savedSettings,
      saveSettings: async (newSettings) => {
        savedSettings = newSettings;
      },
    },
  };
}
