import {
  buildEntry,
  buildFinishedGame,
  buildGame,
  repeatTurn,
  TIMESTAMP,
} from "../../test/builders";
import { openTestStores } from "../../test/sqliteTestStores";

const FULL_GAME = buildGame({
  names: ["Ana", "Ben", "Cy", "Dee"],
  turns: repeatTurn(50, [24, 18, 0, -5]),
});

describe("constraints", () => {
  it.each([
    ["a title of 41 characters", buildGame({ title: "a".repeat(41) })],
    ["one player", buildGame({ names: ["Ana"] })],
    ["five players", buildGame({ names: ["A", "B", "C", "D", "E"] })],
    ["an unknown status", buildGame({ status: "paused" })],
    ["currentTurn 0", buildGame({ currentTurn: 0 })],
    ["currentTurn 51", buildGame({ currentTurn: 51 })],
    ["an activeSeat without a player", buildGame({ activeSeat: 2 })],
    ["timerSeconds between two steps", buildGame({ timerSeconds: 45 })],
    ["timerSeconds above 600", buildGame({ timerSeconds: 630 })],
    ["a negative timerRemaining", buildGame({ timerRemaining: -1 })],
    ["timerRemaining above timerSeconds", buildGame({ timerSeconds: 30, timerRemaining: 31 })],
    ["the status finished without finishedAt", buildGame({ status: "finished" })],
    ["finishedAt while in progress", buildGame({ finishedAt: TIMESTAMP })],
    ["an unknown rackRule", buildFinishedGame({ rackRule: "other" })],
    ["a rack of eight tiles", buildFinishedGame({ racks: ["", "ABCDEFGH"] })],
    ["an empty name", buildGame({ names: ["", "Ben"] })],
    ["an untrimmed name", buildGame({ names: ["Ana ", "Ben"] })],
    ["a name of 21 characters", buildGame({ names: ["a".repeat(21), "Ben"] })],
    ["an entry in turn 0", buildGame({ entries: [buildEntry(0, 0, 24)] })],
    ["an entry in turn 51", buildGame({ entries: [buildEntry(51, 0, 24)] })],
    ["1000 points", buildGame({ entries: [buildEntry(1, 0, 1000)] })],
    ["-1000 points", buildGame({ entries: [buildEntry(1, 0, -1000)] })],
    ["a word of one letter", buildGame({ entries: [buildEntry(1, 0, 1, "a")] })],
    ["a word of 16 letters", buildGame({ entries: [buildEntry(1, 0, 16, "a".repeat(16))] })],
  ])("reject a game with %s", async (_, game) => {
    const { gameStore } = await openTestStores();

    await expect(gameStore.saveGame(game)).rejects.toMatchObject({
      code: "SQLITE_CONSTRAINT_CHECK",
    });
  });

  it.each([
    ["fractional points", [buildEntry(1, 0, 2.5)], "SQLITE_CONSTRAINT_DATATYPE"],
    ["NaN points", [buildEntry(1, 0, NaN)], "SQLITE_CONSTRAINT_NOTNULL"],
    ["an entry without a player", [buildEntry(1, 2, 24)], "SQLITE_CONSTRAINT_FOREIGNKEY"],
    [
      "two entries in one cell",
      [buildEntry(1, 0, 24), { ...buildEntry(1, 0, 18), id: "other" }],
      "SQLITE_CONSTRAINT_PRIMARYKEY",
    ],
  ])("reject %s", async (_, entries, code) => {
    const { gameStore } = await openTestStores();

    await expect(gameStore.saveGame(buildGame({ entries }))).rejects.toMatchObject({ code });
  });

  it("keep the previous version of a rejected game", async () => {
    const { gameStore } = await openTestStores();
    await gameStore.saveGame(FULL_GAME);

    await Promise.allSettled([
      gameStore.saveGame(buildGame({ entries: [buildEntry(1, 0, 1200)] })),
    ]);

    expect(await gameStore.getGame("game-1")).toEqual(FULL_GAME);
  });
});

describe("deleteGame", () => {
  it.each(["players", "score_entries"])("cascades to the %s table", async (table) => {
    const { database, gameStore } = await openTestStores();
    await gameStore.saveGame(FULL_GAME);

    await gameStore.deleteGame("game-1");

    expect(await database.getAllAsync(`SELECT * FROM ${table}`, [])).toEqual([]);
  });
});

