import { buildFinishedGame, buildGame, TIMESTAMP } from "../../test/builders";
import { createGame, finishGame, isValidPoints, renameGame, reopenGame } from "../game";

const LATER_TIMESTAMP = "2027-01-03T13:00:00.000Z";

describe("isValidPoints", () => {
  it.each([-999, 0, 24, 999])("accepts %d", (points) => {
    expect(isValidPoints(points)).toBe(true);
  });

  it.each([-1000, 1000, 1200, 2.5, NaN, Infinity])("rejects %d", (points) => {
    expect(isValidPoints(points)).toBe(false);
  });
});

describe("createGame", () => {
  const setup = { title: "Sunday game", playerNames: ["Ana", "Ben", "Cy"], timerSeconds: 90 };

  it("starts at the first cell with no entries and a full timer", () => {
    expect(createGame(setup, () => "id", TIMESTAMP)).toMatchObject({
      title: "Sunday game",
      status: "in_progress",
      currentTurn: 1,
      activeSeat: 0,
      timerSeconds: 90,
      timerRemaining: 90,
      createdAt: TIMESTAMP,
      updatedAt: TIMESTAMP,
      finishedAt: null,
      entries: [],
    });
  });

  it("seats the players in the given order", () => {
    const game = createGame(setup, () => "id", TIMESTAMP);

    expect(game.players.map((player) => player.name)).toEqual(["Ana", "Ben", "Cy"]);
  });

  it("gives the game and each player a distinct id", () => {
    let idCount = 0;

    const game = createGame(setup, () => `id-${++idCount}`, TIMESTAMP);

    expect(new Set([game, ...game.players].map(({ id }) => id)).size).toBe(4);
  });
});

describe("renameGame", () => {
  const names = { title: "Final", playerNames: ["Anna", "Benji"] };

  it("sets the title, the names and updatedAt", () => {
    expect(renameGame(buildGame(), names, LATER_TIMESTAMP)).toMatchObject({
      title: "Final",
      players: [{ name: "Anna" }, { name: "Benji" }],
      updatedAt: LATER_TIMESTAMP,
    });
  });

  it("keeps each entry with its seat", () => {
    const game = renameGame(buildGame({ turns: [[24, 18]] }), names, LATER_TIMESTAMP);

    expect(game.entries).toMatchObject([
      { seat: 0, points: 24 },
      { seat: 1, points: 18 },
    ]);
  });

  it("adds no seat for an extra name", () => {
    const threeNames = { title: "", playerNames: ["Ana", "Ben", "Cy"] };

    expect(renameGame(buildGame(), threeNames, LATER_TIMESTAMP).players).toHaveLength(2);
  });
});

describe("finishGame", () => {
  it("finishes in the middle of a turn", () => {
    const game = buildGame({ turns: [[24, null]] });

    expect(
      finishGame(game, { finalRacks: ["", ""], rackRule: "home" }, LATER_TIMESTAMP),
    ).toMatchObject({
      status: "finished",
      finishedAt: LATER_TIMESTAMP,
      updatedAt: LATER_TIMESTAMP,
    });
  });

  it("stores the racks and the rack rule with the game", () => {
    expect(
      finishGame(buildGame(), { finalRacks: ["", "AE"], rackRule: "club" }, LATER_TIMESTAMP),
    ).toMatchObject({ rackRule: "club", players: [{ finalRack: "" }, { finalRack: "AE" }] });
  });
});

describe("reopenGame", () => {
  it("returns the game to in progress", () => {
    expect(reopenGame(buildFinishedGame(), LATER_TIMESTAMP)).toMatchObject({
      status: "in_progress",
      finishedAt: null,
      updatedAt: LATER_TIMESTAMP,
    });
  });

  it("keeps the racks and the rack rule for the next finish", () => {
    const game = buildFinishedGame({ racks: ["", "AE"], rackRule: "club" });

    expect(reopenGame(game, LATER_TIMESTAMP)).toMatchObject({
      rackRule: "club",
      players: [{ finalRack: "" }, { finalRack: "AE" }],
    });
  });
});
