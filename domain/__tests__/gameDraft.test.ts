import { buildFinishedGame, buildSummary } from "../../test/builders";
import {
  addPlayer,
  createEmptyDraft,
  createRematchDraft,
  getDraftNames,
  getGameSetup,
  getRecentNames,
  setDraftNames,
  setPlayerCount,
} from "../gameDraft";

function buildDraft(playerNames, fields = {}) {
  const draft = setPlayerCount(createEmptyDraft(120), playerNames.length);
  return { ...setDraftNames(draft, { title: "", playerNames }), ...fields };
}

describe("createEmptyDraft", () => {
  it("sets up two fallback players with the given timer length", () => {
    expect(getGameSetup(createEmptyDraft(90))).toEqual({
      title: "",
      playerNames: ["Player 1", "Player 2"],
      timerSeconds: 90,
    });
  });
});

describe("createRematchDraft", () => {
  it("seats the same players with the next one going first", () => {
    const draft = createRematchDraft(buildFinishedGame({ names: ["Ana", "Ben", "Cy"] }));

    expect(getGameSetup(draft).playerNames).toEqual(["Ben", "Cy", "Ana"]);
  });

  it.each([0, 300])("keeps a timer length of %d", (timerSeconds) => {
    expect(createRematchDraft(buildFinishedGame({ timerSeconds })).timerSeconds).toBe(timerSeconds);
  });
});

describe("setPlayerCount", () => {
  it("omits the names of removed seats", () => {
    const draft = setPlayerCount(buildDraft(["Ana", "Ben", "Cy"]), 2);

    expect(getGameSetup(draft).playerNames).toEqual(["Ana", "Ben"]);
  });

  it("restores the typed name of a seat that is added again", () => {
    const draft = setPlayerCount(buildDraft(["Ana", "Ben", "Cy"]), 2);

    expect(getDraftNames(setPlayerCount(draft, 3)).playerNames).toEqual(["Ana", "Ben", "Cy"]);
  });

  it("resets firstSeat when that seat is removed", () => {
    expect(setPlayerCount(buildDraft(["Ana", "Ben", "Cy"], { firstSeat: 2 }), 2).firstSeat).toBe(0);
  });

  it("keeps firstSeat when that seat remains", () => {
    expect(setPlayerCount(buildDraft(["Ana", "Ben", "Cy"], { firstSeat: 1 }), 2).firstSeat).toBe(1);
  });
});

describe("addPlayer", () => {
  it.each([
    ["fills the first empty seat", ["", ""], ["Eve", ""]],
    ["treats a seat with only spaces as empty", ["Ana", " ", "Cy"], ["Ana", "Eve", "Cy"]],
    ["adds a seat when none is empty", ["Ana", "Ben"], ["Ana", "Ben", "Eve"]],
    ["adds no fifth seat", ["Ana", "Ben", "Cy", "Dee"], ["Ana", "Ben", "Cy", "Dee"]],
  ])("%s", (_, names, expected) => {
    expect(getDraftNames(addPlayer(buildDraft(names), "Eve")).playerNames).toEqual(expected);
  });
});

describe("getRecentNames", () => {
  const emptyDraft = createEmptyDraft(120);

  function buildRecentGames(...namesByGame) {
    return namesByGame.map((names) => buildSummary({ names }));
  }

  it("lists each player once, in the most recent spelling", () => {
    const games = buildRecentGames(["Cy", "ANA"], ["Ana", "Ben"]);

    expect(getRecentNames(games, emptyDraft)).toEqual(["Cy", "ANA", "Ben"]);
  });

  it("omits fallback names", () => {
    expect(getRecentNames(buildRecentGames(["Player 2", "Ana"]), emptyDraft)).toEqual(["Ana"]);
  });

  it("omits a player who is already seated", () => {
    const draft = buildDraft([" ana", ""]);

    expect(getRecentNames(buildRecentGames(["Ana", "Ben"]), draft)).toEqual(["Ben"]);
  });

  it("lists at most six players", () => {
    const games = buildRecentGames(["A", "B", "C", "D"], ["E", "F", "G", "H"]);

    expect(getRecentNames(games, emptyDraft)).toEqual(["A", "B", "C", "D", "E", "F"]);
  });

  it("lists nobody when all four seats have a name", () => {
    const draft = buildDraft(["A", "B", "C", "D"]);

    expect(getRecentNames(buildRecentGames(["Ana", "Ben"]), draft)).toEqual([]);
  });
});

describe("getGameSetup", () => {
  it("rotates the seats and keeps their order", () => {
    const draft = buildDraft(["Ana", "Ben", "Cy"], { firstSeat: 2 });

    expect(getGameSetup(draft).playerNames).toEqual(["Cy", "Ana", "Ben"]);
  });

  it("applies the fallback names before rotating", () => {
    const draft = buildDraft(["Ana", "", ""], { firstSeat: 2 });

    expect(getGameSetup(draft).playerNames).toEqual(["Player 3", "Ana", "Player 2"]);
  });

  it("trims the title", () => {
    expect(getGameSetup(buildDraft(["Ana", "Ben"], { title: " Final " })).title).toBe("Final");
  });
});
