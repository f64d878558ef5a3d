import type { Game } from "../domain/game";
import type { GameSummary } from "../domain/gameSummary";
import type { Settings } from "../domain/settings";

export type GameListCursor = Pick<GameSummary, "id" | "updatedAt">;

export type GameStore = {
  getGame: (gameId: string) => Promise<Game | null>;
  /** Returns up to `limit` games after `cursor`, in descending order of `updatedAt` and `id`. */
  listGames: (limit: number, cursor?: GameListCursor) => Promise<GameSummary[]>;
  /** Returns every finished game, in descending order of `finishedAt` and `id`. */
  listFinishedGames: () => Promise<GameSummary[]>;
  /** Creates or replaces the whole game in one idempotent transaction. */
  saveGame: (game: Game) => Promise<void>;
  deleteGame: (gameId: string) => Promise<void>;
};

export type SettingsStore = {
  getSettings: () => Promise<Settings>;
  saveSettings: (settings: Settings) => Promise<void>;
};

/** Operations on both stores take effect in the order in which they are called. */
export type Stores = { gameStore: GameStore; settingsStore: SettingsStore };
