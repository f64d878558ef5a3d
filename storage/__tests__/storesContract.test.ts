import { reopenGame } from "../../domain/game";
import { DEFAULT_SETTINGS } from "../../domain/settings";
import {
  buildEntry,
  buildFinishedGame,
  buildGame,
  repeatTurn,
  TIMESTAMP,
} from "../../test/builders";
import { createMemoryStores } from "../../test/memoryStores";
import { openTestStores } from "../../test/sqliteTestStores";

const MONDAY = "2027-01-04T12:00:00.000Z";
const TUESDAY = "2027-01-05T12:00:00.000Z";
const WEDNESDAY = "2027-01-06T12:00:00.000Z";

function getIds(games) {
  return games.map((game) => game.id);
}

describe.each([
  ["the in-memory stores", async () => createMemoryStores()],
  ["the SQLite stores", openTestStores],
])("%s", (_implementation, openStores) => {
  let gameStore;
  let settingsStore;

  beforeEach(async () => {
    ({ gameStore, settingsStore } = await openStores());
  });

  function saveGames(...games) {
    return Promise.all(games.map((game) => gameStore.saveGame(game)));
  }

  describe("getGame", () => {
    it("returns null for an unknown id", async () => {
      await saveGames(buildGame());

      expect(await gameStore.getGame("unknown")).toBeNull();
    });

    it.each([
      ["no entries", buildGame()],
      ["a 0, an empty cell and a penalty", buildGame({ turns: [[0, null], [-5]] })],
      ["a word", buildGame({ entries: [buildEntry(1, 0, 41, "oxyphenbutazone")] })],
      ["a paused timer", buildGame({ timerSeconds: 600, timerRemaining: 84 })],
      ["the timer off", buildGame({ timerSeconds: 0 })],
      [
        "200 entries",
        buildGame({
          names: ["Dee", "Cy", "Ben", "Ana"],
          turns: repeatTurn(50, [999, -999, 0, 24]),
        }),
      ],
      [
        "the longest title and name",
        buildGame({ title: "🎲".repeat(40), names: ["🦊".repeat(20), "B"] }),
      ],
      ["leftover tiles", buildFinishedGame({ racks: ["12", "ABCDEF?"], rackRule: "club" })],
      ["racks kept after reopening", reopenGame(buildFinishedGame({ racks: ["", "Q"] }), MONDAY)],
    ])("returns a saved game with %s", async (_, game) => {
      await saveGames(game);

      expect(await gameStore.getGame(game.id)).toEqual(game);
    });
  });

  describe("saveGame", () => {
    it("replaces the previous version, including its cleared entries", async () => {
      const game = buildGame({ title: "Final", names: ["Ben", "Ana"], turns: [[30]] });
      await saveGames(buildGame({ turns: [[24, 18]] }));

      await gameStore.saveGame(game);

      expect(await gameStore.getGame(game.id)).toEqual(game);
    });

    it("is idempotent", async () => {
      const game = buildGame({ turns: [[24, 18]] });

      await saveGames(game, game);

      expect(await gameStore.listGames(10)).toMatchObject([
        { players: [{ entryPointsSum: 24 }, { entryPointsSum: 18 }] },
      ]);
    });

    it("leaves other games unchanged", async () => {
      const otherGame = buildGame({ id: "other", turns: [[24, 18]] });
      await saveGames(otherGame);

      await gameStore.saveGame(buildGame({ names: ["Cy", "Dee"], turns: [[9]] }));

      expect(await gameStore.getGame("other")).toEqual(otherGame);
    });
  });

  describe("deleteGame", () => {
    it("removes the game", async () => {
      await saveGames(buildGame({ id: "a" }));

      await gameStore.deleteGame("a");

      expect(await gameStore.getGame("a")).toBeNull();
    });

    it("leaves other games unchanged", async () => {
      const otherGame = buildGame({ id: "other", turns: [[24, 18]] });
      await saveGames(buildGame({ id: "a", turns: [[9]] }), otherGame);

      await gameStore.deleteGame("a");

      expect(await gameStore.getGame("other")).toEqual(otherGame);
    });

    it("resolves for an unknown id", async () => {
      await expect(gameStore.deleteGame("unknown")).resolves.toBeUndefined();
    });
  });

  describe("listGames", () => {
    const games = [
      buildGame({ id: "a", updatedAt: TUESDAY }),
      buildFinishedGame({ id: "b", updatedAt: WEDNESDAY }),
      buildGame({ id: "c", updatedAt: MONDAY }),
    ];

    it("returns no games at first", async () => {
      expect(await gameStore.listGames(10)).toEqual([]);
    });

    it("aggregates the entries of each seat", async () => {
      await saveGames(
        buildFinishedGame({
          title: "Final",
          names: ["Cy", "Ben", "Ana"],
          turns: [[24, -5], [], [0]],
          racks: ["", "AE", "12"],
        }),
      );

      expect(await gameStore.listGames(10)).toEqual([
        {
          id: "game-1",
          title: "Final",
          status: "finished",
          currentTurn: 3,
          rackRule: "home",
          updatedAt: TIMESTAMP,
          players: [
            {
              name: "Cy",
              finalRack: "",
              entryCount: 2,
              entryPointsSum: 24,
              bestEntryPoints: 24,
              lastEntryTurn: 3,
            },
            {
              name: "Ben",
              finalRack: "AE",
              entryCount: 1,
              entryPointsSum: -5,
              bestEntryPoints: -5,
              lastEntryTurn: 1,
            },
            {
              name: "Ana",
              finalRack: "12",
              entryCount: 0,
              entryPointsSum: 0,
              bestEntryPoints: null,
              lastEntryTurn: 0,
            },
          ],
        },
      ]);
    });

    it("lists the most recently updated game first", async () => {
      await saveGames(...games);

      expect(getIds(await gameStore.listGames(10))).toEqual(["b", "a", "c"]);
    });

    it("returns at most limit games", async () => {
      await saveGames(...games);

      expect(getIds(await gameStore.listGames(2))).toEqual(["b", "a"]);
    });

    it.each([
      ["the first game", { id: "b", updatedAt: WEDNESDAY }, ["a", "c"]],
      ["the last game", { id: "c", updatedAt: MONDAY }, []],
      ["a game that no longer exists", { id: "deleted", updatedAt: TUESDAY }, ["a", "c"]],
    ])("continues after the cursor of %s", async (_, cursor, expected) => {
      await saveGames(...games);

      expect(getIds(await gameStore.listGames(10, cursor))).toEqual(expected);
    });

    it("neither skips nor repeats games that share an updatedAt", async () => {
      await saveGames(...["b", "d", "a", "c"].map((id) => buildGame({ id })));
      const firstPage = await gameStore.listGames(2);

      const secondPage = await gameStore.listGames(2, firstPage[1]);

      expect(getIds([...firstPage, ...secondPage])).toEqual(["d", "c", "b", "a"]);
    });
  });

  describe("listFinishedGames", () => {
    it("sorts by finishedAt, not by updatedAt", async () => {
      await saveGames(buildFinishedGame({ id: "a", updatedAt: TUESDAY }), {
        ...buildFinishedGame({ id: "b", updatedAt: WEDNESDAY }),
        finishedAt: MONDAY,
      });

      expect(getIds(await gameStore.listFinishedGames())).toEqual(["a", "b"]);
    });

    it("sorts games that share a finishedAt by descending id", async () => {
      await saveGames(...["b", "c", "a"].map((id) => buildFinishedGame({ id })));

      expect(getIds(await gameStore.listFinishedGames())).toEqual(["c", "b", "a"]);
    });

    it("omits a reopened game", async () => {
      const game = buildFinishedGame();
      await saveGames(game, reopenGame(game, MONDAY));

      expect(await gameStore.listFinishedGames()).toEqual([]);
    });
  });

  describe("operations that are not awaited", () => {
    it("give a read the writes called before it and none called after it", async () => {
      const [, game] = await Promise.all([
        gameStore.saveGame(buildGame({ title: "First" })),
        gameStore.getGame("game-1"),
        gameStore.saveGame(buildGame({ title: "Second" })),
      ]);

      expect(game.title).toBe("First");
    });

    it("apply a deletion after an earlier save", async () => {
      await Promise.all([gameStore.saveGame(buildGame()), gameStore.deleteGame("game-1")]);

      expect(await gameStore.listGames(10)).toEqual([]);
    });
  });

  describe("getSettings", () => {
    it("returns the defaults at first", async () => {
      expect(await settingsStore.getSettings()).toEqual(DEFAULT_SETTINGS);
    });

    it.each([
      { theme: "light" },
      { theme: "dark" },
      { sound: false },
      { haptics: false },
      { defaultTimerSeconds: 0 },
      { resetTimerOnAdvance: true },
      { defaultRackRule: "club" },
    ])("returns the saved change %j", async (change) => {
      const settings = { ...DEFAULT_SETTINGS, ...change };
      await settingsStore.saveSettings(DEFAULT_SETTINGS);

      await settingsStore.saveSettings(settings);

      expect(await settingsStore.getSettings()).toEqual(settings);
    });
  });
});