describe.each([
  "O'Neil",
  "');DROP TABLE games",
  '"Ana"',
  "a\\n\\u0041\\",
  '{"name":"Ana"}',
  "[1, 2]",
  "null",
  "007",
  "1e3",
  "? :id $1 %_",
  "<i>A&B</i>",
  "👩‍👩‍👧 Zoë",
  "ليلى",
])("the title and name %s", (text) => {
  const game = buildGame({ title: text, names: [text, "Ben"] });
  const expected = { title: text, players: [{ name: text }, { name: "Ben" }] };

  it("stay text in getGame", async () => {
    const { gameStore } = await openTestStores();
    await gameStore.saveGame(game);

    expect(await gameStore.getGame("game-1")).toMatchObject(expected);
  });

  it("stay text in listGames", async () => {
    const { gameStore } = await openTestStores();
    await gameStore.saveGame(game);

    expect(await gameStore.listGames(1)).toMatchObject([expected]);
  });
});

describe("statement counts", () => {
  it("are equal for saving 200 entries and saving none", async () => {
    const { gameStore, recordStatements } = await openTestStores();
    const emptyGameStatements = await recordStatements(() => gameStore.saveGame(buildGame()));

    const statements = await recordStatements(() => gameStore.saveGame(FULL_GAME));

    expect(statements).toHaveLength(emptyGameStatements.length);
  });

  it.each([
    ["getGame", (gameStore) => gameStore.getGame("a")],
    ["listGames", (gameStore) => gameStore.listGames(10)],
    ["listFinishedGames", (gameStore) => gameStore.listFinishedGames()],
  ])("are 1 for %s", async (_, runQuery) => {
    const { gameStore, recordStatements } = await openTestStores();
    await gameStore.saveGame(buildFinishedGame({ id: "a", turns: repeatTurn(50, [24, 18]) }));
    await gameStore.saveGame(buildFinishedGame({ id: "b" }));

    expect(await recordStatements(() => runQuery(gameStore))).toHaveLength(1);
  });
});

describe("query plans", () => {
  /** Returns the table accesses and sorts of the first statement that `operation` prepares. */
  async function explainOperation(methodName, operation) {
    const { database, gameStore } = await openTestStores();
    const method = jest.spyOn(database, methodName);
    await operation(gameStore);
    const [sql, parameters] = method.mock.calls[0];
    const rows = await database.getAllAsync(`EXPLAIN QUERY PLAN ${sql}`, parameters);
    return rows
      .map((row) => row.detail)
      .filter((detail) => /^(SCAN|SEARCH)|(FOR|OF) ORDER BY$/.test(detail));
  }

  it("read the first page in index order", async () => {
    expect(await explainOperation("getAllAsync", (store) => store.listGames(20))).toEqual([
      "SCAN games USING INDEX games_by_updated_at",
      "SEARCH players USING PRIMARY KEY (game_id=?)",
      "SEARCH score_entries USING PRIMARY KEY (game_id=? AND seat=?)",
    ]);
  });

  it("seek to the cursor of a later page", async () => {
    const cursor = { id: "game-1", updatedAt: TIMESTAMP };

    expect(await explainOperation("getAllAsync", (store) => store.listGames(20, cursor))).toEqual([
      "SEARCH games USING INDEX games_by_updated_at ((updated_at,id)<(?,?))",
      "SEARCH players USING PRIMARY KEY (game_id=?)",
      "SEARCH score_entries USING PRIMARY KEY (game_id=? AND seat=?)",
    ]);
  });

  it("open a game by primary keys", async () => {
    expect(await explainOperation("getAllAsync", (store) => store.getGame("game-1"))).toEqual([
      "SEARCH games USING PRIMARY KEY (id=?)",
      "SEARCH players USING PRIMARY KEY (game_id=?)",
      "SEARCH score_entries USING PRIMARY KEY (game_id=?)",
    ]);
  });

  it("delete a game by primary keys", async () => {
    expect(await explainOperation("runAsync", (store) => store.deleteGame("game-1"))).toEqual([
      "SEARCH games USING PRIMARY KEY (id=?)",
      "SEARCH players USING PRIMARY KEY (game_id=?)",
    ]);
  });
});
